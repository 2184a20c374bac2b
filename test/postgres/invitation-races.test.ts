import { setTimeout as sleep } from 'node:timers/promises';

import { expect, onTestFinished, test } from 'vitest';

import { ok, outcome } from '../support/client';
import { startRaces, tally } from '../support/races';
import { startSmtp } from '../support/smtp';

const { site, servers, crowd, dawdle } = await startRaces();
const [{ town }, second] = servers;

const pair = () => Promise.all([town.host(), town.merchant()]);

/** Sends an invitation through a server of its own, whose mail server holds it until released. */
async function inviteSlowly(host, shop) {
  let release;
  const smtp = await startSmtp({ onRcptTo: (_address, _session, accept) => (release = accept) });
  onTestFinished(smtp.stop);
  const server = await site.startServer({ SMTP_URL: smtp.url });
  onTestFinished(() => server.stop());
  const reply = town.invite(host.via(server.url), shop).catch(() => null);
  await expect.poll(() => release, { timeout: 7000 }).toBeDefined();
  const { items, counts } = await host.read('/agreements');
  return { server, reply, release, counts, listed: items[0] };
}

/** How many invitation emails the host's daily limit has counted. */
async function counted(host) {
  const key = `invitationsPerHost:${host.id}`;
  return (await site.sql('select points from rate_limits where key = $1', [key]))[0].points;
}

async function untilAsleep() {
  const sleepers = `select from pg_stat_activity
    where wait_event = 'PgSleep' and datname = current_database()`;
  await expect.poll(() => site.sql(sleepers), { timeout: 5000 }).toHaveLength(1);
}

test('while the first try is under way nothing says "not sent", and a retry sends nothing', async () => {
  const [host, shop] = await pair();
  const { reply, release, counts, listed } = await inviteSlowly(host, shop);
  const going = { emailSent: false, emailSending: true };
  expect(listed).toMatchObject(going);
  expect([counts.unsent, (await host.read('/home')).agreements.unsent]).toEqual([0, 0]);
  expect(await ok(host.post(`/agreements/${listed.id}/resend`))).toMatchObject(going);

  release();
  expect(await reply).toMatchObject({ emailSent: true, emailSending: false });
  expect(await counted(host)).toBe(1);
});

test('after a process dies while sending, 50 retries together send one email', async () => {
  const [host, shop] = await pair();
  const { server, listed } = await inviteSlowly(host, shop);
  await server.stop('SIGKILL');
  await site.sql(
    "update agreements set email_sending_until = email_sending_until - interval '30s'",
  );
  expect((await host.read('/home')).agreements.unsent).toBe(1);

  const before = await counted(host);
  onTestFinished(await dawdle('before update on agreements'));
  const retry = (desk) => desk.post(`/agreements/${listed.id}/resend`);
  expect(await tally(crowd(50, host, retry))).toEqual({ 200: 50 });
  expect((await host.read(`/agreements/${listed.id}`)).emailSent).toBe(true);
  expect(await counted(host)).toBe(before + 1);
});

test('invitations sent together stop exactly at a verified host’s 500', async () => {
  const [host, first] = await pair();
  const shops = await Promise.all(Array.from({ length: 8 }, () => town.merchant()));
  await town.invite(host, first);
  await site.sql('update businesses set verified = true where id = $1', [host.id]);
  await site.sql('update rate_limits set points = 497 where key = $1', [
    `invitationsPerHost:${host.id}`,
  ]);

  const replies = await crowd(8, host, (desk, index) =>
    desk.post('/agreements', { merchantId: shops[index].id }),
  );
  expect(await tally(replies)).toEqual({ 201: 3, '429 too_many_invitations': 5 });
  expect(replies.map(({ body }) => body.message)).toContain(
    'The limit is 500 invitation emails a day',
  );
  expect((await host.read('/agreements')).counts).toMatchObject({ pending: 4, unsent: 0 });
});

test.each([
  ['merchantId', '403 business_suspended'],
  ['accommodationId', '409 host_unavailable'],
])('an acceptance waits for a suspension under way: %s', async (side, refusal) => {
  const [host, shop] = await pair();
  const agreement = await town.invite(host, shop);
  const suspending = site.sql(`update businesses set active = false where id = '${agreement[side]}';
    select pg_sleep(1)`);
  await untilAsleep();
  const accepting = shop.patch(`/agreements/${agreement.id}`, { status: 'active' });
  expect(await outcome(accepting)).toBe(refusal);
  await suspending;
});

test('no invitation slips in beside a decline that blocks', async () => {
  onTestFinished(await dawdle('before insert on invitation_blocks'));
  for (let round = 0; round < 6; round++) {
    const [host, shop] = await pair();
    const { id } = await town.invite(host, shop);
    const [, again] = await Promise.all([
      ok(shop.patch(`/agreements/${id}`, { status: 'declined', block: true })),
      sleep(round * 15).then(() =>
        host.via(second.url).post('/agreements', { merchantId: shop.id }),
      ),
    ]);
    expect(await outcome(again)).toBeOneOf(['409 agreement_exists', '409 invitations_blocked']);
  }
});
