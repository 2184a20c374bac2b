import { ok } from '../support/client';
import { expect, test } from './support/fixtures';

async function openAgreement(phone, partner) {
  await phone.tap(/Agreements/, 'tab');
  await phone.tap(partner);
  await phone.see('Timeline');
}

async function confirm(phone, action, explanation) {
  await phone.tap(action);
  await phone.see(explanation);
  await phone.tap(action);
}

test('an invitation whose email fails stays pending, and is retried', async ({
  server,
  town,
  phoneOf,
}) => {
  const shop = await town.merchant();
  const phone = await phoneOf(await town.host());
  server.mailWorks = false;
  await phone.tap('Agreements', 'tab');
  await phone.tap('Invite merchant');
  await phone.tap(/Trattoria/);
  await phone.tap('Send invitation');
  await phone.see('Pending', 'Timeline');
  await phone.tap('Email not sent — retry');
  await phone.see(/^The email failed again/);

  server.mailWorks = true;
  await phone.tap('Back');
  await phone.tap('Email not sent — retry');
  await phone.see('Email sent');
  await expect(phone.control('Email not sent — retry')).toHaveCount(0);
  expect(server.mailTo(shop.email).at(-1).subject).toContain('Casa Lucia invites you');
});

test('the host ends an agreement, invites again and withdraws', async ({ town, phoneOf }) => {
  const { host, shop, voucher } = await town.sceneWithVoucher();
  await town.register(shop, voucher);
  const phone = await phoneOf(host);
  await openAgreement(phone, /Trattoria.*Vouchers registered 1 Saved by guests €4\.50/);
  await confirm(phone, 'End agreement', /already issued stay valid/);
  await phone.see('You ended the agreement', '€4.50');

  await phone.tap('Invite again');
  await phone.tap('Send invitation');
  await confirm(phone, 'Withdraw invitation', /no longer be able to accept/);
  await phone.see('You withdrew the invitation');
  expect((await host.read('/agreements')).counts.ended).toBe(2);
});

test('the merchant declines', async ({ town, phoneOf }) => {
  const [host, shop] = [await town.host(), await town.merchant()];
  await town.invite(host, shop);
  const phone = await phoneOf(shop);
  await openAgreement(phone, /Casa Lucia/);
  await confirm(phone, 'Decline', /can invite you again/);
  await phone.see('Declined', 'You declined');
  await phone.tap('Back');
  await expect(phone.control('Agreements', 'tab')).toBeVisible();
});

test('withdrawing an invitation that was just accepted leaves it active, and says so', async ({
  town,
  phoneOf,
}) => {
  const [host, shop] = [await town.host(), await town.merchant()];
  const { id } = await town.invite(host, shop);
  const phone = await phoneOf(host);
  await openAgreement(phone, /Trattoria/);
  await ok(shop.patch(`/agreements/${id}`, { status: 'active' }));

  await confirm(phone, 'Withdraw invitation', /no longer be able to accept/);
  await phone.see(
    'This agreement is already active',
    'Trattoria del Ponte accepted',
    'End agreement',
  );
});

test('a shop that is not on Ospiva is sent a note through the share sheet', async ({
  town,
  phoneOf,
}) => {
  const phone = await phoneOf(await town.host());
  const notes = [];
  phone.page.on('dialog', (dialog) => notes.push(dialog.message()) && dialog.dismiss());
  await phone.tap('Agreements', 'tab');
  await phone.tap('Invite merchant');
  await phone.tap('Not on Ospiva? Tell them');
  expect(notes).toEqual([expect.stringContaining('Hello, this is Casa Lucia.')]);
});
