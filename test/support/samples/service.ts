export const serviceSamples = {
  checkHealth: () => ({}),
  reportBusiness: ({ guest, shop }) => ({
    by: guest,
    id: shop.id,
    body: { reason: 'It closed last year' },
  }),
};
