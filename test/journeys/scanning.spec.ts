import { ok } from '../support/client';
import { expect, test } from './support/fixtures';
import { openSale, tillWithBill } from './support/steps';

test('the second tap of a double tap on Confirm does not dismiss To pay', async ({
  town,
  phoneOf,
}) => {
  const { till } = await tillWithBill(town, phoneOf);
  const { x, y, width, height } = await till.control('Confirm').boundingBox();
  await till.control('Confirm').hover();
  // However slow this machine is, the half second after the first tap never passes.
  await till.page.evaluate(() => {
    const wait = window.setTimeout;
    window.setTimeout = (action, ms) => wait(action, ms === 500 ? 3_600_000 : ms);
  });
  await till.tap('Confirm');
  await till.see('Voucher registered');
  await till.page.mouse.click(x + width / 2, y + height / 2);
  await till.tap('Correct amount');
  await till.tap('Close');
  await till.see('Voucher registered', 'To pay');
});

test('an ambiguous amount is questioned, and a mistyped one corrected on a phone 20 minutes fast', async ({
  server,
  town,
  phoneOf,
}) => {
  const { guest, shop, voucher } = await town.sceneWithVoucher();
  const [phone, till] = [await phoneOf(guest), await phoneOf(shop, { camera: false })];
  await phone.tap(/Show voucher/);
  await till.page.clock.setSystemTime(server.now().getTime() + 20 * 60_000);
  await openSale(till, voucher);
  await till.fill('Purchase amount', '4.500');
  await till.tap('Confirm');
  await till.see('4.500 is ambiguous. Write 4500, or use at most two decimals.');
  await till.fill('Purchase amount', '450');
  await till.tap('Confirm');
  await phone.see('€405.00');

  await till.tap('Correct amount');
  await till.see("Anna Keller's bill was registered as €450.00.");
  await till.fill('Purchase amount', '€ 45');
  await till.tap('Save');
  await till.see('Amount corrected', '€45.00', '€40.50');
  await phone.see('You saved €4.50', '€40.50');
  await till.tap('Scan next');
  await expect(till.field('Voucher code')).toHaveValue('');
});

test('a voucher cancelled after its scan is refused at Confirm', async ({ town, phoneOf }) => {
  const { guest, voucher, till } = await tillWithBill(town, phoneOf);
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
