import { groupCode } from '@ospiva/contract';

import { expect, test } from './support/fixtures';
import { cutLinkAt } from './support/link';
import { openCheckIn, openSale, tillWithBill } from './support/steps';

test('an unconfirmed switch hides the old QR, through a restart, until a read settles it', async ({
  town,
  phoneOf,
}) => {
  const { guest, host } = await town.sceneWithVoucher();
  await town.partnerOf(host, { name: 'Gelateria Luna' });
  const phone = await phoneOf(guest);
  await phone.tap('Directory', 'tab');
  await phone.tap(/Gelateria/);
  await phone.tap('Activate voucher');
  await phone.see('Keep my voucher');
  const mend = await cutLinkAt(phone, 'activateVoucher');
  await phone.tap('Activate here');
  await phone.see('Not confirmed yet');
  await expect(phone.control('Keep my voucher')).toHaveCount(0);

  await phone.page.reload();
  await phone.see(/Your switch to Gelateria Luna may have gone through/);
  await expect(phone.control(/Show voucher/)).toHaveCount(0);
  await phone.tap('Vouchers', 'tab');
  await phone.tap(/May be cancelled/);
  await phone.see('Voucher', /may have gone through/);
  await expect(phone.control(/QR/, 'img')).toHaveCount(0);

  await mend();
  await phone.see('Voucher cancelled');
  await phone.tap('Back');
  await phone.tap(/Gelateria Luna Active/);
  await phone.see(groupCode((await guest.read('/home')).activeVoucher.code));
});

test('a cancellation that never arrived gives the QR back', async ({ town, phoneOf }) => {
  const { guest, voucher } = await town.sceneWithVoucher();
  const phone = await phoneOf(guest);
  await phone.tap(/Show voucher/);
  await phone.tap('Cancel voucher');
  await phone.see('Keep my voucher');
  const mend = await cutLinkAt(phone, 'cancelVoucher', { arrives: false });
  await phone.tap('Cancel voucher');
  await phone.tap('Close');
  await phone.see(/Your cancellation may have gone through/);
  await expect(phone.control(/QR/, 'img')).toHaveCount(0);

  await mend();
  await phone.see('It did not go through. Try again.', groupCode(voucher.code));
  expect(phone.sent('POST', '/cancel')).toHaveLength(1);
});

test('a voucher whose activation was not confirmed is found, shown and stored', async ({
  town,
  phoneOf,
}) => {
  const { guest } = await town.scene();
  const phone = await phoneOf(guest);
  await phone.tap('Directory', 'tab');
  await phone.tap(/Trattoria/);
  await phone.see('Activate voucher');
  const mend = await cutLinkAt(phone, 'activateVoucher');
  await phone.tap('Activate voucher');
  await phone.see('Not confirmed yet');
  await phone.tap('Back');
  await mend();
  await phone.tap(/Trattoria/);
  await phone.see('Show voucher');

  const { code } = (await guest.read('/home')).activeVoucher;
  await phone.hasStored(code);
  await phone.relaunchOffline();
  await phone.tap(/Show voucher/);
  await phone.see(groupCode(code));
});

test('after a restart, scanning again shows that the sale went through, once', async ({
  town,
  phoneOf,
}) => {
  const { voucher, till } = await tillWithBill(town, phoneOf);
  const mend = await cutLinkAt(till, 'registerVoucher');
  await till.tap('Confirm');
  await till.see('Not confirmed yet');
  await expect(till.field('Purchase amount')).not.toBeEditable();

  await till.page.reload();
  await till.see('Sale not confirmed yet');
  await mend();
  await till.see('Your sale went through', 'To pay €40.50');
  await openSale(till, voucher);
  await till.see('Voucher registered', 'Your sale went through', '€40.50');

  await till.page.reload();
  await openSale(till, voucher);
  await till.see('Voucher already registered');
});

test('an unsent sale survives Back and a restart, and is sent only by a tap', async ({
  town,
  phoneOf,
}) => {
  const { till } = await tillWithBill(town, phoneOf);
  await till.context.setOffline(true);
  await till.tap('Confirm');
  await till.see("You're offline");
  await till.tap('Back');
  await till.context.setOffline(false);

  await till.page.reload();
  await till.see('Sale not sent', 'Anna Keller', 'Purchase €45.00', 'No vouchers registered');
  await till.tap('Finish');
  expect(till.sent('POST', '/register')).toEqual([]);
  await till.tap('Confirm');
  await till.see('Voucher registered', '€40.50');
  await till.tap('Done');
  await till.see('Latest registrations');
  await expect(till.control(/^(Finish|Open)$/)).toHaveCount(0);
});

test('a retried sale owes one commission, and an unconfirmed correction shows no amount', async ({
  town,
  phoneOf,
}) => {
  const { shop, till } = await tillWithBill(town, phoneOf);
  await till.page.route('**/writes/*', (route) => route.abort());
  let mend = await cutLinkAt(till, 'registerVoucher');
  await till.tap('Confirm');
  await till.see('Not confirmed yet');
  await mend();
  await till.tap('Retry');
  await till.see('Voucher registered', '€40.50');
  expect(await shop.read('/home')).toMatchObject({ vouchersThisMonth: 1, commissionOwed: '1.00' });

  await till.tap('Correct amount');
  await till.fill('Purchase amount', '54');
  mend = await cutLinkAt(till, 'correctAmount');
  await till.tap('Save');
  await till.see('Not confirmed yet');
  await till.tap('Close');
  await till.see(/Your correction to €54.00 may have gone through/);
  await expect(till.text('€40.50')).toHaveCount(0);
  await mend();
  await till.tap('Retry');
  await till.see('€48.60');
});

test('unsent check-ins wait on Home to be finished or discarded', async ({
  server,
  town,
  phoneOf,
}) => {
  const [anna, jonas] = [await town.customer(), await town.customer({ name: 'Jonas Keller' })];
  const phone = await phoneOf(await town.host(), { camera: false });
  await openCheckIn(phone);
  await phone.context.setOffline(true);
  for (const { code } of [jonas, anna]) {
    await phone.fill("Guest's code", code);
    await phone.tap('Check in');
    await phone.hasStored(code);
  }
  await phone.context.setOffline(false);

  await server.travel('2027-08-14T10:00:00Z');
  await phone.page.reload();
  await phone.see(`Guest ${groupCode(jonas.code)}`, `Guest ${groupCode(anna.code)}`);
  await phone.tap('Discard');
  await phone.see('Discard this check-in?');
  await phone.tap('Discard');
  await phone.tap('Finish');
  await phone.tap('Check in');
  await phone.see('Arrival can be at most 1 day in the past');
  for (const step of ['Change dates', 'Review dates', 'Confirm and scan', 'Check in'])
    await phone.tap(step);
  await phone.see('Check-in recorded', 'Anna Keller');
  await phone.tap('Done');
  await expect(phone.control('1 Guests in house')).toBeVisible();
});
