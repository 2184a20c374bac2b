import { setTimeout as sleep } from 'node:timers/promises';

import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { ok, outcome, withKey } from '../support/client';
import { startRaces, tally } from '../support/races';

const { site, servers, crowd, dawdle } = await startRaces();
const [{ town }, second] = servers;

test('50 switches leave one active voucher', async () => {
  const { guest, shop, voucher } = await town.sceneWithVoucher();
  const body = { merchantId: shop.id, replacesVoucherId: voucher.id };
  expect(await tally(crowd(50, guest, (phone) => phone.post('/vouchers', body)))).toEqual({
    201: 1,
    '409 another_voucher_active': 49,
  });
});

test('50 registrations owe one commission', async () => {
  const { shop, voucher } = await town.sceneWithVoucher();
  const register = (till, index) =>
    till.post(
      `/vouchers/${voucher.id}/register`,
      { code: voucher.code, purchaseAmount: index + 1 },
      withKey(),
    );
  expect(await tally(crowd(50, shop, register))).toEqual({
    200: 1,
    '409 voucher_already_registered': 49,
  });
  expect((await shop.read('/home')).commissionOwed).toBe('1.00');
});

test('30 vouchers registered at one merchant at once owe 30 commissions', async () => {
  const { host, shop } = await town.scene();
  const vouchers = await crowd(30, host, async (desk) => {
    const guest = await town.customer();
    await town.checkIn(desk, guest);
    return town.activate(guest, shop);
  });
  await crowd(30, shop, (till, index) => town.register(till, vouchers[index]));
  expect((await shop.read('/commission')).items).toMatchObject([
    { total: '30.00', lines: [{ voucherCount: 30 }] },
  ]);
});

test('of a cancellation and a registration, exactly one wins', async () => {
  const { guest, shop } = await town.scene();
  for (let round = 0; round < 30; round++) {
    const { id, code } = await town.activate(guest, shop);
    const results = await Promise.all([
      outcome(guest.post(`/vouchers/${id}/cancel`)),
      outcome(shop.via(second.url).post(`/vouchers/${id}/register`, { code, purchaseAmount: 45 })),
    ]);
    expect([...results, (await guest.read(`/vouchers/${id}`)).status]).toBeOneOf([
      ['200', '409 voucher_cancelled', 'cancelled'],
      ['409 voucher_already_registered', '200', 'registered'],
    ]);
  }
});

test('50 overlapping check-ins make one stay', async () => {
  const [host, guest] = await Promise.all([town.host(), town.customer()]);
  const checkIn = (desk, index) =>
    desk.post('/stays', {
      customerCode: guest.code,
      arrival: town.day(index % 5),
      departure: town.day(5),
    });
  expect(await tally(crowd(50, host, checkIn))).toEqual({ 201: 1, '409 stay_overlaps': 49 });
});

test('50 invitations make one agreement', async () => {
  const [host, shop] = await Promise.all([town.host(), town.merchant()]);
  expect(
    await tally(crowd(50, host, (desk) => desk.post('/agreements', { merchantId: shop.id }))),
  ).toEqual({
    201: 1,
    '409 agreement_exists': 49,
  });
});

test('50 requests with one idempotency key get one and the same success', async () => {
  const { guest, shop } = await town.scene();
  const key = withKey();
  const activations = await crowd(50, guest, (phone) =>
    ok(phone.post('/vouchers', { merchantId: shop.id }, key)),
  );
  const [{ id, code }] = activations;
  const sales = await crowd(50, shop, (till) =>
    ok(till.post(`/vouchers/${id}/register`, { code, purchaseAmount: 45 }, key)),
  );
  expect(activations).toEqual(Array(50).fill(activations[0]));
  expect(sales).toEqual(Array(50).fill(sales[0]));
});

test('of an acceptance and a withdrawal, exactly one wins', async () => {
  const shop = await town.merchant();
  for (const host of await Promise.all(Array.from({ length: 20 }, () => town.host()))) {
    const path = `/agreements/${(await town.invite(host, shop)).id}`;
    const results = await Promise.all([
      outcome(shop.patch(path, { status: 'active', from: 'pending' })),
      outcome(host.via(second.url).patch(path, { status: 'ended', from: 'pending' })),
    ]);
    expect([...results, (await host.read(path)).status]).toBeOneOf([
      ['200', '409 agreement_changed', 'active'],
      ['409 agreement_changed', '200', 'ended'],
    ]);
  }
});

