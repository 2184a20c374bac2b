import { describe, expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome, withKey } from '../support/client';
import { csvRows, saveBilling, threeMonths } from '../support/commission';
import { BILLING } from '../support/samples/commission';

const { api, town } = await startApi();

test('on the first of a month, Home still shows what earlier months left unpaid', async () => {
  const { shop } = await threeMonths(api);
  expect(await shop.read('/home')).toMatchObject({ balance: '21.20', commissionOwed: '1.20' });
  expect(await shop.read('/commission?month=2027-01')).toMatchObject({
    balance: '21.20',
    due: '20.00',
    currentMonth: '2027-02',
    items: [{ total: '14.00', open: '14.00', status: 'open', sales: '135.00', discounts: '13.50' }],
  });
});

test("a month's statement counts the guests of each accommodation, over all its agreements", async () => {
  const { guest, host, shop, agreement } = await town.scene();
  const [other, inn] = [await town.customer(), await town.host({ name: 'B&B Sole' })];
  await Promise.all([town.partner(inn, shop), town.checkIn(inn, other)]);
  for (const each of [other, guest]) await town.register(shop, await town.activate(each, shop));
  await ok(host.patch(`/agreements/${agreement.id}`, { status: 'ended' }));
  await town.partner(host, shop);
  await town.register(shop, await town.activate(guest, shop));

  expect((await shop.read('/commission/statement?month=2027-08')).accommodations).toMatchObject([
    { accommodation: { name: 'Casa Lucia' }, voucherCount: 2 },
    { accommodation: { name: 'B&B Sole' }, voucherCount: 1 },
  ]);
  expect(await shop.read('/commission/statement?month=2027-07')).toMatchObject({
    total: '0.00',
    accommodations: [],
  });
});

describe('emailing a statement', () => {
  const ask = (shop, month, headers?) =>
    outcome(shop.post('/commission/statement/email', { month }, headers));
  const statements = (shop) => api.mailTo(shop.email).filter((mail) => mail.attachments);

  test("sends the totals and the vouchers in the owner's language, and names no guest", async () => {
    const { shop } = await threeMonths(api);
    await ok(shop.patch('/me', { language: 'it' }));
    expect(await ask(shop, '2027-01')).toBe('204');

    const [mail] = statements(shop);
    expect(mail.subject).toBe('Il tuo rendiconto Ospiva di gennaio 2027');
    expect(mail.text).toMatch(/2 voucher × 0,75\s€ = 1,50\s€[^]*saldo .* 21,20/);
    expect(csvRows(mail.attachments[0].content, ';').map((row) => row.commission)).toEqual([
      '0,75',
      '0,75',
      '12,50',
    ]);
    expect(JSON.stringify(mail)).not.toContain('Keller');
    expect(await ask(shop, '2026-11')).toBe('409 empty_statement');
  });

  test('a failure is told, and one key sends one email however it is retried', async () => {
    const { shop } = await threeMonths(api);
    const key = withKey();
    api.mailWorks = false;
    expect(await ask(shop, '2027-01', key)).toBe('424 statement_not_sent');
    api.mailWorks = true;
    await Promise.all([1, 2, 3, 4].map(() => ask(shop, '2027-01', key)));
    expect(await ask(shop, '2027-01', key)).toBe('204');
    expect(statements(shop)).toHaveLength(1);
  });

  test('stops at 30 a day', async () => {
    const { shop } = await threeMonths(api);
    for (let sent = 0; sent < 30; sent++) expect(await ask(shop, '2027-01')).toBe('204');
    expect(await ask(shop, '2027-01')).toBe('429 too_many_statements');
  });
});

test('billing details are checked, replaced whole, and shown to nobody else', async () => {
  const { guest, host, shop, agreement } = await town.scene();
  const path = `/businesses/${shop.id}/billing`;
  expect((await shop.read(path)).taxNumber).toBeNull();
  expect((await shop.read('/home')).hasBillingDetails).toBe(false);

  expect(await saveBilling(shop, { taxNumber: 'p.iva IT 123 4567 0017' })).toEqual(BILLING);
  const refusal = await shop.send('put', path, { ...BILLING, taxNumber: '12345670018' });
  expect([refusal.status, ...Object.keys(refusal.body.fields)]).toEqual([400, 'taxNumber']);
  await saveBilling(shop, { eInvoiceAddress: undefined });
  expect(await shop.read(path)).toEqual({ ...BILLING, eInvoiceAddress: null });
  expect((await shop.read('/home')).hasBillingDetails).toBe(true);

  const seen = [
    await guest.read(`/businesses/${shop.id}`),
    await host.read(`/agreements/${agreement.id}`),
  ];
  expect(JSON.stringify(seen)).not.toMatch(/12345670017|S\.r\.l\./);
});

test('countries are named and ordered in the language asked for', async () => {
  const { items } = await (await town.merchant()).read('/countries?language=de');
  const names = items
    .filter(({ code }) => ['AT', 'DE', 'PL'].includes(code))
    .map(({ name }) => name);
  expect(names).toEqual(['Deutschland', 'Österreich', 'Polen']);
});

test('a merchant that never registered a voucher leaves nothing behind', async () => {
  const shop = await town.merchant({ name: 'Bottega Effimera' });
  await saveBilling(shop, { legalName: 'Effimera S.n.c.', email: 'conti@effimera.example' });
  await ok(shop.patch(`/businesses/${shop.id}`, { name: 'Effimera Due' }));
  await ok(shop.delete('/me'));
  expect(api.everythingStored()).not.toMatch(new RegExp(`effimera|${shop.email}`, 'i'));
});

describe('a suspension outlives its account', () => {
  async function rejoin(email, role = 'accommodation') {
    const person = await town.signIn(email);
    const terms = role === 'merchant' ? { category: 'shop', discountPercent: 5 } : {};
    const place = { name: 'x', address: 'x', city: 'x', description: '', timeZone: 'Europe/Rome' };
    const { business } = await ok(person.post('/me', { role, business: { ...place, ...terms } }));
    return { ...person, ...business };
  }

  test('as a hash of the address, until the new business is restored', async () => {
    const shop = await town.merchant();
    await api.setActive(shop.id, false);
    await ok(shop.delete('/me'));
    expect(api.everythingStored()).not.toContain(shop.email);

    const second = await rejoin(shop.email, 'merchant');
    expect(second.active).toBe(false);
    await ok(second.delete('/me'));
    const third = await rejoin(shop.email);
    expect(third.active).toBe(false);

    await api.setActive(third.id, true);
    await ok(third.delete('/me'));
    expect((await rejoin(shop.email)).active).toBe(true);
  });

  test('also at an address that was given up first', async () => {
    const [shop, email] = [await town.merchant(), town.newEmail()];
    await api.setActive(shop.id, false);
    const codes = {
      currentCode: await town.requestCode(shop.email),
      code: await town.requestCode(email),
    };
    await ok(shop.send('put', '/me/email', { email, ...codes }));
    await ok(shop.delete('/me'));
    for (const each of [shop.email, email]) expect((await rejoin(each)).active).toBe(false);
  });
});
