import { pino, type Logger } from 'pino';

/** JSON lines on standard output. */
export function createLog(): Logger {
  return pino({
    serializers: {
      // The other properties of a database error can quote the row, personal data included.
      err: ({ name, code, stack }: NodeJS.ErrnoException) => ({ name, code, stack }),
    },
  });
}
