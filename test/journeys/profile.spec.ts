import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import { choose, openEditor, startChoosing } from './support/listing-steps';
import { ok } from '../support/client';

test('a profile edit survives a failed logo, which is then retried and later removed', async ({
  town,
  phoneOf,
}) => {
  const host = await town.host();
  const geolocation = { latitude: 42.7185, longitude: 12.1107 };
  const phone = await phoneOf(host, { geolocation, permissions: ['geolocation'] });
  await openEditor(phone);
  await phone.fill('Description (optional)', 'Six rooms and a garden');
  await phone.tap('Use my current position');
  await phone.see('Set to 42.7185, 12.1107');
  await phone.tap('Time zone, Europe/Rome');
  await phone.fill('Search time zones', 'Lisboa');
  await phone.tap('Europe/Lisbon', 'radio');
  await choose(phone, 'logo');

  await phone.page.route('**/logo', (route) => route.abort(), { times: 1 });
  await phone.tap('Save');
  await phone.see('Your details are saved, but the logo is not.', 'Replace logo');
  await expect(phone.field('Description (optional)')).toHaveValue('Six rooms and a garden');
  await phone.audit();
  await phone.tap('Back');
  await phone.see('Stay here', 'Your details are saved, but the logo is not.');
  await phone.tap('Stay here');
  await phone.tap('Retry logo');
  await phone.see('Profile saved', 'Guests in house');

  const { business } = await host.read('/me');
  expect(business).toMatchObject({
    description: 'Six rooms and a garden',
    lat: 42.7185,
    timeZone: 'Europe/Lisbon',
  });
  const logo = await (await fetch(business.logoUrl)).arrayBuffer();
  expect(await sharp(logo).metadata()).toMatchObject({ width: 512, height: 128 });

  await openEditor(phone);
  await phone.tap('Remove logo');
  await phone.tap('Save');
  await phone.see('Guests in house');
  expect((await host.read('/me')).business.logoUrl).toBeNull();
});

test('a logo chosen during set-up is retried without making a second profile', async ({
  town,
  phoneOf,
}) => {
  const person = await town.signIn();
  const phone = await phoneOf(person);
  await phone.tap(/^Accommodation/);
  await choose(phone, 'logo');
  for (const label of ['Business name', 'Address', 'City']) await phone.fill(label, 'Todi');
  await phone.page.route('**/logo', (route) => route.abort(), { times: 1 });
  await phone.tap('Save');
  await phone.tap('Retry logo');

  await phone.see('Guests in house');
  expect((await person.read('/me')).business).toMatchObject({
    logoUrl: expect.any(String),
    timeZone: 'America/New_York',
  });
  expect(phone.sent('POST', '/me')).toHaveLength(1);
});

test('Save waits for a picture that is still being prepared, and sends both', async ({
  town,
  phoneOf,
}) => {
  const host = await town.host();
  const phone = await phoneOf(host);
  await openEditor(phone);
  await choose(phone, 'photo');
  const finishChoosing = await startChoosing(phone, 'logo');
  const saving = phone.page.waitForResponse((response) => response.request().method() === 'PATCH');
  await phone.tap('Save');
  await saving;
  await finishChoosing();

  await phone.see('Profile saved');
  const urls = { coverUrl: expect.any(String), logoUrl: expect.any(String) };
  expect((await host.read('/me')).business).toMatchObject(urls);
});

test('the form opens on fresh values, previews an edit and sends only what changed', async ({
  town,
  phoneOf,
}) => {
  const shop = await town.merchant({ phone: '+39 0763 123456', lat: 42.7, lng: 12.1 });
  const onAnotherPhone = (changes) => ok(shop.patch(`/businesses/${shop.id}`, changes));
  const phone = await phoneOf(shop);
  await phone.tap('Profile');
  await phone.see('Your listing');
  await onAnotherPhone({ discountPercent: 20 });
  await phone.tap('Edit profile');
  await expect(phone.field('Discount percent')).toHaveValue('20');

  await onAnotherPhone({ discountPercent: 30 });
  await phone.fill('City', 'Todi');
  await phone.see(/ · Todi$/);
  await phone.fill('Website (optional)', 'Example.it');
  await phone.tap('Save');
  await phone.see('Profile saved');
  expect(phone.sent('PATCH', '/businesses').map((request) => request.postDataJSON())).toEqual([
    { city: 'Todi', website: 'https://example.it' },
  ]);
  expect((await shop.read('/me')).business.discountPercent).toBe(30);
});

test('entries outlast a refused save, an offline save and a stray Back', async ({
  town,
  phoneOf,
}) => {
  const host = await town.host();
  const phone = await phoneOf(host);
  await openEditor(phone);
  await phone.fill('Business name', 'Il Nido');
  await phone.fill('City', ' ');
  await phone.tap('Save');
  await phone.see('This is required');
  await expect(phone.field('City')).toBeFocused();

  await phone.fill('City', 'Todi');
  await phone.context.setOffline(true);
  await phone.tap('Save');
  await phone.see("You're offline");
  await phone.tap('Back');
  await phone.tap('Stay here');
  await expect(phone.field('Business name')).toHaveValue('Il Nido');

  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.see('Your listing', 'Casa Lucia');
});

test('a field that only the server can refuse shows its error in place', async ({
  server,
  town,
  phoneOf,
}) => {
  const phone = await phoneOf(await town.host());
  await openEditor(phone);
  await phone.page.route(`${server.url}/businesses/*`, (route) =>
    route.continue({ postData: { timeZone: 'Europe/Narnia' } }),
  );
  await phone.tap('Save');
  await phone.see('Choose a time zone such as Europe/Rome', 'Some fields above need correcting.');
});

test('quitting set-up halfway leads back to the choice of role', async ({ town, phoneOf }) => {
  const phone = await phoneOf(await town.signIn());
  await phone.tap(/^Merchant/);
  await phone.fill('Business name', 'Half done');
  await phone.page.reload();
  await phone.tap(/^Customer/);
  await phone.fill('Name', 'Jo March');
  await phone.fill('Phone (optional)', '(202) 555-0143');
  await phone.see(/^Will be saved as \+1 202 555 0143 \(United States\)\. For another country/);
  await phone.tap('Save');
  await phone.tap('Profile');
  await phone.see('+1 202 555 0143');
});

test('Italian covers screens, refusals, dates, money, emails and the privacy page', async ({
  town,
  phoneOf,
}) => {
  const { guest, shop, voucher } = await town.sceneWithVoucher();
  await town.register(shop, voucher);
  await town.merchant({ name: 'Forno {{Aurora}} $t(common.back)' });
  const phone = await phoneOf(guest);
  await phone.tap('Profile');
  await phone.tap(/Language/);
  await phone.tap('Italiano', 'radio');
  const opening = phone.context.waitForEvent('page');
  await phone.tap('Privacy');
  await expect((await opening).getByText('Come eliminarlo')).toBeVisible();
  await expect.poll(async () => (await guest.read('/me')).user.language).toBe('it');

  await phone.page.reload();
  await phone.see('12 agosto – 15 agosto', /^4,50\s€ risparmiati finora/);
  await phone.tap('Elenco', 'tab');
  await phone.tap('Tutti', 'radio');
  await phone.tap(/Forno/);
  await phone.see(
    'Forno {{Aurora}} $t(common.back)',
    'Questo esercente non è convenzionato con Casa Lucia',
  );
});
