import { LANGUAGES, PAGE_PATHS } from '@ospiva/contract';
import { describe, expect, test } from 'vitest';

import { startApi } from '../support/api';
import { outcome } from '../support/client';
import { signedInAdministrator, visitor } from '../support/office';

const { api, town } = await startApi();

test.each(Object.values(PAGE_PATHS))('%s opens in each language, with no cookie', async (path) => {
  const german = visitor(api.url, { 'accept-language': 'de-AT' });
  for (const language of [...LANGUAGES, '', 'xx']) {
    const { status, html, text, setCookies } = await german.open(`${path}?language=${language}`);
    expect({ status, setCookies }).toEqual({ status: 200, setCookies: [] });
    expect(html).toContain(`<html lang="${LANGUAGES.includes(language) ? language : 'de'}">`);
    expect(text).not.toMatch(/\bnull\b|undefined|{{/);
  }
});

test('the pages say what the operator has not published, and show it once they have', async () => {
  const [reader, office] = [visitor(api.url), await signedInAdministrator(api)];
  expect(await reader.read('/privacy')).toContain('has not published contact details');
  expect(await reader.read('/terms')).toContain('has not published terms');
  expect(await reader.read('/get')).toContain('links have not been published');
  expect(await office.read('/office')).toContain('7 settings are missing');

  const operator = {
    name: 'Pro Loco <b>',
    address: 'Piazza Duomo 1',
    email: 'b&b@example.com',
    phone: '+39 0763 123456',
    appStoreUrl: 'apps.example.com/ospiva',
    playStoreUrl: '',
  };
  const save = (form, fields) =>
    office.submit(`/office/settings/${form === 'saveTerms' ? 'terms' : 'operator'}`, form, fields);
  const refused = await save('saveOperator', {
    ...operator,
    email: 'nobody',
    playStoreUrl: 'javascript:alert(1)',
  });
  expect(refused.html.match(/aria-invalid="true"/g)).toHaveLength(2);
  await save('saveOperator', operator);
  await save('saveTerms', { en: '', it: 'Articolo 1', de: 'Paragraf 1' });

  for (const path of ['/privacy', '/support']) {
    const { text, html } = await reader.open(path);
    expect(text).toContain('Pro Loco <b> Piazza Duomo 1 b&b@example.com +39 0763 123456');
    expect(html).toContain('href="mailto:b%26b@example.com"');
  }
  expect(await reader.read('/terms?language=de')).toContain('Paragraf 1');
  expect(await reader.read('/terms')).toContain('not published these terms in English. Articolo 1');
  const { html } = await reader.open('/get');
  expect(html).toContain('href="https://apps.example.com/ospiva"');
  expect(html).not.toContain('Google Play');
  expect(await office.read('/office')).toContain('are missing how to pay, Google Play link');
});

describe('/delete-account', () => {
  async function askForCode(email) {
    const browser = visitor(api.url);
    const asked = await browser.submit('/delete-account', 'sendCode', { email });
    const code = await town.lastCode(email);
    const enter = (fields?, headers?) =>
      browser.submit('/delete-account', 'enterCode', { email, code, ...fields }, headers);
    return { page: asked.html.replaceAll(email, ''), enter };
  }

  test('deletes an account with its own code, and with no other', async () => {
    const { guest, host } = await town.sceneWithVoucher();
    const signInCode = await town.requestCode(guest.email);
    const { enter } = await askForCode(guest.email);
    expect((await enter({ code: signInCode })).text).toContain('That code is wrong');
    expect((await enter({}, { 'sec-fetch-site': 'cross-site' })).status).toBe(403);
    expect(await outcome(guest.get('/me'))).toBe('200');

    expect((await enter()).text).toContain('Account deleted');
    expect((await guest.get('/me')).status).toBe(401);
    expect((await host.read('/customers')).items[0].name).toBe('Deleted user');
    expect(api.everythingStored()).not.toContain(guest.email);
    expect((await enter()).status).toBe(401);
  });

  test('says that there is no account only to whoever reads that mailbox', async () => {
    const stranger = await askForCode(town.newEmail());
    expect(stranger.page).toBe((await askForCode((await town.customer()).email)).page);
    expect((await stranger.enter()).text).toContain('Nothing to delete');
  });

  test('names a merchant’s balance before it deletes', async () => {
    const { shop, voucher } = await town.sceneWithVoucher();
    await town.register(shop, voucher);
    const { enter } = await askForCode(shop.email);
    expect((await enter()).text).toContain('Trattoria del Ponte owes €1.00 in commission');
    expect(await outcome(shop.get('/me'))).toBe('200');
    expect((await enter({ balanceSeen: 'true' })).text).toContain('Account deleted');
    expect((await shop.get('/me')).status).toBe(401);
  });
});
