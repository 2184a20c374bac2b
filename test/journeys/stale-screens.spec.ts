import { ok } from '../support/client';
import { expect, test } from './support/fixtures';

/** Makes the screen on show read its data again. */
async function reconnect({ context }) {
  await context.setOffline(true);
  await context.setOffline(false);
}

test('a discount that fell after its page was read stops the activation', async ({
  town,
  phoneOf,
}) => {
  const { guest, shop } = await town.scene();
  const phone = await phoneOf(guest);
  await phone.tap('Directory', 'tab');
  await phone.tap(/Trattoria/);
  await phone.see('Activate voucher');
  await Promise.all(phone.sent('GET', shop.id).map((request) => request.response()));
  await ok(shop.patch(`/businesses/${shop.id}`, { discountPercent: 5 }));
  await phone.tap('Activate voucher');
  await expect(phone.page.getByRole('alert')).toContainText('5%');
  expect((await guest.read('/vouchers')).items).toEqual([]);

  await expect(phone.text(/10%/)).toHaveCount(0);
  await phone.tap('Activate voucher');
  await phone.see('Cancel voucher', '−5%');
});

test('offline, stays begin and end by the clock', async ({ server, town, phoneOf }) => {
  const { guest } = await town.scene();
  await town.checkIn(await town.host({ name: 'Villa Rosa' }), guest, '2027-08-17', '2027-08-19');
  const phone = await phoneOf(guest);
  await phone.hasStored('Villa Rosa');

  await server.travel('2027-08-18T10:00:00Z');
  await phone.relaunchOffline();
  await phone.see('Villa Rosa', 'Current stay');
  await expect(phone.text(/^(Casa Lucia|Upcoming stay)$/)).toHaveCount(0);

  await server.travel('2027-08-19T22:00:00Z');
  await phone.relaunchOffline();
  await phone.see('No active stay');
});

test('a dialog goes with its subject, and a record that has gone takes its buttons', async ({
  town,
  phoneOf,
}) => {
  const { guest, host, shop } = await town.scene();
  const mistaken = await town.checkIn(host, await town.customer({ name: 'Jonas Keller' }));
  const phone = await phoneOf(host);
  await phone.tap('Guests', 'tab');
  await phone.tap(/Anna Keller Until/);
  await phone.tap('Void stay');
  await town.activate(guest, shop);
  await reconnect(phone);
  await phone.see('A voucher was made on this stay, so it cannot be voided');
  await expect(phone.control('Void stay')).toBeDisabled();

  await phone.tap('Back');
  await phone.tap(/Jonas Keller Until/);
  await phone.tap('Change departure');
  await phone.see('Save');
  await ok(host.post(`/stays/${mistaken.id}/void`));
  await reconnect(phone);
  await phone.see('This is no longer available');
  await expect(phone.control(/./)).toHaveAccessibleName('Back');
});

test("Home's tiles open Guests without the old search", async ({ town, phoneOf }) => {
  const phone = await phoneOf((await town.scene()).host);
  await phone.tap('Guests', 'tab');
  await phone.fill('Search by name or phone', 'nobody');
  await phone.see('Nothing matches');
  await phone.tap('Home', 'tab');
  await phone.tap(/Guests in house/);
  await expect(phone.control(/Anna Keller Until/)).toBeVisible();
  await expect(phone.control('In house', 'radio')).toBeChecked();
});

test('"Choose a merchant" opens the merchants, whichever tab was left open', async ({
  town,
  phoneOf,
}) => {
  const phone = await phoneOf((await town.scene()).guest);
  for (let round = 0; round < 3; round++) {
    await phone.tap('Choose a merchant');
    await expect(phone.control('Merchants', 'tab')).toHaveAttribute('aria-selected', 'true');
    await expect(phone.control(/Trattoria/)).toBeVisible();
    await phone.fill(/^Search/, 'casa');
    await phone.tap('Accommodations', 'tab');
    await phone.tap('Home', 'tab');
  }
});
