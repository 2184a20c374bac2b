import type { Knex } from 'knex';

import { schema } from './migrations/001-schema';
import { runningTotals } from './migrations/002-running-totals';

type Migration = [name: string, sql: string];

/** In order. A released migration never changes, and none is undone: restore a backup instead. */
const MIGRATIONS: Migration[] = [
  ['001-schema', schema],
  ['002-running-totals', runningTotals],
];

const migrationSource: Knex.MigrationSource<Migration> = {
  getMigrations: async () => MIGRATIONS,
  getMigrationName: ([name]) => name,
  getMigration: async ([name, sql]) => ({
    up: (knex) => knex.raw(sql),
    down: () => Promise.reject(new Error(`${name} cannot be undone`)),
  }),
};

export async function migrate(knex: Knex): Promise<void> {
  // Knex's own lock is a table, which two processes starting together would both try to create.
  await knex.transaction(async (lock) => {
    await lock.raw("select pg_advisory_xact_lock(hashtext('ospiva migrations'))");
    await knex.migrate.latest({ migrationSource });
  });
}
