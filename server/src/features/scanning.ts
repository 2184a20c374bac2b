import type { ProblemCode } from '@ospiva/contract';

import type { BusinessContext } from '../context';
import { Refused, refuseIf } from '../refusal';

const GUESSES: ProblemCode[] = ['unknown_customer_code', 'unknown_voucher_code'];

/** Counts a scan against the business's quota only if its code turns out to be unknown. */
export async function limitGuessing<T>(context: BusinessContext, scan: Promise<T>): Promise<T> {
  try {
    return await scan;
  } catch (error) {
    if (error instanceof Refused && GUESSES.includes(error.problem.code)) {
      refuseIf(await context.quotas.charge([['unknownCodes', context.business.id]]));
    }
    throw error;
  }
}
