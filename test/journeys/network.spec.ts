import { expect, test } from './support/fixtures';
import { cutLinkAt } from './support/link';

const LONG_RUN = { timeout: 90_000 };

async function several(count, make) {
  const made = [];
  while (made.length < count) made.push(await make(made.length));
  return made;
}

const invitationsMailed = (server) =>
  server.mails.filter(({ subject }) => subject.includes('invites you')).map(({ to }) => to);

test('a host invites 120 merchants, and one of them accepts 39 hosts', async ({
  server,
  town,
  phoneOf,
}) => {
  test.slow();
  const shops = await several(120, (index) =>
    town.merchant({ name: `Bottega ${index}`, category: index < 20 ? 'restaurant' : 'shop' }),
  );
  const host = await town.host();
  const phone = await phoneOf(host);

  await test.step('twenty of a category take six taps', async () => {
    await phone.tap('Agreements', 'tab');
    await phone.tap('Invite merchant');
    await phone.tap('Restaurant', 'radio');
    await phone.tap('Select all');
    await phone.tap('Continue with 20');
    await phone.tap('Send 20 invitations');
    await expect(phone.text('20 invitations sent')).toBeVisible(LONG_RUN);
    await phone.tap('Done');
  });

  const inviteTheRest = async (count) => {
    await phone.tap('Invite merchant');
    await phone.tap('Select all');
    await phone.tap(`Continue with ${count}`);
    await phone.fill('Message (optional)', 'Ciao from Lucia');
    await phone.tap(`Send ${count} invitations`);
  };
  await inviteTheRest(100);
  await expect(phone.text('You have reached your limit of 100 invitations a day')).toBeVisible(
    LONG_RUN,
  );
  await phone.see('80 of 100 sent', /verified your business, the limit is 500/);

  await server.setVerified(host.id, true);
  await phone.tap('Back');
  await inviteTheRest(20);
  await expect(phone.text('20 invitations sent')).toBeVisible(LONG_RUN);
  expect(invitationsMailed(server).sort()).toEqual(shops.map(({ email }) => email).sort());

  const shop = shops.at(-1);
  await several(38, async (index) => town.invite(await town.host({ name: `Casa ${index}` }), shop));
  const counter = await phoneOf(shop);
  await counter.tap('Agreements, 39 to see to', 'tab');
  await counter.tap('Accept all');
  await counter.see('Casa 37', 'Not yet verified', /€1\.00/);
  await counter.tap('Accept 39 invitations');
  await expect(counter.text('39 invitations accepted')).toBeVisible(LONG_RUN);
  await counter.tap('Done');
  await expect(counter.control('Agreements', 'tab')).toBeVisible();
  expect((await shop.read('/agreements')).counts).toMatchObject({ active: 39, pending: 0 });
  expect((await host.read('/agreements?status=active')).items).toMatchObject([
    { merchantId: shop.id, message: 'Ciao from Lucia' },
  ]);
});

test('a batch through a lost reply and failed emails invites each merchant once', async ({
  server,
  town,
  phoneOf,
}) => {
  const [suspended, ...shops] = await several(6, (index) =>
    town.merchant({ name: `Bottega ${9 - index}`, city: 'Bolsena' }),
  );
  await town.merchant({ name: 'In the host’s own town' });
  const phone = await phoneOf(await town.host());
  await phone.tap('Agreements', 'tab');
  await phone.tap('Invite merchant');
  await phone.tap('Orvieto');
  await phone.tap('Bolsena', 'radio');
  await phone.tap('Select all');
  await phone.tap('Continue with 6');

  await server.setActive(suspended.id, false);
  server.mailWorks = false;
  const mend = await cutLinkAt(phone, 'inviteMerchant');
  await phone.tap('Send 6 invitations');
  await phone.see('0 of 6 sent', 'Not confirmed yet', 'Not sent');
  await mend();
  await phone.tap(/^Retry/);
  await phone.see('This merchant is not available at the moment');
  await expect(phone.text('Invited, but the email was not sent')).toHaveCount(5);

  server.mailWorks = true;
  await phone.tap('Retry these 5');
  await phone.see('5 of 6 sent', 'Close');
  await expect(phone.control(/^Retry/)).toHaveCount(0);
  expect(invitationsMailed(server).sort()).toEqual(shops.map(({ email }) => email).sort());
});
