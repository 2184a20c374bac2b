import { basename, dirname } from 'node:path';

import { Router } from 'express';

import { digest } from '../secrets';
import { baseStyles } from './styles/base';
import { layoutStyles } from './styles/layouts';

const FOREVER = { 'Cache-Control': 'public, max-age=31536000, immutable' };

const FONTS = [400, 600, 700].map((weight) => ({
  weight,
  file: require.resolve(
    `@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-${weight}-normal.woff2`,
  ),
}));

const fontFaces = FONTS.map(
  ({ weight, file }) =>
    `@font-face { font-family: 'IBM Plex Sans'; font-weight: ${weight}; font-display: swap; src: url(${basename(file)}); }`,
);
const stylesheet = [...fontFaces, baseStyles, layoutStyles].join('\n');

/** Named after its content, so that browsers can keep it for good. */
export const STYLESHEET_PATH = `/assets/${digest(stylesheet).slice(0, 12)}.css`;

export function assets(): Router {
  const router = Router().get(STYLESHEET_PATH, (_request, response) => {
    response.type('css').set(FOREVER).send(stylesheet);
  });
  for (const { file } of FONTS) {
    router.get(`/assets/${basename(file)}`, (_request, response) => {
      response.sendFile(basename(file), { root: dirname(file), headers: FOREVER });
    });
  }
  return router;
}
