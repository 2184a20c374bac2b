import { afterEach, beforeEach, expect, test } from 'vitest';

import { runApp } from '../support/app';
import { ok } from '../support/client';
import { signedInAdministrator } from '../support/office';
import { BILLING } from '../support/samples/commission';

let api, town, office, shop, account;

/** Two vouchers in January, and one in the first minutes of February in Rome. */
beforeEach(async () => {
  api = await runApp('postgres');
  town = api.town;
  await api.travel('2027-01-30T12:00:00Z');
  const scene = await town.scene();
  shop = scene.shop;
  const sell = async (amount) =>
    town.register(shop, await town.activate(scene.guest, shop), amount);
  await sell('45.00');
  await sell('1200.50');
  await api.travel('2027-01-31T23:10:00Z', scene.guest, shop);
  await api.setCommission(80);
  await sell('10.00');
  office = await signedInAdministrator(api);
  account = `/office/businesses/${shop.id}/account`;
});
afterEach(() => api.stop());

const balance = async () => (await shop.read('/commission')).balance;

test('the Overview counts each month, leaving out voided stays', async () => {
  const host = await town.host({ name: 'Villa Rosa', address: 'Via Po 2' });
  await ok(host.post(`/stays/${(await town.checkIn(host, await town.customer())).id}/void`));
  const overview = await office.read('/office');
  expect(overview).toContain('February 2027 €0.80 €10.00 1 0 January 2027 €2.00 €1,245.50 2 1');
  expect(overview).toContain('1 merchant owes €2.00 for past months');
  expect(overview).toContain('1 merchant owes but has no billing details 3 businesses to verify');
});

test('January’s balance is old from 1 April, and its month stays within reach', async () => {
  const overviewAt = async (instant, query = '') => {
    await api.travel(instant);
    return (await signedInAdministrator(api)).read(`/office${query}`);
  };
  expect(await overviewAt('2027-03-31T21:59:00Z')).not.toContain('over two months old');
  expect(await overviewAt('2027-03-31T22:00:00Z')).toContain('1 balance is over two months old');
  expect(await overviewAt('2028-01-15')).toContain('Earlier months');
  expect(await overviewAt('2028-01-15', '?through=2027-01')).toContain('January 2027 €2.00');
});

test('a form sent twice, or ten times at once, records one payment', async () => {
  const form = { id: crypto.randomUUID(), amount: '€ 1,50', paidOn: '2027-02-01', note: '' };
  const send = () => office.submit(account, 'recordPayment', form);
  const answers = [...(await Promise.all(Array.from({ length: 10 }, send))), await send()];
  expect(answers.map(({ status }) => status)).toEqual(Array(11).fill(200));
  expect(answers.at(-1).text).toContain('Payment of €1.50 recorded.');
  expect(await office.read(account)).not.toContain('Payment of €1.50 recorded.');
  expect(await balance()).toBe('1.30');
  expect((await office.read('/office/log')).match(/Payment recorded/g)).toHaveLength(1);
});

test('a refused payment keeps what was typed, and says why in the reader’s language', async () => {
  const form = { id: crypto.randomUUID(), amount: '1.234', paidOn: '2027-01-31', note: 'CRO "7"' };
  const { status, html, text } = await office.submit(
    `${account}?language=it`,
    'recordPayment',
    form,
  );
  expect(status).toBe(400);
  expect(text).toContain('1.234 è ambiguo');
  for (const typed of ['1.234', '2027-01-31', 'CRO &quot;7&quot;']) {
    expect(html).toContain(`value="${typed}"`);
  }
  expect(await balance()).toBe('2.80');
});

test('a payment is reversed once, and a second administrator is told so', async () => {
  const subject = crypto.randomUUID();
  await office.submit(account, 'recordPayment', { id: subject, amount: '5' });
  expect(await office.read('/office/balances')).toContain('€2.20 in credit');
  const reverse = (by) => by.submit(account, 'reverse', { id: crypto.randomUUID(), subject });
  expect((await reverse(office)).text).toContain('€5.00 is back on the balance.');
  expect((await reverse(await signedInAdministrator(api))).text).toContain('already been reversed');
  expect(await balance()).toBe('2.80');
});

test('marking months as paid leaves the later ones open', async () => {
  const { text } = await office.submit('/office/balances', 'settle', { through: '2027-01' });
  expect(text).toContain('Recorded €2.00 for 1 merchant.');
  expect(await balance()).toBe('0.80');
});

test('a statement downloads for a range, and a range that runs backwards is refused', async () => {
  const download = (month, through) =>
    office.submit('/office/statements', 'download', { month, through, semicolons: 'on' });
  const { headers, html: csv } = await download('2027-01', '2027-02');
  expect(headers.get('content-disposition')).toContain('ospiva_statement_2027-01_2027-02.csv');
  expect(csv).toMatch(/^month;merchant_id;.*\r\n2027-01;.*;2;2,00;EUR.*\r\n2027-02;.*;1;0,80;EUR/);
  expect((await download('2027-02', '2027-01')).text).toContain('Give the earlier month first');
});

test('a debtor that renames itself and leaves is still found, by any name it had', async () => {
  await ok(shop.send('put', `/businesses/${shop.id}/billing`, BILLING));
  await ok(shop.patch(`/businesses/${shop.id}`, { name: 'x' }));
  await ok(shop.delete('/me'));
  for (const q of ['del ponte', BILLING.legalName]) {
    const found = await office.read(`/office/balances?${new URLSearchParams({ q })}`);
    expect(found).toContain('Trattoria del Ponte Account deleted');
  }
  const page = await office.read(account);
  for (const kept of ['Trattoria del Ponte', BILLING.legalName, shop.email, '€2.80']) {
    expect(page).toContain(kept);
  }
});

test('the settings reach the merchant, and the log has what each replaced', async () => {
  const form = { rate: '0,65', currency: 'eur', taxNote: ' plus VAT ', howToPay: 'IBAN\r\nIT60' };
  const save = (changes) =>
    office.submit('/office/settings', 'saveCommission', { ...form, ...changes });
  expect((await save({ currency: 'CHF' })).text).toContain('The currency cannot change');
  expect((await shop.read('/commission')).commissionPerVoucher).toBe('0.80');

  await save({});
  expect(await shop.read('/commission')).toMatchObject({
    commissionPerVoucher: '0.65',
    taxNote: 'plus VAT',
    howToPay: 'IBAN\nIT60',
  });
  const own = await office.read(`/office/log?by=${office.email}`);
  expect(own).toContain(`Rate changed ${office.email} 1 Feb 2027, 00:10 €0.80 €0.65`);
  expect(own).not.toMatch(/Currency changed|The command/);
  expect(await office.read('/office/log?by=command')).toMatch(
    /Rate changed The command [^€]+ €1.00 €0.80/,
  );
});

test('a Settings page opened before the rate changed does not put the old one back', async () => {
  const form = { rate: '1.00', shownCents: '100', currency: 'EUR', taxNote: '', howToPay: 'Cash' };
  await office.submit('/office/settings', 'saveCommission', form);
  expect(await shop.read('/commission')).toMatchObject({
    commissionPerVoucher: '0.80',
    howToPay: 'Cash',
  });
});
