import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';

import { monthArgument } from '../../server/src/cli/arguments';
import { startApi } from '../support/api';
import { ok } from '../support/client';
import { runBuilt } from '../support/processes';

const { api, town } = await startApi();

const admin = (...args) => runBuilt('admin', { DATABASE_URL: api.databaseUrl }, ...args);

function statement(...options) {
  const delimiter = options.includes('--semicolons') ? ';' : ',';
  return parse(admin('statement', '--month', '2027-08', ...options).stdout, {
    bom: true,
    columns: true,
    delimiter,
  });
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
    ['lots', 'Enter an amount'],
    ['99999999999', 'at most'],
  ]) {
    expect(admin('commission', 'set', typed)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(reason),
    });
  }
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
  expect(admin('currency', 'set', 'francs').stderr).toContain('ISO 4217');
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
  expect(admin('statement', '--month', '2020-01').stdout).toMatch(/^\ufeffmonth,.*currency\r\n$/);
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
    email: '',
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