test('no stay appears for a guest after their deletion', async () => {
  onTestFinished(await dawdle('before insert on stays'));
  for (const headStart of [0, 20, 40]) {
    const [host, guest] = await Promise.all([town.host(), town.customer()]);
    const checkIn = town.checkIn(host, guest).catch(() => 'refused');
    await sleep(headStart);
    await ok(guest.via(second.url).delete('/me'));
    const atDeletion = await host.read('/customers');
    await checkIn;
    expect(await host.read('/customers')).toEqual(atDeletion);
  }
});

test('behind the locks, the database itself refuses a second active voucher', async () => {
  const { guest, shop, voucher } = await town.sceneWithVoucher();
  await town.activate(guest, shop, voucher.id);
  await expect(
    site.sql("update vouchers set status = 'active' where id = $1", [voucher.id]),
  ).rejects.toThrow('one_active_voucher_per_customer');
});

describe('an activation against', () => {
  beforeAll(() => dawdle('before insert on vouchers'));

  /** Yields, for each head start, the activation's reply and the vouchers stored when the rival returned. */
  async function* rounds(rival) {
    for (const headStart of [-30, 0, 20, 40]) {
      const scene = await town.scene();
      const vouchers = () =>
        site.sql(
          'select status, discount_percent, expires_at, expires_on::text from vouchers where stay_id = $1',
          [scene.stay.id],
        );
      const [activation, [answer, atAnswer]] = await Promise.all([
        sleep(Math.max(0, -headStart)).then(() =>
          outcome(scene.guest.via(second.url).post('/vouchers', { merchantId: scene.shop.id })),
        ),
        sleep(Math.max(0, headStart)).then(async () => [
          await outcome(rival(scene)),
          await vouchers(),
        ]),
      ]);
      yield { activation, answer, atAnswer, atEnd: await vouchers() };
    }
  }

  test('voiding the stay: exactly one wins', async () => {
    for await (const { activation, answer } of rounds(({ host, stay }) =>
      host.post(`/stays/${stay.id}/void`),
    )) {
      expect([activation, answer]).toBeOneOf([
        ['201', '409 stay_has_vouchers'],
        ['409 no_active_stay', '200'],
      ]);
    }
  });

  test('ending the agreement: no voucher appears after the end', async () => {
    const end = ({ shop, agreement }) =>
      shop.patch(`/agreements/${agreement.id}`, { status: 'ended' });
    for await (const { activation, atAnswer, atEnd } of rounds(end)) {
      expect(activation).toBeOneOf(['201', '409 no_partnership']);
      expect(atEnd).toEqual(atAnswer);
    }
  });

  test('a change of departure: the voucher expires on the new day', async () => {
    const departure = town.day(9);
    for await (const { atEnd } of rounds(({ host, stay }) =>
      host.patch(`/stays/${stay.id}`, { departure }),
    )) {
      expect(atEnd).toMatchObject([{ status: 'active', expires_on: departure }]);
    }
  });

  test('a change of time zone: the voucher expires at the new 23:59', async () => {
    const move = ({ host }) => host.patch(`/businesses/${host.id}`, { timeZone: 'Asia/Tokyo' });
    for await (const { atEnd } of rounds(move)) {
      expect(atEnd[0].expires_at.toISOString()).toContain('T14:59:59.999Z');
    }
  });

  test.each(['guest', 'shop'])('deleting the %s: no voucher stays active', async (who) => {
    for await (const { answer, atEnd } of rounds((scene) => scene[who].delete('/me'))) {
      expect(answer).toBe('200');
      expect(atEnd.filter(({ status }) => status === 'active')).toEqual([]);
    }
  });

  test("a change of the merchant's discount: no voucher appears later at the old one", async () => {
    const lower = ({ shop }) => shop.patch(`/businesses/${shop.id}`, { discountPercent: 5 });
    for await (const { atAnswer, atEnd } of rounds(lower)) {
      expect(atEnd[0].discount_percent).toBe(atAnswer[0]?.discount_percent ?? 5);
    }
  });
});
