import { ROUTES } from '@ospiva/contract';
import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { outcome, withKey } from '../support/client';
import { sampleCall, sendCall } from '../support/sample-calls';

const { api, town } = await startApi();

const SUCCESS = expect.stringMatching(/^20\d$/);
const NOT_THEIRS = '404 not_found';
const OTHER_TILL = '403 voucher_of_another_merchant';
const businesses = (result) => ({ accommodation: result, merchant: result });
const everyRole = (result) => ({ customer: result, ...businesses(result) });
const PUBLIC = { nobody: SUCCESS };

/**
 * What a stranger to the sample's records gets, by role. Any role left out must be refused.
 * It is written apart from the route table so that a mistake there fails here.
 */
const STRANGERS = {
  checkHealth: PUBLIC,
  getPrivacyPage: PUBLIC,
  listTimeZones: PUBLIC,
  requestSignInCode: PUBLIC,
  signIn: PUBLIC,
  refreshTokens: PUBLIC,
  getLogo: PUBLIC,
  signOut: { new: SUCCESS, ...everyRole(SUCCESS) },
  createProfile: { new: SUCCESS, ...everyRole('403 profile_exists') },
  getProfile: everyRole(SUCCESS),
  updateProfile: everyRole(SUCCESS),
  deleteAccount: everyRole(SUCCESS),
  getHome: everyRole(SUCCESS),
  listBusinesses: everyRole(SUCCESS),
  getBusiness: everyRole(SUCCESS),
  updateBusiness: businesses(NOT_THEIRS),
  uploadLogo: businesses(NOT_THEIRS),
  removeLogo: businesses(NOT_THEIRS),
  checkIn: { accommodation: SUCCESS },
  getStay: { accommodation: NOT_THEIRS },
  changeStayDates: { accommodation: NOT_THEIRS },
  voidStay: { accommodation: NOT_THEIRS },
  listAgreements: businesses(SUCCESS),
  getAgreement: businesses(NOT_THEIRS),
  inviteMerchant: { accommodation: SUCCESS },
  moveAgreement: businesses(NOT_THEIRS),
  resendInvitation: { accommodation: NOT_THEIRS },
  listVouchers: { customer: SUCCESS },
  getVoucher: { customer: NOT_THEIRS },
  activateVoucher: { customer: '409 no_active_stay' },
  cancelVoucher: { customer: NOT_THEIRS },
  lookUpVoucher: { merchant: OTHER_TILL },
  registerVoucher: { merchant: OTHER_TILL },
  correctAmount: { merchant: NOT_THEIRS },
  listSales: { merchant: SUCCESS },
  getSale: { merchant: NOT_THEIRS },
  getWriteStatus: { new: SUCCESS, ...everyRole(SUCCESS) },
  listCustomers: businesses(SUCCESS),
  getCustomer: businesses(NOT_THEIRS),
  getCommission: { merchant: SUCCESS },
  listCommissionVouchers: { merchant: SUCCESS },
};

const REFUSED = {
  nobody: '401 not_signed_in',
  new: '403 profile_required',
  ...everyRole('403 wrong_role'),
};

test('every route is covered', () => {
  expect(Object.keys(STRANGERS).sort()).toEqual(Object.keys(ROUTES).sort());
});

test.each(Object.keys(ROUTES))('%s admits the right people only', async (name) => {
  const call = await sampleCall(town, name);
  const strangers = {
    nobody: () => api.anyone,
    new: town.signIn,
    customer: town.customer,
    accommodation: town.host,
    merchant: town.merchant,
  };
  const expected = STRANGERS[name] === PUBLIC ? PUBLIC : { ...REFUSED, ...STRANGERS[name] };

  const results = {};
  for (const who of Object.keys(expected)) {
    const reply = await sendCall(await strangers[who](), name, call);
    results[who] = await outcome(reply);
    if (call.by && name !== 'listBusinesses') expect(reply.body.items ?? []).toEqual([]);
  }
  expect(results).toEqual(expected);
  if (call.by) expect(await outcome(sendCall(call.by, name, call))).toEqual(SUCCESS);
});

const REPEATABLE_WRITES = Object.keys(ROUTES).filter(
  (name) =>
    ROUTES[name].method !== 'get' &&
    ROUTES[name].access !== 'anyone' &&
    !['signOut', 'deleteAccount', 'lookUpVoucher'].includes(name),
);

test.each(REPEATABLE_WRITES)('%s lands once for one Idempotency-Key', async (name) => {
  const call = await sampleCall(town, name);
  const key = withKey();
  const first = await sendCall(call.by, name, call, key);
  const mails = api.mails.length;

  expect(await outcome(first)).toEqual(SUCCESS);
  expect(await sendCall(call.by, name, call, key)).toEqual(first);
  expect(api.mails).toHaveLength(mails);
  expect(await outcome(call.by.patch('/me', { language: 'en' }, key))).toBe(
    '422 idempotency_key_reused',
  );
});

test('a key is scoped to its user, and a refusal does not use it up', async () => {
  const [guest, host, shop] = await Promise.all([town.customer(), town.host(), town.merchant()]);
  const key = withKey();
  const activate = () => outcome(guest.post('/vouchers', { merchantId: shop.id }, key));
  expect(await outcome(host.patch('/me', { language: 'it' }, key))).toBe('200');
  expect(await activate()).toBe('409 no_active_stay');
  await Promise.all([town.partner(host, shop), town.checkIn(host, guest)]);
  expect(await activate()).toBe('201');
});
