import { afterEach, expect, test, vi } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome } from '../support/client';
import { tally } from '../support/races';
import { another, signInSteps } from '../support/sessions';
import { ownNetwork } from '../support/town';

const { api, town } = await startApi();
const { askCode, tryCode } = signInSteps(api);

const from = (address) => ({ 'X-Forwarded-For': address });
const atOnce = (length, send) =>
  tally(Promise.all(Array.from({ length }, (_, index) => send(index))));
const passMinutes = (minutes) => vi.setSystemTime(Date.now() + minutes * 60_000);

afterEach(() => vi.useRealTimers());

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
