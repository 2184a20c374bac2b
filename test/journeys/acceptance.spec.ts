import { groupCode } from '@ospiva/contract';

import { expect, test } from './support/fixtures';

const statuses = async (guest) => (await guest.read('/vouchers')).items.map(({ status }) => status);

async function openMerchant(phone, name) {
  await phone.tap('Directory', 'tab');
  await phone.tap('All', 'radio');
  await phone.tap(name);
}

test('1. New customer profile', async ({ town, phoneOf }) => {
  const phone = await phoneOf();
  await phone.signIn('anna@example.com');
  await phone.tap(/^Customer/);
  await phone.fill('Name', 'Anna Keller');
  await phone.tap('Save');
  await phone.see('No active stay');
  await phone.tap('My QR');

  const { user } = await town.signIn('anna@example.com');
  await phone.see(groupCode(user.customerCode));
  await expect(phone.control('Your check-in QR code', 'img')).toBeVisible();
});

test('2. Invalid stay dates', async ({ town, phoneOf }) => {
  const phone = await phoneOf(await town.host());
  await phone.tap('New check-in');
  await phone.fill('Departure', '2027-08-11');
  await phone.see('Departure must be on or after arrival');
  await expect(phone.control('Review dates')).toBeDisabled();
  await phone.audit();
});

test('3. Check-in', async ({ server, town, phoneOf }) => {
  // Still 11 August in New York, where the browser is.
  await server.travel('2027-08-11T23:00:00Z');
  const [host, guest] = [await phoneOf(await town.host()), await phoneOf(await town.customer())];
  await guest.tap('My QR');
  await host.film(await guest.qr());
  await host.tap('New check-in');
  await host.fill('Departure', '2027-08-15');
  await host.tap('Review dates');
  await host.tap('Confirm and scan');
  await host.see('Check-in recorded', 'Anna Keller');

  await guest.tap('Back');
  await guest.see('Casa Lucia', '12 August – 15 August');
});

test('4. Partnership invite', async ({ server, town, phoneOf }) => {
  const shop = await town.merchant({ name: 'Caffè Centrale' });
  await town.merchant();
  const phone = await phoneOf(await town.host());
  await phone.tap('Agreements', 'tab');
  await phone.tap('Invite merchant');
  await phone.fill('Search merchants', 'caffe');
  await expect(phone.control(/Restaurant/, 'checkbox')).toHaveCount(1);
  await phone.tap(/Caffè Centrale/, 'checkbox');
  await phone.tap('Continue with 1');
  await phone.fill('Message (optional)', 'Our guests love your coffee');
  await phone.tap('Send invitation');

  await phone.see('Pending', 'You sent the invitation');
  expect(server.mailTo(shop.email).at(-1).text).toContain('Our guests love your coffee');
});

test('5. Accepting an agreement', async ({ town, phoneOf }) => {
  const [host, shop] = [await town.host(), await town.merchant()];
  await town.invite(host, shop);
  const [hostPhone, shopPhone] = [await phoneOf(host), await phoneOf(shop)];
  await shopPhone.tap('Agreements, 1 to see to', 'tab');
  await shopPhone.tap(/Casa Lucia/);
  await shopPhone.see('Commission: €1.00 per registered voucher');
  await shopPhone.tap('Accept');
  await shopPhone.see('Active');

  await hostPhone.tap('Agreements', 'tab');
  await hostPhone.see('Active', 'Partner since 12 Aug');
});

test('6. Activating a voucher', async ({ town, phoneOf }) => {
  const { guest } = await town.scene();
  const phone = await phoneOf(guest);
  await openMerchant(phone, /Trattoria/);
  await phone.tap('Activate voucher');

  await expect(phone.control("Your voucher's QR code", 'img')).toBeVisible();
  const { activeVoucher } = await guest.read('/home');
  await phone.see(groupCode(activeVoucher.code), '−10%', 'Valid until 15 August, 23:59');
});

