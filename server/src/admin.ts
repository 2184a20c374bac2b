import { backOffice } from './back-office/commands';
import { BackOfficeQueries } from './back-office/queries';
import { withMigratedDatabase } from './db/connection';
import { fail } from './fail';
import { databaseSettings, readSettings } from './settings';

backOffice(async (work) => {
  const { DATABASE_URL } = readSettings(databaseSettings);
  await withMigratedDatabase(DATABASE_URL, (knex) => work(new BackOfficeQueries(knex)));
})
  .parseAsync()
  .catch(fail);
