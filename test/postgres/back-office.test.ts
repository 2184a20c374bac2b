import { readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { monthArgument } from '../../server/src/cli/arguments';
import { startApi } from '../support/api';
import { ok } from '../support/client';
import { csvRows } from '../support/commission';
import { runBuilt } from '../support/processes';
import { startSmtp } from '../support/smtp';

const { api, town } = await startApi();

const admin = (...args) => runBuilt('admin', { DATABASE_URL: api.databaseUrl }, ...args);

function statement(...options) {
  const delimiter = options.includes('--semicolons') ? ';' : ',';
  return csvRows(admin('statement', '--month', '2027-08', ...options).stdout, delimiter);
}

test('--help needs no database and names every command', () => {
  expect(runBuilt('admin', {}, '--help').stdout).toMatch(
    /commission[^]*currency[^]*statement[^]*business/,
  );
});

test('the rate is read as people type it, and bad input changes nothing', () => {
  expect(admin('commission', 'set', '€ 0,5').stdout).toBe('Commission per voucher: 0.50 EUR\n');
  for (const [typed, reason] of [
    ['1.234', 'ambiguous'],
    ['-1', 'negative'],
    ['0.505', 'two decimals'],
    ['0,80 CHF', 'in EUR, not CHF'],
    ['lots', 'Enter an amount'],
    ['99999999999', 'at most'],
  ]) {
    expect(admin('commission', 'set', typed)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(reason),
    });
  }
  expect(admin('commission', 'set', '0,80', 'CHF').stderr).toContain('in EUR, not CHF');
  expect(admin('commission', 'show').stdout).toContain('0.50 EUR');
});

test('a month is read as people type it', () => {
  const january = [
    '2027-01',
    '2027-1',
    ' 1/2027 ',
    '01.2027',
    'January 2027',
    'JAN 2027',
    'gennaio 2027',
    '2027 gen',
  ];
  expect(january.map(monthArgument)).toEqual(january.map(() => '2027-01'));
  for (const typed of ['2027-13', '01/27', '2027', 'soon', '2027-01-15']) {
    expect(() => monthArgument(typed), typed).toThrow('four-digit year');
  }
});

test('the currency can change until a voucher is registered', async () => {
  const { shop, voucher } = await town.sceneWithVoucher();
  expect(admin('currency', 'set', 'francs').stderr).toContain('currency code');
  expect(admin('currency', 'set', ' chf').stdout).toContain('1.00 CHF');
  expect((await town.register(shop, voucher)).currency).toBe('CHF');

  expect(admin('currency', 'set', 'EUR')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('cannot change'),
  });
  expect(admin('commission', 'show').stdout).toContain('CHF');
});

test('a statement agrees to the cent with the merchant, and no cell runs as a formula', async () => {
  const { guest, shop } = await town.scene();
  await ok(shop.patch(`/businesses/${shop.id}`, { name: '=Caffè "Uno"; 1+1', address: '@Via Po' }));
  for (const rate of ['0.35', '0.35', '0,80']) {
    admin('commission', 'set', rate);
    await town.register(shop, await town.activate(guest, shop));
  }
  const own = (lines) => lines.filter((line) => line.merchant_id === shop.id);

  expect((await shop.read('/commission')).items[0].total).toBe('1.50');
  expect(own(statement())).toMatchObject([
    {
      merchant: `'=Caffè "Uno"; 1+1`,
      address: "'@Via Po, Orvieto",
      email: shop.email,
      vouchers: '3',
      total: '1.50',
    },
  ]);
  expect(own(statement('--vouchers', '--semicolons'))).toMatchObject(
    ['0,35', '0,35', '0,80'].map((commission) => ({
      commission,
      purchase: '45,00',
      registered: '2027-08-12 12:00',
    })),
  );
});

test("a statement begins with release 1.0.0's columns, in their order", () => {
  const heading = (...options) => admin('statement', '--month', '2020-01', ...options).stdout;
  expect(heading()).toMatch(
    /^\ufeffmonth,merchant_id,merchant,address,email,vouchers,total,currency,\w.*\r\n$/,
  );
  expect(heading('--vouchers')).toMatch(
    /^\ufeffmonth,merchant_id,merchant,address,email,voucher_id,registered,purchase,discount,commission,currency,/,
  );
});

test('--output writes a new file, and never over an old one', () => {
  const file = join(tmpdir(), `ospiva-${crypto.randomUUID()}.csv`);
  onTestFinished(() => rmSync(file));
  expect(admin('statement', '--month', '2027-08', '--output', file).status).toBe(0);
  expect(admin('balances', '--output', file).stderr).toContain('already exists');
  expect(csvRows(readFileSync(file))).toEqual(statement());
});

