import { afterEach, expect, test, vi } from 'vitest';

import { startApi } from '../support/api';
import { client, ok, outcome } from '../support/client';
import { ownNetwork } from '../support/town';

const { api, town } = await startApi();
const DAY = 24 * 60;

const tryCode = (email, code) => api.anyone.post('/auth/session', { email, code });
const askCode = (email, network = ownNetwork()) =>
  api.anyone.post('/auth/code', { email }, network);
const refresh = ({ refreshToken }) => api.anyone.post('/auth/refresh', { refreshToken });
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
  [4, '200'],
  [5, '401 wrong_sign_in_code'],
])('after %i wrong tries at once the right code gives %s', async (length, expected) => {
  const email = town.newEmail();
  const code = await town.requestCode(email);
  await Promise.all(Array.from({ length }, () => tryCode(email, another(code))));
  expect(await outcome(tryCode(email, code))).toBe(expected);
});

test('an address gets 5 codes in 15 minutes and 20 in a day', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const email = town.newEmail();
  for (let quarter = 0; quarter < 4; quarter++) {
    for (let count = 0; count < 5; count++) await ok(askCode(email));
    expect(await askCode(email)).toMatchObject({
      status: 429,
      body: { message: expect.stringContaining('5 codes in 15 minutes') },
    });
    vi.setSystemTime(Date.now() + 16 * 60_000);
  }
  expect((await askCode(email)).body.message).toContain('20 codes a day');
  expect(api.mailTo(email)).toHaveLength(20);
});

test('a network gets 300 codes in 15 minutes', async () => {
  const network = ownNetwork();
  for (let count = 0; count < 300; count++) await ok(askCode(town.newEmail(), network));
  expect((await askCode(town.newEmail(), network)).body.message).toContain('300 codes');
  expect(await outcome(askCode(town.newEmail()))).toBe('204');
});

test('a code that could not be sent is reported, and costs no quota', async () => {
  const email = town.newEmail();
  api.mailWorks = false;
  for (let count = 0; count < 6; count++) {
    expect(await outcome(askCode(email))).toBe('503 sign_in_code_not_sent');
  }
  api.mailWorks = true;
  expect(await outcome(askCode(email))).toBe('204');
});

test('an access token lasts 15 minutes, and a refresh token 90 days from its last use', async () => {
  const guest = await town.customer();
  await api.wait(14.9);
  expect(await outcome(guest.get('/me'))).toBe('200');
  await api.wait(0.1);
  expect(await outcome(guest.get('/me'))).toBe('401 not_signed_in');

  await api.wait(89 * DAY, guest);
  await api.wait(89 * DAY, guest);
  expect(await outcome(guest.get('/me'))).toBe('200');
  await api.wait(90 * DAY);
  expect(await outcome(refresh(guest))).toBe('401 not_signed_in');
});

test('a refresh whose reply was lost can be repeated', async () => {
  const guest = await town.customer();
  await ok(refresh(guest));
  const second = await ok(refresh(guest));
  expect(second.refreshToken).not.toBe(guest.refreshToken);
  expect(await outcome(client(api.url, second.accessToken).get('/me'))).toBe('200');
  expect(await outcome(refresh(second))).toBe('200');
});

test('a token replayed after its successor was used signs that device out, and no other', async () => {
  const guest = await town.customer();
  const otherPhone = await town.signIn(guest.email);
  const latest = await ok(refresh(await ok(refresh(guest))));

  expect(await outcome(refresh(guest))).toBe('401 not_signed_in');
  expect(await outcome(refresh(latest))).toBe('401 not_signed_in');
  expect(await outcome(client(api.url, latest.accessToken).get('/me'))).toBe('401 not_signed_in');
  expect(await outcome(otherPhone.get('/me'))).toBe('200');
});

test('two holders of one refresh token cannot both carry on', async () => {
  const guest = await town.customer();
  const [first, second] = [await ok(refresh(guest)), await ok(refresh(guest))];
  await ok(refresh(first));
  expect(await outcome(refresh(second))).toBe('401 not_signed_in');
});

test('signing out takes effect at once, on that device only', async () => {
  const shop = await town.merchant();
  const otherPhone = await town.signIn(shop.email);
  await ok(shop.delete('/auth/session'));
  expect(await outcome(shop.get('/home'))).toBe('401 not_signed_in');
  expect(await outcome(refresh(shop))).toBe('401 not_signed_in');
  expect(await outcome(otherPhone.get('/home'))).toBe('200');
});
