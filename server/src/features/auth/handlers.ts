import { presentSignIn } from './present';
import { sendSignInCode, signIn } from './service';
import { refreshSession } from './sessions';
import type { Handlers } from '../../http/handler';

export const authHandlers = {
  requestSignInCode: (context, { body }, { ip = '' }) => sendSignInCode(context, body, ip),

  signIn: async (context, { body }) => presentSignIn(await signIn(context, body)),

  refreshTokens: (context, { body }) => refreshSession(context, body.refreshToken),

  signOut: ({ db, sessionId }) => db.auth.endSession(sessionId),
} satisfies Partial<Handlers>;
