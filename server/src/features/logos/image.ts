import { LIMITS } from '@ospiva/contract';
import sharp from 'sharp';

import { ApiError } from '../../errors';

const MEGAPIXELS = 50;
/** The first bytes of a JPEG, a PNG and a WebP. No other decoder of sharp's ever sees an upload. */
const SIGNATURE = /^(?:ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

sharp.cache(false);

function notAnImage(): never {
  throw new ApiError('logo_not_an_image');
}

/** Redraws an upload as a small upright WebP with no metadata. */
export async function redrawLogo(upload: Buffer): Promise<Buffer> {
  if (!SIGNATURE.test(upload.toString('hex', 0, 12))) notAnImage();
  const image = sharp(upload, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(notAnImage);
  if (width * height > MEGAPIXELS * 1e6) {
    throw new ApiError('logo_too_many_pixels', { limit: MEGAPIXELS });
  }
  const side = LIMITS.logoSidePixels;
  return image
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 88 })
    .toBuffer()
    .catch(notAnImage);
}
