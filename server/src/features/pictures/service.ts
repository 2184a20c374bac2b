import type { PictureKind } from '@ospiva/contract';
import pLimit from 'p-limit';
import { v7 as newId } from 'uuid';

import type { BusinessContext } from '../../context';
import type { BusinessRecord } from '../businesses/records';
import { changeOwnBusiness } from '../businesses/service';

// Decoding a large picture takes more memory than the rest of the server.
const oneAtATime = pLimit(1);

/** Sets the caller's logo or cover from an uploaded file or, given no file, removes it. */
export async function replacePicture(
  context: BusinessContext,
  kind: PictureKind,
  path: string | undefined,
): Promise<BusinessRecord> {
  const picture = path
    ? { id: newId(), image: await oneAtATime(context.redrawPicture, kind, path) }
    : null;
  return changeOwnBusiness(context, (stores, { id }) => stores.pictures.replace(id, kind, picture));
}
