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

// An hour's margin leaves alone any request that found the voucher still good.
const LAPSED = "status = 'active' and expires_at + interval '1 hour' < :now";

export class HousekeepingQueries extends Queries {
  async clearSpent(now: Date): Promise<void> {
    for (const [table, isSpent] of Object.entries(SPENT)) {
      await this.inBatches(`delete from ${table}`, `${table} where ${isSpent}`, now);
    }
    // No read depends on this. It keeps the index of active vouchers small.
    await this.inBatches("update vouchers set status = 'expired'", `vouchers where ${LAPSED}`, now);
  }

  /** Passes over locked rows, so that it never waits for a request or holds one up for long. */
  private async inBatches(change: string, rows: string, now: Date): Promise<void> {
    const sql = `${change} where ctid = any(array(
      select ctid from ${rows} limit ${BATCH} for update skip locked
    )) returning true`;
    let changed: unknown[];
    do changed = await this.all(sql, { now, nowMs: now.getTime() });
    while (changed.length === BATCH);
  }
}
