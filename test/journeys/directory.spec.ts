import { expect, test } from './support/fixtures';

const HERE = { latitude: 42, longitude: 12 };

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
    [1, 500, /Shop 0499.*501 km/],
    [501, 5000, /Shop 4999.*110 m/],
  ]) {
    await addShops(server.knex, first, last);
    const phone = await phoneOf(guest, { geolocation: HERE, permissions: ['geolocation'] });
    await phone.tap('Directory', 'tab');
    await expect(phone.control(nearest)).toBeInViewport();
    await phone.audit();
    mounted.push(await phone.control(/^Shop \d/).count());
    for (const request of phone.requests) expect(request.url()).not.toMatch(/lat|lng|position/);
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
  await phone.tap('Near me', 'checkbox');
  await phone.see('Location is off, so the list is in name order.');
  await expect(rows.first()).toContainText('Caffè dell’Orso');

  await rows.first().hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.control(/Trattoria/)).toBeVisible({ timeout: 300 });
  }).toPass();

  await phone.fill('Search by name or city', "CAFFE dell'orso");
  await expect(rows).toHaveText([/Caffè/]);
  await phone.tap('Clear search');
  await phone.tap('With your stay', 'checkbox');
  await expect(rows).toHaveText([/Trattoria/]);
  await phone.tap('Café', 'radio');
  await phone.see('Nothing matches');
  await phone.tap('Accommodations', 'tab');
  await expect(rows).toHaveText([/Casa Lucia/]);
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
    expect(calls.map((request) => new URL(request.url()).pathname)).toEqual(['/home']);
  }
});
