import { ROUTES } from '@ospiva/contract';
import { expect, test } from 'vitest';

import { client, ok, outcome, withKey } from '../support/client';
import { runBuilt, startSite } from '../support/processes';
import { sampleCall, sendCall } from '../support/sample-calls';
import { startSmtp } from '../support/smtp';

const site = await startSite();

test.each([
  ['DATABASE_URL', '', 'missing'],
  ['DATABASE_URL', 'mysql://secret@localhost/ospiva', 'malformed'],
  ['SMTP_URL', '', 'missing'],
  ['SMTP_URL', 'mail.example.com', 'malformed'],
  ['MAIL_FROM', 'Ospiva', 'malformed'],
  ['PUBLIC_URL', 'ospiva.example', 'malformed'],
  ['PORT', 'eighty', 'malformed'],
  ['HOST', 'not a host', 'malformed'],
  ['TRUST_PROXY', 'some', 'malformed'],
])('%s=%j stops the server with one line that calls it %s', (name, value, fault) => {
  const { status, stderr } = runBuilt('main', { ...site.settings, [name]: value });
  expect(status).toBe(1);
  expect(stderr).toMatch(new RegExp(`^${name} is ${fault}: .*\n$`));
  expect(stderr).not.toContain('secret');
});

test('logs hold no token, code, email address, phone number or name', async () => {
  const server = await site.startServer();
  const calls = {};
  for (const name of Object.keys(ROUTES)) {
    calls[name] = await sampleCall(server.town, name);
    await sendCall(calls[name].by ?? client(server.url), name, calls[name]);
  }
  const { by: guest } = calls.getProfile;
  await guest.get(`/${guest.code}?q=${guest.email}`);
  await calls.listCustomers.by.get('/customers?q=Keller');

  await site.sql("alter table users add constraint broken check (name <> 'Breaker') not valid");
  expect(await outcome(guest.patch('/me', { name: 'Breaker' }))).toBe('500 internal_error');

  const refusing = await startSmtp({
    onRcptTo: ({ address }, _session, done) => done(new Error(`No ${address}`)),
  });
  const second = await site.startServer({ SMTP_URL: refusing.url });
  await client(second.url).post('/auth/code', { email: guest.email });
  await Promise.all([server.stop('SIGTERM'), second.stop('SIGTERM'), refusing.stop()]);

  const log = [...server.log, ...second.log]
    .map((line) => JSON.stringify({ ...JSON.parse(line), pid: 0 }))
    .join('\n');
  expect(log).toMatch(/"route":"\/vouchers\/:id\/register"[^]*request failed[^]*email not sent/);
  const secrets = [
    guest.accessToken,
    guest.refreshToken,
    guest.code,
    calls.lookUpVoucher.body.code,
  ];
  for (const secret of [...secrets, '@example.com', '3331234567', 'Keller', 'Breaker'])
    expect(log).not.toContain(secret);
  expect(log).not.toMatch(new RegExp(`\\b${calls.signIn.body.code}\\b`));
});

test('spent codes, tokens, keys and abandoned sign-ups are cleared, and live ones kept', async () => {
  const { town } = await site.startServer();
  const lapsed = await town.signIn();
  const { voucher } = await town.sceneWithVoucher();
  await site.sql(`insert into idempotency_keys
    select gen_random_uuid(), n, '', gen_random_uuid(), now() from generate_series(1, 2500) n`);
  const tables = ['sign_in_codes', 'tokens', 'sessions', 'idempotency_keys'];
  for (const table of [...tables, 'vouchers'])
    await site.sql(`update ${table} set expires_at = now() - interval '1 day'`);
  await site.sql('update vouchers set expires_on = current_date - 3');
  await site.sql('update rate_limits set expire = 1');

  const live = await town.customer();
  await ok(live.patch('/me', { name: 'Live' }, withKey()));
  await town.requestCode(live.email);
  await (await site.startServer()).stop('SIGTERM');

  for (const table of tables) expect(await site.sql(`select from ${table}`), table).toHaveLength(1);
  expect(await site.sql('select from rate_limits where expire = 1')).toEqual([]);
  expect(await site.sql('select from users where email = $1', [lapsed.email])).toEqual([]);
  expect(await site.sql('select status from vouchers where id = $1', [voucher.id])).toEqual([
    { status: 'expired' },
  ]);
  expect(await outcome(live.get('/me'))).toBe('200');
});
