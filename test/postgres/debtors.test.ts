import { readFileSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { getAccount, listBalances } from '../../server/src/features/balances/service';
import { settleThrough } from '../../server/src/features/ledger/service';
import { startApi } from '../support/api';
import { runApp } from '../support/app';
import { ok } from '../support/client';
import { backOffice, saveBilling, sellOn } from '../support/commission';

const { api, town } = await startApi();
const office = backOffice(api);

const rename = (shop, name) =>
  ok(shop.patch(`/businesses/${shop.id}`, { name, address: name, city: name }));
const lineOf = async (shop) =>
  (await office.statement({ month: '2027-08', merchantId: shop.id }))[0];

async function debtor() {
  const scene = await town.sceneWithVoucher();
  await town.register(scene.shop, scene.voucher);
  return scene;
}

test('a debtor that renames itself and deletes its account is still billed by name', async () => {
  const { shop } = await debtor();
  await saveBilling(shop);
  await rename(shop, 'x');
  await saveBilling(shop, { legalName: 'x', country: 'VA', taxNumber: '0000' });
  expect((await lineOf(shop)).also_known_as).toContain('Trattoria del Ponte | Via Roma 1, Orvieto');

  await ok(shop.delete('/me'));
  expect(await lineOf(shop)).toMatchObject({
    merchant: 'Trattoria del Ponte',
    address: 'Via Roma 1, Orvieto',
    email: shop.email,
    legal_name: 'Ponte S.r.l.',
    tax_number: '12345670017',
    balance: '1.00',
  });
});

test('the history says how many vouchers were registered under each name', async () => {
  const scene = await town.scene();
  const { shop } = scene;
  await rename(shop, 'Primo');
  await sellOn(api, '2027-08-12', scene, [100, 100]);
  await rename(shop, 'Secondo');
  await ok(shop.patch(`/businesses/${shop.id}`, { discountPercent: 15 }));
  await rename(shop, 'Terzo');
  await saveBilling(shop);
  await saveBilling(shop);
  await sellOn(api, '2027-08-13', scene, [100]);
  await ok(shop.delete('/me'));

  expect((await getAccount(office.context(), shop.id)).history).toMatchObject([
    { name: 'Terzo', voucherCount: 1, billing: { legalName: 'Ponte S.r.l.' } },
    { name: 'Terzo', voucherCount: 0, billing: null },
    { name: 'Secondo', voucherCount: 0 },
    { name: 'Primo', voucherCount: 2, address: 'Primo, Primo' },
  ]);
  expect(await lineOf(shop)).toMatchObject({
    merchant: 'Terzo',
    also_known_as: 'Primo | Primo, Primo',
  });
});

test('endless renaming neither pushes a name out nor grows the history without end', async () => {
  const { shop } = await debtor();
  for (let count = 0; count < 25; count++) await rename(shop, `x${count}`);
  await ok(shop.delete('/me'));
  const { name, history } = await getAccount(office.context(), shop.id);
  expect([name, history.length]).toEqual(['Trattoria del Ponte', 20]);
});

test.each([
  ['a payment', ({ shop }) => office.pay(shop, '0.60')],
  ['a credit', ({ voucher }) => office.credit(voucher)],
  ['settling the month', () => settleThrough(office.context(), '2027-08')],
])("a deleted merchant's email addresses go once %s clears its balance", async (_how, settle) => {
  const scene = await debtor();
  const { shop } = scene;
  const [first, second, pec] = [town.newEmail(), town.newEmail(), town.newEmail()];
  await saveBilling(shop, { email: first });
  await saveBilling(shop, { email: second, eInvoiceAddress: pec });
  await ok(shop.delete('/me'));
  await office.pay(shop, '0.40');
  expect((await lineOf(shop)).email).toBe(shop.email);

  await settle(scene);
  expect(api.everythingStored()).not.toMatch(
    new RegExp([shop.email, first, second, pec].join('|')),
  );
  expect(await lineOf(shop)).toMatchObject({ email: '', tax_number: '12345670017' });
});

test('deleting while the last payment or a first sale lands keeps exactly what is owed for', async () => {
  for (let round = 0; round < 6; round++) {
    const paying = (await debtor()).shop;
    await Promise.all([ok(paying.delete('/me')), office.pay(paying, '1')]);
    expect((await lineOf(paying)).email).toBe('');

    const { shop, voucher } = await town.sceneWithVoucher();
    const [, sale] = await Promise.allSettled([shop.delete('/me'), town.register(shop, voucher)]);
    const kept = await getAccount(office.context(), shop.id);
    expect(kept?.email).toBe(sale.status === 'fulfilled' ? shop.email : undefined);
  }
});

test('a merchant deleted under release 1.0.0 keeps its name and its balance', async () => {
  const app = await runApp('postgres', {
    dump: readFileSync('test/postgres/fixtures/release-1.0.0.sql'),
  });
  onTestFinished(app.stop);
  expect(await listBalances(backOffice(app).context())).toMatchObject([
    { name: 'Trattoria del Ponte', balanceCents: 180, history: [] },
    {
      name: 'Caffè Chiuso',
      address: 'Via Roma 1, Orvieto',
      balanceCents: 80,
      closed: true,
      email: null,
    },
  ]);
});
