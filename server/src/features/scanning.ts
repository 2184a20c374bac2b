import type { ErrorCode } from '@ospiva/contract';

import type { BusinessContext } from '../context';
import { ApiError, throwIfError } from '../errors';

const GUESSES: ErrorCode[] = ['unknown_customer_code', 'unknown_voucher_code'];

/** Counts a scan against the business's quota only if its code turns out to be unknown. */
export async function limitGuessing<T>(context: BusinessContext, scan: Promise<T>): Promise<T> {
  try {
    return await scan;
  } catch (error) {
    if (error instanceof ApiError && GUESSES.includes(error.code)) {
      throwIfError(await context.quotas.charge([['unknownCodes', context.business.id]]));
    }
    throw error;
  }
}
