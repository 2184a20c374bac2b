import type { ErrorCode } from '@ospiva/contract';

import type { BusinessContext } from '../context';
import { ApiError, throwIfError } from '../errors';
import type { RateLimit } from '../rate-limits';

const GUESSES: ErrorCode[] = ['unknown_customer_code', 'unknown_voucher_code'];

const UNKNOWN_CODES: RateLimit = {
  name: 'unknownCodes',
  limit: 20,
  minutes: 10,
  code: 'too_many_unknown_codes',
};

/** Counts a scan against the business's limit only if its code turns out to be unknown. */
export async function limitGuessing<T>(context: BusinessContext, scan: Promise<T>): Promise<T> {
  try {
    return await scan;
  } catch (error) {
    if (error instanceof ApiError && GUESSES.includes(error.code)) {
      throwIfError(await context.rateLimiter.consume([[UNKNOWN_CODES, context.business.id]]));
    }
    throw error;
  }
}
