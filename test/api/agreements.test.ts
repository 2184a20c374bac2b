import { describe, expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome } from '../support/client';

const { api, town } = await startApi();

const pair = () => Promise.all([town.host(), town.merchant()]);
const move = (party, { id }, status) => party.patch(`/agreements/${id}`, { status });

describe('transitions', () => {
  const ALLOWED = [
    'pending active merchant',
    'pending declined merchant',
    'pending ended accommodation',
    'active ended accommodation',
    'active ended merchant',
  ];
  const STEPS = {
    pending: [],
    active: ['active'],
    declined: ['declined'],
    ended: ['active', 'ended'],
  };
  const states = Object.keys(STEPS);
  const cases = states.flatMap((from) =>
    states.flatMap((to) => ['accommodation', 'merchant'].map((by) => [from, to, by])),
  );

  test.each(cases)('%s to %s by the %s', async (from, to, by) => {
    const [host, shop] = await pair();
    const agreement = await town.invite(host, shop);
    for (const step of STEPS[from]) await ok(move(shop, agreement, step));

    const allowed = ALLOWED.includes(`${from} ${to} ${by}`);
    const { status } = await move(by === 'merchant' ? shop : host, agreement, to);
    expect(String(status)).toMatch(allowed ? /200/ : /40[039]/);
    for (const party of [host, shop]) {
      const seen = await party.read(`/agreements/${agreement.id}`);
      expect(seen.status).toBe(allowed ? to : from);
      if (allowed) expect(seen.endedBy).toBe(to === 'ended' ? by : null);
    }
  });
});

test('the list puts what needs attention first, with counts, results and search', async () => {
  const { host, shop, voucher } = await town.sceneWithVoucher();
  await town.register(shop, voucher);
  const [unsent, waiting, declining] = await Promise.all(
    ['Caffè Unsent', 'Caffè Waiting', 'Declining'].map((name) => town.merchant({ name })),
  );
  api.mailWorks = false;
  await town.invite(host, unsent);
  api.mailWorks = true;
  await town.invite(host, waiting);
  await ok(move(declining, await town.invite(host, declining), 'declined'));

  const all = await host.readAll('/agreements?limit=1');
  expect(all.map(({ merchantId }) => merchantId)).toEqual(
    [unsent, waiting, shop, declining].map(({ id }) => id),
  );
  expect(all[2]).toMatchObject({ vouchersRegistered: 1, saved: '4.50' });
  expect(await host.read('/agreements?status=active')).toMatchObject({
    items: [{ merchantId: shop.id }],
    counts: { pending: 2, unsent: 1, active: 1, declined: 1, ended: 0 },
  });
  expect(await host.read('/agreements?q=CAFFE')).toMatchObject({
    items: [{}, {}],
    counts: { pending: 2, active: 0 },
  });
});

test.each([
  ['merchant', '403 business_suspended'],
  ['accommodation', '409 host_unavailable'],
])('an invitation cannot be accepted while its %s is suspended', async (side, refusal) => {
  const [host, shop] = await pair();
  const agreement = await town.invite(host, shop);
  await api.setActive(agreement[side].id, false);
  expect(await outcome(move(shop, agreement, 'active'))).toBe(refusal);
  for (const party of [host, shop]) {
    const { items } = await party.read('/agreements');
    expect(items).toMatchObject([{ status: 'pending', [side]: { active: false } }]);
  }
  await api.setActive(agreement[side].id, true);
  expect(await outcome(move(shop, agreement, 'active'))).toBe('200');
});

test('a partner’s figures and months include earlier agreements, and order the list by use', async () => {
  const { guest, host, shop, agreement: first } = await town.scene();
  const buy = async (at) => town.register(at, await town.activate(guest, at));
  await buy(shop);
  await buy(shop);
  await ok(move(host, first, 'ended'));

  await api.travel('2027-09-30T22:30:00Z', guest, host, shop);
  const second = await town.partner(host, shop);
  const [usedTwice, unused] = [await town.partnerOf(host), await town.partnerOf(host)];
  const invited = await town.invite(host, await town.merchant());
  await town.checkIn(host, guest);
  for (const at of [shop, usedTwice, usedTwice]) await buy(at);

  expect(await host.read(`/agreements/${second.id}`)).toMatchObject({
    ...{ vouchersRegistered: 1, saved: '4.50', partnerVouchers: 3, partnerSaved: '13.50' },
    currentMonth: '2027-10',
    months: [
      { month: '2027-08', voucherCount: 2 },
      { month: '2027-10', voucherCount: 1 },
    ],
  });
  expect(await host.readAll('/agreements?order=use&limit=2')).toMatchObject([
    { id: second.id, partnerVouchers: 3 },
    { merchantId: usedTwice.id, partnerVouchers: 2 },
    { merchantId: unused.id, partnerVouchers: 0 },
    { id: first.id, partnerVouchers: 2 },
    { id: invited.id },
  ]);
});
