import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome, withKey } from '../support/client';
import { logoForm, picture } from '../support/samples/businesses';

const { town } = await startApi();

const send = (host, kind, bytes, headers?) =>
  host.post(`/businesses/${host.id}/${kind}`, logoForm(bytes, kind), headers);

describe.each([
  ['logo', 512],
  ['cover', 1200],
])('a %s', (kind, side) => {
  const url = `${kind}Url`;
  const upload = async (host, bytes, headers?) => (await ok(send(host, kind, bytes, headers)))[url];

  test.each(['jpeg', 'png'])(
    'from a %s is stored whole, upright, small and without metadata',
    async (format) => {
      const host = await town.host();
      const sideways = picture(2000, 1000)
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD0: { Artist: 'Lucia' } });
      const address = await upload(host, await sideways.toFormat(format).toBuffer());
      expect((await host.read('/me')).business[url]).toBe(address);

      const response = await fetch(address);
      expect(response.headers.get('cache-control')).toContain('immutable');
      expect(response.headers.get('cross-origin-resource-policy')).toBe('cross-origin');
      const stored = await sharp(await response.arrayBuffer()).metadata();
      expect(stored).toMatchObject({ format: 'webp', width: side / 2, height: side });
      expect(stored.exif).toBeUndefined();
    },
  );

  test('loses its address when it is replaced or removed', async () => {
    const host = await town.host();
    const first = await upload(host, await picture().png().toBuffer());
    const second = await upload(host, await picture(16_000, 1).webp().toBuffer());
    expect((await fetch(first)).status).toBe(404);
    expect((await fetch(second)).status).toBe(200);
    expect(await ok(host.delete(`/businesses/${host.id}/${kind}`))).toEqual({ [url]: null });
    expect((await fetch(second)).status).toBe(404);
  });

  test('is stored once for one key, and that key takes no other picture', async () => {
    const [host, key] = [await town.host(), withKey('one')];
    const png = await picture().png().toBuffer();
    expect(await upload(host, png, key)).toBe(await upload(host, png, key));
    expect(await outcome(send(host, kind, await picture(9, 9).png().toBuffer(), key))).toBe(
      '422 idempotency_key_reused',
    );
  });

  test('stays when what is sent in its place is refused', async () => {
    const host = await town.host();
    const path = `/businesses/${host.id}/${kind}`;
    const png = await picture(600, 600).png().toBuffer();
    const address = await upload(host, png);
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    const gif = await picture().gif().toBuffer();

    for (const bytes of ['words', '', svg, gif, png.subarray(0, 200)]) {
      expect(await outcome(send(host, kind, bytes))).toBe(`415 ${kind}_not_an_image`);
    }
    for (const size of [10 * 2 ** 20 + 1, 11 * 2 ** 20]) {
      expect(await outcome(send(host, kind, Buffer.alloc(size)))).toBe(`413 ${kind}_too_large`);
    }
    expect(await outcome(host.post(path, logoForm(png, 'photo')))).toBe(`400 ${kind}_missing`);
    expect(await outcome(host.post(path, {}))).toBe(`400 ${kind}_missing`);
    expect((await host.read('/me')).business[url]).toBe(address);
  });
});

test.each([
  ['50 megapixels', 'logo_too_many_pixels', picture(8000, 6300).jpeg()],
  ['16,000 pixels a side', 'picture_side_too_long', picture(16_001, 50).png()],
  [
    '25 megapixels',
    'picture_too_complex',
    picture(5100, 5000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }),
  ],
])('a refusal names the limit of %s', async (limit, code, image) => {
  const { status, body } = await send(await town.host(), 'logo', await image.toBuffer());
  expect([status, body]).toMatchObject([413, { code, message: expect.stringContaining(limit) }]);
});

test('a logo and a cover are kept apart, and both go with their business', async () => {
  const host = await town.host();
  const png = await picture().png().toBuffer();
  const { logoUrl } = await ok(send(host, 'logo', png));
  const { coverUrl } = await ok(send(host, 'cover', png));
  const statuses = () =>
    Promise.all([logoUrl, coverUrl].map(async (url) => (await fetch(url)).status));
  expect(await statuses()).toEqual([200, 200]);
  await ok(host.delete('/me'));
  expect(await statuses()).toEqual([404, 404]);
});
