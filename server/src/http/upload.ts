import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { finished } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

import type { PictureKind } from '@ospiva/contract';
import type { Request, Response } from 'express';
import multer, { diskStorage, MulterError } from 'multer';

import { ApiError } from '../errors';

const MEGABYTES = 10;
const LIMITS = { fileSize: MEGABYTES * 1024 * 1024, files: 1, fields: 10, fieldSize: 1024 };
const FORM_OVERHEAD_BYTES = 64 * 1024;
const UPLOADS_AT_A_TIME = 10;

const digests = new WeakMap<Request, string>();
const underWay = new Set<Request>();

function toApiError(kind: PictureKind, error: Error): ApiError {
  if (!(error instanceof MulterError)) {
    return new ApiError('malformed_request', { reason: error.message });
  }
  return error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError(`${kind}_too_large`, { limit: MEGABYTES })
    : new ApiError(`${kind}_missing`);
}

/** The limit is each sender's own, so that a slow or busy one keeps nobody else waiting. */
function admit(request: Request, response: Response): void {
  const tokenOf = ({ headers }: Request): unknown => headers.authorization?.split(' ').at(-1);
  const own = [...underWay].filter((other) => tokenOf(other) === tokenOf(request));
  if (own.length >= UPLOADS_AT_A_TIME) {
    throw new ApiError('too_many_uploads', { limit: UPLOADS_AT_A_TIME });
  }
  underWay.add(request);
  finished(response, () => underWay.delete(request));
}

/**
 * Makes the function that reads a multipart field into `request.file`. The file waits in the
 * temporary folder until the reply has gone, so any number of uploads take little memory.
 */
export function uploadReader(
  field: string,
): (request: Request, response: Response) => Promise<void> {
  const kind = field as PictureKind;
  const storage = diskStorage({});
  const read = promisify<Request, Response>(multer({ storage, limits: LIMITS }).single(kind));
  return async (request, response) => {
    if (Number(request.get('Content-Length')) > LIMITS.fileSize + FORM_OVERHEAD_BYTES) {
      throw toApiError(kind, new MulterError('LIMIT_FILE_SIZE'));
    }
    admit(request, response);
    await read(request, response).catch((error: NodeJS.ErrnoException) => {
      // A full or read-only disk is the server's fault, not the request's.
      throw error.syscall ? error : toApiError(kind, error);
    });
    if (!request.file) throw new ApiError(`${kind}_missing`);

    const { path } = request.file;
    const hash = createHash('sha256');
    await pipeline(createReadStream(path), hash).finally(() =>
      finished(response, () => rm(path).catch(() => undefined)),
    );
    digests.set(request, hash.digest('base64url'));
  };
}

/** The hash of the request's file, if it came with one. */
export function uploadDigest(request: Request): string | undefined {
  return digests.get(request);
}
