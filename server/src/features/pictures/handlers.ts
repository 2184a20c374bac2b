import type { PictureKind } from '@ospiva/contract';

import { replacePicture } from './service';
import { orNotFound } from '../../errors';
import type { Handlers } from '../../http/handler';
import { presentBusiness } from '../businesses/present';
import { assertOwnBusiness } from '../businesses/service';

/** Serves an upload, which comes with a file, and a removal, which does not. */
function replace(kind: PictureKind): Handlers['uploadLogo'] & Handlers['uploadCover'] {
  return async (context, { params }, { file }) => {
    assertOwnBusiness(context, params.id);
    return presentBusiness(context, await replacePicture(context, kind, file?.path));
  };
}

function serve(kind: PictureKind): Handlers['getLogo' | 'getCover'] {
  return async ({ db }, { params }) => ({
    content: orNotFound(await db.pictures.findImage(kind, params.id)),
    headers: {
      'Cache-Control': 'public, max-age=31536000, immutable',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    },
  });
}

export const pictureHandlers = {
  uploadLogo: replace('logo'),
  removeLogo: replace('logo'),
  getLogo: serve('logo'),
  uploadCover: replace('cover'),
  removeCover: replace('cover'),
  getCover: serve('cover'),
} satisfies Partial<Handlers>;
