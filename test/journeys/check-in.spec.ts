import { expect, test } from './support/fixtures';
import { openCheckIn } from './support/steps';

const staysOf = async (host, guest) =>
  (await host.read(`/customers/${guest.id}`)).stays.map(
    ({ arrival, departure }) => `${arrival.slice(8)}–${departure.slice(8)}`,
  );

test('an overlapping check-in is offered the one remedy that fits', async ({
  server,
  town,
  phoneOf,
}) => {
  await server.travel('2028-01-08T10:00:00Z');
  const [host, guest] = [await town.host(), await town.customer()];
  await town.checkIn(host, guest, '2028-01-09', '2028-01-12');
  const phone = await phoneOf(host, { camera: false });
  const checkIn = async (arrival, departure) => {
    await openCheckIn(phone, `2028-01-${arrival}`, `2028-01-${departure}`);
    await phone.fill("Guest's code", guest.code);
    await phone.tap('Check in');
  };

  await checkIn('08', '12');
  await phone.see(/^Anna Keller already has a stay here from 9 January to 12 January/);
  await phone.tap('Extend stay');
  await phone.see('Stay extended', '4 nights');
  await phone.tap('Done');
  await expect(phone.control('1 Guests in house')).toBeVisible();

  await checkIn('08', '09');
  await phone.see('Anna Keller is already checked in', '8 January – 12 January');
  await expect(phone.control(/./)).toHaveText(['', 'Done', 'Enter another code']);
  expect(await staysOf(host, guest)).toEqual(['08–12']);

  await server.travel('2028-01-13T10:00:00Z');
  await phone.page.reload();
  await phone.see(/13 January/);
  await checkIn('12', '15');
  await phone.tap('Check in for these dates');
  await phone.see('Check-in recorded', '2 nights');
  expect(await staysOf(await town.signIn(host.email), guest)).toEqual(['13–15', '08–12']);
});

test("a guest's message is pasted whole, and the next guest is typed too", async ({
  town,
  phoneOf,
}) => {
  const guestPhone = await phoneOf(await town.customer());
  await guestPhone.tap('My QR');
  let message;
  guestPhone.page.once('dialog', (dialog) => {
    message = dialog.message();
    return dialog.dismiss();
  });
  await guestPhone.tap('Send my code to my host');

  const jonas = await town.customer({ name: 'Jonas Keller' });
  const phone = await phoneOf(await town.host());
  await openCheckIn(phone, '2027-08-20');
  await phone.tap('Type the code');
  await phone.fill("Guest's code", message);
  await phone.tap('Check in');
  await phone.see('Check-in recorded', 'Anna Keller');
  await guestPhone.see('Checked in at Casa Lucia', '20 August – 21 August');

  await phone.tap('Another guest, same dates');
  await expect(phone.field("Guest's code")).toHaveValue('');
  await phone.fill("Guest's code", jonas.code.slice(1));
  await phone.tap('Check in');
  await phone.see('This code has 9 characters, and needs 10. Check it.');
  await phone.fill("Guest's code", jonas.code);
  await phone.tap('Check in');
  await phone.see('Check-in recorded', 'Jonas Keller');
});

test('an arrival a year ahead is questioned', async ({ town, phoneOf }) => {
  const phone = await phoneOf(await town.host());
  await phone.tap('New check-in');
  await phone.fill('Arrival', '2028-08-13');
  await phone.tap('Review dates');
  await phone.see('The guest gets no vouchers before 13 August 2028.');
  await phone.tap('Yes, it is');
  await phone.see('Confirm and scan');
});
