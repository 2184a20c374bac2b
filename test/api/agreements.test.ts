import { describe, expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome } from '../support/client';

const { api, town } = await startApi();

const pair = (hostFields?, shopFields?) =>
  Promise.all([town.host(hostFields), town.merchant(shopFields)]);
const move = (party, { id }, status) => party.patch(`/agreements/${id}`, { status });

describe('inviting', () => {
  test('makes a pending agreement and emails the merchant, with users’ text kept as text', async () => {
    const [host, shop] = await pair({ name: 'B&B <Sole>' });
    const agreement = await town.invite(host, shop, '<a href="x">Ciao</a>\nLucia');
    expect(agreement).toMatchObject({ status: 'pending', emailSent: true });
    expect(agreement.commissionPerVoucher).toBeNull();
    expect((await shop.read(`/agreements/${agreement.id}`)).commissionPerVoucher).toBe('1.00');
    expect((await shop.read('/home')).agreements.pending).toBe(1);

    const { subject, text, html } = api.mailTo(shop.email).at(-1);
    expect(subject).toBe('B&B <Sole> invites you to a partnership on Ospiva');
    expect(text).toContain('> <a href="x">Ciao</a>\n> Lucia');
    expect(text).toMatch(/€1\.00[^]*Accept or Decline/);
    expect(html).toContain('B&amp;B &lt;Sole&gt;');
    expect(html).not.toContain('<a ');
    expect(text + html).not.toContain(host.email);
  });

  test("writes in the merchant's language", async () => {
    const [host, shop] = await pair();
    await ok(shop.patch('/me', { language: 'it' }));
    await town.invite(host, shop);
    expect(api.mailTo(shop.email).at(-1).text).toMatch(/commissione di 1,00\s€/);
  });

  test('is refused while one is pending or active, and afterwards makes a new one', async () => {
    const [host, shop] = await pair();
    const again = () => outcome(host.post('/agreements', { merchantId: shop.id }));
    const first = await town.invite(host, shop);
    expect(await again()).toBe('409 agreement_exists');
    await ok(move(shop, first, 'active'));
    expect(await again()).toBe('409 agreement_exists');
    await ok(move(shop, first, 'ended'));
    expect(await again()).toBe('201');
    expect((await host.read('/agreements')).items).toMatchObject([
      { status: 'pending' },
      { id: first.id, status: 'ended', endedBy: 'merchant' },
    ]);
  });

  test('survives a failed email, and delivers 3 a day to one merchant', async () => {
    const [host, shop] = await pair();
    api.mailWorks = false;
    const agreement = await town.invite(host, shop);
    const resend = () => host.post(`/agreements/${agreement.id}/resend`);
    expect(agreement).toMatchObject({ status: 'pending', emailSent: false });
    expect((await host.read('/home')).agreements.unsent).toBe(1);
    for (let count = 0; count < 4; count++) expect((await ok(resend())).emailSent).toBe(false);

    api.mailWorks = true;
    for (let count = 0; count < 3; count++) expect((await ok(resend())).emailSent).toBe(true);
    expect((await host.read('/home')).agreements.unsent).toBe(0);
    expect(await outcome(resend())).toBe('429 too_many_invitations_to_merchant');

    await ok(move(host, agreement, 'ended'));
    expect(await outcome(resend())).toBe('409 agreement_changed');
    await expect(town.invite(host, shop)).rejects.toThrow('3 invitation emails a day');
    expect((await host.read('/agreements')).items).toHaveLength(1);
  });

  test('stops at 100 emails a day for one host', async () => {
    const host = await town.host();
    for (let count = 0; count < 100; count++) await town.invite(host, await town.merchant());
    await expect(town.invite(host, await town.merchant())).rejects.toThrow('100 invitation emails');
  });
});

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
