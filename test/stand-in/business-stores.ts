import { businessSearchText, foldText, hasSearchWords } from '@ospiva/contract';

import { joins } from './joins';
import { find, ordered, update, where, without, type Tables } from './tables';
import { customerSearchText } from '../../server/src/db/search';
import { sortName } from '../../server/src/features/businesses/sort-name';

export const businessMatches = (row, words) => hasSearchWords(businessSearchText(row), words);
export const customerMatches = (row, words) => hasSearchWords(customerSearchText(row), words);

export function businessStores(t: Tables) {
  const open = async (id) => structuredClone(find(t.businesses, { id, closed: false }));
  const isPartner = (merchantId, hostIds) =>
    where(t.agreements, { merchantId, status: 'active' }).some((row) =>
      hostIds.includes(row.accommodationId),
    );
  async function list({ type, category, number, words, city, partneredWith }, slice) {
    const rows = where(t.businesses, { active: true }).filter(
      (row) =>
        row.type === (type ?? row.type) &&
        row.category === (category ?? row.category) &&
        row.number === (number ?? row.number) &&
        businessMatches(row, words) &&
        (!city || (foldText(row.city) === city.folded) === city.inside) &&
        (!partneredWith || isPartner(row.id, partneredWith)),
    );
    return ordered(rows, (row) => [sortName(row.name), row.id], 1, slice);
  }

  return {
    businesses: {
      lockForUpdate: open,
      lockForShare: open,
      async insert(identity, profile) {
        const state = { logoId: null, coverId: null, active: true, verified: false, closed: false };
        t.businesses.push({ ...identity, ...profile, ...state, number: t.businesses.length + 1 });
      },
      update: async (id, profile) => update(find(t.businesses, { id }), profile),
      removeVerification: async (id) => update(find(t.businesses, { id }), { verified: false }),
      async close(id, blankProfile) {
        const state = { closed: true, active: false, verified: false };
        update(find(t.businesses, { id }), { ...blankProfile, ...state });
      },
    },

    directory: {
      find: open,
      list,
      listPlaces: list,
      async findViewer(customerId, since) {
        const stays = joins(t).currentStays(customerId, since);
        const agreements = stays.flatMap(({ accommodationId }) =>
          where(t.agreements, { accommodationId, status: 'active' }),
        );
        return { stays, agreements };
      },
    },

    pictures: {
      async replace(businessId, kind, picture) {
        t.pictures = without(t.pictures ?? [], { businessId, kind });
        if (picture) t.pictures.push({ ...picture, businessId, kind });
        find(t.businesses, { id: businessId })[`${kind}Id`] = picture?.id ?? null;
      },
      async findImage(kind, id) {
        const picture = find(t.pictures ?? [], { id, kind });
        return picture && Buffer.from(picture.image);
      },
    },
  };
}
