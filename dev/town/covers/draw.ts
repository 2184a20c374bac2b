import sharp from 'sharp';

import { box, type Layer } from '../../../mobile/components/brand/scenes/shapes';

export const WHOLE = box(0, 0, 320, 160);

type Area = [x: number, y: number, width: number, height: number];

/** Copies of a shape, spread without a visible pattern and the same on every run. */
export function scatter(
  count: number,
  [x, y, width, height]: Area,
  shape: (x: number, y: number) => string,
): string {
  return Array.from({ length: count }, (_, index) =>
    shape(x + ((index * 0.618) % 1) * width, y + ((index * 0.7321) % 1) * height),
  ).join('');
}

/** Copies of a shape in a circle. Each is given its offset from the centre. */
export function around(
  count: number,
  radius: number,
  shape: (dx: number, dy: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return shape(radius * Math.cos(angle), radius * Math.sin(angle));
  }).join('');
}

/** Here a filled layer may name two colours, and fades from the first at its top to the second. */
function element([color, path, lineWidth]: Layer, index: number): string {
  if (lineWidth) {
    return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${lineWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
  }
  const [top, bottom = top] = color.split(' ');
  return `<linearGradient id="fade${index}" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>
    <path d="${path}" fill="url(#fade${index})"/>`;
}

export function drawCover(layers: Layer[]): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1120" height="560" viewBox="0 0 320 160">${layers.map(element).join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
