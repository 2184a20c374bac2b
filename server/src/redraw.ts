// The server runs this for each uploaded picture: see features/pictures/child-process.ts.
import { failure, type PictureKind, type Result } from '@ospiva/contract';

import { ApiError } from './errors';
import { redrawPicture } from './features/pictures/image';

async function redraw([kind, path = '']: string[]): Promise<Result<Buffer>> {
  try {
    return { value: await redrawPicture(kind as PictureKind, path) };
  } catch (error) {
    if (error instanceof ApiError) return failure(error.code, error.details);
    throw error;
  }
}

void redraw(process.argv.slice(2)).then((result) => process.send?.(result));
