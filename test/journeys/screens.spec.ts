import { CASTS } from './support/casts';
import { expect, test } from './support/fixtures';
import { SET_UPS, tourist } from './support/tour';

async function tourAsGuest(phone, t) {
  await phone.stop('guest-home', t.voucher.active);
  await phone.tap(new RegExp(t.voucher.show));
  await phone.stop('guest-voucher', t.voucher.hint);
  await phone.tap(t.voucher.cancel);
  await phone.stop('guest-cancel', t.voucher.cancelExplanation);
  await phone.tap(t.voucher.keep);
  await phone.back();
  await phone.tap(t.myQr.title);
  await phone.stop('guest-my-qr', t.myQr.hint);
  await phone.back();
  await phone.tap(t.directory.title, 'tab');
  await phone.stop('guest-directory', /^Caffè/);
  await phone.tap(/Caffè/);
  await phone.stop('guest-merchant', t.voucher.activate);
  await phone.tap(t.voucher.activate);
  await phone.stop('guest-switch', t.voucher.switchExplanation);
  await phone.tap(t.voucher.keep);
  await phone.back();
  await phone.tap(t.directory.all, 'radio');
  await phone.stop('guest-directory-all', /^Forno/);
  await phone.tap(/Forno/);
  await phone.stop('guest-no-partnership', t.voucher.activate);
  await phone.back();
  await phone.tap(t.directory.tabs.accommodation, 'tab');
  await phone.stop('guest-accommodations', /^Agriturismo/);
  await phone.tap(t.voucher.listTitle, 'tab');
  await phone.stop('guest-vouchers', t.voucher.status.registered);
  await phone.tap(new RegExp(t.voucher.status.registered));
  await phone.stop('guest-saved', t.bill.toPay);
  await phone.back();
  await phone.tap(t.home.title, 'tab');
  await phone.tap(t.profile.title);
  await phone.stop('guest-profile', t.profile.whoSeesTitle);
  await phone.tap(new RegExp(t.profile.language));
  await phone.stop('guest-language', t.languages.en, t.languages.it);
}

async function tourCheckIn(phone, t, { guest, walkIn }) {
  await phone.stop('host-home', t.home.guestsInHouse);
  await phone.tap(t.checkIn.title);
  await phone.tap(/^3 /, 'radio');
  await phone.stop('host-dates', t.checkIn.length);
  await phone.tap(t.checkIn.review);
  await phone.stop('host-review', t.checkIn.askGuest);
  await phone.tap(t.checkIn.scan);
  await phone.stop('host-scan', t.scanner.torch);
  await phone.tap(t.scanner.typeCode);
  await phone.fill(t.scanner.customer.field, guest.user.customerCode);
  await phone.tap(t.scanner.customer.submit);
  await phone.stop('host-overlap', t.scanner.anotherCode);
  await phone.tap(t.scanner.anotherCode);
  await phone.fill(t.scanner.customer.field, walkIn.code);
  await phone.tap(t.scanner.customer.submit);
  await phone.stop('host-checked-in', t.checkIn.recorded);
  await phone.tap(t.common.done);
  await phone.tap(t.customers.accommodation.title, 'tab');
  await phone.stop('host-guests', /^Anna/);
  await phone.tap(/Nora Berg/);
  await phone.tap(t.stay.changeDeparture);
  await phone.stop('host-departure', t.common.save);
  await phone.tap(t.common.close);
  await phone.back();
  await phone.tap(/^Anna/);
  await phone.stop('host-guest', t.customers.stays);
  await phone.back();
}

async function tourAgreements(phone, t, server) {
  await phone.tap(t.home.title, 'tab');
  await phone.tap(new RegExp(t.guestWelcome.title));
  await phone.stop('host-welcome', t.guestWelcome.chat);
  await phone.back();
  await phone.tap(t.agreements.title, 'tab');
  await phone.stop('host-agreements', /^Caffè/);
  await phone.tap(/Caffè/);
  await phone.stop('host-agreement', t.agreements.timeline);
  await phone.back();
  await phone.tap(t.invite.title);
  await phone.tap(/Forno/, 'checkbox');
  await phone.stop('host-invite');
  await phone.tap(t.invite.continue_one.replace('{{count}}', 1));
  await phone.stop('host-invitation', t.invite.nextTitle);
  server.mailWorks = false;
  await phone.tap(t.invite.send);
  await phone.stop('host-email-not-sent', t.agreements.emailNotSent, t.agreements.timeline);
  await phone.back();
  await phone.tap(t.home.title, 'tab');
}

async function tourAsMerchant(phone, t, voucher) {
  await phone.stop('merchant-home', t.commission.owed);
  await phone.tap(t.till.title);
  await phone.stop('merchant-no-camera', t.scanner.noCamera);
  await phone.fill(t.scanner.voucher.field, voucher.code);
  await phone.tap(t.scanner.voucher.submit);
  await phone.fill(t.till.amount, '45');
  await phone.stop('merchant-sale', t.bill.toPay);
  await phone.tap(t.till.confirm);
  await phone.stop('merchant-registered', t.till.registered);
  await phone.tap(t.till.correct);
  await phone.stop('merchant-correction', t.common.save);
  await phone.tap(t.common.close);
  await phone.tap(t.common.done);
  await phone.tap(new RegExp(t.commission.owed));
  await phone.stop('merchant-commission', t.commission.chart);
  await phone.tap(/×/);
  await phone.stop('merchant-month', t.commission.sources);
  await phone.back();
  await phone.back();
  await phone.tap(t.customers.merchant.title, 'tab');
  await phone.stop('merchant-customers', /^Anna/);
  await phone.tap(new RegExp(t.agreements.title), 'tab');
  await phone.tap(/Agriturismo/);
  await phone.stop('merchant-invitation', t.agreements.accept.label);
  await phone.back();
  await phone.tap(t.home.title, 'tab');
}

async function tourProfile(phone, t, role) {
  await phone.tap(t.profile.title);
  await phone.stop(`${role}-profile`, t.listing.title);
  await phone.tap(t.deletion.title);
  await phone.stop(`${role}-deletion`, t.deletion.question);
  await phone.tap(t.deletion.keep);
  await phone.tap(t.profile.edit);
  await phone.stop(`${role}-edit`, t.business.name);
  await phone.text(t.timeZone.hint).scrollIntoViewIfNeeded();
  await phone.stop(`${role}-edit-end`);
  await phone.tap(new RegExp(t.timeZone.label));
  await expect(phone.field(t.timeZone.search)).toBeInViewport();
  await phone.fill(t.timeZone.search, 'lisbon');
  await phone.stop(`${role}-time-zone`, /Lisbon/);
}

for (const setUp of Object.keys(SET_UPS)) {
  for (const [name, assemble] of Object.entries(CASTS)) {
    test(`every screen is accessible and unclipped: ${name} town, ${setUp}`, async ({
      server,
      town,
      phoneOf,
    }) => {
      await server.travel(new Date());
      const { guest, host, shop } = await assemble(server);
      const open = tourist(phoneOf, name, setUp);
      const t = SET_UPS[setUp].words;

      await tourAsGuest(await open(guest), t);

      const hostPhone = await open(host);
      await tourCheckIn(hostPhone, t, {
        guest,
        walkIn: await town.customer({ name: 'Nora Berg' }),
      });
      await tourAgreements(hostPhone, t, server);
      await tourProfile(hostPhone, t, 'host');

      const till = await open(shop, { camera: false });
      await tourAsMerchant(till, t, (await guest.read('/home')).activeVoucher);
      await tourProfile(till, t, 'merchant');
    });
  }
}
