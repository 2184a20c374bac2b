import { deskAt } from './support/desk';
import { expect, test } from './support/fixtures';

const IBAN = 'IBAN IT60 X054 2811 1010 0000 0123 456';

test('a month is billed, part paid and credited, and the merchant’s screens agree', async ({
  page,
  server,
  town,
  phoneOf,
}) => {
  await server.travel('2027-01-20T11:00:00Z');
  const { guest, shop } = await town.scene();
  for (const amount of ['45.00', '30.00', '12.50']) {
    await town.register(shop, await town.activate(guest, shop), amount);
  }
  await server.travel('2027-02-01T08:00:00Z', shop);
  const [desk, till] = [deskAt(page, server), await phoneOf(shop)];

  async function bothShow(balance, status, ...onCommission) {
    await expect(page.getByRole('definition').first()).toHaveText(balance);
    await expect(page.getByRole('row', { name: /January 2027/ })).toContainText(status);
    await till.page.reload();
    await expect(till.control(/Commission owed/)).toContainText(balance);
    await till.tap(/Commission owed/);
    await till.see(balance, status, '3 vouchers × €1.00', ...onCommission);
  }

  await desk.signIn();
  await desk.click(/settings are missing/);
  await desk.fill('How to pay', IBAN);
  await desk.click('Save commission');
  await desk.see('Settings saved.');

  await desk.click('Balances');
  await page.getByRole('checkbox', { name: 'Trattoria del Ponte' }).check();
  await desk.click('Request payment from those ticked');
  await desk.see('€3.00 from 1 merchant', shop.email);
  await desk.click('Send 1 email');
  await desk.see('0 of 1 sent');
  await server.sendPaymentRequests();
  await desk.see('1 of 1 sent');
  const { text, attachments } = server.mailTo(shop.email).at(-1);
  for (const part of ['January 2027', '€3.00', IBAN]) expect(text).toContain(part);
  expect(attachments[0].content.trim().split('\n')).toHaveLength(4);
  await desk.click('Trattoria del Ponte');
  await bothShow('€3.00', 'Open', IBAN);

  await desk.fill('Amount (EUR)', '1,20');
  await desk.fill('Reference (optional)', 'Transfer 17');
  await page.getByRole('button', { name: 'Record payment' }).dblclick();
  await bothShow('€1.80', 'Part paid', /Transfer 17/);

  await desk.click('January 2027');
  await desk.click('Credit…');
  await desk.fill('Reason', 'Sale refunded');
  await desk.click('Credit €1.00');
  await desk.see('€1.00 credited.');
  await desk.click('Balance and billing');
  await bothShow('€0.80', 'Part paid', /Sale refunded/);

  await desk.click('Download a statement');
  const downloading = page.waitForEvent('download');
  await desk.click('Download CSV');
  expect((await downloading).suggestedFilename()).toBe('ospiva_statement_2027-01.csv');
});

test('120 merchants are asked in three clicks, and a retry goes only to those it failed for', async ({
  page,
  server,
  town,
}) => {
  const [host, guest] = [await town.host(), await town.customer()];
  await server.setVerified(host.id, true);
  await town.checkIn(host, guest);
  const shops = [];
  for (let number = 1; number <= 120; number++) {
    const shop = await town.partnerOf(host, { name: `Bottega ${number}` });
    await town.register(shop, await town.activate(guest, shop));
    shops.push(shop);
  }
  const unreachable = shops.slice(-2);
  const setAddresses = async (ending) => {
    for (const { user, email } of unreachable) {
      await server
        .knex('users')
        .where({ id: user.id })
        .update({ email: email + ending });
    }
  };
  const deliver = async () => {
    server.mails.length = 0;
    await server.sendPaymentRequests();
    return server.mails.map(({ to }) => to);
  };
  await setAddresses('.invalid');
  await server.travel('2027-09-01T08:00:00Z');
  const desk = deskAt(page, server);
  await desk.signIn();

  await desk.click(/^120 merchants owe €120.00/);
  await desk.click('Request payment from all 120 that owe');
  await desk.click('Send 120 emails');

  await desk.see('0 of 120 sent');
  expect(await deliver()).toEqual(shops.slice(0, -2).map(({ email }) => email));
  await desk.see('118 of 120 sent', '2 failed');
  await expect(page.getByRole('row').nth(1)).toContainText(/Bottega 119.*Not sent/);

  await setAddresses('');
  await desk.click('Retry the 2 that failed');
  await desk.see('2 waiting');
  expect(await deliver()).toEqual(unreachable.map(({ email }) => email));
  await desk.see('120 of 120 sent');

  await desk.click('Balances');
  await desk.click('Next page');
  await desk.see('Bottega 51');
  await desk.click('Next page');
  await expect(page.getByRole('row', { name: /Bottega 120/ })).toContainText('1 Sep 2027, 10:00');
});
