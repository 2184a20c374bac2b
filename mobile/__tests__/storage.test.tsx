import { ROUTES } from '@ospiva/contract';
import { screen } from '@testing-library/react-native';

import { STORAGE_KEYS } from '@/constants/storage';

import businessHomes from './fixtures/business-homes-v1.json';
import guestStorage from './fixtures/storage-v1.json';
import { serverThatIs } from './support/broken-server';
import { deviceOf, launch, see, tap } from './support/launch';

const cache = guestStorage['ospiva.v1.cache'];
const [query] = cache.clientState.queries;
const HOMES = { customer: query.state.data, ...businessHomes };

function firstReleasePhone(home) {
  const queries = [{ ...query, state: { ...query.state, data: home } }];
  return Object.assign(deviceOf(), {
    tokens: { accessToken: 'lapsed', refreshToken: 'good' },
    stored: {
      'ospiva.v1.user': JSON.stringify(home.user),
      'ospiva.v1.cache': JSON.stringify({ ...cache, clientState: { mutations: [], queries } }),
    },
  });
}

test.each([
  ['customer', 'Show voucher'],
  ['accommodation', 'Guests in house'],
  ['merchant', '€40.50'],
])("a %s's storage from release 1.0.0 opens whole, with no connection", async (role, text) => {
  const device = launch(firstReleasePhone(HOMES[role]), await serverThatIs('cut off'));
  await see(text);
  await see("You're offline");

  const home = JSON.parse(device.stored[STORAGE_KEYS.cache]).clientState.queries[0].state.data;
  expect(home).toMatchObject(HOMES[role]);
  expect(ROUTES.getHome.reply.parse(home)).toEqual(home);
  expect(JSON.parse(device.stored[STORAGE_KEYS.user])).toEqual(home.user);
  expect(Object.keys(device.stored).sort()).toEqual([STORAGE_KEYS.cache, STORAGE_KEYS.user]);
});

test('offline, the Vouchers tab has the voucher that Home holds', async () => {
  launch(firstReleasePhone(HOMES.customer), await serverThatIs('cut off'));
  await tap('Vouchers');
  await see('Active');
  await tap(/Trattoria del Ponte/);
  await see('0123 4567 89AB CDEF');
});

test('a damaged cache from release 1.0.0 costs neither the session nor the check-in code', async () => {
  const device = firstReleasePhone(HOMES.customer);
  device.stored['ospiva.v1.cache'] = '{"clientState":';
  launch(device, await serverThatIs('cut off'));
  await tap('My QR');
  expect(await screen.findByText('AB3DE F7H9K')).toBeOnTheScreen();
  expect(device.crashReporter.report).toHaveBeenCalledTimes(1);
});
