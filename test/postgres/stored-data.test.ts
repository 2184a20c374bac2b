import { readFileSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { runApp } from '../support/app';
import { expectInvariants } from '../support/invariants';
import { runBuilt } from '../support/processes';

const FIRST_RELEASE = readFileSync('test/postgres/fixtures/release-1.0.0.sql');

async function restore(dump) {
  const app = await runApp('postgres', { dump });
  onTestFinished(app.stop);
  return app;
}

const statementOf = ({ databaseUrl }, ...options) =>
  runBuilt('admin', { DATABASE_URL: databaseUrl }, 'statement', '--month', '2027-08', ...options)
    .stdout;

test('a database of release 1.0.0 opens whole, and carries on', async () => {
  const app = await restore(FIRST_RELEASE);
  const [guest, host, shop] = await Promise.all(
    ['guest', 'host', 'shop'].map((name) => app.town.signIn(`${name}@example.com`)),
  );

  const home = await guest.read('/home');
  expect(home).toMatchObject({ saved: '5.50', activeStays: [{ departure: '2027-08-15' }] });
  expect((await fetch(home.activeStays[0].accommodation.logoUrl)).status).toBe(200);
  expect((await host.read('/customers')).items).toMatchObject([
    { name: 'Deleted user', voucherCount: 1 },
    { name: 'Anna Keller', voucherCount: 3 },
  ]);
  expect((await host.read('/agreements')).items).toMatchObject([
    { status: 'active', saved: '8.52' },
    { status: 'ended', merchant: { closed: true } },
  ]);

  await app.town.register(shop, home.activeVoucher);
  expect(statementOf(app)).toMatch(
    /Trattoria del Ponte.*,3,2\.80,EUR,.*\r\n.*Caffè Chiuso.*,1,0\.80,EUR/,
  );
  await expectInvariants(app.databaseUrl);
});
