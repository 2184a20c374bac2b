import { readFile } from 'node:fs/promises';

import { PICTURE_PIXELS, type PictureKind } from '@ospiva/contract';
import sharp, { type Metadata, type Sharp } from 'sharp';

import { bytesHeldPerPixel, withoutPngText } from './memory';
import { ApiError } from '../../errors';

const MEGAPIXELS = 50;
const SIDE_PIXELS = 16_000;
const DECODING_MEGABYTES = 150;
/** The first bytes of a JPEG, a PNG and a WebP. No other decoder of sharp's ever sees an upload. */
const SIGNATURE = /^(?:ffd8ff|(?<png>89504e470d0a1a0a)|52494646.{8}57454250)/;

sharp.cache(false);
sharp.concurrency(1);

function assertWithinLimits(kind: PictureKind, metadata: Metadata, file: Buffer): void {
  const megapixels = (metadata.width * metadata.height) / 1e6;
  if (Math.max(metadata.width, metadata.height) > SIDE_PIXELS) {
    throw new ApiError('picture_side_too_long', { limit: SIDE_PIXELS });
  }
  if (megapixels > MEGAPIXELS) throw new ApiError(`${kind}_too_many_pixels`, { limit: MEGAPIXELS });
  const limit = Math.floor(DECODING_MEGABYTES / bytesHeldPerPixel(metadata, file));
  if (megapixels > limit) throw new ApiError('picture_too_complex', { limit });
}

/**
 * Shortens a PNG's rows before their number is reduced. In one step, a thousand rows would be
 * held at their full length. A JPEG or WebP shrinks as it is decoded.
 */
async function shrinkRowsFirst(png: Sharp, metadata: Metadata, side: number): Promise<Sharp> {
  const upright = metadata.autoOrient;
  const scale = Math.min(1, side / Math.max(upright.width, upright.height));
  const width = Math.round(upright.width * scale) || 1;
  const height = Math.round(upright.height * scale) || 1;
  const isSideways = (metadata.orientation ?? 1) > 4;
  const { data, info } = await png
    .resize({ ...upright, ...(isSideways ? { height } : { width }), fit: 'fill' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: { ...info, premultiplied: false } }).resize({
    width,
    height,
    fit: 'fill',
  });
}

/** Redraws an uploaded file, whole, as a small upright WebP with no metadata. */
export async function redrawPicture(kind: PictureKind, path: string): Promise<Buffer> {
  const notAnImage = (): never => {
    throw new ApiError(`${kind}_not_an_image`);
  };
  const file = await readFile(path).catch(notAnImage);
  const isPng = (SIGNATURE.exec(file.toString('hex', 0, 12)) ?? notAnImage()).groups?.png;
  const image = sharp(isPng ? withoutPngText(file) : file, {
    limitInputPixels: false,
    autoOrient: true,
  });
  const metadata = await image.metadata().catch(notAnImage);
  assertWithinLimits(kind, metadata, file);

  const side = PICTURE_PIXELS[kind];
  const small = isPng
    ? await shrinkRowsFirst(image, metadata, side).catch(notAnImage)
    : image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
  return small
    .webp({ quality: kind === 'logo' ? 88 : 76 })
    .toBuffer()
    .catch(notAnImage);
}
