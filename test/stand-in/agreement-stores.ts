import { businessMatches } from './business-stores';
import { involving, joins } from './joins';
import { find, ordered, sum, update, where, type Tables } from './tables';

export function countAgreements(agreements, _now) {
  const count = (fields) => where(agreements, fields).length;
  return {
    pending: count({ status: 'pending' }),
    active: count({ status: 'active' }),
    declined: count({ status: 'declined' }),
    ended: count({ status: 'ended' }),
    unsent: count({ status: 'pending', emailSent: false }),
  };
}

export function agreementStores(t: Tables) {
  const join = joins(t);
  const open = () => t.agreements.filter((row) => ['pending', 'active'].includes(row.status));
  const agreementsOf = (party, words = []) =>
    involving(t.agreements, party.id)
      .map((row) => {
        const registered = where(t.vouchers, { agreementId: row.id, status: 'registered' });
        const [accommodation, merchant] = [row.accommodationId, row.merchantId].map(join.business);
        const partner = merchant.id === party.id ? accommodation : merchant;
        const rank = ['ended', 'declined', 'active', 'pending'].indexOf(row.status) + 1;
        return {
          ...row,
          accommodation,
          merchant,
          partner,
          partnerDescription: partner.description,
          vouchersRegistered: registered.length,
          savedCents: sum(registered, 'discountCents'),
          urgency: row.status === 'pending' && !row.emailSent ? 5 : rank,
        };
      })
      .filter((row) => businessMatches(row.partner, words));
  const move = async (id, status, by, now) => {
    const stamp = status === 'ended' ? { endedAt: now, endedBy: by } : { respondedAt: now };
    update(find(t.agreements, { id }), { status, ...stamp });
  };

  return {
    agreements: {
      find: async (id, party) => find(agreementsOf(party), { id }),
      lockForUpdate: async (id, party) => find(agreementsOf(party), { id })?.status,
      listOpen: async (type, ids) => open().filter((row) => ids.includes(row[`${type}Id`])),
      async insert({ createdAt, ...row }) {
        const { accommodationId, merchantId } = row;
        if (find(open(), { accommodationId, merchantId })) return false;
        const unanswered = { status: 'pending', respondedAt: null, endedAt: null, endedBy: null };
        t.agreements.push({
          ...row,
          ...unanswered,
          emailSent: false,
          createdAt: createdAt.toJSON(),
        });
        return true;
      },
      move,
      markEmailSent: async (id) => update(find(t.agreements, { id }), { emailSent: true }),
      async endAllOf(party, now) {
        for (const { id } of involving(open(), party.id)) await move(id, 'ended', party.type, now);
      },
      async eraseMessagesOf(accommodationId) {
        for (const row of where(t.agreements, { accommodationId })) row.message = null;
      },
      async list(party, { status, words }, slice) {
        const rows = where(agreementsOf(party, words), status ? { status } : {});
        return ordered(rows, (row) => [row.urgency, row.id], -1, slice);
      },
      count: async (party, words, now) => countAgreements(agreementsOf(party, words), now),
    },
  };
}
