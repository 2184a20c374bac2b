import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome, withKey } from '../support/client';
import { logoForm, picture } from '../support/samples/businesses';

const { api, town } = await startApi();

function expectNowhere(...traces) {
  const stored = api.everythingStored().toLowerCase();
  expect(traces.filter((trace) => stored.includes(trace.toLowerCase()))).toEqual([]);
}

test('a deleted customer leaves amounts and nothing personal', async () => {
  const { guest, host, shop, voucher } = await town.sceneWithVoucher();
  await ok(guest.patch('/me', { name: 'Ottilie Quax', phone: '+39 333 7654321' }, withKey()));
  const sale = { code: voucher.code, purchaseAmount: 45 };
  await ok(shop.post(`/vouchers/${voucher.id}/register`, sale, withKey()));
  const active = await town.activate(guest, shop);
  const otherPhone = await town.signIn(guest.email);

  expect((await ok(guest.delete('/me'))).user).toMatchObject({ deleted: true, phone: null });
  expectNowhere('Quax', '3337654321', guest.email, guest.code);
  expect(await outcome(otherPhone.get('/me'))).toBe('401 not_signed_in');
  await expect(town.refresh(otherPhone)).rejects.toThrow('401');
  await expect(town.register(shop, active)).rejects.toThrow('voucher_cancelled');
  await expect(town.checkIn(await town.host(), guest)).rejects.toThrow('unknown_customer_code');

  for (const business of [host, shop]) {
    expect(await business.read(`/customers/${guest.id}`)).toMatchObject({
      name: 'Deleted user',
      phone: null,
      vouchers: [{ status: 'cancelled' }, { purchaseAmount: '45.00' }],
    });
  }
  expect((await shop.read('/home')).commissionOwed).toBe('1.00');
  expect((await town.signIn(guest.email)).user).toBeNull();
});

test('a deleted accommodation is closed, and its vouchers run to expiry', async () => {
  const { guest, host, shop, agreement, voucher } = await town.sceneWithVoucher();
  const listing = { name: 'Villa Xanto', address: 'Vicolo Ypsilon 3', description: 'Zibibbo' };
  await ok(host.patch(`/businesses/${host.id}`, listing));
  await town.invite(host, await town.merchant(), 'Call Wilhelmina');
  const logo = logoForm(await picture().png().toBuffer());
  const { logoUrl } = await ok(host.post(`/businesses/${host.id}/logo`, logo));

  await ok(host.delete('/me'));
  expectNowhere('Xanto', 'Ypsilon', 'Zibibbo', 'Wilhelmina', host.email);
  expect(await outcome(api.anyone.get(new URL(logoUrl).pathname))).toBe('404 not_found');
  expect(await outcome(guest.get(`/businesses/${host.id}`))).toBe('404 not_found');
  expect(await shop.read(`/agreements/${agreement.id}`)).toMatchObject({
    status: 'ended',
    endedBy: 'accommodation',
    accommodation: { name: 'Closed business', closed: true, logoUrl: null },
  });
  expect((await town.register(shop, voucher)).accommodation.name).toBe('Closed business');
  await expect(town.activate(guest, shop)).rejects.toThrow('no_active_stay');
});

test("a deleted merchant's active vouchers are cancelled", async () => {
  const { guest, host, shop } = await town.sceneWithVoucher();
  await ok(shop.patch(`/businesses/${shop.id}`, { name: 'Osteria Jolanda' }));
  await ok(shop.delete('/me'));

  expectNowhere('Jolanda', shop.email);
  expect((await guest.read('/vouchers')).items).toMatchObject([
    { status: 'cancelled', merchant: { name: 'Closed business' } },
  ]);
  expect((await guest.readAll('/businesses?type=merchant')).map(({ id }) => id)).not.toContain(
    shop.id,
  );
  await expect(town.activate(guest, shop)).rejects.toThrow('not_found');
  await expect(town.invite(host, shop)).rejects.toThrow('not_found');
});
