import { readFileSync } from 'node:fs';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { expect, test } from './support/fixtures';
import { openCheckIn } from './support/steps';

/** What a tap hands to the share sheet. */
async function shared(phone, label) {
  let message;
  phone.page.once('dialog', (dialog) => {
    message = dialog.message();
    return dialog.dismiss();
  });
  await phone.tap(label);
  return message;
}

test('from a welcome message to a remote check-in, and a partner’s page read offline', async ({
  town,
  phoneOf,
}) => {
  const host = await town.host();
  await town.partnerOf(host, { name: 'Forno Aurora', openingHours: 'Daily 7–13' });
  const desk = await phoneOf(host, {
    camera: false,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await desk.tap(/Welcome your guests/);
  await desk.tap('Deutsch', 'radio');
  expect(await shared(desk, 'Share')).toMatch(/Casa Lucia heißt dich willkommen/);
  await desk.tap('English', 'radio');
  await desk.tap('Copy');
  await desk.see('Message copied');
  const welcome = await desk.page.evaluate(() => navigator.clipboard.readText());

  const guest = await phoneOf(await town.customer());
  const browser = await guest.context.newPage();
  await browser.goto(/^http\S+$/m.exec(welcome)[0]);
  await expect(browser.getByRole('heading', { level: 1 })).toHaveText('Welcome to Casa Lucia');
  await expect(browser.getByRole('listitem').last()).toContainText('−10%Forno Aurora');
  await browser.close();

  await guest.tap('My QR');
  const reply = await shared(guest, /tap “(.+)”/.exec(welcome)[1]);
  await desk.tap('Back');
  await openCheckIn(desk, town.day(2), town.day(5));
  await desk.fill("Guest's code", reply);
  await desk.tap('Check in');
  await desk.see('Check-in recorded', 'Anna Keller');

  await guest.hasStored('Daily 7–13');
  await guest.relaunchOffline();
  await guest.tap(/Forno Aurora/);
  await guest.see('Daily 7–13', 'Directions', "You're offline");
});

test('the sheet for the room is one A4 page however long its texts, and its QR opens the page', async ({
  town,
  page,
}, info) => {
  const long = (length) => 'Wonderful Meadow '.repeat(20).slice(0, length);
  const host = await town.host({ name: long(100) });
  for (let count = 0; count < 8; count++)
    await town.partnerOf(host, { name: long(100), conditions: long(200) });
  const { url, printUrl } = await host.read('/welcome-page');

  await page.addInitScript(() => (window.print = () => (document.title = 'Printing')));
  await page.goto(printUrl);
  await page.getByRole('button', { name: 'Print' }).click();
  await expect(page).toHaveTitle('Printing');
  const pdf = await page.pdf({ preferCSSPageSize: true, path: info.outputPath('sheet.pdf') });
  expect(pdf.toString('latin1').match(/\/MediaBox.*/g)).toEqual([
    expect.stringMatching(/ 59\d\S* 84\d/),
  ]);

  const wasmBinary = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
  const qr = await page.getByRole('img', { name: /QR/ }).screenshot();
  expect(await readBarcodes(qr)).toMatchObject([{ text: url }]);
});
