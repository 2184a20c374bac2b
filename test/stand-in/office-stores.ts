import { find, without, type Tables } from './tables';

const NO_OPERATOR = {
  name: null,
  address: null,
  email: null,
  phone: null,
  appStoreUrl: null,
  playStoreUrl: null,
};

export function officeStores(t: Tables) {
  t.reports ??= [];
  return {
    settings: {
      get: async () => ({ howToPay: null, taxNote: null, ...t.settings }),
      getOperator: async () => NO_OPERATOR,
      getTerms: async () => ({}),
    },
    reports: {
      insert: async (report) => void t.reports.push(report),
      async deleteOfUser(userId) {
        const businessId = find(t.businesses, { ownerId: userId })?.id;
        t.reports = without(without(t.reports, { reporterId: userId }), { businessId });
      },
      isInvitation: async (id, accommodationId, merchantId) =>
        Boolean(find(t.agreements, { id, accommodationId, merchantId })),
    },
  };
}
