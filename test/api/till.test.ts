import { describe, expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome, withKey } from '../support/client';

const { api, town } = await startApi();

const lookUp = (shop, { code }) => shop.post('/vouchers/lookup', { code });
const tryRegister = (shop, { id, code }, purchaseAmount = '45.00', key?) =>
  shop.post(`/vouchers/${id}/register`, { code, purchaseAmount }, key);

describe('registering', () => {
  test('45.00 at 10% saves 4.50 and owes one commission; looking up consumes nothing', async () => {
    const { guest, shop, voucher } = await town.sceneWithVoucher();
    await ok(lookUp(shop, voucher));
    const seen = await ok(lookUp(shop, voucher));
    expect(seen).toMatchObject({ id: voucher.id, customer: { name: 'Anna Keller' } });

    const registered = await town.register(shop, voucher);
    expect(registered).toMatchObject({
      status: 'registered',
      discountAmount: '4.50',
      amountToPay: '40.50',
      commissionAmount: '1.00',
    });
    expect(JSON.stringify([seen, registered])).not.toContain(voucher.code);
    expect(await shop.read('/home')).toMatchObject({
      vouchersThisMonth: 1,
      commissionOwed: '1.00',
      latestVouchers: [registered],
    });
    expect(await guest.read('/home')).toMatchObject({ activeVoucher: null, saved: '4.50' });
  });

  test.each([
    [40.15, '4.02', '36.13'],
    ['€ 1.234,56', '123.46', '1111.10'],
    ['0,01', '0.00', '0.01'],
    [10_000, '1000.00', '9000.00'],
  ])('%j is %s off and %s to pay', async (amount, discountAmount, amountToPay) => {
    const { shop, voucher } = await town.sceneWithVoucher();
    expect(await town.register(shop, voucher, amount)).toMatchObject({
      discountAmount,
      amountToPay,
    });
  });

  test('a bad amount or a wrong code leaves the voucher active', async () => {
    const { shop, voucher } = await town.sceneWithVoucher();
    expect((await tryRegister(shop, voucher, '1.234')).body.message).toContain('ambiguous');
    for (const amount of [0, -1, '10000.01']) {
      expect((await tryRegister(shop, voucher, amount)).body.fields).toHaveProperty(
        'purchaseAmount',
      );
    }
    expect(await outcome(tryRegister(shop, { ...voucher, code: '0'.repeat(16) }))).toBe(
      '404 unknown_voucher_code',
    );
    expect(await outcome(lookUp(shop, voucher))).toBe('200');
  });

  test("another merchant's voucher reveals nothing else, used or not", async () => {
    const { shop, voucher } = await town.sceneWithVoucher();
    const rival = await town.merchant();
    const refusal = {
      code: 'voucher_of_another_merchant',
      message: 'Voucher belongs to another merchant',
    };
    expect((await tryRegister(rival, voucher)).body).toEqual(refusal);
    await town.register(shop, voucher);
    expect((await lookUp(rival, voucher)).body).toEqual(refusal);
  });

  test('a retry returns the first success; a fresh scan is told when it was used', async () => {
    const { shop, voucher } = await town.sceneWithVoucher();
    const key = withKey();
    const first = await tryRegister(shop, voucher, '45', key);
    await api.wait(20, shop);

    expect(await tryRegister(shop, voucher, '45', key)).toEqual(first);
    expect(await outcome(tryRegister(shop, voucher, '54', key))).toBe('422 idempotency_key_reused');
    for (const again of [lookUp(shop, voucher), tryRegister(shop, voucher, '45', withKey())]) {
      expect((await again).body).toMatchObject({
        message: 'Voucher already registered',
        details: { registeredAt: '2027-08-12T10:00:00.000Z', registeredLocal: '2027-08-12T12:00' },
      });
    }
    expect((await shop.read('/home')).commissionOwed).toBe('1.00');
  });

  test('a key that served one voucher registers no other', async () => {
    const { guest, shop, voucher } = await town.sceneWithVoucher();
    const key = withKey();
    await ok(tryRegister(shop, voucher, '45', key));
    const next = await town.activate(guest, shop);
    expect(await outcome(tryRegister(shop, next, '45', key))).toBe('422 idempotency_key_reused');
    expect(await outcome(lookUp(shop, next))).toBe('200');
  });

  test('confirming checks again what the look-up saw', async () => {
    const { guest, shop, voucher } = await town.sceneWithVoucher();
    await ok(lookUp(shop, voucher));
    await ok(guest.post(`/vouchers/${voucher.id}/cancel`));
    expect(await outcome(tryRegister(shop, voucher))).toBe('409 voucher_cancelled');
  });

  test('a voucher outlives its agreement', async () => {
    const { host, shop, agreement, voucher } = await town.sceneWithVoucher();
    await ok(host.patch(`/agreements/${agreement.id}`, { status: 'ended' }));
    expect(await outcome(tryRegister(shop, voucher))).toBe('200');
  });

  test.each([
    ['2027-08-12', '2027-08-15T21:59:59Z', '200'],
    ['2027-08-12', '2027-08-15T22:00:00Z', '409 voucher_expired'],
    ['2027-10-28', '2027-10-31T22:59:59Z', '200'],
    ['2027-10-28', '2027-10-31T23:00:00Z', '409 voucher_expired'],
  ])('three nights in Rome from %s: at %s the till gets %s', async (arrival, instant, expected) => {
    await api.travel(`${arrival}T10:00:00Z`);
    const { shop, voucher } = await town.sceneWithVoucher();
    await api.travel(instant, shop);
    expect(await outcome(lookUp(shop, voucher))).toBe(expected);
    expect(await outcome(tryRegister(shop, voucher))).toBe(expected);
  });

  test('an amount can be corrected for 15 minutes, and the commission stays', async () => {
    const { guest, host, shop, agreement, voucher } = await town.sceneWithVoucher();
    const correct = (purchaseAmount) => shop.patch(`/vouchers/${voucher.id}`, { purchaseAmount });
    expect(await outcome(correct('45'))).toBe('409 voucher_not_registered');
    await town.register(shop, voucher, '450');
    await api.setCommission(300);

    await api.wait(15, guest, host, shop);
    expect(await ok(correct('45'))).toMatchObject({
      status: 'registered',
      discountAmount: '4.50',
      commissionAmount: '1.00',
    });
    expect((await guest.read('/home')).saved).toBe('4.50');
    expect(await shop.read('/home')).toMatchObject({
      vouchersThisMonth: 1,
      commissionOwed: '1.00',
    });
    expect(await host.read(`/agreements/${agreement.id}`)).toMatchObject({
      vouchersRegistered: 1,
      saved: '4.50',
    });
    await api.wait(0.01);
    expect(await outcome(correct('46'))).toBe('409 correction_too_late');
  });
});

