import { promisify } from 'node:util';

import { errorFromIssue, errorMessage, type ErrorInfo, type Route } from '@ospiva/contract';
import express, { type Request, type Response } from 'express';

import { ApiError } from '../errors';
import { uploadReader } from './upload';

const JSON_KILOBYTES = 64;
const PARTS = ['params', 'query', 'body'] as const;

export type Input = Partial<Record<(typeof PARTS)[number], unknown>>;

function unreadable(error: Error & { type?: string }): ApiError {
  if (error.type === 'entity.too.large')
    return new ApiError('body_too_large', { limit: JSON_KILOBYTES });
  const reason = error instanceof SyntaxError ? 'the body is not a JSON object' : error.message;
  return new ApiError('malformed_request', { reason });
}

const parseJson = promisify<Request, Response>(express.json({ limit: JSON_KILOBYTES * 1024 }));

function readJson(request: Request, response: Response): Promise<void> {
  return parseJson(request, response).catch((error: Error) => Promise.reject(unreadable(error)));
}

function validate(route: Route, request: Request): Input {
  // A filter that is left blank, as in `?q=&category=`, is no filter.
  const query = Object.fromEntries(
    Object.entries(route.query ? request.query : {}).filter(([, value]) => value !== ''),
  );
  const given = { params: request.params, query, body: request.body ?? {} };
  const input: Input = {};
  const errors: (ErrorInfo & { field: string })[] = [];
  for (const part of PARTS) {
    const result = route[part]?.safeParse(given[part], { reportInput: true });
    input[part] = result?.data;
    for (const issue of result?.error?.issues ?? []) {
      errors.push({ ...errorFromIssue(issue), field: issue.path.join('.') || part });
    }
  }

  const [first] = errors;
  if (!first) return input;
  const details = { field: first.field, reason: errorMessage(first) };
  throw new ApiError('invalid_input', details, errors);
}

/** Makes the function that reads a route's body and validates all of its input. */
export function inputReader(
  route: Route,
): (request: Request, response: Response) => Promise<Input> {
  const readBody = route.upload ? uploadReader(route.upload) : readJson;
  return async (request, response) => {
    if (route.body && request.is('json') === false) {
      throw new ApiError('malformed_request', { reason: 'Content-Type must be application/json' });
    }
    if (route.method !== 'get') await readBody(request, response);
    return validate(route, request);
  };
}
