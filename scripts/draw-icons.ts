import sharp from 'sharp';

import { MARK } from '../mobile/constants/mark';
import { colors } from '../mobile/constants/palette';

const { primary, onPrimary } = colors;

/** `margin` is in the mark's own units. Android may crop a third of an adaptive icon. */
const PICTURES = [
  { name: 'icon', margin: 2, fill: onPrimary, background: primary },
  { name: 'adaptive-icon', margin: 10, fill: onPrimary },
  { name: 'splash-icon', margin: 0, fill: primary },
];

for (const { name, margin, fill, background } of PICTURES) {
  const side = 48 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${-margin} ${-margin} ${side} ${side}">
    <mask id="sign">
      <rect width="48" height="48" fill="white"/>
      <path d="${MARK.percent}" stroke="black" stroke-width="${MARK.percentWidth}" stroke-linecap="round"/>
    </mask>
    <path d="${MARK.doorway}" fill="${fill}" mask="url(#sign)"/>
  </svg>`;
  void sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(`mobile/assets/${name}.png`);
}
