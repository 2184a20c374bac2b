import { errorStatus } from '@ospiva/contract';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { isOutage } from '../db/connection';
import { ApiError, toErrorResponse } from '../errors';

export function toApiError(error: unknown, log: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) {
    return new ApiError('malformed_request', { reason: 'the path is not correctly encoded' });
  }
  log.error({ err: error }, 'request failed');
  return new ApiError(isOutage(error) ? 'service_unavailable' : 'internal_error');
}

export function answerNotFound(): never {
  throw new ApiError('not_found');
}

export function answerError(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const apiError = toApiError(error, log);
    response
      .status(errorStatus(apiError.code))
      .json(toErrorResponse(apiError, apiError.fieldErrors));
  };
}
