import type { Handlers } from '../../http/handler';
import { presentUser } from '../profile/present';
import { sendSignInCode, signIn } from './service';
import { refreshSession } from './sessions';

export const authHandlers = {
  requestSignInCode: (context, { body }, { ip = '' }) => sendSignInCode(context, body, ip),

  async signIn(context, { body }) {
    const { tokens, profile } = await signIn(context, body);
    return { ...tokens, user: profile.user.role ? presentUser(profile) : null };
  },

  refreshTokens: (context, { body }) => refreshSession(context, body.refreshToken),

  signOut: ({ db, sessionId }) => db.auth.endSession(sessionId),
} satisfies Partial<Handlers>;
