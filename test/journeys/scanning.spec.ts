import { ok } from '../support/client';
import { expect, test } from './support/fixtures';

async function openSale(till, { code }) {
  await till.tap('Scan voucher');
  await till.fill('Voucher code', code.toLowerCase().replace(/.{4}/g, '$& '));
  await till.tap('Find voucher');
}

async function openCheckInScanner(host, nights) {
  await host.tap('New check-in');
  await host.tap(nights, 'radio');
  await host.tap('Review dates');
  await host.tap('Confirm and scan');
}

test('a registration whose reply is lost is retried, and owes one commission', async ({
  town,
  phoneOf,
}) => {
  const { shop, voucher } = await town.sceneWithVoucher();
  const till = await phoneOf(shop, { camera: false });
  await till.page.route('**/register', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await openSale(till, voucher);
  await till.fill('Purchase amount', '40,15');
  await till.tap('Confirm');

  await till.see('Not confirmed yet');
  await expect(till.field('Purchase amount')).toHaveValue('40,15');
  await expect(till.field('Purchase amount')).not.toBeEditable();
  await expect(till.text('Voucher registered')).toHaveCount(0);
  await till.audit();
  await till.tap('Back');
  await till.tap('Stay here');

  await till.tap('Retry');
  await till.see('Voucher registered', '€4.02', '€36.13');
  expect(await shop.read('/home')).toMatchObject({ vouchersThisMonth: 1, commissionOwed: '1.00' });
});

test('an ambiguous amount is questioned, and a mistyped one corrected', async ({
  town,
  phoneOf,
}) => {
  const { guest, shop, voucher } = await town.sceneWithVoucher();
  const till = await phoneOf(shop, { camera: false });
  await openSale(till, voucher);
  await till.fill('Purchase amount', '4.500');
  await till.tap('Confirm');
  await till.see('4.500 is ambiguous. Write 4500, or use at most two decimals.');
  await till.fill('Purchase amount', '450');
  await till.tap('Confirm');

  await till.tap('Correct amount');
  await till.fill('Purchase amount', '€ 45');
  await till.tap('Save');
  await till.see('Amount corrected', '€45.00', '€40.50');
  expect((await guest.read('/home')).saved).toBe('4.50');
  await till.tap('Scan next');
  await expect(till.field('Voucher code')).toHaveValue('');
});

test('a voucher cancelled after its scan is refused at Confirm', async ({ town, phoneOf }) => {
  const { guest, shop, voucher } = await town.sceneWithVoucher();
  const till = await phoneOf(shop, { camera: false });
  await openSale(till, voucher);
  await till.fill('Purchase amount', '45');
  await ok(guest.post(`/vouchers/${voucher.id}/cancel`));
  await till.tap('Confirm');
  await till.see('Voucher was cancelled', 'Scan next');
});

test('the wrong QR is named, the right one is then read, and the camera is released', async ({
  town,
  phoneOf,
}) => {
  const { guest, shop } = await town.sceneWithVoucher();
  const [phone, till] = [await phoneOf(guest), await phoneOf(shop)];
  await phone.tap('My QR');
  await till.film(await phone.qr());
  await till.tap('Scan voucher');
  await till.see("This is the guest's check-in code. Ask for their voucher.");

  await phone.tap('Back');
  await phone.tap(/Show voucher/);
  await till.film(await phone.qr());
  await till.see('Purchase amount');
  await expect.poll(() => till.page.evaluate(() => window.isFilming())).toBe(false);
});

test('offline, a check-in keeps its dates and code and is not sent later', async ({
  town,
  phoneOf,
}) => {
  const [first, second] = [await town.customer(), await town.customer({ name: 'Jonas Keller' })];
  const host = await phoneOf(await town.host(), { camera: false });
  await openCheckInScanner(host, '2 nights');
  await host.fill("Guest's code", first.code);
  await host.context.setOffline(true);
  await host.tap('Check in');
  await host.see("You're offline");
  await host.context.setOffline(false);
  await host.audit();
  expect((await first.read('/home')).activeStays).toEqual([]);

  await host.tap('Check in');
  await host.tap('Another guest, same dates');
  await host.fill("Guest's code", second.code);
  await host.tap('Check in');
  await host.see('Jonas Keller', '2 nights');
  await host.tap('Done');
  await host.tap("2 Today's arrivals");
  await host.see('Anna Keller', 'Jonas Keller');
});

test('an overlapping check-in offers to change the departure, and a stay can be voided', async ({
  town,
  phoneOf,
}) => {
  const { guest, host } = await town.scene();
  const phone = await phoneOf(host, { camera: false });
  await openCheckInScanner(phone, '7 nights');
  await phone.fill("Guest's code", guest.code);
  await phone.tap('Check in');
  await phone.see(/already has a stay here from 12 August to 15 August/);
  await phone.tap('Change departure');
  await phone.tap('Save');
  await phone.see('Departure changed to 19 August');

  await phone.tap(/Guests in house/);
  await phone.tap(/Anna Keller Until 19 Aug/);
  await phone.tap('Void stay');
  await phone.see('Void this stay?');
  await phone.tap('Void stay');
  await phone.tap('All', 'radio');
  await phone.see('No guests yet');
});

test('cancelling a voucher returns to the directory', async ({ town, phoneOf }) => {
  const phone = await phoneOf((await town.sceneWithVoucher()).guest);
  await phone.tap(/Show voucher/);
  await phone.tap('Cancel voucher');
  await phone.see('Cancel your voucher at Trattoria del Ponte?');
  await phone.tap('Cancel voucher');
  await phone.see('Merchants', 'Accommodations');
  await phone.tap('Home', 'tab');
  await phone.see('No active voucher');
});
