import { describe, expect, test } from 'vitest';

import { removeAdministrator } from '../../server/src/features/administrators/service';
import { OFFICE_PAGES } from '../../server/src/pages/office/pages';
import { startApi } from '../support/api';
import { client, outcome } from '../support/client';
import { addressOf, newAdministrator, signedInAdministrator, visitor } from '../support/office';
import { hire } from '../support/staff';

const SIGN_IN = '/office/sign-in';

const { api, town } = await startApi();
const { guest, host, shop } = await town.scene();
const records = { businessId: shop.id, batchId: crypto.randomUUID() };
const administrator = await signedInAdministrator(api);

const appUsers = [guest, host, shop, await hire(town, shop), await town.signIn()];
const outsiders = [
  visitor(api.url),
  visitor(api.url, { cookie: 'ospiva_session=j:{}' }),
  ...appUsers.map(({ accessToken }) =>
    visitor(api.url, {
      authorization: `Bearer ${accessToken}`,
      cookie: `ospiva_session=${accessToken}`,
    }),
  ),
];

describe.each(OFFICE_PAGES)('$path', (page) => {
  const address = addressOf(page, records);
  const forms = Object.keys(page.forms);

  test('sends a stranger and each app role to the sign-in page', async () => {
    for (const outsider of outsiders) {
      expect((await outsider.open(address)).path).toBe(SIGN_IN);
      for (const form of forms) {
        expect((await outsider.submit(address, form)).path).toBe(`${SIGN_IN}?unsaved=true`);
      }
    }
  });

  test('refuses a form that another site sends from an administrator’s browser', async () => {
    for (const form of forms) {
      for (const headers of [
        { 'sec-fetch-site': 'cross-site' },
        { 'sec-fetch-site': 'same-site' },
        { origin: 'https://elsewhere.example' },
        { origin: 'null' },
      ]) {
        expect((await administrator.submit(address, form, {}, headers)).status).toBe(403);
      }
    }
  });

  test('answers nonsense with a page, never with a fault', async () => {
    const names = ['q', 'cursor', 'show', 'month', 'through', 'merchant', 'business', 'by'];
    const answers = [];
    for (const name of names) {
      for (const value of ['%00', '-1', `1&${name}=2`]) {
        answers.push(await administrator.open(`${address}?${name}=${value}`));
      }
    }
    answers.push(await administrator.open(page.path.replace(':id', 'x')));
    for (const form of [...forms.filter((name) => name !== 'signOut'), 'constructor']) {
      const answer = await administrator.submit(address, form);
      expect(answer.status, form).toBeGreaterThanOrEqual(400);
      answers.push(answer);
    }
    for (const { path, status, html } of answers) {
      expect(status, path).toBeLessThan(500);
      expect(html, path).toMatch(/^<!doctype html>/);
    }
  });
});

describe('signing in', () => {
  test('sets a secure, HTTP-only cookie that opens nothing in the API', async () => {
    expect(administrator.setCookies).toEqual([
      expect.stringMatching(/^ospiva_session=.*; HttpOnly; Secure; SameSite=Lax$/),
    ]);
    const token = administrator.cookies.get('ospiva_session');
    expect(await outcome(client(api.url, token).get('/me'))).toBe('401 not_signed_in');
    expect((await administrator.open('/me')).status).toBe(401);
    expect(api.everythingStored()).not.toContain(token);
  });

  test.each([true, false])('answers every address alike, with mail working: %s', async (works) => {
    api.mailWorks = works;
    const addresses = [await newAdministrator(api), town.newEmail()];
    const answers = [];
    for (const email of addresses) {
      const browser = visitor(api.url);
      const pages = [await browser.submit(SIGN_IN, 'enterCode', { email, code: '000000' })];
      for (let count = 0; count < 6; count++) {
        pages.push(await browser.submit(SIGN_IN, 'sendCode', { email }));
      }
      answers.push(pages.map(({ status, html }) => [status, html.replaceAll(email, '')]));
    }
    expect(answers[0]).toEqual(answers[1]);
    expect(answers[0].map(([status]) => status)).toEqual([401, 200, 200, 200, 200, 200, 429]);
    expect(addresses.map((email) => api.mailTo(email).length)).toEqual([works ? 5 : 0, 0]);
  });

  test('a code works once, and only where it was asked for', async () => {
    const email = await newAdministrator(api);
    const browser = visitor(api.url);
    const enter = async (code) =>
      (await browser.submit(SIGN_IN, 'enterCode', { email, code })).path;
    expect(await enter(await town.requestCode(email))).toBe(SIGN_IN);

    await browser.submit(SIGN_IN, 'sendCode', { email: ` ${email.toUpperCase()} ` });
    const code = await town.lastCode(email);
    expect((await api.anyone.post('/auth/session', { email, code })).status).toBe(401);
    expect(await enter(code)).toBe('/office');
    expect(await enter(code)).toBe(SIGN_IN);
  });

  test.each([
    ['signing out', (office) => office.submit('/office', 'signOut')],
    ['being removed', ({ email }) => removeAdministrator(api.administrator, email)],
    ['twelve hours', () => api.wait(12 * 60)],
  ])('the session ends with %s', async (_cause, end) => {
    const office = await signedInAdministrator(api);
    const cookie = `ospiva_session=${office.cookies.get('ospiva_session')}`;
    const copy = visitor(api.url, { cookie });
    expect((await copy.open('/office')).path).toBe('/office');
    await end(office);
    expect((await copy.open('/office')).path).toBe(SIGN_IN);
  });

  test('the language follows the browser until one is chosen, and is never German', async () => {
    const italian = visitor(api.url, { 'accept-language': 'de-DE,it;q=0.8' });
    expect(await italian.read(SIGN_IN)).toContain('Amministrazione');
    await italian.open(`${SIGN_IN}?language=en`);
    expect(await italian.read(`${SIGN_IN}?language=de`)).toContain('Back office');
  });
});
