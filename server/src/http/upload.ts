import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import { ApiError } from '../errors';
import { digest } from '../secrets';

const MEGABYTES = 10;

function toApiError(error: Error): ApiError {
  if (!(error instanceof MulterError)) {
    return new ApiError('malformed_request', { reason: error.message });
  }
  return error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError('logo_too_large', { limit: MEGABYTES })
    : new ApiError('logo_missing');
}

/** Makes the function that reads a multipart field's file into `request.file`. */
export function uploadReader(
  field: string,
): (request: Request, response: Response) => Promise<void> {
  const limits = { fileSize: MEGABYTES * 1024 * 1024, files: 1, fields: 10 };
  const read = promisify<Request, Response>(multer({ limits }).single(field));
  return (request, response) =>
    read(request, response).catch((error: Error) => Promise.reject(toApiError(error)));
}

export function uploadDigest(request: Request): string | undefined {
  return request.file && digest(request.file.buffer);
}
