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
  await phone.tap(/Trattoria/, 'checkbox');
  await phone.tap('Continue with 1');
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

test('the merchant declines and blocks, and later lifts the block', async ({ town, phoneOf }) => {
  const [host, shop] = [await town.host(), await town.merchant()];
  const path = `/agreements/${(await town.invite(host, shop)).id}`;
  const phone = await phoneOf(shop);
  await openAgreement(phone, /Casa Lucia/);
  await phone.tap('Decline');
  await phone.tap('Block further invitations', 'checkbox');
  await phone.tap('Decline and block');
  await phone.see('Blocked', 'You declined');
  expect((await host.read(path)).canInviteAgain).toBe(false);

  await phone.tap('Unblock this host');
  await phone.see('Block this host');
  expect((await host.read(path)).canInviteAgain).toBe(true);
});

test('the badge follows the list, and a dialog goes when another phone has answered', async ({
  town,
  phoneOf,
}) => {
  const [host, shop] = [await town.host(), await town.merchant()];
  const phone = await phoneOf(shop);
  await phone.see('Trattoria del Ponte');
  const { id } = await town.invite(host, shop);
  await phone.tap('Agreements', 'tab');
  await expect(phone.control('Agreements, 1 to see to', 'tab')).toBeVisible();

  await phone.tap(/Casa Lucia/);
  await phone.tap('Decline');
  await phone.see('Decline the invitation from Casa Lucia?');
  await phone.context.setOffline(true);
  await ok(host.patch(`/agreements/${id}`, { status: 'ended' }));
  await phone.context.setOffline(false);
  await phone.see('Casa Lucia withdrew the invitation');
  await expect(phone.control(/Accept|Decline/)).toHaveCount(0);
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
  expect(notes).toEqual([expect.stringMatching(/Hello, this is Casa Lucia\.[^]*\nhttp:\S+\/get$/)]);
});
