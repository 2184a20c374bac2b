import { expect, test } from './support/fixtures';
import { SET_UPS, tourist } from './support/tour';

const OUTAGE = { code: 'service_unavailable', message: 'Unavailable' };

for (const [setUp, { words: t }] of Object.entries(SET_UPS)) {
  test(`the way in is accessible and unclipped: ${setUp}`, async ({ town, phoneOf }) => {
    const phone = await tourist(phoneOf, 'states', setUp)();
    await phone.stop('welcome', t.welcome.title);
    await phone.tap(t.signIn.title);
    await phone.fill(t.signIn.email, 'anna@example.com');
    await phone.stop('email', t.signIn.emailTitle);
    await phone.tap(t.signIn.sendCode);
    await phone.fill(t.signIn.code, '204');
    await phone.stop('code', t.signIn.codeTitle);
    await phone.fill(t.signIn.code, await town.lastCode('anna@example.com'));
    await phone.stop('role-choice', t.roles.question);
    await phone.tap(new RegExp(`^${t.roles.merchant.name}`));
    await phone.tap(t.common.save);
    await phone.stop('set-up-merchant', t.listing.checkFields);
    await phone.back();
    await phone.tap(new RegExp(`^${t.roles.customer.name}`));
    await phone.stop('set-up-customer', t.profile.whoSeesTitle);
  });

  test(`empty screens say what to do next: ${setUp}`, async ({ town, phoneOf }) => {
    const open = tourist(phoneOf, 'states', setUp);
    const guest = await open(await town.customer());
    await guest.stop('empty-guest-home', t.home.noStay.title);
    await guest.tap(t.directory.title, 'tab');
    await guest.stop('empty-directory', t.directory.empty.merchant.title);
    await guest.tap(t.voucher.listTitle, 'tab');
    await guest.stop('empty-vouchers', t.voucher.noneYet);

    const host = await open(await town.host());
    await host.tap(t.profile.title);
    await host.stop('empty-profile', t.listing.missing.cover.title);
    await host.back();
    await host.tap(t.customers.accommodation.title, 'tab');
    await host.stop('empty-guests', t.customers.accommodation.empty);
    await host.tap(t.agreements.title, 'tab');
    await host.stop('empty-agreements', t.agreements.accommodation.emptyHint);
    await host.tap(t.invite.title);
    await host.stop('empty-invite', t.invite.noneLeft.title);

    const till = await open(await town.merchant());
    await till.stop('empty-merchant-home', t.customers.merchant.empty);
    await till.tap(new RegExp(t.commission.owed));
    await till.stop('empty-commission', t.commission.nothingOwed);
  });

  test(`a slow, failed or offline load is never shown as empty: ${setUp}`, async ({
    town,
    phoneOf,
  }) => {
    const phone = await tourist(phoneOf, 'states', setUp)((await town.scene()).host);
    await phone.see(t.home.guestsInHouse);
    const held = [];
    await phone.page.route('**/agreements*', (route) => held.push(route), { times: 2 });
    await phone.tap(t.agreements.title, 'tab');
    await expect(phone.control(t.common.loading, 'progressbar')).toBeVisible();
    await phone.snap('loading');
    for (const attempt of [0, 1]) {
      await expect.poll(() => held.length).toBe(attempt + 1);
      await held[attempt].fulfill({ status: 503, json: OUTAGE });
    }
    await phone.stop('failed', t.failure.notLoaded);
    await phone.tap(t.common.tryAgain);
    await phone.see('Trattoria del Ponte');

    await phone.context.setOffline(true);
    await phone.tap(t.home.title, 'tab');
    await phone.stop('offline-home', t.failure.offline, t.home.guestsInHouse);
    await phone.tap(t.customers.accommodation.title, 'tab');
    await phone.stop('offline', t.failure.offlineHint);
    await phone.context.setOffline(false);
    await phone.see('Anna Keller');
  });
}