test('a name cannot start a formula in a spreadsheet that splits on the other separator', async () => {
  const { shop, voucher } = await town.sceneWithVoucher();
  await ok(shop.patch(`/businesses/${shop.id}`, { name: 'Bar;=1+1' }));
  await town.register(shop, voucher);
  expect(admin('statement', '--month', '2027-08').stdout).toContain('"Bar;\'=1+1"');
});

test("a deleted merchant's trade name and address stay on the statement only", async () => {
  const { guest, shop, voucher } = await town.sceneWithVoucher();
  await town.register(shop, voucher);
  await ok(shop.delete('/me'));

  expect(statement().find((line) => line.merchant_id === shop.id)).toMatchObject({
    merchant: 'Trattoria del Ponte',
    address: 'Via Roma 1, Orvieto',
    email: shop.email,
    total: '1.00',
  });
  expect(JSON.stringify(await guest.read('/vouchers'))).not.toMatch(/Trattoria|Via Roma/);
  expect(admin('business', 'list').stdout).not.toContain(shop.id);
  expect(admin('business', 'restore', shop.id).stderr).toContain('No business has the id');
});

test('a business is suspended and restored', async () => {
  const { guest, shop } = await town.scene();
  expect(admin('business', 'suspend', shop.id.toUpperCase()).stdout).toBe(
    'Trattoria del Ponte is suspended.\n',
  );
  expect(admin('business', 'list').stdout).toMatch(new RegExp(`${shop.id} +merchant +suspended`));
  await expect(town.activate(guest, shop)).rejects.toThrow('merchant_unavailable');

  admin('business', 'restore', shop.id);
  expect((await town.activate(guest, shop)).status).toBe('active');
  expect(admin('business', 'suspend', 'Trattoria').stderr).toContain('business list');
});

test('payments are recorded, reversed and settled, and a voucher credited', async () => {
  // The command goes by the real clock, so this month must have begun by it.
  await api.travel('2025-03-10T10:00:00Z');
  const { shop, voucher } = await town.sceneWithVoucher();
  await town.register(shop, voucher);
  const balance = () =>
    csvRows(admin('balances').stdout).find((row) => row.merchant_id === shop.id);
  expect(balance()).toMatchObject({ balance: '1.00', due: '1.00', open_since: '2025-03' });

  const payment = admin('payment', 'record', shop.id, '14,00', '--note', 'Cash').stdout;
  expect(payment).toMatch(/^[\da-f-]{36}\n$/);
  const credit = admin('voucher', 'credit', voucher.id, '--reason', 'Refund').stdout;
  expect(balance()).toMatchObject({ balance: '-14.00', open_since: '' });
  for (const id of [payment, credit]) admin('payment', 'reverse', id);
  expect(admin('payment', 'reverse', payment).stderr).toContain('already been reversed');
  expect(admin('payment', 'list', shop.id).stdout).toMatch(
    /payment +14.00 +\(reversed\) +Cash\n.*: 1.00\n$/,
  );

  expect(admin('payment', 'settle', '--through', 'marzo 2025').stdout).toContain(
    'recorded: 1, for 1.00',
  );
  expect((await shop.read('/home')).balance).toBe('0.00');
});

test('a business is verified and administrators come and go, each with a line in the log', async () => {
  const host = await town.host();
  expect(admin('business', 'verify', host.id).stdout).toBe('Casa Lucia is verified.\n');
  expect((await host.read('/me')).business.verified).toBe(true);
  admin('administrator', 'add', ' Ada@Office.example');
  expect(admin('administrator', 'list').stdout).toBe('ada@office.example\n');
  admin('administrator', 'remove', 'ADA@office.example');
  expect(admin('administrator', 'add', 'ada').stderr).toContain('email address like');

  expect(await api.database.audit.list({ administrator: null }, { limit: 3 })).toMatchObject([
    { action: 'administrator_removed', before: 'ada@office.example' },
    { action: 'administrator_added' },
    { action: 'business_verified' },
  ]);
});

test("an account's address is changed even while no mail goes, and the command says so", async () => {
  const [guest, email] = [await town.customer(), town.newEmail()];
  const change = ['account', 'change-email', guest.email.toUpperCase(), email];
  expect(admin(...change).stderr).toContain('SMTP_URL is missing');

  // This process waits for the command, so its mail server never answers.
  const smtp = await startSmtp();
  onTestFinished(smtp.stop);
  const settings = {
    DATABASE_URL: api.databaseUrl,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'a@ospiva.example',
  };
  expect(runBuilt('admin', settings, ...change).stdout).toContain(`${guest.email} was not sent`);
  expect((await guest.get('/me')).status).toBe(401);
  expect((await town.signIn(email)).user.id).toBe(guest.id);
});
