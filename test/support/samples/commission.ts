export const BILLING = {
  legalName: 'Ponte S.r.l.',
  taxNumber: '12345670017',
  address: 'Corso Cavour 12',
  postcode: '05018',
  city: 'Orvieto',
  country: 'IT',
  email: 'conti@ponte.example',
  eInvoiceAddress: 'ponte@pec.example',
};

const thisMonth = (town) => ({ month: town.day().slice(0, 7) });

export const commissionSamples = {
  getCommission: ({ shop }) => ({ by: shop }),
  listCommissionVouchers: ({ town, shop }) => ({ by: shop, query: thisMonth(town) }),
  listLedgerEntries: ({ shop }) => ({ by: shop }),
  getStatement: ({ town, shop }) => ({ by: shop, query: thisMonth(town) }),
  emailStatement: ({ town, shop }) => ({ by: shop, body: thisMonth(town) }),
  getBilling: ({ shop }) => ({ by: shop, id: shop.id }),
  saveBilling: ({ shop }) => ({ by: shop, id: shop.id, body: BILLING }),
  listCountries: ({ shop }) => ({ by: shop }),
};
