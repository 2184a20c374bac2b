import pLimit from 'p-limit';
import { v7 as newId } from 'uuid';

import { redrawLogo } from './image';
import type { BusinessContext } from '../../context';
import type { BusinessRecord } from '../businesses/records';
import { changeOwnBusiness } from '../businesses/service';

// Decoding a large picture can take hundreds of megabytes.
const oneAtATime = pLimit(1);

/** Sets or, given null, removes the caller's logo. */
export async function replaceLogo(
  context: BusinessContext,
  upload: Buffer | null,
): Promise<BusinessRecord> {
  const logo = upload && { id: newId(), image: await oneAtATime(redrawLogo, upload) };
  return changeOwnBusiness(context, (stores, { id }) => stores.logos.replace(id, logo));
}
