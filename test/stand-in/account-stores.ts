import { joins } from './joins';
import { find, update, without, type Tables } from './tables';
import type { Stores } from '../../server/src/features/queries';

export function accountStores(t: Tables): Pick<Stores, 'auth' | 'codes' | 'staff' | 'users'> {
  const join = joins(t);
  const businessOf = ({ id, employerId }) =>
    find(t.businesses, employerId ? { id: employerId } : { ownerId: id });
  const profile = (id) => {
    const user = find(t.users, { id, deleted: false });
    return user && structuredClone({ user: join.user(id), business: businessOf(user) ?? null });
  };

  return {
    users: {
      async findOrCreate({ id, email, createdAt }) {
        const blank = { role: null, name: null, phone: null, customerCode: null, language: 'en' };
        if (!find(t.users, { email })) {
          t.users.push({ ...blank, id, email, createdAt: createdAt.toISOString(), deleted: false });
        }
        return find(t.users, { email }).id;
      },
      findProfile: async (id) => profile(id),
      lockForUpdate: async (id) => profile(id)?.user,
      lockByCode: async (customerCode) => profile(find(t.users, { customerCode })?.id)?.user,
      update: async (id, changes) => update(find(t.users, { id }), changes),
      async anonymise(id) {
        const erased = { email: null, name: null, phone: null, customerCode: null };
        update(find(t.users, { id }), { ...erased, deleted: true });
      },
    },

    codes: {},
    staff: {},
    auth: {
      async saveCode(code) {
        t.codes = [...without(t.codes, { emailHash: code.emailHash }), { ...code, tries: 0 }];
      },
      async spendTry(emailHash, maxTries, now) {
        const code = find(t.codes, { emailHash });
        return code && code.expiresAt > now && code.tries++ < maxTries ? code.codeHash : undefined;
      },
      async consumeCode(emailHash, codeHash) {
        const before = t.codes.length;
        t.codes = without(t.codes, { emailHash, codeHash });
        return t.codes.length < before;
      },
      async openSession(userId, first) {
        t.sessions.push({ id: first.sessionId, userId, lastRefreshHash: null });
        t.tokens.push(first);
      },
      async lockSession(refreshHash, now) {
        const pair = find(t.tokens, { refreshHash });
        const session = find(t.sessions, { id: pair?.sessionId });
        return session && pair.expiresAt > now ? { ...pair, ...session } : undefined;
      },
      async extendSession(next) {
        find(t.sessions, { id: next.sessionId }).lastRefreshHash = next.parentHash;
        t.tokens.push(next);
      },
      async endSession(id) {
        t.sessions = without(t.sessions, { id });
      },
      async endSessionsOf(userId) {
        t.sessions = without(t.sessions, { userId });
      },
      async findActors(accessHashes, now) {
        const actors = new Map();
        for (const accessHash of accessHashes) {
          const pair = find(t.tokens, { accessHash });
          const session = find(t.sessions, { id: pair?.sessionId });
          if (!session || pair.accessExpiresAt <= now) continue;
          actors.set(accessHash, { ...profile(session.userId), sessionId: session.id });
        }
        return actors;
      },
    },
  };
}
