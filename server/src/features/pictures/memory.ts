import type { Metadata } from 'sharp';

const PROGRESSIVE_FRAME = 0xffc2;
/** A frame's three components, with colour sampled once for every four pixels. */
const QUARTER_COLOUR = /^03..22....11....11/;

/** sharp reports "4:2:0" for every kind of subsampling, so this reads the JPEG's frame header. */
function hasQuarterColour(jpeg: Buffer): boolean {
  for (let at = 2; at + 4 < jpeg.length && jpeg[at] === 0xff; at += 2 + jpeg.readUInt16BE(at + 2)) {
    if (jpeg.readUInt16BE(at) === PROGRESSIVE_FRAME) {
      return QUARTER_COLOUR.test(jpeg.toString('hex', at + 9, at + 18));
    }
  }
  return false;
}

/** What decoding keeps in memory for each pixel. A plain JPEG or PNG is read a strip at a time. */
export function bytesHeldPerPixel(metadata: Metadata, file: Buffer): number {
  const { format, channels, depth, isProgressive } = metadata;
  if (format === 'webp') return file.toString('latin1', 12, 16) === 'VP8 ' ? 0 : 5;
  if (!isProgressive) return 0;
  if (format === 'png') return channels * (depth === 'ushort' ? 2 : 1);
  return hasQuarterColour(file) ? 3 : channels * 2;
}

const PNG_SIGNATURE_BYTES = 8;
const CHUNK_FRAME_BYTES = 12;
const COLOUR_PROFILE_BYTES = 8 * 1024;

/**
 * Cuts the text chunks and any outsize colour profile out of a PNG, in place. The decoder would
 * inflate them all, to as much as a thousand times their size.
 */
export function withoutPngText(png: Buffer): Buffer {
  let length = PNG_SIGNATURE_BYTES;
  for (let at = length; at + CHUNK_FRAME_BYTES <= png.length;) {
    const size = CHUNK_FRAME_BYTES + png.readUInt32BE(at);
    const type = png.toString('latin1', at + 4, at + 8);
    const dropped = /tEXt|zTXt|iTXt/.test(type) || (type === 'iCCP' && size > COLOUR_PROFILE_BYTES);
    if (!dropped) length += png.copy(png, length, at, Math.min(at + size, png.length));
    at += size;
  }
  return png.subarray(0, length);
}
