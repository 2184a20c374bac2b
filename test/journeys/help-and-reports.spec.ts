import { expect, test } from './support/fixtures';
import { SET_UPS, tourist } from './support/tour';

for (const [setUp, { words }] of Object.entries(SET_UPS)) {
  test(`reporting an invitation and finding help, ${setUp}`, async ({ server, town, phoneOf }) => {
    const [host, shop] = [await town.host(), await town.merchant()];
    const invitation = await town.invite(host, shop, 'Pay me first');
    await server.setActive(shop.id, false);
    const phone = await tourist(phoneOf, 'support', setUp)(shop);

    async function expectToOpen(path, ...control) {
      const opening = phone.context.waitForEvent('page');
      await phone.tap(...control);
      const page = await opening;
      await expect(page).toHaveURL(`${server.url}${path}?language=${setUp.slice(0, 2)}`);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await page.close();
    }

    await phone.stop('suspended', words.support.contact);
    await expectToOpen('/support', words.support.contact, 'link');

    await phone.tap(words.profile.title);
    await expectToOpen('/support', new RegExp(words.support.helpDetail));
    await expectToOpen('/terms', words.support.terms);
    await expectToOpen('/privacy', words.support.privacy);
    await phone.stop('profile');
    await phone.back();

    await phone.tap(new RegExp(words.agreements.title), 'tab');
    await phone.tap(/Casa Lucia/);
    await phone.tap(words.report.invitation);
    await phone.fill(words.report.reason, 'They ask for money');
    await phone.tap(words.common.close);
    await phone.stop('invitation', words.report.invitation);
    await phone.tap(words.report.invitation);
    await phone.stop('report', words.report.send);
    await phone.tap(words.report.send);
    await phone.see(words.report.sent);
    expect(await server.knex('reports')).toMatchObject([
      { business_id: host.id, agreement_id: invitation.id, reason: 'They ask for money' },
    ]);
  });
}
