import { adminCommand } from './cli/commands';
import { withMigratedDatabase } from './db/connection';
import { fail } from './fail';
import { postgresDatabase } from './features/queries';
import { databaseSettings, readSettings } from './settings';

adminCommand(async (action) => {
  const { DATABASE_URL } = readSettings(databaseSettings);
  await withMigratedDatabase(DATABASE_URL, (knex) =>
    action({ db: postgresDatabase(knex), now: new Date(), administrator: null }),
  );
})
  .parseAsync()
  .catch(fail);
