import type { Logger } from 'pino';

import type { HousekeepingQueries } from './queries';

const EVERY_MS = 15 * 60 * 1000;

/** Clears spent records now and from time to time. Returns the function that stops it. */
export function keepHouse(queries: HousekeepingQueries, log: Logger): () => Promise<void> {
  const clear = (): Promise<void> =>
    queries.clearSpent(new Date()).catch((err: unknown) => log.warn({ err }, 'clearing failed'));
  let round = clear();
  const timer = setInterval(() => (round = clear()), EVERY_MS);
  return () => {
    clearInterval(timer);
    return round;
  };
}
