import type { AdminContext } from '../context';
import { withMigratedDatabase } from '../db/connection';
import { postgresDatabase } from '../features/queries';
import { databaseSettings, readSettings } from '../settings';

/** Opens the database for one action. */
export function run(action: (context: AdminContext) => Promise<void>): Promise<void> {
  const { DATABASE_URL } = readSettings(databaseSettings);
  return withMigratedDatabase(DATABASE_URL, (knex) =>
    action({ db: postgresDatabase(knex), now: new Date(), administrator: null }),
  );
}
