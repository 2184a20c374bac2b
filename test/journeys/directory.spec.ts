import { expect, test } from './support/fixtures';
import { ok } from '../support/client';

const SEARCH = 'Search name, place or offer';
const LOCATED = { geolocation: { latitude: 42, longitude: 12 }, permissions: ['geolocation'] };

/** Shops named by number. The higher the number, the nearer; every tenth has no position. */
function addShops(knex, first, last) {
  return knex.raw(
    `with shops as (select n, gen_random_uuid() id, 'shop ' || to_char(n, 'FM0000') "name"
         from generate_series(cast(? as integer), ?) n),
       owners as (insert into users (id, role, created_at) select id, 'merchant', now() from shops)
     insert into businesses (id, owner_id, type, name, category, address, city, description, lat,
       lng, discount_percent, time_zone, sort_name, search_city, search_text)
     select id, id, 'merchant', initcap(name), 'shop', 'Via Roma', 'Todi', '',
       case when n % 10 > 0 then 42 + (5000 - n) / 1000.0 end, case when n % 10 > 0 then 12 end,
       10, 'Europe/Rome', replace(name, ' ', ' 0000'), 'todi', name from shops`,
    [first, last],
  );
}

test('5,000 businesses sort by distance as a whole, with no more rows mounted than 500', async ({
  server,
  town,
  phoneOf,
}) => {
  const guest = await town.customer();
  const mounted = [];
  for (const [first, last, nearest] of [
    [1, 500, /Shop 0499.*501\skm/],
    [501, 5000, /Shop 4999.*110\sm/],
  ]) {
    await addShops(server.knex, first, last);
    const phone = await phoneOf(guest, LOCATED);
    await phone.tap('Directory', 'tab');
    await expect(phone.control(nearest)).toBeInViewport();
    await phone.audit();
    mounted.push(await phone.control(/^Shop \d/).count());
    for (const request of phone.requests)
      expect(request.url()).not.toMatch(/lat|lng|position|number/);
    const sizes = await Promise.all(phone.sent('GET', '/places').map((request) => request.sizes()));
    expect(sizes).toHaveLength(1);
    expect(sizes[0].responseBodySize).toBeLessThan(150_000);
  }
  expect(mounted[1]).toBe(mounted[0]);
  expect(mounted[0]).toBeLessThan(30);
});

test('without location the list is by name, pages on, and filters', async ({
  server,
  town,
  phoneOf,
}) => {
  const { guest } = await town.scene();
  await town.merchant({ name: 'Caffè dell’Orso', category: 'cafe' });
  await addShops(server.knex, 1, 45);
  const phone = await phoneOf(guest);
  const rows = phone.control(/ · /);
  await phone.tap('Directory', 'tab');
  await expect(rows).toHaveText([/Trattoria/]);
  await phone.fill(SEARCH, 'dellorso');
  await expect(rows).toHaveText([/Caffè/]);
  await expect(phone.control('10% off, not available to you now', 'img')).toBeVisible();
  await phone.tap('Clear search');
  await phone.tap('All', 'radio');
  await phone.tap('Near me', 'checkbox');
  await phone.see('Location is off, so the list is in name order.');
  await expect(rows.first()).toContainText('Caffè dell’Orso');

  await rows.first().hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.control(/Trattoria/)).toBeVisible({ timeout: 300 });
  }).toPass();

  await phone.tap('Partners', 'radio');
  await expect(rows).toHaveText([/Trattoria/]);
  await phone.tap('Café', 'radio');
  await phone.see("None of your host's partners is of this kind.");
  await phone.tap('See all merchants');
  await expect(rows).toHaveText([/Caffè/]);
  await phone.fill(SEARCH, 'lucia');
  await expect(rows).toHaveText([/Casa Lucia/]);
  await phone.tap('Accommodations', 'tab');
  await expect(rows).toHaveText([/Casa Lucia/]);
});

