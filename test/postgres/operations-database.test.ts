import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { createScratchDatabase } from '../../dev/server/database';
import { connectForRequests } from '../../server/src/db/connection';
import { startDatabaseProxy } from '../support/database-proxy';
import { expectInvariants } from '../support/invariants';
import { startSite } from '../support/processes';

const site = await startSite();

/** The address of an empty database, as its owner: a new user who is not a superuser. */
async function databaseOfNewOwner() {
  const database = await createScratchDatabase();
  const url = new URL(database.url);
  const [name, password] = [url.pathname.slice(1), crypto.randomUUID()];
  await site.sql(`create role ${name} login password '${password}' role current_user;
    alter database ${name} owner to ${name}`);
  onTestFinished(() => database.drop().then(() => site.sql(`drop role ${name}`)));
  return Object.assign(url, { username: name, password }).href;
}

test("the manual's backup restores into a database that another user owns", async () => {
  const [DATABASE_URL, EMPTY_DATABASE_URL] = [
    await databaseOfNewOwner(),
    await databaseOfNewOwner(),
  ];
  const original = await site.startServer({ DATABASE_URL });
  const { guest, shop, voucher } = await original.town.sceneWithVoucher();
  await original.town.register(shop, voucher);

  const manual = readFileSync('docs/production.md', 'utf8');
  const [, commands] = /## Backup and restore[^]*?```sh\n([^]*?)```/.exec(manual);
  const cwd = mkdtempSync(join(tmpdir(), 'ospiva-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  const env = { ...process.env, DATABASE_URL, EMPTY_DATABASE_URL };
  execFileSync('sh', ['-ec', commands], { cwd, env });

  const { url, town } = await site.startServer({ DATABASE_URL: EMPTY_DATABASE_URL });
  expect(await shop.via(url).read('/commission')).toEqual(await shop.read('/commission'));
  await town.register(shop.via(url), await town.activate(guest.via(url), shop));
  expect((await shop.via(url).read('/home')).vouchersThisMonth).toBe(2);
  await expectInvariants(EMPTY_DATABASE_URL);
});

test('connections have their time-outs, without start-up parameters that a pooler refuses', async () => {
  const proxy = await startDatabaseProxy(site.settings.DATABASE_URL);
  const knex = connectForRequests(proxy.url);
  onTestFinished(() => knex.destroy().then(proxy.stop));

  const { rows } = await knex.raw(`select current_setting('statement_timeout') as statement,
    current_setting('idle_in_transaction_session_timeout') as idle`);
  expect(rows).toEqual([{ statement: '4s', idle: '5s' }]);
  expect(proxy.startupMessages).toEqual([expect.not.stringContaining('timeout')]);
});
