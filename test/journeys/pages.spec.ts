import { AxeBuilder } from '@axe-core/playwright';
import { PAGE_PATHS } from '@ospiva/contract';

import { deskAt } from './support/desk';
import { expect, test } from './support/fixtures';
import { creditVoucher, recordPayment } from '../../server/src/features/ledger/service';
import { requestPayments } from '../../server/src/features/payment-requests/service';
import * as settings from '../../server/src/features/settings/service';
import { OFFICE_PAGES } from '../../server/src/pages/office/pages';
import { ok } from '../support/client';
import { addressOf } from '../support/office';
import { BILLING } from '../support/samples/commission';

/** Markup, a translation's placeholders, and a word far wider than a phone. */
const TYPED =
  '"></textarea><u>B&B</u> {{amount}} $t(site.code) Donaudampfschifffahrtsgesellschaftskapitän';

const LAPTOP = { width: 1280, height: 800 };
const PHONE = { width: 320, height: 568 };

/** A town in which every text that anyone can type is `TYPED`, and every list has a row. */
async function fillTown(server) {
  const { town } = server;
  const place = { name: TYPED, address: TYPED, city: TYPED, description: TYPED };
  const [guest, host] = [await town.customer({ name: TYPED }), await town.host(place)];
  const shop = await town.merchant({ ...place, conditions: TYPED, openingHours: TYPED });
  const { id: agreementId } = await town.invite(host, shop, TYPED);
  await ok(shop.patch(`/agreements/${agreementId}`, { status: 'active' }));
  await town.checkIn(host, guest);
  const voucher = await town.register(shop, await town.activate(guest, shop), '10000');
  await town.register(shop, await town.activate(guest, shop));
  for (const address of [TYPED, 'Via Po 1']) {
    const billing = { ...BILLING, legalName: TYPED, address };
    await ok(shop.send('put', `/businesses/${shop.id}/billing`, billing));
  }
  await ok(guest.post(`/businesses/${shop.id}/reports`, { reason: TYPED }));
  await ok(shop.post(`/businesses/${host.id}/reports`, { reason: TYPED, agreementId }));

  await server.travel('2027-09-01T08:00:00Z');
  const office = { ...server.administrator, now: server.now() };
  const [payment, credit, batchId] = Array.from({ length: 3 }, () => crypto.randomUUID());
  await settings.updateSettings(office, { howToPay: TYPED });
  await settings.updateOperator(office, { name: TYPED, address: TYPED, email: shop.email });
  await settings.updateTerms(office, { en: TYPED });
  await recordPayment(office, { id: payment, merchantId: shop.id, amount: '0.5', note: TYPED });
  await creditVoucher(office, { id: credit, voucherId: voucher.id, reason: TYPED });
  await requestPayments(office, { batchId, merchantIds: 'all' });
  await server.sendPaymentRequests();
  return { businessId: shop.id, batchId };
}

/** Checks the page on show, with all its forms unfolded, and saves a picture of it. */
async function check(page, name, showsTyped) {
  const { width } = page.viewportSize();
  await page.locator('details').evaluateAll((all) => all.forEach((each) => (each.open = true)));
  await page.screenshot({
    path: `test-results/screens/pages-${width}/${name}.png`,
    fullPage: true,
  });

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const found = {
    faults: violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    width: await page.evaluate(() => document.documentElement.scrollWidth),
    markup: await page.locator('u, script').count(),
    showsTyped: (await page.locator('main').textContent()).includes(TYPED),
  };
  expect.soft(found, name).toEqual({ faults: [], width, markup: 0, showsTyped });
}

async function audit({ page, open }, path, { language, viewport, showsTyped, query = '' }) {
  await page.setViewportSize(viewport);
  expect((await open(`${path}?language=${language}${query}`)).status(), path).toBe(200);
  const name = path.replace(/[\w-]{36}/, 'id').replaceAll('/', '-');
  await check(page, language + name, showsTyped);
}

test('every page passes axe, fits the screen and shows typed text as text', async ({
  page,
  server,
}) => {
  const records = await fillTown(server);
  const desk = deskAt(page, server);
  await desk.signIn();

  for (const [language, viewport] of Object.entries({ en: LAPTOP, it: PHONE })) {
    await audit(desk, '/office/sign-in', { language, viewport, showsTyped: false });
    for (const each of OFFICE_PAGES) {
      await audit(desk, addressOf(each, records), {
        language,
        viewport,
        showsTyped: !['/office', '/office/accounts'].includes(each.path),
        query: `&merchant=${records.businessId}`,
      });
    }
  }
  for (const [language, viewport] of Object.entries({ en: LAPTOP, de: PHONE })) {
    for (const path of Object.values(PAGE_PATHS)) {
      const showsTyped = !['/get', '/delete-account'].includes(path);
      await audit(desk, path, { language, viewport, showsTyped });
    }
  }
});

test('a debtor gets a new address, and deletes its account without the app', async ({
  page,
  server,
  town,
}) => {
  const { shop, voucher } = await town.sceneWithVoucher();
  await town.register(shop, voucher);
  await ok(shop.patch(`/businesses/${shop.id}`, { name: TYPED }));
  const email = 'ponte@example.com';
  const desk = deskAt(page, server);
  await page.setViewportSize(PHONE);

  await desk.signIn();
  await desk.click('Accounts');
  await desk.fill('Old address', shop.email);
  await desk.fill('New address', 'ponte');
  await desk.click('Find the account');
  await expect(page.getByLabel('New address')).toBeFocused();
  await check(page, 'mailbox-refused', false);
  await desk.fill('New address', email);
  await desk.click('Find the account');
  await desk.see('Is this the right account?');
  await check(page, 'mailbox-review', true);
  await desk.click('Change the address');
  await desk.see('The address is changed');

  await desk.open('/delete-account');
  await desk.fill('Email', email);
  await desk.click('Send code');
  await desk.see('We sent a code');
  await desk.fill('Six-digit code', await town.lastCode(email));
  await check(page, 'deletion-code', false);
  await desk.click('Delete my account');
  await desk.see('owes €1.00 in commission');
  await check(page, 'deletion-balance', true);
  await desk.click('Delete my account');
  await desk.see('Account deleted');
  await check(page, 'deletion-done', false);
  expect((await town.signIn(email)).user).toBeNull();
});
