import { afterEach, expect, test, vi } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome } from '../support/client';
import { tally } from '../support/races';
import { ownNetwork } from '../support/town';

const { api, town } = await startApi();

const from = (address) => ({ 'X-Forwarded-For': address });
const atOnce = (length, send) =>
  tally(Promise.all(Array.from({ length }, (_, index) => send(index))));
const passMinutes = (minutes) => vi.setSystemTime(Date.now() + minutes * 60_000);
const tryCode = (email, code, network = ownNetwork()) =>
  api.anyone.post('/auth/session', { email, code }, network);
const askCode = (email, network = ownNetwork()) =>
  api.anyone.post('/auth/code', { email }, network);
const another = (code) => (code === '000000' ? '111111' : '000000');

afterEach(() => vi.useRealTimers());

test('the code is in the subject and the body, and in no reply or stored row', async () => {
  const email = town.newEmail();
  expect(await askCode(email)).toEqual({ status: 204, body: '' });
  const code = await town.lastCode(email);
  const [{ text, html }] = api.mailTo(email);
  expect(text).toContain(code);
  expect(html).toContain(code);
  expect(api.everythingStored()).not.toMatch(new RegExp(`\\b${code}\\b`));

  const session = await ok(tryCode(email, `${code.slice(0, 3)} ${code.slice(3)}`));
  expect(session.user).toBeNull();
  expect(api.everythingStored()).not.toContain(session.accessToken);
  expect(api.everythingStored()).not.toContain(session.refreshToken);
});

test('the email comes in the language asked for', async () => {
  const email = town.newEmail();
  await api.anyone.post('/auth/code', { email, language: 'it' });
  expect(api.mailTo(email)[0].subject).toMatch(/^\d{6} è il tuo codice/);
});

test('an address is one account whatever its case, and asking reveals no account', async () => {
  const guest = await town.customer();
  const typed = `  ${guest.email.toUpperCase()} `;
  expect(await askCode(typed)).toEqual(await askCode(town.newEmail()));
  const { user } = await ok(tryCode(typed, await town.lastCode(guest.email)));
  expect(user).toEqual(guest.user);
});

test('a code works once', async () => {
  const email = town.newEmail();
  const code = await town.requestCode(email);
  expect(await outcome(tryCode(email, code))).toBe('200');
  expect(await outcome(tryCode(email, code))).toBe('401 wrong_sign_in_code');
});

test.each([
  [9.9, '200'],
  [10, '401 wrong_sign_in_code'],
])('after %d minutes a code gives %s', async (minutes, expected) => {
  const email = town.newEmail();
  const code = await town.requestCode(email);
  await api.wait(minutes);
  expect(await outcome(tryCode(email, code))).toBe(expected);
});

test.each([
  ['b&b.roma@example.it', '\u200eB&B.Roma@Example.it\u00a0'],
  ['info@xn--gasthof-mller-4ob.example', 'Info@Gasthof-Müller.example'],
  ["o'brien@example.ie", 'O’Brien@example. ie'],
])('%s gets a code and is one account with %s', async (stored, typed) => {
  await ok(askCode(typed));
  await ok(tryCode(stored, await town.lastCode(stored)));
  const { user } = await ok(
    (await town.signIn(stored)).post('/me', { role: 'customer', name: 'Jo' }),
  );
  expect((await ok(tryCode(typed, await town.requestCode(stored)))).user).toEqual(user);
});

test.each([true, false])(
  'the first code survives a second request (mail works: %s)',
  async (works) => {
    const email = town.newEmail();
    const first = await town.requestCode(email);
    api.mailWorks = works;
    await askCode(email);
    expect(await outcome(tryCode(email, first))).toBe('200');
  },
);

test('a code whose email was reported as failed works if it arrives after all', async () => {
  const email = town.newEmail();
  const failLate = (mail) => {
    Array.prototype.push.call(api.mails, mail);
    throw new Error('The mail server took it and never said so');
  };
  vi.spyOn(api.mails, 'push').mockImplementationOnce(failLate);
  expect(await outcome(askCode(email))).toBe('503 sign_in_code_not_sent');
  expect(await outcome(tryCode(email, await town.lastCode(email)))).toBe('200');
});

test.each([
  [8.9, '200'],
  [9, '401 wrong_sign_in_code'],
])(
  'a code is sent again until its 20th minute; %d minutes after its 21st it gives %s',
  async (minutes, expected) => {
    const email = town.newEmail();
    const first = await town.requestCode(email);
    for (const gap of [9, 9, 2]) {
      await api.wait(gap);
      expect(await town.requestCode(email)).toBe(first);
    }
    await api.wait(1);
    const second = await town.requestCode(email);
    await api.wait(minutes);
    expect(await outcome(tryCode(email, first))).toBe(expected);
    expect(await outcome(tryCode(email, second))).toBe('200');
  },
);

test('requests that arrive together all get the same code', async () => {
  const email = town.newEmail();
  expect(await atOnce(20, () => askCode(email))).toEqual({ 204: 20 });
  expect(new Set(api.mailTo(email).map(({ subject }) => subject)).size).toBe(1);
  expect(api.mailTo(email)[0].urgent).toBe(true);
});

