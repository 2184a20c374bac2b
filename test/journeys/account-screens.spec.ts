import { hire, inviteStaff } from '../support/staff';
import { test } from './support/fixtures';
import { SET_UPS, tourist } from './support/tour';

const startingWith = (text) => new RegExp(`^${text}`);

for (const [setUp, { words }] of Object.entries(SET_UPS)) {
  const { deletion, emailChange, phones, profile, signIn, staff } = words;

  test(`the owner's account screens, ${setUp}`, async ({ server, town, phoneOf }) => {
    const { shop, voucher } = await town.sceneWithVoucher();
    await town.register(shop, voucher);
    const phone = await tourist(phoneOf, 'account', setUp)(shop);
    await phone.tap(profile.title);
    await phone.text(phones.title).scrollIntoViewIfNeeded();
    await phone.stop('menu');
    await phone.tap(startingWith(staff.title));
    await phone.stop('no-staff', staff.empty);
    await phone.tap(staff.invite);
    await phone.fill(profile.name, 'Giulia Dell’Acqua');
    await phone.fill(signIn.email, 'giulia@gmial.invalid');
    await phone.stop('invite-staff');

    await hire(town, shop, { email: 'marco.rossi@trattoria-del-ponte.example' });
    await inviteStaff(town, shop, { name: 'Jörg Müller', email: 'joerg@müller.example' });
    await phone.tap(staff.sendInvitation);
    await phone.stop('staff', staff.joined, 'joerg@müller.example');
    await phone.tap(staff.remove.label.replace('{{name}}', 'Marco Rossi'));
    await phone.stop('remove-staff', staff.remove.consequence);
    await phone.tap(words.common.notNow);
    await phone.back();

    for (const deviceModel of ['iPhone 15 Pro', undefined]) {
      const code = await town.requestCode(shop.email);
      await server.anyone.post('/auth/session', { email: shop.email, code, deviceModel });
    }
    await phone.tap(phones.title);
    await phone.stop('phones', 'iPhone 15 Pro');
    await phone.back();

    await phone.tap(deletion.title);
    await phone.stop('delete-merchant', deletion.keptWhileOwed, /: €?1[.,]00/);
    await phone.tap(deletion.keep);

    await phone.tap(startingWith(emailChange.title));
    await phone.fill(emailChange.newAddress, 'ponte@example.com');
    await phone.stop('new-email');
    await phone.tap(emailChange.sendCodes);
    await phone.stop('email-codes', emailChange.codesTitle);
  });

  test(`joining and leaving the staff, ${setUp}`, async ({ town, phoneOf }) => {
    const host = await town.host();
    const { id, email } = await inviteStaff(town, host, { email: 'marco@example.com' });
    const phone = await tourist(phoneOf, 'account', setUp)();
    await phone.tap(signIn.title);
    await phone.fill(signIn.email, email);
    await phone.tap(signIn.sendCode);
    await phone.stop('code', signIn.codeTitle);

    await phone.page.reload();
    await phone.stop('welcome-with-code', signIn.haveCode);
    await phone.tap(signIn.haveCode);
    await phone.fill(signIn.code, await town.lastCode(email));
    await phone.stop('invited', staff.join.title);
    await phone.tap(staff.join.label.replace('{{business}}', 'Casa Lucia'));
    await phone.tap(profile.title);
    await phone.stop('staff-profile', profile.account);

    await host.delete(`/staff/${id}`);
    await phone.page.reload();
    await phone.stop('removed', words.signedOut.removed_from_staff);
  });
}
