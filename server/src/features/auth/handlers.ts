import { sendCode } from './codes';
import { presentSignIn } from './present';
import { signIn } from './service';
import { endOtherSessions, endSession, listSessions } from './sessions';
import { refreshSession } from './tokens';
import type { Handlers } from '../../http/handler';

export const authHandlers = {
  requestSignInCode(context, { body: { email, language, reason } }, { ip = '' }) {
    const wording = reason === 'emailChange' ? reason : 'app';
    return sendCode(context, { purpose: 'app', email, language, wording }, ip);
  },

  signIn: async (context, { body }, { ip = '' }) => presentSignIn(await signIn(context, body, ip)),

  refreshTokens: (context, { body }) => refreshSession(context, body),

  signOut: ({ db, sessionId }) => db.auth.deleteSession(sessionId),

  listSessions: async (context) => ({ items: await listSessions(context), nextCursor: null }),

  endSession: (context, { params }) => endSession(context, params.id),

  endOtherSessions,
} satisfies Partial<Handlers>;
