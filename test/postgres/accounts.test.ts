import { readFileSync } from 'node:fs';

import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';

import firstRelease from './fixtures/release-1.0.0-phones.json';
import { checkCode, redeemCode, sendCode } from '../../server/src/features/auth/codes';
import { cleanUp } from '../../server/src/features/housekeeping/service';
import { changeEmailAsAdministrator } from '../../server/src/features/profile/email-change';
import { RateLimiter } from '../../server/src/rate-limits';
import { startApi } from '../support/api';
import { runApp } from '../support/app';
import { client, ok, outcome } from '../support/client';
import { signOutReason } from '../support/sessions';
import { hire, inviteStaff } from '../support/staff';

const { api, town } = await startApi();

const contextNow = () => ({
  db: api.database,
  now: api.now(),
  administrator: 'office@example.com',
  rateLimiter: new RateLimiter(api.database.rateLimiter),
  mailer: { send: async (mail) => void api.mails.push(mail) },
  log: pino({ level: 'error' }),
});

test('a session keeps ten token rows, however often it is refreshed or a refresh repeated', async () => {
  const guest = await town.customer();
  const [{ id }] = (await guest.read('/auth/sessions')).items;
  for (let count = 0; count < 30; count++) await api.wait(15, guest);
  for (let count = 0; count < 30; count++) await town.refresh({ ...guest });

  expect(await api.knex('tokens').where({ session_id: id })).toHaveLength(10);
  await town.refresh(guest);
  expect(await outcome(guest.get('/me'))).toBe('200');
});

const PURPOSES = ['app', 'office', 'deletion'];

test.each(PURPOSES)('a code for %s opens nothing else', async (purpose) => {
  const [context, email, ip] = [contextNow(), town.newEmail(), '192.0.2.1'];
  await sendCode(context, { purpose, email }, ip);
  const typed = { purpose, email, code: await town.lastCode(email) };

  for (const other of PURPOSES.filter((each) => each !== purpose)) {
    for (const use of [checkCode, redeemCode]) {
      await expect(use(context, { ...typed, purpose: other }, ip)).rejects.toThrow('is wrong');
    }
  }
  await checkCode(context, typed, ip);
  await redeemCode(context, typed, ip);
  // All purposes share the ten wrong tries, of which four are spent.
  for (let count = 0; count < 6; count++) {
    await expect(redeemCode(context, typed, ip)).rejects.toThrow('is wrong');
  }
  await expect(checkCode(context, typed, ip)).rejects.toThrow('The limit is 10 wrong codes');
});

test('the administrator moves an account off a lost mailbox, and every phone is signed out', async () => {
  const shop = await town.merchant();
  const [thief, waiter] = [await town.signIn(shop.email), await hire(town, shop)];
  const [from, to] = [shop.email, town.newEmail()];
  const move = (addresses) => changeEmailAsAdministrator(contextNow(), addresses);

  await expect(move({ from: to, to: from })).rejects.toThrow('No account has');
  await expect(move({ from, to: waiter.email })).rejects.toThrow('another Ospiva account');
  expect(await outcome(shop.get('/me'))).toBe('200');

  expect(await move({ from, to })).toEqual({ oldAddressTold: true });
  for (const phone of [shop, thief]) expect(await signOutReason(phone)).toBe('email_changed');
  expect(api.mailTo(from).at(-1).text).toContain('The Ospiva administrator changed');
  expect(await api.knex('audit_log').where({ user_id: shop.user.id })).toMatchObject([
    {
      action: 'email_changed',
      administrator: 'office@example.com',
      old_value: from,
      new_value: to,
    },
  ]);
  expect((await (await town.signIn(to)).read('/me')).business).toEqual(shop.business);
  expect((await town.signIn(from)).user).toBeNull();
  expect(await outcome(waiter.get('/home'))).toBe('200');
});

test('an unanswered staff invitation is cleared after 30 days, and a member is not', async () => {
  const shop = await town.merchant();
  const waiter = await hire(town, shop);
  await inviteStaff(town, shop);
  await api.wait(30 * 24 * 60 + 1, shop);
  await cleanUp(api.database, api.now());
  expect((await shop.read('/staff')).items).toMatchObject([{ id: waiter.staffId }]);
});

test('accounts that release 1.0.0 signed in on several phones carry on as owners', async () => {
  const phoneRows = Object.entries(firstRelease.rows).map(
    ([table, rows]) => `insert into public.${table}
      select * from json_populate_recordset(null::public.${table}, '${JSON.stringify(rows)}');`,
  );
  const dump = [readFileSync('test/postgres/fixtures/release-1.0.0.sql'), ...phoneRows].join('\n');
  const app = await runApp('postgres', { dump });
  onTestFinished(app.stop);
  await app.travel(firstRelease.now);
  const phoneWith = (tokens) => ({ ...tokens, ...client(app.url, tokens.accessToken) });

  const signIn = { email: 'guest@example.com', code: firstRelease.guestCode };
  await app.town.requestCode(signIn.email);
  expect((await ok(app.anyone.post('/auth/session', signIn))).user.name).toBe('Anna Keller');

  const phones = Object.values(firstRelease.shopPhones).map(phoneWith);
  const host = phoneWith(firstRelease.hostPhone);
  for (const phone of phones) expect((await phone.read('/me')).user.isStaff).toBe(false);
  for (let count = 0; count < 12; count++) await app.wait(15, host, ...phones);
  for (const phone of phones) {
    expect((await hire(app.town, phone)).business.name).toBe('Trattoria del Ponte');
  }

  const [first, second, third] = phones;
  expect(await signOutReason(phoneWith(firstRelease.shopPhones.replyLost))).toBe('token_replayed');
  expect(await signOutReason(phoneWith(firstRelease.hostFirstTokens))).toBe('token_replayed');
  for (const phone of [third, host]) expect(await signOutReason(phone)).toBe('token_replayed');
  await ok(first.delete('/auth/sessions'));
  expect(await signOutReason(second)).toBe('signed_out_elsewhere');
});
