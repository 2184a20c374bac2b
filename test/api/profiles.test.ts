import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome } from '../support/client';
import { logoForm, picture } from '../support/samples/businesses';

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

describe('logos', () => {
  const upload = (host, bytes, field?) =>
    host.post(`/businesses/${host.id}/logo`, logoForm(bytes, field));

  test('a photo is stored upright, small and without metadata, and served cacheably', async () => {
    const host = await town.host();
    const sideways = picture(2000, 1000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Lucia' } });
    const { logoUrl } = await ok(upload(host, await sideways.jpeg().toBuffer()));
    expect((await host.read('/me')).business.logoUrl).toBe(logoUrl);

    const response = await fetch(logoUrl);
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(response.headers.get('cross-origin-resource-policy')).toBe('cross-origin');
    const stored = await sharp(await response.arrayBuffer()).metadata();
    expect(stored).toMatchObject({ format: 'webp', width: 256, height: 512 });
    expect(stored.exif).toBeUndefined();
  });

  test('replacing or removing a logo retires its address', async () => {
    const host = await town.host();
    const first = await ok(upload(host, await picture().png().toBuffer()));
    const second = await ok(upload(host, await picture().webp().toBuffer()));
    expect((await fetch(first.logoUrl)).status).toBe(404);
    expect((await fetch(second.logoUrl)).status).toBe(200);
    expect(await ok(host.delete(`/businesses/${host.id}/logo`))).toEqual({ logoUrl: null });
    expect((await fetch(second.logoUrl)).status).toBe(404);
  });

  test('what is not an acceptable image is refused, and the logo stays', async () => {
    const host = await town.host();
    const png = await picture(600, 600).png().toBuffer();
    const { logoUrl } = await ok(upload(host, png));
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    const gif = await picture().gif().toBuffer();

    for (const bytes of ['words', '', svg, gif, png.subarray(0, 200)]) {
      expect(await outcome(upload(host, bytes))).toBe('415 logo_not_an_image');
    }
    expect(await outcome(upload(host, Buffer.alloc(10 * 2 ** 20 + 1)))).toBe('413 logo_too_large');
    expect(await outcome(upload(host, await picture(8000, 6300).jpeg().toBuffer()))).toBe(
      '413 logo_too_many_pixels',
    );
    expect(await outcome(upload(host, png, 'photo'))).toBe('400 logo_missing');
    expect(await outcome(host.post(`/businesses/${host.id}/logo`, {}))).toBe('400 logo_missing');
    expect((await host.read('/me')).business.logoUrl).toBe(logoUrl);
  });
});
