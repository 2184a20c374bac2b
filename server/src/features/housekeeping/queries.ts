import { Queries } from '../../db/queries';

const BATCH = 1000;

/** For each table, the rows that no request can need any more. */
const SPENT = {
  sign_in_codes: 'expires_at < :now',
  tokens: 'expires_at < :now',
  sessions: 'expires_at < :now',
  idempotency_keys: 'expires_at < :now',
  rate_limits: 'expire < :nowMs',
  users: 'role is null and not exists (select from sessions where user_id = users.id)',
};

export class HousekeepingQueries extends Queries {
  /** Deletes in batches and passes over locked rows, so that it never holds up a request. */
  async clearSpent(now: Date): Promise<void> {
    for (const [table, isSpent] of Object.entries(SPENT)) {
      const sql = `delete from ${table} where ctid = any(array(
        select ctid from ${table} where ${isSpent} limit ${BATCH} for update skip locked
      )) returning true`;
      let deleted: unknown[];
      do deleted = await this.all(sql, { now, nowMs: now.getTime() });
      while (deleted.length === BATCH);
    }
  }
}
