import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { PICTURE_PIXELS, type PictureKind } from '@ospiva/contract';
import sharp, { type Metadata } from 'sharp';

import { bytesHeldPerPixel } from './memory';
import { ApiError } from '../../errors';

const MEGAPIXELS = 50;
const SIDE_PIXELS = 16_000;
const DECODING_MEGABYTES = 150;
const HEADER_BYTES = 256 * 1024;
/** The first bytes of a JPEG, a PNG and a WebP. No other decoder of sharp's ever sees an upload. */
const SIGNATURE = /^(?:ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

sharp.cache(false);
sharp.concurrency(1);

function assertWithinLimits(kind: PictureKind, metadata: Metadata, header: Buffer): void {
  const megapixels = (metadata.width * metadata.height) / 1e6;
  if (Math.max(metadata.width, metadata.height) > SIDE_PIXELS) {
    throw new ApiError('picture_side_too_long', { limit: SIDE_PIXELS });
  }
  if (megapixels > MEGAPIXELS) throw new ApiError(`${kind}_too_many_pixels`, { limit: MEGAPIXELS });
  const limit = Math.floor(DECODING_MEGABYTES / bytesHeldPerPixel(metadata, header));
  if (megapixels > limit) throw new ApiError('picture_too_complex', { limit });
}

/** Redraws an uploaded file, whole, as a small upright WebP with no metadata. */
export async function redrawPicture(kind: PictureKind, path: string): Promise<Buffer> {
  const notAnImage = (): never => {
    throw new ApiError(`${kind}_not_an_image`);
  };
  const header = await buffer(createReadStream(path, { end: HEADER_BYTES })).catch(notAnImage);
  if (!SIGNATURE.test(header.toString('hex', 0, 12))) notAnImage();
  const image = sharp(path, { limitInputPixels: false });
  assertWithinLimits(kind, await image.metadata().catch(notAnImage), header);

  const side = PICTURE_PIXELS[kind];
  return image
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: kind === 'logo' ? 88 : 76 })
    .toBuffer()
    .catch(notAnImage);
}
