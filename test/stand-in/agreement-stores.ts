import { foldText, isOpenAgreement } from '@ospiva/contract';

import { businessMatches } from './business-stores';
import { involving, joins } from './joins';
import { find, ordered, sum, update, where, without, type Tables } from './tables';
import { isSending } from '../../server/src/features/agreements/sending';
import { sortName } from '../../server/src/features/businesses/sort-name';

const pairOf = ({ accommodationId, merchantId }) => ({ accommodationId, merchantId });
const monthOf = (voucher) => voucher.registeredLocal.slice(0, 7);
const isUnsent = (row, now) =>
  row.status === 'pending' && !row.emailSent && !isSending(row.emailSendingUntil, now);

export function countAgreements(agreements, now) {
  const count = (status) => where(agreements, { status }).length;
  return {
    pending: count('pending'),
    active: count('active'),
    declined: count('declined'),
    ended: count('ended'),
    unsent: agreements.filter((row) => isUnsent(row, now)).length,
  };
}

export function agreementStores(t: Tables) {
  t.blocks ??= [];
  t.welcomeTokens ??= {};
  const join = joins(t);
  const open = () => t.agreements.filter((row) => isOpenAgreement(row.status));
  const merchants = () => where(t.businesses, { type: 'merchant', active: true });
  const isBlocked = (pair) => Boolean(find(t.blocks, pairOf(pair)));
  const change = (id, changes) => update(find(t.agreements, { id }), changes);

  function seenBy(party, row) {
    const toDate = where(t.vouchers, { ...pairOf(row), status: 'registered' }).filter(
      ({ agreementId }) => agreementId <= row.id,
    );
    const own = where(toDate, { agreementId: row.id });
    const partner = join.business(party.type === 'merchant' ? row.accommodationId : row.merchantId);
    return {
      ...row,
      partner,
      partnerDescription: partner.description,
      blocked: row.status === 'declined' && isBlocked(row),
      vouchersRegistered: own.length,
      savedCents: sum(own, 'discountCents'),
      partnerVouchers: toDate.length,
      partnerSavedCents: sum(toDate, 'discountCents'),
      months: [...new Set(toDate.map(monthOf))].sort().map((month) => ({
        month,
        voucherCount: toDate.filter((voucher) => monthOf(voucher) === month).length,
      })),
    };
  }
  const agreementsOf = (party) =>
    involving(t.agreements, party.id).map((row) => seenBy(party, row));
  const findOne = async (id, party) => {
    const row = find(involving(t.agreements, party.id), { id });
    return row && seenBy(party, row);
  };
  const move = async (id, status, by, now) => {
    const stamp = status === 'ended' ? { endedAt: now, endedBy: by } : { respondedAt: now };
    change(id, { status, ...stamp });
  };

  return {
    agreements: {
      find: findOne,
      findPair: findOne,
      lockForUpdate: findOne,
      listOpen: async (type, ids) => open().filter((row) => ids.includes(row[`${type}Id`])),
      move,
      async endAllOf(party, now) {
        for (const { id } of involving(open(), party.id)) await move(id, 'ended', party.type, now);
      },
      async eraseMessagesOf(accommodationId) {
        for (const row of where(t.agreements, { accommodationId })) row.message = null;
      },
    },

    agreementList: {
      async list(party, { statuses, byUse, words, now }, slice) {
        const matching = agreementsOf(party).filter((row) => businessMatches(row.partner, words));
        const place = (row) => Number(isUnsent(row, now)) - 2 * (statuses.indexOf(row.status) + 1);
        const rows = matching
          .filter((row) => statuses.includes(row.status))
          .map((row) => ({
            agreement: row,
            key: [place(row), byUse ? row.partnerVouchers : 0, row.id],
          }));
        return {
          rows: ordered(rows, (row) => row.key, -1, slice),
          counts: countAgreements(matching, now),
          currency: t.settings.currency,
        };
      },
    },

    invitations: {
      async insert({ createdAt, ...row }) {
        if (find(open(), pairOf(row))) return false;
        t.agreements.push({
          ...row,
          ...{ status: 'pending', respondedAt: null, endedAt: null, endedBy: null },
          ...{ emailSent: false, emailSendingUntil: null, createdAt: createdAt.toJSON() },
        });
        return true;
      },
      markSending: async (id, until) => change(id, { emailSendingUntil: until }),
      markSent: async (id) => change(id, { emailSent: true, emailSendingUntil: null }),
      async markUnsent(id, until) {
        const row = find(t.agreements, { id, emailSendingUntil: until.toJSON() });
        if (row) row.emailSendingUntil = null;
      },
      isBlocked: async (pair) => isBlocked(pair),
      block: async (pair) => void t.blocks.push(pairOf(pair)),
      unblock: async (pair) => void (t.blocks = without(t.blocks, pairOf(pair))),
      async listInvitable(accommodationId, { category, town, words }, slice) {
        const taken = where([...open(), ...t.blocks], { accommodationId });
        const rows = where(merchants(), category ? { category } : {})
          .filter((row) => !find(taken, { merchantId: row.id }) && businessMatches(row, words))
          .filter((row) => !town || foldText(row.city) === town);
        return ordered(rows, (row) => [sortName(row.name), row.id], 1, slice);
      },
      async listTowns() {
        const all = merchants().map(({ city }) => ({ name: city, folded: foldText(city) }));
        const rank = ({ name, folded }) => [
          ...[-where(all, { folded }).length, folded],
          ...[-where(all, { name }).length, name],
        ];
        return ordered(all, rank, 1).filter(
          (town, index, sorted) => town.folded !== sorted[index - 1]?.folded,
        );
      },
    },

    welcome: {
      findToken: async (id) => (t.welcomeTokens[id] ??= crypto.randomUUID().replaceAll('-', '')),
      findHost: async (token) =>
        t.businesses.find(({ id, active }) => active && t.welcomeTokens[id] === token),
      async listPartners(accommodationId) {
        const rows = merchants().filter(({ id }) =>
          find(t.agreements, { accommodationId, merchantId: id, status: 'active' }),
        );
        return ordered(rows, (row) => [-row.discountPercent, sortName(row.name), row.id], 1);
      },
    },
  };
}
