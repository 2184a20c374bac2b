import type { Day } from '@ospiva/contract';
import type { Knex } from 'knex';
import type { Tables } from 'knex/types/tables';

import { Queries } from '../../db/queries';

const BATCH = 1000;

const EXPIRING_TABLES = [
  'sign_in_codes',
  'tokens',
  'sessions',
  'idempotency_keys',
  'staff_members',
] as const;

export class HousekeepingQueries extends Queries {
  async deleteExpired(now: Date): Promise<void> {
    for (const table of EXPIRING_TABLES) {
      await this.#inBatches(table, (rows) => rows.where('expires_at', '<', now));
    }
    await this.#inBatches('rate_limits', (rows) => rows.where('expire', '<', now.getTime()));
  }

  async deleteAbandonedSignUps(): Promise<void> {
    const sessions = this.knex('sessions').where('user_id', this.knex.ref('users.id'));
    await this.#inBatches('users', (rows) => rows.whereNull('role').whereNotExists(sessions));
  }

  /** No read depends on this. It keeps the index of active vouchers small. */
  async expireVouchersBefore(day: Day): Promise<void> {
    await this.#inBatches(
      'vouchers',
      (rows) => rows.where({ status: 'active' }).where('expires_on', '<', day),
      (batch) => batch.update({ status: 'expired' }),
    );
  }

  /** Passes over locked rows, so that it never waits for a request or holds one up for long. */
  async #inBatches(
    table: keyof Tables,
    filter: Knex.QueryCallback,
    change = (batch: Knex.QueryBuilder): PromiseLike<number> => batch.delete(),
  ): Promise<void> {
    const next = this.knex(table)
      .select('ctid')
      .where(filter)
      .limit(BATCH)
      .forUpdate()
      .skipLocked();
    let changed: number;
    do changed = await change(this.knex(table).whereRaw('ctid = any(array ?)', [next]));
    while (changed === BATCH);
  }
}
