import type { Session } from '@ospiva/contract';

import { lastRefreshOf } from './tokens';
import type { UserContext } from '../../context';
import { ApiError } from '../../errors';
import { writeOnce } from '../idempotency/service';

export async function listSessions({ db, user, sessionId, now }: UserContext): Promise<Session[]> {
  const sessions = await db.auth.listSessions(user.id, now);
  return sessions
    .map((session) => {
      const current = session.id === sessionId;
      const lastUsedAt = (current ? now : lastRefreshOf(session)).toISOString();
      return { ...session, current, lastUsedAt };
    })
    .sort((a, b) => Number(b.current) - Number(a.current));
}

export async function endSession(context: UserContext, id: string): Promise<void> {
  await writeOnce(context, {
    recordId: id,
    async write({ auth }) {
      const ended = await auth.endSessions({ userId: context.user.id, id }, 'signed_out_elsewhere');
      if (ended === 0) throw new ApiError('not_found');
    },
    read: async () => null,
  });
}

export async function endOtherSessions(context: UserContext): Promise<void> {
  const { user, sessionId } = context;
  await writeOnce(context, {
    recordId: sessionId,
    async write({ auth }) {
      await auth.endSessions({ userId: user.id, exceptId: sessionId }, 'signed_out_elsewhere');
    },
    read: async () => null,
  });
}
