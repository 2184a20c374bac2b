import type { Knex } from 'knex';

import { schema } from './migrations/001-schema';
import { runningTotals } from './migrations/002-running-totals';
import { staffListingsTotals } from './migrations/003-staff-listings-totals';
import { accounts } from './migrations/004-accounts';
import { picturesAndSearch } from './migrations/005-pictures-and-search';
import { blocksAndWelcome } from './migrations/006-blocks-and-welcome';
import { commission } from './migrations/007-commission';
import { backOffice } from './migrations/008-back-office';

/** A change is SQL, or a function where it needs a rule that is written in TypeScript. */
type Migration = [name: string, change: string | ((knex: Knex) => Promise<void>)];

/** In order. A released migration never changes, and none is undone: restore a backup instead. */
const MIGRATIONS: Migration[] = [
  ['001-schema', schema],
  ['002-running-totals', runningTotals],
  ['003-staff-listings-totals', staffListingsTotals],
  ['004-accounts', accounts],
  ['005-pictures-and-search', picturesAndSearch],
  ['006-blocks-and-welcome', blocksAndWelcome],
  ['007-commission', commission],
  ['008-back-office', backOffice],
];

const migrationSource: Knex.MigrationSource<Migration> = {
  getMigrations: async () => MIGRATIONS,
  getMigrationName: ([name]) => name,
  getMigration: async ([name, change]) => ({
    up: (knex) => (typeof change === 'string' ? knex.raw(change) : change(knex)),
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
