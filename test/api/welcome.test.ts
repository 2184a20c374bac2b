import { expect, onTestFinished, test, vi } from 'vitest';

import { startApi } from '../support/api';
import { ok } from '../support/client';

const { api, town } = await startApi();

async function visit(url, language = 'en') {
  const response = await fetch(url, { headers: { 'Accept-Language': language } });
  return { status: response.status, headers: response.headers, html: await response.text() };
}

test('the page shows the host and its partners, best discount first, with their text as text', async () => {
  const host = await town.host({ name: 'B&B <Sole>' });
  const [bar, , seasonal, suspended] = await Promise.all(
    [
      { name: 'Bar Duomo', discountPercent: 5 },
      { name: 'Osteria <b>', discountPercent: 20 },
      { name: 'Lido', discountPercent: 30 },
      { name: 'Suspended' },
    ].map((fields) => town.partnerOf(host, fields)),
  );
  await town.invite(host, await town.merchant({ name: 'Only invited' }));
  await api.setActive(suspended.id, false);
  await ok(bar.patch(`/businesses/${bar.id}`, { conditions: 'Not on <i>Sundays' }));
  await ok(seasonal.patch(`/businesses/${seasonal.id}`, { closedUntil: '2027-09-01' }));

  const { url, printUrl } = await host.read('/welcome-page');
  const { html, headers } = await visit(url);
  expect(html).toMatch(
    /B&amp;B &lt;Sole&gt;[^]*−20%.*Osteria &lt;b&gt;.*−5%.*Not on &lt;i&gt;Sundays.*Lido/,
  );
  expect(html).toContain('Closed until 1 Sep 2027');
  expect(html).not.toMatch(/Suspended|Only invited|@example\.com/);
  expect(headers.get('x-robots-tag')).toBe('noindex');
  // A store that is linked to must not learn the address.
  expect(headers.get('referrer-policy')).toBe('same-origin');

  const sheet = (await visit(printUrl)).html;
  expect(sheet).toMatch(/Welcome · Benvenuti · Willkommen.*Osteria &lt;b&gt;/);
  expect(sheet).not.toContain('Lido');
});

test('it is in the reader’s language, and links to the stores', async () => {
  const { settings } = api.database;
  const operator = {
    ...(await settings.getOperator()),
    appStoreUrl: 'https://apps.example/ospiva',
  };
  const spy = vi.spyOn(settings, 'getOperator').mockResolvedValue(operator);
  onTestFinished(() => spy.mockRestore());

  const { url } = await (await town.host()).read('/welcome-page');
  expect((await visit(url, 'de-AT,en;q=0.5')).html).toContain('Casa Lucia heißt dich willkommen');
  expect((await visit(`${url}?language=it`, 'de')).html).toContain('ti dà il benvenuto');
  const { html } = await visit(url, 'fr');
  expect(html).toContain('We have no discounts for our guests at the moment');
  expect(html).toContain('href="https://apps.example/ospiva"');
});

test('its address is the host’s own, stays the same, and is in no other reply', async () => {
  const { guest, host, shop, agreement } = await town.scene();
  const { url } = await host.read('/welcome-page');
  expect((await host.read('/welcome-page')).url).toBe(url);
  expect((await (await town.host()).read('/welcome-page')).url).not.toBe(url);

  const replies = await Promise.all([
    ...['/home', '/businesses?limit=1000', `/businesses/${host.id}`].map(guest.read),
    ...['/agreements', `/agreements/${agreement.id}`].map(shop.read),
  ]);
  expect(JSON.stringify(replies)).not.toContain(/\w{32}$/.exec(url)[0]);
  for (const guess of [host.id, host.id.replaceAll('-', ''), '%00']) {
    expect((await visit(`${api.url}/welcome/${guess}`)).status).toBe(404);
  }
});

test('a suspended or closed host has no page', async () => {
  const host = await town.host();
  const urls = Object.values(await host.read('/welcome-page'));
  const statuses = () => Promise.all(urls.map(async (url) => (await visit(url)).status));
  await api.setActive(host.id, false);
  expect(await statuses()).toEqual([404, 404]);
  await api.setActive(host.id, true);
  expect(await statuses()).toEqual([200, 200]);
  await ok(host.delete('/me'));
  expect(await statuses()).toEqual([404, 404]);
});
