import { setTimeout as sleep } from 'node:timers/promises';

import { expect, onTestFinished, test } from 'vitest';

import { client, ok, outcome, withKey } from '../support/client';
import { startDatabaseProxy } from '../support/database-proxy';
import { expectInvariants } from '../support/invariants';
import { startSite } from '../support/processes';
import { startSmtp } from '../support/smtp';

const site = await startSite();
const [healthy, twin] = await Promise.all([site.startServer(), site.startServer()]);
const { town } = healthy;

/** A guest buying again and again through one server, up to its first failure. */
async function shopUntilFailure({ guest, shop }, url) {
  let acknowledged = 0;
  let voucher = null;
  for (let step = 0; step < 5000; step++) {
    const [person, ...request] = voucher
      ? [
          shop,
          `/vouchers/${voucher.id}/register`,
          { code: voucher.code, purchaseAmount: 45 },
          withKey(),
        ]
      : [guest, '/vouchers', { merchantId: shop.id }, withKey()];
    const reply = await person
      .via(url)
      .post(...request)
      .catch(() => ({ status: 'no reply' }));
    if (!(reply.status < 300)) {
      const retry = (otherUrl) => ok(person.via(otherUrl).post(...request));
      return {
        shop,
        status: reply.status,
        retry,
        owedAfterRetry: acknowledged + (voucher ? 1 : 0),
      };
    }
    if (voucher) acknowledged += 1;
    voucher = voucher ? null : reply.body;
  }
  throw new Error('The fault never came');
}

async function underLoad(server, fault) {
  const scenes = await Promise.all(Array.from({ length: 14 }, town.scene));
  const shoppers = scenes.map((scene) => shopUntilFailure(scene, server.url));
  await expect.poll(() => server.log.length, { timeout: 30_000 }).toBeGreaterThan(150);
  await fault();
  return Promise.all(shoppers);
}

async function expectRetriesToLandOnce(failures, url) {
  for (const { shop, retry, owedAfterRetry } of failures) {
    expect(await retry(url)).toEqual(await retry(url));
    expect((await shop.read('/home')).vouchersThisMonth).toBe(owedAfterRetry);
  }
  await expectInvariants(site.settings.DATABASE_URL);
}

test('two processes can start together on an empty database', async () => {
  for (const { url } of [healthy, twin])
    expect(await outcome(client(url).get('/health'))).toBe('204');
});

test('a server killed under load loses no acknowledged write', async () => {
  const server = await site.startServer();
  const failures = await underLoad(server, () => server.stop('SIGKILL'));
  await expectRetriesToLandOnce(failures, healthy.url);
});

test.each(['cut', 'stall'])(
  'when its database connections %s, a server answers 503 and then recovers',
  async (fault) => {
    const proxy = await startDatabaseProxy(site.settings.DATABASE_URL);
    const server = await site.startServer({ DATABASE_URL: proxy.url });
    onTestFinished(() => server.stop().then(proxy.stop));

    const failures = await underLoad(server, proxy[fault]);
    expect(failures.map(({ status }) => status)).toEqual(Array(14).fill(503));
    expect(await outcome(client(server.url).get('/health'))).toBe('503 service_unavailable');

    // The very first requests after the database is back succeed.
    proxy.mend();
    await expectRetriesToLandOnce(failures, server.url);
  },
);

test('SIGTERM lets a request under way finish', async () => {
  const [host, shop] = await Promise.all([town.host(), town.merchant()]);
  let stopping;
  const slowMail = await startSmtp({
    onRcptTo(_address, _session, accept) {
      stopping = server.stop('SIGTERM');
      sleep(700).then(() => accept());
    },
  });
  onTestFinished(slowMail.stop);
  const server = await site.startServer({ SMTP_URL: slowMail.url });

  expect((await town.invite(host.via(server.url), shop)).emailSent).toBe(true);
  expect(await stopping).toBe(0);
  expect((await host.read('/home')).agreements).toMatchObject({ pending: 1, unsent: 0 });
});
