import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome, withKey } from '../support/client';

const { api, town } = await startApi();

const statuses = async (guest) => (await guest.read('/vouchers')).items.map(({ status }) => status);

/** The directory and the activation itself must give the same reason. */
async function reasonAt(guest, shop) {
  const listing = await guest.read(`/businesses/${shop.id}`);
  const { body } = await guest.post('/vouchers', { merchantId: shop.id });
  expect(listing).toMatchObject({ canActivate: false, activationRefusal: body });
  return body.message;
}

test('a voucher copies the discount and expires with the stay', async () => {
  const { guest, shop } = await town.scene();
  expect((await guest.read(`/businesses/${shop.id}`)).canActivate).toBe(true);
  const voucher = await town.activate(guest, shop);
  await ok(shop.patch(`/businesses/${shop.id}`, { discountPercent: 30 }));

  expect(voucher).toMatchObject({ status: 'active', discountPercent: 10, expiresOn: '2027-08-15' });
  expect(voucher.code).toMatch(/^[0-9A-HJKMNP-TV-Z]{16}$/);
  expect((await town.register(shop, voucher)).discountAmount).toBe('4.50');
});

test('each reason against activating has its own words', async () => {
  const [guest, host, shop] = await Promise.all([town.customer(), town.host(), town.merchant()]);
  expect(await reasonAt(guest, shop)).toMatch(/^You need an active stay/);

  const agreement = await town.partner(host, shop);
  await town.checkIn(host, guest, '2027-08-13');
  expect(await reasonAt(guest, shop)).toMatch(/^Your stay starts on 2027-08-13/);

  await api.travel('2027-08-13T10:00:00Z', guest, host, shop);
  await ok(shop.patch(`/agreements/${agreement.id}`, { status: 'ended' }));
  await town.invite(host, shop);
  expect(await reasonAt(guest, shop)).toBe('This merchant has no partnership with Casa Lucia');
  expect(await outcome(guest.post('/vouchers', { merchantId: host.id }))).toBe('404 not_found');
});

test('a second voucher needs the first one named, and then replaces it', async () => {
  const { guest, host, voucher } = await town.sceneWithVoucher();
  const cafe = await town.partnerOf(host);
  expect((await guest.post('/vouchers', { merchantId: cafe.id })).body).toMatchObject({
    code: 'another_voucher_active',
    details: { merchant: 'Trattoria del Ponte', voucherId: voucher.id },
  });

  const second = await town.activate(guest, cafe, voucher.id);
  expect(await statuses(guest)).toEqual(['active', 'cancelled']);
  const stale = { merchantId: cafe.id, replacesVoucherId: voucher.id };
  expect(await outcome(guest.post('/vouchers', stale))).toBe('409 another_voucher_active');
  expect((await guest.read('/home')).activeVoucher).toEqual(second);
});

test('a refused switch leaves the old voucher active', async () => {
  const { guest, voucher } = await town.sceneWithVoucher();
  const switching = { merchantId: (await town.merchant()).id, replacesVoucherId: voucher.id };
  expect(await outcome(guest.post('/vouchers', switching))).toBe('409 no_partnership');
  expect(await statuses(guest)).toEqual(['active']);
});

test("a switch cannot name someone else's voucher", async () => {
  const [{ guest, shop }, other] = await Promise.all([town.scene(), town.sceneWithVoucher()]);
  const switching = { merchantId: shop.id, replacesVoucherId: other.voucher.id };
  expect(await outcome(guest.post('/vouchers', switching))).toBe('404 not_found');
  expect(await statuses(other.guest)).toEqual(['active']);
});