test('by distance the list follows changes and deletions, and goes back to name order', async ({
  town,
  phoneOf,
}) => {
  const guest = await town.customer();
  const far = await town.merchant({ name: 'Al Lago', lat: 42.1, lng: 12 });
  const near = await town.merchant({ name: 'Vicino', lat: 42.001, lng: 12 });
  const phone = await phoneOf(guest, LOCATED);
  const rows = phone.control(/ · /);
  await phone.tap('Directory', 'tab');
  await expect(rows).toHaveText([/Vicino/, /Al Lago/]);
  await phone.tap('Near me', 'checkbox');
  await expect(rows).toHaveText([/Al Lago/, /Vicino/]);
  await phone.tap('Near me', 'checkbox');
  await phone.tap(/Vicino.*110\sm/);
  await phone.see('Directions');

  await ok(far.patch(`/businesses/${far.id}`, { discountPercent: 5 }));
  await phone.tap('Back');
  await phone.see('−5%');
  await ok(near.delete('/me'));
  await phone.tap(/Vicino/);
  await phone.see('This is no longer available');
  await expect(phone.control('Activate voucher')).toHaveCount(0);
  await phone.tap('Back');
  await expect(rows).toHaveText([/Al Lago/]);
});

test('a download that a search has superseded is dropped', async ({ town, phoneOf }) => {
  await town.merchant({ name: 'Al Lago' });
  const phone = await phoneOf(await town.customer(), LOCATED);
  await phone.page.route('**/places?type=merchant', () => undefined);
  await phone.tap('Directory', 'tab');
  await expect.poll(() => phone.sent('GET', '/places')).toHaveLength(1);
  await phone.fill(SEARCH, 'lago');
  await phone.see('Al Lago');
  await expect
    .poll(() => phone.sent('GET', '/places')[0].failure())
    .toEqual({ errorText: 'net::ERR_ABORTED' });
});

test('a position that never comes is given up on', async ({ town, phoneOf }) => {
  const phone = await phoneOf(await town.customer(), LOCATED);
  await phone.page.evaluate(() => (navigator.geolocation.getCurrentPosition = () => undefined));
  await phone.tap('Directory', 'tab');
  await phone.see('No merchants yet');
  await phone.tap('Near me', 'checkbox');
  await phone.page.clock.fastForward(10_000);
  await phone.see('Your position could not be found, so the list is in name order.');
});

test("a host's partners and their pages are on the phone from the check-in on", async ({
  town,
  phoneOf,
}) => {
  const [guest, host] = [await town.customer(), await town.host()];
  await town.partnerOf(host, { name: 'Forno Aurora', openingHours: 'Daily 7–13' });
  const phone = await phoneOf(guest);
  await phone.tap('My QR');
  await town.checkIn(host, guest, town.day(2), town.day(4));
  await phone.hasStored('Daily 7–13');

  await phone.relaunchOffline();
  await phone.see("Your host's partners");
  await phone.tap('See all');
  await phone.fill(SEARCH, 'aurora');
  await phone.see("Only your host's partners are saved on this phone.");
  await phone.tap(/Forno Aurora/);
  await phone.see('Daily 7–13', 'Directions', "You're offline");
});

test('a guest whose host has no partners is told so', async ({ town, phoneOf }) => {
  const guest = await town.customer();
  await town.checkIn(await town.host(), guest);
  const phone = await phoneOf(guest);
  await phone.tap('Directory', 'tab');
  await phone.see('Your host has no partners right now');
});

test('each Home is drawn from one request', async ({ town, phoneOf }) => {
  const { guest, host, shop } = await town.sceneWithVoucher();
  for (const [person, sign] of [
    [guest, 'Active voucher'],
    [host, 'Guests in house'],
    [shop, 'Commission owed'],
  ]) {
    const phone = await phoneOf(person);
    await phone.see(sign);
    await phone.audit();
    const calls = phone.requests.filter((request) => request.resourceType() === 'xhr');
    // A guest's phone then fetches the host's partners, which Home does not wait for.
    const paths = person === guest ? ['/home', '/businesses'] : ['/home'];
    expect(calls.map((request) => new URL(request.url()).pathname)).toEqual(paths);
  }
});
