import { describe, expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome } from '../support/client';

const { api, town } = await startApi();

describe('profiles', () => {
  test('a new customer gets a code and a Home with no stay', async () => {
    const guest = await town.customer({ name: '  Zoë   Brandt ', phone: '0049 151 2345 6789' });
    expect(guest.user).toMatchObject({ name: 'Zoë Brandt', phone: '+4915123456789' });
    expect(guest.code).toMatch(/^[0-9A-HJKMNP-TV-Z]{10}$/);
    expect(await guest.read('/home')).toMatchObject({
      activeStays: [],
      activeVoucher: null,
      saved: '0.00',
    });
  });

  test('the role is saved only with a valid first profile, and never changes', async () => {
    const person = await town.signIn();
    const business = { name: '', address: 'a', city: 'c'.repeat(101), timeZone: 'Europe/Rome' };
    const { body } = await person.post('/me', { role: 'merchant', business });
    expect(body.fields).toEqual({
      'business.name': 'This is required',
      'business.city': 'Use at most 100 characters',
      'business.category': 'This is required',
      'business.discountPercent': 'This is required',
    });

    const lost = { name: 'Inn', address: 'a', city: 'c', timeZone: 'Europe/Narnia' };
    expect(await outcome(person.post('/me', { role: 'accommodation', business: lost }))).toBe(
      '400 invalid_time_zone',
    );
    await ok(person.post('/me', { role: 'customer', name: 'Jo' }));
    const { user } = await ok(person.patch('/me', { role: 'merchant', customerCode: 'X' }));
    expect(user).toMatchObject({ role: 'customer', customerCode: expect.stringMatching(/.{10}/) });
  });

  test('an edit changes the fields sent and no others', async () => {
    const host = await town.host({ description: 'A garden.\r\nA cat.', lat: 42.7, lng: 12.1 });
    const edited = await ok(
      host.patch(`/businesses/${host.id}`, { name: 'Il Nido', active: false }),
    );
    expect(edited).toEqual({ ...host.business, name: 'Il Nido', description: 'A garden.\nA cat.' });
    expect((await host.read('/me')).user.name).toBe('Il Nido');

    const guest = await town.customer({ phone: '+39 333 1234567' });
    expect((await ok(guest.patch('/me', { name: 'Anna B' }))).user.phone).toBe('+393331234567');
    expect((await ok(guest.patch('/me', { phone: ' ' }))).user.phone).toBeNull();
  });

  test('a position is whole or absent, and only a merchant has a discount', async () => {
    const host = await town.host({ lat: 42.7, lng: 12.1 });
    const edit = (changes) => host.patch(`/businesses/${host.id}`, changes);
    expect((await edit({ lat: null })).body.fields).toEqual({
      lat: 'Give both lat and lng, or neither',
    });
    expect((await edit({ lat: 91, lng: 0 })).body.fields.lat).toBe('Enter a number from -90 to 90');
    expect(await ok(edit({ lat: null, lng: null }))).toMatchObject({ lat: null, lng: null });
    expect(await outcome(edit({ discountPercent: 10 }))).toBe('400 merchants_only');
  });

  test('the time zones and the privacy page need no sign-in', async () => {
    expect((await api.anyone.read('/time-zones')).items).toContain('Europe/Rome');
    expect(await api.anyone.read('/privacy')).toContain('How to delete it');
    expect(await api.anyone.read('/privacy?language=it')).toContain('Come eliminarlo');
  });
});

describe('a listing', () => {
  const edit = (business, changes) => business.patch(`/businesses/${business.id}`, changes);

  test('takes its optional fields as people type them, and a blank one is removed', async () => {
    const { guest, shop } = await town.scene();
    await ok(
      edit(shop, {
        phone: '0039 0763 123456',
        website: ' WWW.Example.it/Menu ',
        openingHours: 'Mon–Fri 9–18\r\nSat 9–13\n',
        conditions: 'Not on drinks\u200b',
      }),
    );
    expect(await guest.read(`/businesses/${shop.id}`)).toMatchObject({
      phone: '+390763123456',
      website: 'https://www.example.it/Menu',
      openingHours: 'Mon–Fri 9–18\nSat 9–13',
      conditions: 'Not on drinks',
    });
    expect(await ok(edit(shop, { phone: '', website: ' ', conditions: null }))).toMatchObject({
      phone: null,
      website: null,
      openingHours: 'Mon–Fri 9–18\nSat 9–13',
      conditions: null,
    });
    const { body } = await edit(shop, { website: 'ftp://example.it', conditions: 'c'.repeat(201) });
    expect(body.fields).toEqual({
      website: 'Enter a web address like www.example.com',
      conditions: 'Use at most 200 characters',
    });
  });

  test('can be closed until a day to come, if it is a merchant’s', async () => {
    const { host, shop } = await town.scene();
    const closedUntil = town.day(1);
    expect(await ok(edit(shop, { closedUntil }))).toMatchObject({ closedUntil });
    expect(await outcome(edit(shop, { closedUntil: town.day(-1) }))).toBe('422 reopening_in_past');
    expect(await ok(edit(shop, { closedUntil: null }))).toMatchObject({ closedUntil: null });
    expect(await outcome(edit(host, { closedUntil }))).toBe('400 merchants_only');
    expect(await outcome(edit(host, { conditions: 'None' }))).toBe('400 merchants_only');
  });
});

test.each([
  ...['Italy', 'italia', 'Italien', 'Roma', 'rome', 'Europe/Rome'].map((q) => [q, 'Europe/Rome']),
  ...['Kyiv', 'Kiev', 'Kiew', 'Київ'].map((q) => [q, 'Europe/Kyiv']),
  ...['Wien', 'Oesterreich'].map((q) => [q, 'Europe/Vienna']),
  ['Lisboa', 'Europe/Lisbon'],
  ['Deutschland', 'Europe/Berlin'],
  ['new york', 'America/New_York'],
])('a search of the time zones for %s starts with %s', async (q, zone) => {
  expect((await api.anyone.read(`/time-zones?${new URLSearchParams({ q })}`)).items[0]).toBe(zone);
});
