import { statusOf } from '@ospiva/contract';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { isOutage } from '../db/connection';
import { presentRefusal, Refused, refused } from '../refusal';

function refusalFor(error: unknown, log: Logger): Refused {
  if (error instanceof Refused) return error;
  if (error instanceof URIError) {
    return refused('malformed_request', { reason: 'the path is not correctly encoded' });
  }
  log.error({ err: error }, 'request failed');
  return refused(isOutage(error) ? 'service_unavailable' : 'internal_error');
}

export function answerNotFound(): never {
  throw refused('not_found');
}

export function answerError(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { problem, fieldProblems } = refusalFor(error, log);
    response.status(statusOf(problem.code)).json(presentRefusal(problem, fieldProblems));
  };
}
