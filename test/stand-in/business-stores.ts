import { foldText } from '@ospiva/contract';

import { involving, joins, tally } from './joins';
import { find, hasWords, ordered, sum, update, where, without, type Tables } from './tables';
import type { Stores } from '../../server/src/db/database';
import { sortName } from '../../server/src/features/businesses/sort-name';

const searchText = ({ name, city }) => `${name} ${city}`;

export function businessStores(t: Tables): Pick<Stores, 'businesses' | 'logos' | 'agreements'> {
  const join = joins(t);
  const open = async (id) => structuredClone(find(t.businesses, { id, closed: false }));
  const listing = (row, partnerIds) =>
    row && {
      ...row,
      agreements: partnerIds
        .filter((id) => id !== row.id)
        .flatMap((id) => involving(involving(join.openAgreements(), row.id), id)),
    };
  const agreementsOf = (partyId, words = []) =>
    involving(t.agreements, partyId)
      .map((row) => {
        const registered = where(t.vouchers, { agreementId: row.id, status: 'registered' });
        const [accommodation, merchant] = [row.accommodationId, row.merchantId].map(join.business);
        const partner = merchant.id === partyId ? accommodation : merchant;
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
      .filter((row) => hasWords(searchText(row.partner), words));
  const move = async (id, status, by, now) => {
    const stamp = status === 'ended' ? { endedAt: now, endedBy: by } : { respondedAt: now };
    update(find(t.agreements, { id }), { status, ...stamp });
  };

  return {
    businesses: {
      lock: open,
      hold: open,
      async save(draft) {
        const row = find(t.businesses, { id: draft.id });
        if (row) update(row, draft);
        else t.businesses.push({ ...draft, logoId: null, active: true, closed: false });
      },
      async close(id) {
        const texts = { name: '', address: '', city: '', description: '' };
        const rest = { category: null, discountPercent: null, lat: null, lng: null };
        update(find(t.businesses, { id }), { ...texts, ...rest, closed: true, active: false });
      },
      findListing: async (id, partnerIds) => listing(await open(id), partnerIds),
      async list({ type, category, words, city, partnerIds, partneredWith }, slice) {
        const rows = where(t.businesses, { active: true }).filter(
          (row) =>
            row.type === (type ?? row.type) &&
            row.category === (category ?? row.category) &&
            hasWords(searchText(row), words) &&
            (!city || (foldText(row.city) === city.folded) === city.inside) &&
            (!partneredWith || find(listing(row, partneredWith).agreements, { status: 'active' })),
        );
        const page = ordered(rows, (row) => [sortName(row.name), row.id], 1, slice);
        return page.map((row) => listing(row, partnerIds));
      },
    },

    logos: {
      async replace(businessId, logo) {
        t.logos = without(t.logos, { businessId }).concat(logo ? { ...logo, businessId } : []);
        find(t.businesses, { id: businessId }).logoId = logo?.id ?? null;
      },
      async findImage(id) {
        const logo = find(t.logos, { id });
        return logo && Buffer.from(logo.image);
      },
    },

    agreements: {
      find: async (id, partyId) => find(agreementsOf(partyId), { id }),
      lock: async (id, partyId) => find(agreementsOf(partyId), { id })?.status,
      async insert({ createdAt, ...row }) {
        const { accommodationId, merchantId } = row;
        if (find(join.openAgreements(), { accommodationId, merchantId })) return false;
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
        for (const { id } of involving(join.openAgreements(), party.id)) {
          await move(id, 'ended', party.type, now);
        }
      },
      async eraseMessagesOf(accommodationId) {
        for (const row of where(t.agreements, { accommodationId })) row.message = null;
      },
      async list(party, { status, words }, slice) {
        const rows = where(agreementsOf(party.id, words), status ? { status } : {});
        return ordered(rows, (row) => [row.urgency, row.id], -1, slice);
      },
      tally: async (party, words) => tally(agreementsOf(party.id, words)),
    },
  };
}
