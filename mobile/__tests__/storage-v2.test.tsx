import { ROUTES } from '@ospiva/contract';

import { STORAGE_KEYS } from '@/constants/storage';

import phones from './fixtures/storage-v2.json';
import { serverThatIs } from './support/broken-server';
import { deviceOf, launch, see, tap } from './support/launch';

// The day after these phones stored their data, while the stay and the voucher last.
beforeAll(() => {
  const { now } = Date;
  const shift = Date.parse('2027-09-02T10:00:00Z') - now();
  jest.spyOn(Date, 'now').mockImplementation(() => now() + shift);
});

async function launchOffline(storage) {
  const stored = Object.fromEntries(
    Object.entries(storage).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const tokens = { accessToken: 'lapsed', refreshToken: 'good' };
  const device = Object.assign(deviceOf(), { tokens, stored });
  launch(device, await serverThatIs('cut off'));
  await see("You're offline");
  return device;
}

const read = (device, name) => JSON.parse(device.stored[STORAGE_KEYS[name]]);
const homeIn = ({ clientState }) =>
  clientState.queries.find(({ queryKey }) => queryKey[0] === 'getHome').state.data;

test.each(['guest', 'till'])("a %s's Home from release 1.1.0 opens whole", async (name) => {
  const device = await launchOffline(phones[name]);

  const home = homeIn(read(device, 'cache'));
  expect(home).toMatchObject(homeIn(phones[name]['ospiva.v2.cache']));
  expect(ROUTES.getHome.reply.parse(home)).toEqual(home);
  expect(read(device, 'user')).toEqual(home.user);
  expect(device.crashReporter.report).not.toHaveBeenCalled();
});

test("a guest from release 1.1.0 keeps the voucher and a partner's page", async () => {
  await launchOffline(phones.guest);
  await see('1 September – 4 September');
  await tap(/Show voucher/);
  await see('MPZ6 17M4 XVEK BGPV');

  await tap('Back');
  await tap(/Caffè Luna/);
  await see('Corso Cavour 9, Orvieto');
  await see('15% off');
});

test('a till from release 1.1.0 keeps its waiting sale, with the same key', async () => {
  const device = await launchOffline(phones.till);
  await see('Sale not sent');
  await see('Purchase €38.50');

  await tap('Finish');
  await see('Jonas Müller');
  await see('€34.65');
  expect(read(device, 'writes')).toMatchObject(phones.till['ospiva.v2.writes']);
});
