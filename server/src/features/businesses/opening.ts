import type { Day } from '@ospiva/contract';

import type { BusinessRecord } from './records';
import { dayIn } from '../../zones';

/** The day on which a merchant that is closed for a time reopens; null once that day has come. */
export function reopeningDay(
  { closedUntil, timeZone }: Pick<BusinessRecord, 'closedUntil' | 'timeZone'>,
  now: Date,
): Day | null {
  return closedUntil && closedUntil > dayIn(now, timeZone) ? closedUntil : null;
}
