import { sessionStores } from './account-session-stores';
import { joins } from './joins';
import { find, ordered, update, where, without, type Tables } from './tables';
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
      findByEmail: async (email) => profile(find(t.users, { email })?.id),
      lockForUpdate: async (id) => profile(id)?.user,
      lockByCode: async (customerCode) => profile(find(t.users, { customerCode })?.id)?.user,
      update: async (id, changes) => update(find(t.users, { id }), changes),
      async setEmail(id, email) {
        if (find(t.users, { email })) return false;
        update(find(t.users, { id }), { email });
        return true;
      },
      async anonymise(id) {
        const erased = { email: null, name: null, phone: null, customerCode: null };
        update(find(t.users, { id }), { ...erased, deleted: true });
      },
    },

    ...sessionStores(t, profile),
    staff: staffStore(t),
  };
}

function staffStore(t: Tables): Stores['staff'] {
  t.staff ??= [];
  const newestFirst = (fields) =>
    structuredClone(ordered(where(t.staff, fields), ({ id }) => id, -1));
  const remove = async (fields) => void (t.staff = without(t.staff, fields));
  return {
    list: async (businessId) => newestFirst({ businessId }),
    find: async (id, businessId) => newestFirst({ id, businessId })[0],
    listInvitationsTo: async (email) =>
      newestFirst({ email, userId: null }).map((row) => ({
        ...row,
        business: joins(t).business(row.businessId),
      })),
    async saveInvitation({ invitedAt, ...invitation }) {
      const state = { userId: null, emailStatus: 'sending', invitedAt: invitedAt.toISOString() };
      t.staff = [...without(t.staff, { id: invitation.id }), { ...invitation, ...state }];
    },
    setEmailStatus: async (id, emailStatus) => update(find(t.staff, { id }) ?? {}, { emailStatus }),
    markJoined: async (id, userId) => update(find(t.staff, { id }), { userId }),
    delete: (id) => remove({ id }),
    deleteOfUser: (userId) => remove({ userId }),
    deleteOfBusiness: (businessId) => remove({ businessId }),
  };
}
