import type { Logger } from 'pino';

import { earliestToday } from '../../zones';
import type { AdminStores } from '../queries';

const EVERY_MS = 15 * 60 * 1000;

export async function cleanUp({ housekeeping }: AdminStores, now: Date): Promise<void> {
  await housekeeping.deleteExpired(now);
  await housekeeping.deleteAbandonedSignUps();
  // Until its day is over in every zone, a corrected time zone can make a voucher good again.
  await housekeeping.expireVouchersBefore(earliestToday(now));
}

/** Cleans up now and from time to time. Returns the function that stops it. */
export function startHousekeeping(stores: AdminStores, log: Logger): () => Promise<void> {
  const run = (): Promise<void> =>
    cleanUp(stores, new Date()).catch((err: unknown) => log.warn({ err }, 'housekeeping failed'));
  let round = run();
  const timer = setInterval(() => (round = run()), EVERY_MS);
  return () => {
    clearInterval(timer);
    return round;
  };
}
