export const voucherSamples = {
  getHome: ({ guest }) => ({ by: guest }),
  getWriteStatus: ({ guest }) => ({ by: guest, id: crypto.randomUUID() }),
  checkIn: async ({ town, host }) => ({
    by: host,
    body: {
      customerCode: (await town.customer()).code,
      arrival: town.day(),
      departure: town.day(1),
    },
  }),
  getStay: ({ host, stay }) => ({ by: host, id: stay.id }),
  changeStayDates: ({ town, host, stay }) => ({
    by: host,
    id: stay.id,
    body: { arrival: stay.arrival, departure: town.day(5) },
  }),
  voidStay: async ({ town, host, guest }) => ({
    by: host,
    id: (await town.checkIn(host, guest, town.day(20), town.day(21))).id,
  }),
  listVouchers: ({ guest }) => ({ by: guest }),
  getVoucher: ({ guest, voucher }) => ({ by: guest, id: voucher.id }),
  activateVoucher: ({ guest, shop, voucher }) => ({
    by: guest,
    body: { merchantId: shop.id, replacesVoucherId: voucher.id, discountPercent: 10 },
  }),
  cancelVoucher: ({ guest, voucher }) => ({ by: guest, id: voucher.id }),
  lookUpVoucher: ({ shop, voucher: { code } }) => ({ by: shop, body: { code } }),
  registerVoucher: ({ shop, voucher: { id, code } }) => ({
    by: shop,
    id,
    body: { code, purchaseAmount: '45' },
  }),
  correctAmount: ({ shop, used }) => ({ by: shop, id: used.id, body: { purchaseAmount: '54' } }),
  listSales: ({ shop }) => ({ by: shop }),
  getSale: ({ shop, used }) => ({ by: shop, id: used.id }),
  listCustomers: ({ host }) => ({ by: host }),
  getCustomer: ({ shop, guest }) => ({ by: shop, id: guest.id }),
};
