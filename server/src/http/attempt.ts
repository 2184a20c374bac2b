import type { Request } from 'express';

import { ApiError } from '../errors';
import type { Attempt } from '../features/idempotency/records';
import { digest } from '../secrets';
import type { Input } from './input';

const KEY_LENGTH = 255;
const KEY = new RegExp(`^[ -~]{1,${KEY_LENGTH}}$`);
const KEPT_FOR_MS = 7 * 24 * 60 * 60 * 1000;

/** The request's Idempotency-Key, tied to its user and to what it asks for. */
export function readAttempt(
  request: Request,
  call: { userId: string; routeName: string; input: Input; now: Date },
): Attempt | null {
  const key = request.get('Idempotency-Key');
  if (key === undefined || request.method === 'GET') return null;
  if (!KEY.test(key)) throw new ApiError('invalid_idempotency_key', { limit: KEY_LENGTH });

  const file = request.file && digest(request.file.buffer);
  return {
    userId: call.userId,
    key,
    fingerprint: digest(JSON.stringify([call.routeName, call.input, file])),
    expiresAt: new Date(call.now.getTime() + KEPT_FOR_MS),
  };
}
