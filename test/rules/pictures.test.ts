import sharp from 'sharp';
import { expect, test } from 'vitest';

import { bytesHeldPerPixel, withoutPngText } from '../../server/src/features/pictures/memory';
import { picture } from '../support/samples/businesses';

test.each([
  ['plain JPEG', 0, picture().jpeg()],
  ['progressive JPEG', 3, picture().withMetadata().jpeg({ progressive: true })],
  [
    'full-colour progressive JPEG',
    6,
    picture().jpeg({ progressive: true, chromaSubsampling: '4:4:4' }),
  ],
  ['plain PNG', 0, picture().png()],
  [
    'interlaced 16-bit PNG',
    8,
    picture().ensureAlpha().toColourspace('rgb16').png({ progressive: true }),
  ],
  ['lossy WebP', 0, picture().webp()],
  ['lossless WebP', 5, picture().webp({ lossless: true })],
])('a %s is counted at %i bytes a pixel', async (_name, bytes, image) => {
  const file = await image.toBuffer();
  expect(bytesHeldPerPixel(await sharp(file).metadata(), file)).toBe(bytes);
});

test('a PNG loses its text, and nothing else, before it is decoded', async () => {
  const plain = await picture().png().toBuffer();
  const text = Buffer.from('\0\0\0\x04zTXtdata_crc', 'latin1');
  const annotated = Buffer.concat([plain.subarray(0, 33), text, text, plain.subarray(33)]);
  expect(withoutPngText(annotated)).toEqual(plain);
});
