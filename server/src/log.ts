import { destination, pino, type Logger } from 'pino';

const serializers = {
  // The other properties of a database error can quote the row, personal data included.
  err: ({ name, code, stack }: NodeJS.ErrnoException): object => ({ name, code, stack }),
};

/** JSON lines on standard output, written in batches and at most a tenth of a second late. */
export function createLog(): Logger {
  return pino({ serializers }, destination({ sync: false, minLength: 4096, periodicFlush: 100 }));
}
