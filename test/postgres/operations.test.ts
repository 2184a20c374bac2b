import { ROUTES } from '@ospiva/contract';
import { expect, test } from 'vitest';

import { databaseSettings } from '../../server/src/settings';
import { client, ok, outcome, withKey } from '../support/client';
import { runBuilt, startSite } from '../support/processes';
import { sampleCall, sendCall } from '../support/sample-calls';
import { startSmtp } from '../support/smtp';
import { ownNetwork } from '../support/town';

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

test.each([
  ['SMTP_URL', 'smtp://user:se/cret@localhost:587'],
  ['SMTP_URL', 'smtp://user:se#cret@localhost:587'],
  ['SMTP_URL', 'smtp://user@localhost:12/cret@localhost:587'],
  ['DATABASE_URL', 'postgres://user:se?cret@localhost/ospiva'],
  ['DATABASE_URL', 'postgres://localhost:12#cret@localhost/ospiva'],
  ['PUBLIC_URL', 'https://ospiva.example/#cret'],
])('%s=%s stops the server with advice to percent-encode', (name, value) => {
  const { stderr } = runBuilt('main', { ...site.settings, [name]: value });
  expect(stderr).toMatch(new RegExp(`^${name} is malformed: .*percent-encoded.*\n$`));
  expect(stderr).not.toContain('cret');
});

test.each([
  'postgres://user:se%2Fc%23ret@localhost:5432/ospiva?sslmode=verify-full',
  'postgres://user@server:se@cret@localhost/ospiva',
  'postgres://localhost:5432/ospiva?user=user@server',
  'postgres://user:secret@/ospiva?host=/run/postgresql',
  'postgresql:///ospiva',
])('%s is a good database address', (url) => {
  expect(databaseSettings.parse({ DATABASE_URL: url })).toEqual({ DATABASE_URL: url });
});

test.each([
  ['', 'its own limit', 204],
  ['0', "the proxy's limit", 429],
])('with TRUST_PROXY=%j, a network behind a loopback proxy has %s', async (value, _, status) => {
  const { url, town } = await site.startServer({ TRUST_PROXY: value });
  const [email, network] = [town.newEmail(), ownNetwork()];
  const ask = async (from) => (await client(url).post('/auth/code', { email }, from)).status;
  for (let count = 0; count < 5; count++) await ask(network);
  expect(await ask(network)).toBe(429);
  expect(await ask(ownNetwork())).toBe(status);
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
