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
export function bytesHeldPerPixel(metadata: Metadata, header: Buffer): number {
  const { format, channels, depth, isProgressive } = metadata;
  if (format === 'webp') return header.toString('latin1', 12, 16) === 'VP8 ' ? 0 : 5;
  if (!isProgressive) return 0;
  if (format === 'png') return channels * (depth === 'ushort' ? 2 : 1);
  return hasQuarterColour(header) ? 3 : channels * 2;
}