test('7. One voucher only', async ({ town, phoneOf }) => {
  const { guest, host } = await town.sceneWithVoucher();
  await town.partnerOf(host, { name: 'Gelateria Luna' });
  const phone = await phoneOf(guest);
  await openMerchant(phone, /Gelateria/);
  await phone.tap('Activate voucher');
  await phone.see('Cancel voucher at Trattoria del Ponte and activate here?');
  expect(await statuses(guest)).toEqual(['active']);
  await phone.tap('Activate here');

  await phone.see('Cancel voucher', 'Gelateria Luna');
  expect(await statuses(guest)).toEqual(['active', 'cancelled']);
});

test('8. No partnership', async ({ town, phoneOf }) => {
  const { guest } = await town.scene();
  await town.merchant({ name: 'Forno Aurora' });
  const phone = await phoneOf(guest);
  await openMerchant(phone, /Forno/);
  await phone.see('This merchant has no partnership with Casa Lucia');
  await expect(phone.control('Activate voucher')).toBeDisabled();
});

test('9. Registering a voucher', async ({ server, town, phoneOf }) => {
  await server.setCommission(80);
  const { guest, shop } = await town.sceneWithVoucher();
  const [guestPhone, till] = [await phoneOf(guest), await phoneOf(shop)];
  await guestPhone.tap(/Show voucher/);
  await till.film(await guestPhone.qr());
  await till.tap('Scan voucher');
  await till.fill('Purchase amount', '45.00');
  await till.see('Discount (10%): €4.50', '€40.50');
  await till.tap('Confirm');

  await till.see('Voucher registered', '€4.50');
  expect(await statuses(guest)).toEqual(['registered']);
  await till.tap('Done');
  await till.tap(/Commission owed €0\.80/);
  await till.see('August 2027', '1 voucher × €0.80', 'settled outside the app');
});

test('10. Already used', async ({ town, phoneOf }) => {
  const { guest, shop, voucher } = await town.sceneWithVoucher();
  const [guestPhone, till] = [await phoneOf(guest), await phoneOf(shop)];
  await guestPhone.tap(/Show voucher/);
  await till.film(await guestPhone.qr());
  await town.register(shop, voucher);

  await till.tap('Scan voucher');
  await till.see('Voucher already registered', 'Used on 12 Aug, 12:00');
  await till.audit();
  expect(till.sent('POST', '/vouchers/lookup')).toHaveLength(1);
});

test('11. Offline', async ({ server, town, phoneOf }) => {
  const { guest, voucher } = await town.sceneWithVoucher();
  const phone = await phoneOf(guest);
  await phone.hasStored(voucher.code);

  await server.travel('2027-08-14T18:00:00Z');
  await phone.relaunchOffline();
  await phone.see('Casa Lucia', /^Last updated 12 Aug, 06:0/);
  await phone.tap('My QR');
  await phone.see(groupCode(guest.code));
  await phone.tap('Back');
  await phone.tap(/Show voucher/);
  await phone.see(groupCode(voucher.code), /^Last updated 12 Aug/);
  await expect(phone.control("Your voucher's QR code", 'img')).toBeVisible();

  await phone.tap('Cancel voucher');
  await phone.see('Keep my voucher');
  await phone.tap('Cancel voucher');
  await phone.see("You're offline");
  await phone.audit();

  await server.travel('2027-08-15T22:00:00Z');
  await phone.relaunchOffline();
  await phone.tap(/Expired/);
  await phone.see('Voucher expired');
  await expect(phone.control(/QR/, 'img')).toHaveCount(0);
});

test('12. Account deletion', async ({ town, phoneOf }) => {
  const { guest, host, shop, voucher } = await town.sceneWithVoucher();
  await town.register(shop, voucher);
  const phone = await phoneOf(guest);
  await phone.tap('Profile');
  await phone.tap('Delete account');
  await phone.see('Delete your account for good?');
  await phone.tap('Delete account');
  await phone.signIn(guest.email);
  await phone.see('How will you use Ospiva?');
  expect(await phone.page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain(guest.code);

  for (const [business, tab] of [
    [host, 'Guests'],
    [shop, 'Customers'],
  ]) {
    const other = await phoneOf(business);
    await other.tap(tab, 'tab');
    await other.tap(/Deleted user/);
    await other.see('Deleted user', '€45.00');
  }
});