test('a registered, cancelled or lapsed voucher cannot be cancelled and blocks nothing', async () => {
  const { guest, host, shop, voucher: first } = await town.sceneWithVoucher();
  const cancel = ({ id }) => outcome(guest.post(`/vouchers/${id}/cancel`));
  await town.register(shop, first);
  expect(await cancel(first)).toBe('409 voucher_already_registered');

  const second = await town.activate(guest, shop);
  expect([await cancel(second), await cancel(second)]).toEqual(['200', '409 voucher_cancelled']);

  const third = await town.activate(guest, shop);
  await api.travel('2027-08-20T10:00:00Z', guest, host);
  expect(await cancel(third)).toBe('409 voucher_expired');
  expect((await guest.read('/home')).activeVoucher).toBeNull();

  await town.checkIn(host, guest);
  await town.activate(guest, shop);
  expect(await statuses(guest)).toEqual(['active', 'expired', 'cancelled', 'registered']);
});

test('on a changeover day, the eligible stay that departs last is used', async () => {
  const { guest, host, shop, stay: leaving } = await town.scene();
  await api.travel('2027-08-15T10:00:00Z', guest, host, shop);
  const nextHost = await town.host();
  const arriving = await town.checkIn(nextHost, guest);
  expect((await guest.read('/home')).activeStays).toMatchObject([
    { id: leaving.id },
    { id: arriving.id },
  ]);

  const first = await town.activate(guest, shop);
  expect(first.stayId).toBe(leaving.id);
  await town.partner(nextHost, shop);
  expect((await town.activate(guest, shop, first.id)).stayId).toBe(arriving.id);
});

test("correcting the accommodation's zone moves the expiry to its new 23:59", async () => {
  const { guest, host } = await town.sceneWithVoucher();
  await ok(host.patch(`/businesses/${host.id}`, { timeZone: 'Europe/Lisbon' }));
  expect((await guest.read('/home')).activeVoucher.expiresAt).toBe('2027-08-15T22:59:59.999Z');
});

test('a suspended business is unlisted and starts nothing new; issued vouchers stay good', async () => {
  const { guest, host, shop, voucher } = await town.sceneWithVoucher();
  const [cafe, otherHost] = await Promise.all([town.partnerOf(host), town.host()]);
  await api.setActive(shop.id, false);
  expect((await guest.read('/businesses?usable=true')).items).toMatchObject([{ id: cafe.id }]);
  expect(await reasonAt(guest, shop)).toBe('This merchant is not available at the moment');
  expect(await outcome(otherHost.post('/agreements', { merchantId: shop.id }))).toBe(
    '409 merchant_unavailable',
  );

  await api.setActive(host.id, false);
  expect(await reasonAt(guest, cafe)).toBe('Casa Lucia cannot offer vouchers at the moment');
  await expect(town.checkIn(host, await town.customer())).rejects.toThrow('business_suspended');
  await expect(town.invite(host, await town.merchant())).rejects.toThrow('business_suspended');
  expect((await town.register(shop, voucher)).status).toBe('registered');
});

test('a guest never gets less than the page showed', async () => {
  const { guest, shop, voucher } = await town.sceneWithVoucher();
  const activateAt = async (discountPercent) => {
    await ok(shop.patch(`/businesses/${shop.id}`, { discountPercent }));
    return guest.post('/vouchers', {
      merchantId: shop.id,
      replacesVoucherId: voucher.id,
      discountPercent: 10,
    });
  };
  expect((await activateAt(5)).body).toMatchObject({
    code: 'discount_reduced',
    message: 'The discount here is now 5%',
  });
  expect((await guest.read('/home')).activeVoucher.id).toBe(voucher.id);
  expect((await ok(activateAt(15))).discountPercent).toBe(15);
});

test('a read tells whether a write went through, to the user who sent it only', async () => {
  const { guest, host, shop } = await town.scene();
  const key = 'first try/1';
  const statusFor = (person) => person.read(`/writes/${encodeURIComponent(key)}`);
  const activateAt = ({ id }) => guest.post('/vouchers', { merchantId: id }, withKey(key));

  expect(await outcome(activateAt(host))).toBe('404 not_found');
  expect(await statusFor(guest)).toEqual({ recordId: null });
  const { id } = await ok(activateAt(shop));
  expect(await statusFor(guest)).toEqual({ recordId: id });
  expect(await statusFor(host)).toEqual({ recordId: null });
});
