import { expect, test } from './support/fixtures';

async function setUpBusiness(phone, role, name) {
  await phone.signIn(`${role}@example.com`);
  await phone.tap(new RegExp(`^${role}`));
  await phone.fill('Business name', name);
  await phone.fill('Address', 'Via Roma 1');
  await phone.fill('City', 'Orvieto');
}

test('three new users go from signing in to a registered voucher, by camera', async ({
  server,
  phoneOf,
}) => {
  const [host, till, guest] = [await phoneOf(), await phoneOf(), await phoneOf()];

  await setUpBusiness(host, 'Accommodation', 'Casa Lucia');
  await host.tap('Save');
  await setUpBusiness(till, 'Merchant', 'Trattoria del Ponte');
  await till.tap('Restaurant', 'radio');
  await till.fill('Discount percent', '10');
  await till.tap('Save');
  await till.see('€0.00', 'No vouchers registered');
  await guest.signIn(' Anna@Example.com ');
  await guest.tap(/^Customer/);
  await guest.fill('Name', 'Anna Keller');
  await guest.tap('Save');

  await host.tap('Agreements', 'tab');
  await host.see('No agreements — invite a merchant');
  await host.tap('Invite merchant');
  await host.tap(/Trattoria/, 'checkbox');
  await host.tap('Continue with 1');
  await host.tap('Send invitation');
  await host.see('Invitation sent');
  await host.tap('Back');
  expect(server.mailTo('merchant@example.com').at(-1).subject).toContain('Casa Lucia invites you');

  await till.tap(/Agreements/, 'tab');
  await till.tap(/Casa Lucia/);
  await till.tap('Accept');
  await till.see('You accepted');
  await till.tap('Back');

  await guest.tap('My QR');
  await host.film(await guest.qr());
  await host.tap('New check-in');
  await host.tap('3 nights', 'radio');
  await host.tap('Review dates');
  await host.tap('Confirm and scan');
  await host.see('Check-in recorded', 'Anna Keller');
  await guest.see('Checked in at Casa Lucia');
  await guest.audit();
  await guest.tap('Done');

  await guest.tap('Choose a merchant');
  await guest.tap(/Trattoria/);
  await guest.tap('Activate voucher');
  await till.film(await guest.qr());
  await till.tap('Scan voucher');
  await till.see('Anna Keller', '−10%');
  await till.fill('Purchase amount', '45.00');
  await till.tap('Confirm');
  await till.see('Voucher registered', '€4.50', '€40.50');
  await guest.see('You saved €4.50');
  await till.tap('Done');
  await expect(till.control(/Commission owed/)).toContainText('€1.00');

  expect(host.sent('POST', '/stays')).toHaveLength(1);
  expect(till.sent('POST', '/vouchers/lookup')).toHaveLength(1);
});
