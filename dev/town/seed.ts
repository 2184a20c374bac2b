import type { Knex } from 'knex';

import { keepBooks } from './bookkeeping';
import { playSeason } from './season';
import { Town } from './town';
import { redrawPicture } from '../../server/src/features/pictures/image';
import { postgresDatabase } from '../../server/src/features/queries';
import { createLog } from '../../server/src/log';
import { RateLimiter } from '../../server/src/rate-limits';
import { Inbox } from '../server/inbox';

/** Loads the demo town into a database that has no users, whole or not at all. */
export async function seedIfEmpty(knex: Knex): Promise<void> {
  if (await knex('users').first('id')) return;
  console.log('Loading the demo town…');
  await knex.transaction(async (transaction) => {
    const db = postgresDatabase(transaction);
    const parts = {
      db,
      rateLimiter: new RateLimiter(db.rateLimiter),
      mailer: new Inbox(),
      log: createLog(),
      redrawPicture,
    };
    await playSeason(new Town({ ...parts, publicUrl: '', administrator: null, now: new Date() }));
    await keepBooks({ db, administrator: null, now: new Date() });
  });
}
