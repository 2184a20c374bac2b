import { foldText } from '@ospiva/contract';

import { find, hasWords, ordered, update, where, without, type Tables } from './tables';
import { sortName } from '../../server/src/features/businesses/sort-name';

export const businessMatches = ({ name, city }, words) => hasWords(`${name} ${city}`, words);
export const customerMatches = ({ name }, words) => hasWords(name ?? '', words);

export function businessStores(t: Tables) {
  const open = async (id) => structuredClone(find(t.businesses, { id, closed: false }));
  const isPartner = (merchantId, hostIds) =>
    where(t.agreements, { merchantId, status: 'active' }).some((row) =>
      hostIds.includes(row.accommodationId),
    );

  return {
    businesses: {
      lockForUpdate: open,
      lockForShare: open,
      async insert(identity, profile) {
        const state = { logoId: null, coverId: null, active: true, verified: false, closed: false };
        t.businesses.push({ ...identity, ...profile, ...state });
      },
      update: async (id, profile) => update(find(t.businesses, { id }), profile),
      async close(id, blankProfile) {
        const state = { closed: true, active: false, verified: false };
        update(find(t.businesses, { id }), { ...blankProfile, ...state });
      },
    },

    directory: {
      find: open,
      async list({ type, category, words, city, partneredWith }, slice) {
        const rows = where(t.businesses, { active: true }).filter(
          (row) =>
            row.type === (type ?? row.type) &&
            row.category === (category ?? row.category) &&
            businessMatches(row, words) &&
            (!city || (foldText(row.city) === city.folded) === city.inside) &&
            (!partneredWith || isPartner(row.id, partneredWith)),
        );
        return ordered(rows, (row) => [sortName(row.name), row.id], 1, slice);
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
  };
}
