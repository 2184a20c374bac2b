export const commissionSamples = {
  getCommission: ({ shop }) => ({ by: shop }),
  listCommissionVouchers: ({ town, shop }) => ({
    by: shop,
    query: { month: town.day().slice(0, 7) },
  }),
};
