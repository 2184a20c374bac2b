import { find, ordered, update, where, without, type Tables } from './tables';
import type { Stores } from '../../server/src/features/queries';

export function sessionStores(t: Tables, profile): Pick<Stores, 'auth' | 'codes'> {
  const goodCode = (hashed, now) => where(t.codes, hashed).find(({ expiresAt }) => expiresAt > now);
  const openSessionsOf = (userId) => where(t.sessions, { userId, endedBecause: null });

  return {
    codes: {
      async stopResendingOld({ emailHash, purpose }, now) {
        for (const code of where(t.codes, { emailHash, purpose })) {
          if (code.resendUntil < now || code.expiresAt <= now) code.seed = null;
        }
      },
      async insertOrExtend(code) {
        const { emailHash, purpose, expiresAt } = code;
        const earlier = where(t.codes, { emailHash, purpose }).find(({ seed }) => seed);
        if (earlier) earlier.expiresAt = expiresAt;
        else t.codes.push(code);
        return (earlier ?? code).seed;
      },
      isGood: async (hashed, now) => goodCode(hashed, now) !== undefined,
      async consume(hashed, now) {
        const code = goodCode(hashed, now);
        t.codes = t.codes.filter((each) => each !== code);
        return code !== undefined;
      },
    },

    auth: {
      async openSession(userId, first, deviceModel = null) {
        const { sessionId: id, expiresAt } = first;
        t.sessions.push({
          id,
          userId,
          deviceModel,
          expiresAt,
          lastRefreshHash: null,
          endedBecause: null,
        });
        t.tokens.push(first);
      },
      async lockSession({ refreshHash, familyHash }, now) {
        const pair = find(t.tokens, { refreshHash });
        const session = find(t.sessions, {
          id: (pair ?? find(t.tokens, { familyHash }))?.sessionId,
        });
        if (!session || session.expiresAt <= now) return undefined;
        return { ...session, sessionId: session.id, parentHash: pair?.parentHash };
      },
      async extendSession(next, deviceModel) {
        const session = find(t.sessions, { id: next.sessionId });
        update(session, { lastRefreshHash: next.parentHash, deviceModel });
        session.expiresAt = next.expiresAt;
        t.tokens.push(next);
      },
      async keepNewestTokens(familyHash, count) {
        const older = where(t.tokens, { familyHash }).slice(0, -count);
        t.tokens = t.tokens.filter((pair) => !older.includes(pair));
      },
      listSessions: async (userId, now) =>
        ordered(openSessionsOf(userId), (row) => [row.expiresAt.getTime(), row.id], -1).filter(
          ({ expiresAt }) => expiresAt > now,
        ),
      async deleteSession(id) {
        t.sessions = without(t.sessions, { id });
      },
      async endSessions({ userId, id, exceptId }, endedBecause) {
        const ending = openSessionsOf(userId).filter(
          (session) => session.id === (id ?? session.id) && session.id !== exceptId,
        );
        for (const session of ending) update(session, { endedBecause, deviceModel: null });
        return ending.length;
      },
      async findActors(accessHashes, now) {
        const actors = new Map();
        for (const accessHash of accessHashes) {
          const pair = find(t.tokens, { accessHash });
          const session = find(t.sessions, { id: pair?.sessionId, endedBecause: null });
          if (!session || pair.accessExpiresAt <= now) continue;
          actors.set(accessHash, { ...profile(session.userId), sessionId: session.id });
        }
        return actors;
      },
    },
  };
}
