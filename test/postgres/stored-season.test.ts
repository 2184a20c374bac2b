import { readFileSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { runApp } from '../support/app';
import { expectInvariants } from '../support/invariants';
import { signedInAdministrator } from '../support/office';

/** August has been billed and part paid. Its guest and its waiter are gone, and others have come. */
async function restoreSeason() {
  const dump = readFileSync('test/postgres/fixtures/release-1.1.0.sql');
  const app = await runApp('postgres', { dump });
  onTestFinished(app.stop);
  await app.travel('2027-09-02T10:00:00Z');
  const [guest, host, shop, waiter] = await Promise.all(
    ['guest', 'host', 'shop', 'waiter'].map((name) => app.town.signIn(`${name}@example.com`)),
  );
  return { app, guest, host, shop, waiter };
}

test('a database of release 1.1.0 opens whole, and carries on', async () => {
  const { app, guest, host, shop, waiter } = await restoreSeason();

  const home = await guest.read('/home');
  expect(home.activeStays).toMatchObject([{ arrival: '2027-09-01', departure: '2027-09-04' }]);
  expect((await host.read('/customers')).items).toMatchObject([
    { name: 'Jonas Müller', voucherCount: 1 },
    { name: 'Deleted user', voucherCount: 5 },
  ]);
  const { items: agreements } = await host.read('/agreements');
  expect(agreements.map(({ saved }) => saved).sort()).toEqual(['1.20', '14.72']);

  const { business } = await shop.read('/me');
  expect(business).toMatchObject({ name: 'Trattoria del Ponte', verified: true });
  for (const url of [business.logoUrl, business.coverUrl])
    expect((await fetch(url)).headers.get('content-type')).toBe('image/webp');
  expect(await shop.read(`/businesses/${business.id}/billing`)).toMatchObject({
    legalName: 'Ponte S.r.l.',
    taxNumber: '12345670017',
  });
  expect((await shop.read('/staff')).items).toMatchObject([{ name: 'Giulia Bianchi' }]);
  expect((await shop.read('/commission/entries')).items).toMatchObject([
    { kind: 'credit', amount: '0.80', note: 'Sale refunded' },
    { kind: 'payment', amount: '1.00', note: 'Transfer 17' },
  ]);

  // At 1.00, the rate that every test starts with.
  await app.town.register(waiter, home.activeVoucher);
  expect(await shop.read('/commission')).toMatchObject({
    balance: '1.60',
    due: '0.60',
    items: [
      { month: '2027-09', total: '1.00' },
      { month: '2027-08', total: '2.40', sales: '147.15' },
    ],
  });
  await expectInvariants(app.databaseUrl);
});

test('the pages show what release 1.1.0 stored, and a printed welcome sheet still works', async () => {
  const { app } = await restoreSeason();
  const browser = await signedInAdministrator(app);

  for (const [path, text] of Object.entries({
    '/office/balances': /Ponte S\.r\.l\. August 2027 .*1 Sep 2027, 10:00 €0\.60/,
    '/office/reports': /Caffè Luna.*It has moved to the square\./,
    '/office/log': /Voucher credited Trattoria del Ponte office@example\.com/,
    '/support': /Pro Loco Esempio/,
    '/terms': /One voucher for each bill\./,
    '/welcome/a492ed51651d4fffbf00a205fc9d7d22':
      /Welcome to Casa Lucia.*Caffè Luna.*Trattoria del Ponte/,
  })) {
    expect(await browser.read(path), path).toMatch(text);
  }
});