test('a network gets 10 wrong tries in 15 minutes and 25 a day, however they arrive', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const [email, network] = [town.newEmail(), ownNetwork()];
  const code = await town.requestCode(email);
  const guess = () => tryCode(email, another(code), network);

  expect(await atOnce(30, guess)).toEqual({
    '401 wrong_sign_in_code': 10,
    '429 too_many_wrong_tries': 20,
  });
  passMinutes(3);
  expect((await tryCode(email, code, network)).body.message).toBe(
    'The limit is 10 wrong codes in 15 minutes. Try again in 12 min.',
  );
  for (const allowed of [10, 5]) {
    passMinutes(16);
    expect((await atOnce(30, guess))['401 wrong_sign_in_code']).toBe(allowed);
  }
  passMinutes(30);
  expect((await tryCode(email, code, network)).body.message).toBe(
    'The limit is 25 wrong codes a day. Try again in 23 h.',
  );
});

test('all networks together get 100 wrong tries and 100 codes a day for an address', async () => {
  const email = town.newEmail();
  const code = await town.requestCode(email);
  expect(await atOnce(110, () => tryCode(email, another(code)))).toEqual({
    '401 wrong_sign_in_code': 100,
    '429 too_many_wrong_tries_today': 10,
  });
  expect(await atOnce(110, () => askCode(email))).toEqual({
    204: 99,
    '429 too_many_sign_in_codes_today': 11,
  });
});

test.each([true, false])('asking for codes buys no more tries (mail works: %s)', async (works) => {
  const [email, network] = [town.newEmail(), ownNetwork()];
  const wrong = another(await town.requestCode(email));
  api.mailWorks = works;
  const guesses = [];
  for (let round = 0; round < 15; round++) {
    await askCode(email);
    guesses.push(await tryCode(email, wrong, network));
  }
  expect(await tally(guesses)).toEqual({
    '401 wrong_sign_in_code': 10,
    '429 too_many_wrong_tries': 5,
  });
});

test('a right code costs no try, and clears none', async () => {
  const [email, network] = [town.newEmail(), ownNetwork()];
  await atOnce(9, () => tryCode(email, '000000', network));
  for (let count = 0; count < 3; count++)
    await ok(tryCode(email, await town.requestCode(email), network));
  expect(await outcome(tryCode(email, '000000', network))).toBe('401 wrong_sign_in_code');
  expect(await outcome(tryCode(email, '000000', network))).toBe('429 too_many_wrong_tries');
});

test.each([
  ['an IPv6 /64', (index) => `2001:db8:0:7:${index}::${index}`, '2001:db8:0:8::1'],
  [
    'an IPv4 address',
    (index) => ['::ffff:192.0.2.7', `192.0.2.7:${index}`][index % 2],
    '192.0.2.8',
  ],
])('nothing done from %s locks the owner out', async (_, addressAt, neighbour) => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const email = town.newEmail();
  const wrong = another(await town.requestCode(email));
  let guesses = 0;
  for (let quarter = 0; quarter < 6; quarter++) {
    await atOnce(20, (index) => askCode(email, from(addressAt(index))));
    const tries = await atOnce(20, (index) => tryCode(email, wrong, from(addressAt(index))));
    guesses += tries['401 wrong_sign_in_code'] ?? 0;
    passMinutes(16);
  }
  expect([api.mailTo(email).length, guesses]).toEqual([21, 25]);

  await ok(askCode(email, from(neighbour)));
  expect(await outcome(tryCode(email, await town.lastCode(email), from(neighbour)))).toBe('200');
});

test('a network gets 5 codes for an address in 15 minutes and 20 in a day', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const [email, network] = [town.newEmail(), ownNetwork()];
  for (let quarter = 0; quarter < 4; quarter++) {
    for (let count = 0; count < 5; count++) await ok(askCode(email, network));
    expect((await askCode(email, network)).body.message).toContain('5 codes in 15 minutes');
    passMinutes(16);
  }
  expect((await askCode(email, network)).body.message).toContain('20 codes a day');
  expect(api.mailTo(email)).toHaveLength(20);
});

test('a network gets 300 codes in 15 minutes', async () => {
  const network = ownNetwork();
  for (let count = 0; count < 300; count++) await ok(askCode(town.newEmail(), network));
  expect((await askCode(town.newEmail(), network)).body.message).toContain('300 codes');
  expect(await outcome(askCode(town.newEmail()))).toBe('204');
});

test('a code that could not be sent is reported, and can be asked for again', async () => {
  const [email, network] = [town.newEmail(), ownNetwork()];
  api.mailWorks = false;
  for (let count = 0; count < 6; count++) {
    expect(await outcome(askCode(email, network))).toBe('503 sign_in_code_not_sent');
  }
  api.mailWorks = true;
  expect(await outcome(askCode(email, network))).toBe('204');
});

test('an address that the mail server rejects is blamed on its spelling', async () => {
  expect(await askCode('anna@gmail.invalid')).toMatchObject({
    status: 400,
    body: {
      code: 'email_rejected',
      fields: { email: expect.stringContaining('Check how it is spelt') },
    },
  });
});
