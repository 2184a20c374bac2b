import { screen, waitFor } from '@testing-library/react-native';

import { STORAGE_KEYS } from '@/constants/storage';
import { ApiClient } from '@/services/api/client';
import { createTransport } from '@/services/api/transport';

import storedByFirstRelease from './fixtures/storage-v1.json';
import { FAULTS, serverThatIs } from './support/broken-server';
import { deviceOf, fill, launch, see, tap } from './support/launch';

const { town } = standIn;

async function clientWithLapsedToken() {
  const device = deviceOf(await town.customer());
  const send = jest.fn(createTransport(standIn.url));
  const api = new ApiClient(send, device.tokenStore);
  await api.restoreTokens();
  await standIn.wait(16);
  return { api, device, send };
}

async function signOut() {
  await tap('Profile');
  await tap('Sign out');
  await see('Sign out on this phone?');
  await tap('Sign out');
}

test('calls that meet a lapsed token together cause one refresh', async () => {
  const { api, device, send } = await clientWithLapsedToken();
  const before = device.tokens;
  const homes = await Promise.all([1, 2, 3, 4].map(() => api.call('getHome', {})));

  expect(homes.map(({ role }) => role)).toEqual(Array(4).fill('customer'));
  expect(send.mock.calls.filter(([name]) => name === 'refreshTokens')).toHaveLength(1);
  expect(device.tokens.refreshToken).not.toBe(before.refreshToken);
});

test('a refresh that ends after a sign-out stores no tokens', async () => {
  const { api, device, send } = await clientWithLapsedToken();
  const transport = createTransport(standIn.url);
  send.mockImplementation(async (name, ...rest) => {
    if (name === 'refreshTokens') await api.clearTokens();
    return transport(name, ...rest);
  });
  await expect(api.call('getHome', {})).rejects.toThrow('not_signed_in');
  expect(device.tokens).toBeNull();
});

test('a refused refresh clears the phone and shows Welcome', async () => {
  const guest = await town.customer();
  await guest.delete('/auth/session');
  const device = launch(deviceOf(guest));
  await see('Stay local, pay less');
  expect(device.tokens).toBeNull();
  expect(JSON.stringify(device.stored)).not.toContain(guest.code);
});

test.each(Object.keys(FAULTS))(
  'with a server that is %s, what release 1.0.0 stored still opens',
  async (fault) => {
    const tokens = { accessToken: 'lapsed', refreshToken: 'good' };
    const stored = Object.entries(storedByFirstRelease).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]);
    const device = Object.assign(deviceOf(), { tokens, stored: Object.fromEntries(stored) });
    launch(device, await serverThatIs(fault));

    await see('Casa Lucia');
    await see(/^Last updated/);
    await tap('My QR');
    await see('AB3DE F7H9K');
    await tap('Back');
    await tap(/Show voucher/);
    await see('0123 4567 89AB CDEF');
    expect(device.tokens).toBe(tokens);
    expect(JSON.stringify(device.stored)).toContain('0123456789ABCDEF');
  },
);

test('signing out ends the session and leaves no code or name on the phone', async () => {
  const { guest, voucher } = await town.sceneWithVoucher();
  const device = launch(deviceOf(guest));
  await waitFor(() => expect(JSON.stringify(device.stored)).toContain(voucher.code));
  await signOut();

  await tap('Sign in');
  await see("What's your email?");
  expect(JSON.stringify(device.stored)).not.toMatch(
    new RegExp(`Anna|${guest.code}|${voucher.code}`),
  );
  expect(device.crashReporter.identify).toHaveBeenLastCalledWith(null);
  await waitFor(async () => expect((await guest.get('/me')).status).toBe(401));
});

test('signing out does not wait for a silent server', async () => {
  const device = launch(deviceOf(await town.customer()), await serverThatIs('silent'));
  await signOut();
  expect(screen.getByText('Stay local, pay less')).toBeOnTheScreen();
  expect(device.tokens).toBeNull();
});

test('signing out with a lapsed access token still ends the session', async () => {
  const { api, device } = await clientWithLapsedToken();
  const { tokens } = device;
  await Promise.all([api.revokeSession(), api.clearTokens()]);
  expect(device.tokens).toBeNull();
  await expect(town.refresh(tokens)).rejects.toThrow('401');
});

test('a phone that another one signed out is told so', async () => {
  const guest = await town.customer();
  await (await town.signIn(guest.email)).delete('/auth/sessions');
  launch(deviceOf(guest));
  await see('Another phone on your account signed this one out.');
});

test('a keystore that fails is reported, and its user can sign in again', async () => {
  const guest = await town.customer();
  const fail = () => Promise.reject(new Error('Could not decrypt'));
  const device = launch({
    ...deviceOf(guest),
    tokenStore: { read: fail, write: fail, clear: fail },
  });
  await tap('Sign in');
  expect(device.crashReporter.report).toHaveBeenCalledWith(new Error('Could not decrypt'));
  await fill('Email', guest.email);
  await tap('I already have a code');
  await fill('Six-digit code', await town.requestCode(guest.email));
  await see('No active stay');
});

test.each(['{"name":"Anna', '{"name":"Anna","role":"pilot"}'])(
  'the stored user %s is reported without its contents, and counts as signed out',
  async (stored) => {
    const device = deviceOf(await town.customer());
    device.stored[STORAGE_KEYS.user] = stored;
    launch(device);
    await see('Stay local, pay less');
    expect(String(device.crashReporter.report.mock.calls)).toMatch(
      /^Error: Stored user unreadable: \w+$/,
    );
    expect(device.tokens).toBeNull();
  },
);

test('a crash is reported, and Restart brings the app back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const device = launch(deviceOf(await town.customer()));
  const fault = new Error('No display');
  device.display.spotlight = () => {
    throw fault;
  };
  await tap('My QR');
  await see('Something went wrong');
  expect(device.crashReporter.report).toHaveBeenCalledWith(fault);

  await tap('Restart Ospiva');
  expect(await screen.findByText('No active stay')).toBeOnTheScreen();
});
