import { idempotencyKey, LIMITS } from '@ospiva/contract';
import type { Request } from 'express';

import { ApiError } from '../errors';
import type { IdempotencyKey } from '../features/idempotency/records';
import { digest } from '../secrets';
import type { Input } from './input';
import { uploadDigest } from './upload';

/** An unanswered sale can wait on a phone for as long as its voucher could have lasted. */
const KEPT_FOR_MS = LIMITS.stayDays * 24 * 60 * 60 * 1000;

/** The request's Idempotency-Key, tied to its user and to what it asks for. */
export function readIdempotencyKey(
  request: Request,
  call: { userId: string; routeName: string; input: Input; now: Date },
): IdempotencyKey | null {
  const key = request.get('Idempotency-Key');
  if (key === undefined || request.method === 'GET') return null;
  if (!idempotencyKey.safeParse(key).success) {
    throw new ApiError('invalid_idempotency_key', { limit: LIMITS.idempotencyKeyLength });
  }

  const file = uploadDigest(request);
  return {
    userId: call.userId,
    key,
    fingerprint: digest(JSON.stringify([call.routeName, call.input, file])),
    expiresAt: new Date(call.now.getTime() + KEPT_FOR_MS),
  };
}
