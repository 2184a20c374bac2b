import { ROUTES } from '@ospiva/contract';
import sharp from 'sharp';

import { ok } from './client';

export const picture = (width = 40, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: '#035DF9' } });

export function logoForm(bytes, field = 'logo') {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: 'image/png' }), 'logo.png');
  return form;
}

/** A fresh town and, for every route, a request that succeeds there when `by` sends it. */
export async function sampleCalls(town) {
  const { guest, host, shop, agreement, stay, voucher: used } = await town.sceneWithVoucher();
  await town.register(shop, used);
  const voucher = await town.activate(guest, shop);
  const [newcomer, walkIn, invited, stranger] = await Promise.all([
    town.signIn(),
    town.customer(),
    town.merchant(),
    town.merchant(),
  ]);
  const pending = await town.invite(host, invited);
  const unusedStay = await town.checkIn(host, walkIn, town.day(20), town.day(21));
  const logo = logoForm(await picture().png().toBuffer());
  const { logoUrl } = await ok(host.post(`/businesses/${host.id}/logo`, logo));
  const email = town.newEmail();
  const month = town.day().slice(0, 7);
  const { code } = voucher;
  const business = { ...shop.business, lat: 42.7, lng: 12.1 };

  const calls = {
    checkHealth: {},
    getPrivacyPage: {},
    listTimeZones: {},
    requestSignInCode: { body: { email: town.newEmail(), language: 'it' } },
    signIn: { body: { email, code: await town.requestCode(email) } },
    refreshTokens: { body: { refreshToken: walkIn.refreshToken } },
    signOut: { by: walkIn },
    createProfile: { by: newcomer, body: { role: 'customer', name: 'Jo', phone: '+393331234567' } },
    getProfile: { by: guest },
    updateProfile: { by: guest, body: { name: 'Anna K', phone: '+393331234567', language: 'it' } },
    deleteAccount: { by: walkIn },
    getHome: { by: guest },
    listBusinesses: { by: guest },
    getBusiness: { by: guest, id: shop.id },
    updateBusiness: { by: shop, id: shop.id, body: ROUTES.updateBusiness.body.parse(business) },
    uploadLogo: { by: host, id: host.id, body: logo },
    removeLogo: { by: host, id: host.id },
    getLogo: { id: logoUrl.split('/').at(-1) },
    checkIn: {
      by: host,
      body: { customerCode: walkIn.code, arrival: town.day(), departure: town.day(1) },
    },
    changeStayDates: { by: host, id: stay.id, body: { departure: town.day(5) } },
    voidStay: { by: host, id: unusedStay.id },
    listAgreements: { by: host },
    getAgreement: { by: host, id: agreement.id },
    inviteMerchant: { by: host, body: { merchantId: stranger.id, message: 'Hello' } },
    moveAgreement: { by: invited, id: pending.id, body: { status: 'active' } },
    resendInvitation: { by: host, id: pending.id },
    listVouchers: { by: guest },
    getVoucher: { by: guest, id: voucher.id },
    activateVoucher: { by: guest, body: { merchantId: shop.id, replacesVoucherId: voucher.id } },
    cancelVoucher: { by: guest, id: voucher.id },
    lookUpVoucher: { by: shop, body: { code } },
    registerVoucher: { by: shop, id: voucher.id, body: { code, purchaseAmount: '45' } },
    correctAmount: { by: shop, id: used.id, body: { purchaseAmount: '54' } },
    listCustomers: { by: host },
    getCustomer: { by: shop, id: guest.id },
    getCommission: { by: shop },
    listCommissionVouchers: { by: shop, query: { month } },
  };
  return calls;
}

export function sendCall(person, name, { id, query, body }, headers?) {
  const { method, path } = ROUTES[name];
  const url = `${path.replace(':id', id)}?${new URLSearchParams(query)}`;
  return person.send(method, url, body, headers);
}
