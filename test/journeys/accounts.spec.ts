import { expect, test } from './support/fixtures';
import { cutLinkAt } from './support/link';
import { openSale } from './support/steps';

test('a waiter is hired, registers a voucher, and is removed with the app open', async ({
  town,
  phoneOf,
}) => {
  const { guest, shop, voucher } = await town.sceneWithVoucher();
  const owner = await phoneOf(shop);
  await owner.tap('Profile');
  await owner.tap(/^Staff/);
  await owner.tap('Invite staff');
  await owner.fill('Name', 'Marco Rossi');
  await owner.fill('Email', ' Marco@Example.com');
  await owner.tap('Send invitation');
  await owner.see('Email sent. Valid until 19 August');

  const waiter = await phoneOf(undefined, { camera: false });
  await waiter.signIn('marco@example.com');
  await waiter.see("You're invited", 'Terms', 'Privacy');
  await waiter.tap('Join Trattoria del Ponte as staff');
  await waiter.tap('Profile');
  await waiter.see('Staff at Trattoria del Ponte');
  await expect(waiter.control(/Edit profile|^Staff|Billing/)).toHaveCount(0);
  await waiter.tap('Back');
  await openSale(waiter, voucher);
  await waiter.fill('Purchase amount', '45');
  await waiter.tap('Confirm');
  await waiter.tap('Done');
  await waiter.see('Anna Keller');
  await expect(waiter.text(/Commission|Agreements|Customers/)).toHaveCount(0);

  await owner.see('Joined');
  await owner.page.reload();
  await owner.see(/Marco Rossi/);
  await openSale(waiter, await town.activate(guest, shop));
  await waiter.fill('Purchase amount', '20');
  await owner.tap('Profile');
  await owner.tap(/^Staff/);
  await owner.tap('Remove Marco Rossi');
  await owner.tap('Remove');
  await owner.see('No staff yet');

  await waiter.tap('Confirm');
  await waiter.see('You were signed out', /The owner removed you from the staff/);
  await expect
    .poll(() => waiter.page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toMatch(/Anna|Marco|Token/);
  expect((await guest.read('/vouchers')).items.map(({ status }) => status)).toEqual([
    'active',
    'registered',
  ]);
  await owner.page.reload();
  await owner.see(/Former staff/);
});

test('a first profile whose reply was lost keeps a later correction', async ({ town, phoneOf }) => {
  const person = await town.signIn();
  const phone = await phoneOf(person);
  await phone.tap(/^Customer/);
  await phone.fill('Name', 'Ana');
  const mend = await cutLinkAt(phone, 'createProfile');
  await phone.tap('Save');
  await phone.see('Not confirmed yet');
  await phone.fill('Name', 'Anna');
  await mend();

  await phone.see(/Save again to keep your later changes/);
  await phone.tap('Save');
  await phone.see('No active stay', /Anna/);
  expect((await person.read('/me')).user.name).toBe('Anna');
});
