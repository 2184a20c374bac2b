import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome, withKey } from '../support/client';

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

  test('gives the merchant the tax note beside the rate, and says if the host is verified', async () => {
    const [host, shop] = await pair();
    await api.setVerified(host.id, true);
    const { settings } = api.database;
    const noted = { ...(await settings.get()), taxNote: 'plus VAT' };
    const spy = vi.spyOn(settings, 'get').mockResolvedValue(noted);
    onTestFinished(() => spy.mockRestore());
    const { id, taxNote } = await town.invite(host, shop);
    expect(taxNote).toBeNull();
    expect(await shop.read(`/agreements/${id}`)).toMatchObject({
      taxNote: 'plus VAT',
      accommodation: { verified: true },
    });
    expect(api.mailTo(shop.email).at(-1).text).toMatch(/has verified[^]*€1\.00 \(plus VAT\)/);
  });

  test('survives a failed email, and a retry sends nothing once it has gone', async () => {
    const [host, shop] = await pair();
    api.mailWorks = false;
    const agreement = await town.invite(host, shop);
    const resend = () => host.post(`/agreements/${agreement.id}/resend`);
    expect(agreement).toMatchObject({ status: 'pending', emailSent: false, emailSending: false });
    expect((await host.read('/home')).agreements.unsent).toBe(1);
    for (let count = 0; count < 4; count++) expect((await ok(resend())).emailSent).toBe(false);

    api.mailWorks = true;
    const before = api.mails.length;
    for (let count = 0; count < 5; count++) expect((await ok(resend())).emailSent).toBe(true);
    expect(api.mails).toHaveLength(before + 1);
    expect((await host.read('/home')).agreements.unsent).toBe(0);

    await ok(move(host, agreement, 'ended'));
    expect(await outcome(resend())).toBe('409 agreement_changed');
  });
});

describe('limits', () => {
  test('3 emails a day go to one merchant', async () => {
    const [host, shop] = await pair();
    const mayGoOn = [];
    for (let count = 0; count < 3; count++) {
      mayGoOn.push((await ok(move(host, await town.invite(host, shop), 'ended'))).canInviteAgain);
    }
    expect(mayGoOn).toEqual([true, true, false]);
    await expect(town.invite(host, shop)).rejects.toThrow('3 invitation emails a day');
    expect((await host.read('/agreements')).items).toHaveLength(3);
  });

  test('a host has 100 delivered a day, and more once verified', async () => {
    const host = await town.host();
    const [unreached, last, extra] = await Promise.all([1, 2, 3].map(() => town.merchant()));
    api.mailWorks = false;
    const unsent = await town.invite(host, unreached);
    api.mailWorks = true;
    for (let count = 0; count < 99; count++) await town.invite(host, await town.merchant());
    const key = withKey();
    const hundredth = () => outcome(host.post('/agreements', { merchantId: last.id }, key));
    expect([await hundredth(), await hundredth()]).toEqual(['201', '201']);

    await expect(town.invite(host, extra)).rejects.toThrow('100 invitation emails');
    const retry = host.post(`/agreements/${unsent.id}/resend`);
    expect(await outcome(retry)).toBe('429 too_many_invitations');
    expect((await host.read('/agreements')).counts).toMatchObject({ pending: 101, unsent: 1 });

    await api.setVerified(host.id, true);
    expect((await town.invite(host, extra)).emailSent).toBe(true);
  });
});

describe('blocking', () => {
  const setBlock = (party, { id }, block, status = 'declined') =>
    party.patch(`/agreements/${id}`, { status, block });

  test('stops that host alone, until it is lifted', async () => {
    const [host, shop] = await pair();
    const agreement = await town.invite(host, shop);
    const declined = await ok(setBlock(shop, agreement, true));
    expect(declined).toMatchObject({ status: 'declined', blocked: true });
    await expect(town.invite(host, shop)).rejects.toThrow('invitations_blocked');
    expect((await shop.read('/agreements')).items).toMatchObject([{ blocked: true }]);
    await town.invite(await town.host(), shop);

    await api.wait(1);
    expect(await ok(setBlock(shop, agreement, false))).toMatchObject({
      blocked: false,
      respondedAt: declined.respondedAt,
    });
    expect((await town.invite(host, shop)).status).toBe('pending');
  });

  test('is the merchant’s to set, and only with a decline', async () => {
    const [host, shop] = await pair();
    const agreement = await town.invite(host, shop);
    expect(await outcome(setBlock(shop, agreement, true, 'active'))).toBe(
      '400 block_needs_decline',
    );
    expect((await ok(move(shop, agreement, 'declined'))).blocked).toBe(false);
    expect((await ok(setBlock(shop, agreement, true))).blocked).toBe(true);
    expect(await outcome(setBlock(host, agreement, false))).toBe('409 agreement_changed');
    await expect(town.invite(host, shop)).rejects.toThrow('invitations_blocked');
  });
});

test.each([
  [null, async () => undefined],
  ['agreement_exists', ({ host, shop }) => town.invite(host, shop)],
  ['merchant_unavailable', ({ shop }) => api.setActive(shop.id, false)],
  ['merchant_unavailable', ({ shop }) => shop.delete('/me')],
  ['business_suspended', ({ host }) => api.setActive(host.id, false)],
  [
    'invitations_blocked',
    ({ shop, path }) => shop.patch(path, { status: 'declined', block: true }),
  ],
])('inviting again is offered only where it succeeds: %s', async (code, change) => {
  const [host, shop] = await pair();
  const path = `/agreements/${(await ok(move(shop, await town.invite(host, shop), 'declined'))).id}`;
  await change({ host, shop, path });
  const { canInviteAgain, invitationRefusal } = await host.read(path);
  expect(invitationRefusal?.code ?? null).toBe(code);
  expect((await host.post('/agreements', { merchantId: shop.id })).status === 201).toBe(
    canInviteAgain,
  );
});

test('the merchants to invite leave out the invited, the blocking and the suspended', async () => {
  const host = await town.host({ city: 'CEFALU' });
  const [, , , invited, partner, blocking, suspended, former] = await Promise.all(
    [
      { name: 'Bar Duomo', category: 'cafe' },
      { name: 'Àncora', city: 'cefalu' },
      { name: 'Far away', city: 'Palermo', address: 'Via Cefalù 1' },
      ...['Invited', 'Partner', 'Blocking', 'Suspended', 'Former'].map((name) => ({ name })),
    ].map((fields) => town.merchant({ city: 'Cefalù', ...fields })),
  );
  await town.invite(host, invited);
  await town.partner(host, partner);
  const { id } = await town.invite(host, blocking);
  await ok(blocking.patch(`/agreements/${id}`, { status: 'declined', block: true }));
  await api.setActive(suspended.id, false);
  await ok(move(host, await town.partner(host, former), 'ended'));

  const names = async (query) =>
    (await host.readAll(`/invitable-merchants?limit=1&town=cefalu${query}`)).map(
      ({ name }) => name,
    );
  expect(await names('')).toEqual(['Àncora', 'Bar Duomo', 'Former']);
  expect(await names('&category=cafe')).toEqual(['Bar Duomo']);
  expect(await names('&q=ancora')).toEqual(['Àncora']);
  const [first, ...others] = (await host.read('/merchant-towns')).items;
  expect(first).toEqual({ name: 'Cefalù', own: true });
  expect(others).toContainEqual({ name: 'Palermo', own: false });
});
