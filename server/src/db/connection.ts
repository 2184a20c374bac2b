import createKnex, { type Knex } from 'knex';
import { DatabaseError, types, type Client } from 'pg';

import { migrate } from './migrate';

// Left alone, pg turns a day into this machine's midnight, and counts and sums into strings.
types.setTypeParser(types.builtins.DATE, String);
types.setTypeParser(types.builtins.INT8, Number);
types.setTypeParser(types.builtins.NUMERIC, Number);

// Knex prints to standard output; every failure it would print also reaches a caller as an error.
const quiet: Knex.Logger = { warn: () => undefined, error: () => undefined };

/** By a statement, since PgBouncer refuses a connection that has them as start-up parameters. */
function setTimeouts(connection: Client, done: (error: Error | null) => void): void {
  connection.query(
    "set statement_timeout = '4s'; set idle_in_transaction_session_timeout = '5s'",
    done,
  );
}

/** The pool for requests. Its waits add up to well under the 15 seconds that the app allows. */
export function connectForRequests(url: string): Knex {
  return createKnex({
    client: 'pg',
    connection: {
      connectionString: url,
      connectionTimeoutMillis: 2000,
      query_timeout: 4500,
      // In this mode pg drops a connection whose query timed out, rather than queueing behind it.
      pipeline: true,
    } as Knex.PgConnectionConfig,
    pool: { min: 0, max: 10, afterCreate: setTimeouts },
    acquireConnectionTimeout: 4000,
    // Otherwise Knex copies the bound values, personal data included, into error messages.
    compileSqlOnError: false,
    log: quiet,
  });
}

/** Migrates the database, runs `work` with no time limit on its statements, and disconnects. */
export async function withMigratedDatabase(
  url: string,
  work?: (knex: Knex) => Promise<void>,
): Promise<void> {
  const connection = { connectionString: url, connectionTimeoutMillis: 5000 };
  const knex = createKnex({ client: 'pg', connection, pool: { min: 0, max: 2 }, log: quiet });
  try {
    await migrate(knex);
    await work?.(knex);
  } finally {
    await knex.destroy();
  }
}

/** Lost connection, closed or missing database, no resources, shutdown or time-out. */
const OUTAGE_SQLSTATE = /^(?:08|25P03|28|3D|53|55000|57)/;
const NETWORK_CALLS = ['getaddrinfo', 'connect', 'read', 'write'];
/** pg and Knex give their connection failures no code, only a message. */
const OUTAGE_MESSAGE = /connection (?:terminated|error)|timeout|not queryable/i;

/** Whether an error means that the database is out of reach, so that a retry may succeed. */
export function isOutage(error: unknown): boolean {
  if (error instanceof DatabaseError) return OUTAGE_SQLSTATE.test(error.code ?? '');
  if (error instanceof AggregateError) return error.errors.some(isOutage);
  const { syscall = '', message = '' } = error as NodeJS.ErrnoException;
  return NETWORK_CALLS.includes(syscall) || OUTAGE_MESSAGE.test(message);
}
