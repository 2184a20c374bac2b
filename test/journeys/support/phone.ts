import { expect } from '@playwright/test';

import { faultsOn } from './audit';
import { installCamera } from './camera';
import { STORAGE_KEYS } from '../../../mobile/constants/storage';

/** Runs in the page: signs the person in on the first launch only. */
function preinstall([userKey, { accessToken, refreshToken, user }]) {
  if (sessionStorage.getItem('installed')) return;
  sessionStorage.setItem('installed', 'yes');
  sessionStorage.setItem('tokens', JSON.stringify({ accessToken, refreshToken }));
  sessionStorage.setItem(userKey, JSON.stringify(user));
}

/** The app in a phone-sized browser, with the things that a person can do to it. */
export async function openPhone(browser, server, person, { camera = true, ...options } = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: camera ? ['camera'] : [],
    ...options,
  });
  const page = await context.newPage();
  const requests = [];
  const mishaps = [];
  page.on('request', (request) => requests.push(request));
  page.on('pageerror', (error) => mishaps.push(error.stack));
  await context.route(
    ({ origin }) => origin !== server.url,
    (route) => {
      mishaps.push(`request beyond the server: ${route.request().url()}`);
      return route.abort();
    },
  );

  await page.addInitScript(installCamera, camera);
  if (person) await page.addInitScript(preinstall, [STORAGE_KEYS.user, person]);
  await page.clock.setSystemTime(server.now());
  await page.goto(server.url);

  const control = (name, role = 'button') =>
    page.getByRole(role, { name, exact: true }).and(page.locator(FRONT));
  const text = (words) =>
    page.getByText(words, { exact: true }).and(page.locator(FRONT)).filter({ visible: true });
  const field = (label) =>
    page.getByLabel(label, { exact: true }).and(page.locator(`:is(input, textarea)${FRONT}`));

  const phone = {
    ...{ page, context, requests, mishaps, control, text, field },
    tap: (name, role?) => control(name, role).first().click(),
    fill: (label, value) => field(label).fill(value),
    async see(...texts) {
      for (const words of texts) await expect(text(words).first()).toBeVisible();
    },
    audit: async () => expect(await faultsOn(page)).toEqual([]),
    /** The pixels of the QR on show. */
    qr: () => control(/QR/, 'img').screenshot(),
    film: (png) => page.evaluate((data) => window.holdUp(data), png?.toString('base64')),
    hasStored: (words) =>
      page.waitForFunction((part) => JSON.stringify(sessionStorage).includes(part), words),
    sent: (method, path) =>
      requests.filter(
        (each) => each.method() === method && new URL(each.url()).pathname.match(path),
      ),

    async signIn(email) {
      await phone.tap('Sign in');
      await phone.fill('Email', email);
      await phone.tap('Send code');
      await phone.see('Check your inbox');
      await phone.fill('Six-digit code', server.mailTo(email.trim().toLowerCase()).at(-1).subject);
    },

    /** A cold start with no connection, at the server's time. The app's own files are on the phone. */
    async relaunchOffline() {
      await page.route('**/*', (route) =>
        route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
      );
      await page.clock.setSystemTime(server.now());
      await page.reload();
    },
  };
  return phone;
}

/** Not on a screen underneath, and inside the dialog if one is open. */
const FRONT =
  ':not([aria-hidden=true] *):is([aria-modal=true] *, body:not(:has([aria-modal=true])) *)';
