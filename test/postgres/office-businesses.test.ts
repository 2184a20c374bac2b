import sharp from 'sharp';
import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome } from '../support/client';
import { signedInAdministrator } from '../support/office';

const { api, town } = await startApi();
const office = await signedInAdministrator(api);

const pageOf = ({ id }) => `/office/businesses/${id}`;
const listingOf = async (owner) => (await owner.read('/me')).business;

async function listed(query) {
  const { html } = await office.open(`/office/businesses?${new URLSearchParams(query)}`);
  return [...html.matchAll(/href="\/office\/businesses\/([\w-]+)"/g)].map(([, id]) => id);
}

/** Opens a business's page, and gives the function that then presses "Mark as verified". */
async function openToVerify(business) {
  const [, identity] = /name="identity" value="(.*?)"/.exec(
    (await office.open(pageOf(business))).html,
  );
  return () => office.submit(pageOf(business), 'setVerified', { verified: 'true', identity });
}

test('a business is found by its words or its owner’s address, suspended or not', async () => {
  const shop = await town.merchant({ name: 'Caffè Sant’Andrea' });
  await office.submit(pageOf(shop), 'setActive', { active: 'false' });
  expect((await listingOf(shop)).active).toBe(false);
  expect(await listed({ q: 'caffe santandrea' })).toEqual([shop.id]);
  expect(await listed({ q: shop.email.toUpperCase() })).toEqual([shop.id]);
  expect(await listed({ show: 'suspended' })).toEqual([shop.id]);
  await office.submit(pageOf(shop), 'setActive', { active: 'true' });
  expect(await listed({ show: 'suspended' })).toEqual([]);
});

test('a name that changed after the page was opened is not verified', async () => {
  const shop = await town.merchant();
  const verify = await openToVerify(shop);
  await ok(shop.patch(`/businesses/${shop.id}`, { name: 'Ufficio del turismo' }));
  expect((await verify()).text).toContain('The listing has changed since you opened it');
  expect((await listingOf(shop)).verified).toBe(false);

  const verifyAgain = await openToVerify(shop);
  await verifyAgain();
  expect((await listingOf(shop)).verified).toBe(true);
});

test('likely duplicates share a name or an address, until all of them are verified', async () => {
  const place = (name, address, city = 'Todi') => ({ name, address, city });
  const first = await town.merchant(place('Caffè Roma', 'Via Po, 1'));
  const sameName = await town.merchant(place("CAFFE' ROMA", 'Corso Italia 2'));
  const sameAddress = await town.merchant(place('Bar Sport', 'via po 1'));
  await town.host(place('Caffè Roma', 'Via Po, 1'));
  await town.merchant(place('Caffè Roma', 'Via Po, 1', 'Todi Scalo'));
  const duplicates = async () => new Set(await listed({ show: 'duplicates', q: 'todi' }));
  expect(await duplicates()).toEqual(new Set([first.id, sameName.id, sameAddress.id]));

  for (const { id } of [first, sameAddress]) await api.setVerified(id, true);
  expect(await duplicates()).toEqual(new Set([first.id, sameName.id]));
});

test('a reported picture and text are removed, from search too', async () => {
  const guest = await town.customer();
  const shop = await town.merchant({ description: 'Insults', website: 'scam.example' });
  const create = { width: 64, height: 64, channels: 3, background: 'red' };
  const upload = new FormData();
  upload.set('logo', new Blob([await sharp({ create }).png().toBuffer()]));
  const { logoUrl } = await ok(shop.post(`/businesses/${shop.id}/logo`, upload));
  const report = await ok(guest.post(`/businesses/${shop.id}/reports`, { reason: 'Very rude' }));
  expect(await office.read('/office')).toContain('1 report to look at');
  expect(await office.read(pageOf(shop))).toMatch(/Listing reported By a guest, .* Very rude/);

  for (const subject of ['logo', 'description']) {
    await office.submit(pageOf(shop), 'remove', { subject });
  }
  expect(await listingOf(shop)).toMatchObject({
    logoUrl: null,
    description: '',
    website: 'https://scam.example',
  });
  expect((await fetch(logoUrl)).status).toBe(404);
  expect((await guest.read('/businesses?q=insults')).items).toEqual([]);

  await office.submit('/office/reports', 'closeReport', { subject: report.id });
  expect(await office.read('/office/reports')).toContain('No reports are waiting.');
  expect(await office.read('/office/reports?show=closed')).toContain('Very rude');
  expect(await office.read(`/office/log?business=${shop.id}`)).toMatch(
    /Report closed .* Description removed .* Insults Logo removed/,
  );
});

test('a reported invitation loses its message, and deletion erases what named the host', async () => {
  const [host, shop] = [await town.host({ name: 'Casa Zenobia' }), await town.merchant()];
  const { id: agreementId } = await town.invite(host, shop, 'Pay Zenobia or else');
  await ok(shop.post(`/businesses/${host.id}/reports`, { reason: 'Zenobia again', agreementId }));
  expect(await office.read('/office/reports')).toContain('The invitation says: Pay Zenobia');

  await office.submit('/office/reports', 'removeMessage', { businessId: host.id, agreementId });
  expect(await shop.read(`/agreements/${agreementId}`)).toMatchObject({
    status: 'pending',
    message: null,
  });
  await ok(host.delete('/me'));
  expect(api.everythingStored()).not.toMatch(/zenobia/i);
  expect(await office.read('/office/log')).toContain('message removed Closed business');
  expect(await office.read(pageOf(host))).toContain('the listing was erased');
});

test('a lost mailbox is changed after a review, and deletion erases both addresses', async () => {
  const guest = await town.customer({ name: 'Ottilie Brandt' });
  const shop = await town.merchant();
  await ok(guest.post(`/businesses/${shop.id}/reports`, { reason: 'Regards, Ottilie' }));
  const form = { oldEmail: guest.email, email: 'ottilie@example.com' };
  const send = async (fields) =>
    (await office.submit('/office/accounts', 'changeEmail', { ...form, ...fields })).text;

  expect(await send({ oldEmail: 'nobody@example.com' })).toContain('No account has the address');
  expect(await send({ email: shop.email, confirmed: 'true' })).toContain('another Ospiva account');
  expect(await send({})).toContain('Type Guest Name Ottilie Brandt');
  expect(await outcome(guest.get('/me'))).toBe('200');

  expect(await send({ confirmed: 'true' })).toContain('the old one has been told');
  expect((await guest.get('/me')).status).toBe(401);
  expect(await office.read('/office/log')).toContain(`${guest.email} ottilie@example.com`);
  const moved = await town.signIn(form.email);
  expect(moved.user.id).toBe(guest.id);

  await ok(moved.delete('/me'));
  expect(api.everythingStored()).not.toMatch(new RegExp(`ottilie|${guest.email}`, 'i'));
});
