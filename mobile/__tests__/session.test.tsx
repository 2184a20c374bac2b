import { screen, waitFor } from '@testing-library/react-native';

import { ApiClient } from '@/services/api/client';
import { createTransport } from '@/services/api/transport';

import storedByFirstRelease from './fixtures/storage-v1.json';
import { FAULTS, serverThatIs } from './support/broken-server';
import { deviceOf, launch, see, tap } from './support/launch';

const { town } = standIn;

async function clientWithLapsedToken() {
  const device = deviceOf(await town.customer());
  const send = jest.fn(createTransport(standIn.url));
  const api = new ApiClient(send, device.tokenStore);
  await api.resume();
  await standIn.wait(16);
  return { api, device, send };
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
    if (name === 'refreshTokens') await api.end();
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
  await tap('Profile');
  await tap(/Sign out/);
  await see('Sign out on this phone?');
  await tap('Sign out');

  await tap('Sign in');
  await see("What's your email?");
  expect(JSON.stringify(device.stored)).not.toMatch(
    new RegExp(`Anna|${guest.code}|${voucher.code}`),
  );
  expect(device.crashReporter.identify).toHaveBeenLastCalledWith(null);
  expect((await guest.get('/me')).status).toBe(401);
});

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
