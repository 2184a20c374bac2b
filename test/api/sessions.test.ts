import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { client, ok, outcome, withKey } from '../support/client';
import { signOutReason } from '../support/sessions';

const { api, town } = await startApi();
const DAY = 24 * 60;

const refresh = ({ refreshToken }, more = {}) =>
  api.anyone.post('/auth/refresh', { refreshToken, ...more });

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

test('a replay is noticed however long ago its token was issued', async () => {
  const guest = await town.customer();
  const stolen = { ...guest };
  for (let count = 0; count < 25; count++) await api.wait(5 * DAY, guest);

  expect(await outcome(refresh({ refreshToken: 'no.such-token' }))).toBe('401 not_signed_in');
  expect(await outcome(guest.get('/me'))).toBe('200');
  expect(await outcome(refresh(stolen))).toBe('401 not_signed_in');
  expect(await signOutReason(guest)).toBe('token_replayed');
});

test('the holder sees each phone with its model and last use, their own first', async () => {
  const shop = await town.merchant();
  const { email } = shop;
  const signIn = async (deviceModel) =>
    ok(
      api.anyone.post('/auth/session', { email, code: await town.requestCode(email), deviceModel }),
    );
  const [, till] = [await signIn('Left in a drawer'), await signIn(undefined)];
  await api.wait(89 * DAY, shop);
  await ok(refresh(till, { deviceModel: 'Pixel 8' }));
  const tillUsedAt = api.now().toISOString();
  await api.wait(2 * DAY, shop);

  expect((await shop.read('/auth/sessions')).items).toEqual([
    {
      id: expect.any(String),
      current: true,
      deviceModel: null,
      lastUsedAt: api.now().toISOString(),
    },
    { id: expect.any(String), current: false, deviceModel: 'Pixel 8', lastUsedAt: tillUsedAt },
  ]);
});

test('one other phone, or all of them, can be signed out, and each is told why', async () => {
  const shop = await town.merchant();
  const [lost, second] = [await town.signIn(shop.email), await town.signIn(shop.email)];
  const [{ id }] = (await lost.read('/auth/sessions')).items;

  await ok(shop.delete(`/auth/sessions/${id}`));
  expect(await signOutReason(lost)).toBe('signed_out_elsewhere');
  expect(await outcome(shop.delete(`/auth/sessions/${id}`))).toBe('404 not_found');
  expect((await second.read('/auth/sessions')).items).toHaveLength(2);

  const key = withKey();
  await ok(shop.delete('/auth/sessions', key));
  expect(await signOutReason(second)).toBe('signed_out_elsewhere');
  expect((await shop.read('/auth/sessions')).items).toMatchObject([{ current: true }]);

  const later = await town.signIn(shop.email);
  await ok(shop.delete('/auth/sessions', key));
  expect(await outcome(later.get('/me'))).toBe('200');
});