describe('commission', () => {
  test('10 at 0.50 and 5 at 0.80 is 9.00, in two lines, with the vouchers behind it', async () => {
    const { guest, shop } = await town.scene();
    const ids = [];
    for (let count = 0; count < 15; count++) {
      await api.setCommission(count < 10 ? 50 : 80);
      ids.unshift((await town.register(shop, await town.activate(guest, shop))).id);
    }
    const lines = [
      { voucherCount: 10, rate: '0.50', total: '5.00' },
      { voucherCount: 5, rate: '0.80', total: '4.00' },
    ];
    expect(await shop.read('/commission')).toMatchObject({
      currency: 'EUR',
      items: [{ month: '2027-08', voucherCount: 15, total: '9.00', lines }],
    });
    const behind = await shop.readAll('/commission/vouchers?month=2027-08&limit=4');
    expect(behind.map(({ id }) => id)).toEqual(ids);
  });

  test("the merchant's zone fixes the month, at registration", async () => {
    await api.travel('2027-03-31T21:30:00Z');
    const { guest, shop, voucher } = await town.sceneWithVoucher();
    await town.register(shop, voucher);
    await api.travel('2027-03-31T22:30:00Z', guest, shop);
    await town.register(shop, await town.activate(guest, shop));
    expect(await shop.read('/home')).toMatchObject({ month: '2027-04', vouchersThisMonth: 1 });

    await ok(shop.patch(`/businesses/${shop.id}`, { timeZone: 'America/New_York' }));
    expect((await shop.read('/commission')).items).toMatchObject([
      { month: '2027-04', total: '1.00' },
      { month: '2027-03', total: '1.00' },
    ]);
    expect((await shop.read('/commission?month=2027-03')).items).toHaveLength(1);
    expect((await shop.read('/commission?month=2027-05')).items).toEqual([]);
  });
});

test('a bill that names another currency is refused, and one that names ours is not', async () => {
  const { shop, voucher } = await town.sceneWithVoucher();
  const { body } = await shop.post(`/vouchers/${voucher.id}/register`, {
    code: voucher.code,
    purchaseAmount: '$45',
  });
  expect(body).toMatchObject({ code: 'wrong_currency', fields: { purchaseAmount: body.message } });
  expect((await town.register(shop, voucher, '45,- €')).amountToPay).toBe('40.50');
  expect(await outcome(shop.patch(`/vouchers/${voucher.id}`, { purchaseAmount: '54 CHF' }))).toBe(
    '400 wrong_currency',
  );
});
