import { isOutage } from './db/connection';

/** Ends a command with the reason on standard error, and no stack trace. */
export function fail(error: NodeJS.ErrnoException): never {
  const reason = error.message || error.code;
  console.error(isOutage(error) ? `Cannot use the database at DATABASE_URL: ${reason}` : reason);
  process.exit(1);
}
