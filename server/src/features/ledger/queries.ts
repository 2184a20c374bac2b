import type { Knex } from 'knex';

import type { LedgerEntryRecord, NewEntry } from './records';
import { Queries, toInstant } from '../../db/queries';
import type { LedgerEntryRow } from '../../db/tables/commission';
import type { Slice } from '../../paging';

type EntryRow = LedgerEntryRow & { reversal_id?: string | null };

function toEntry(row: EntryRow): LedgerEntryRecord {
  return {
    id: row.id,
    position: row.position,
    merchantId: row.merchant_id,
    kind: row.kind,
    amountCents: row.amount_cents,
    day: row.day,
    note: row.note,
    voucherId: row.voucher_id,
    reversesId: row.reverses_id,
    reversed: Boolean(row.reversal_id),
    createdAt: toInstant(row.created_at),
  };
}

function entries(knex: Knex): Knex.QueryBuilder<object, EntryRow[]> {
  return knex('ledger_entries as entry')
    .leftJoin('ledger_entries as reversal', 'reversal.reverses_id', 'entry.id')
    .select('entry.*', 'reversal.id as reversal_id');
}

export class LedgerQueries extends Queries {
  /**
   * Holds off every other entry until the transaction ends. Entries are few, so one lock serves
   * all merchants, and no till or guest waits for it. Take it after any other lock.
   */
  async lock(): Promise<void> {
    await this.knex.raw("select pg_advisory_xact_lock(hashtext('ospiva ledger'))");
  }

  /** The sum of a merchant's credits and payments, less those that were reversed. */
  async settledCents(merchantId: string): Promise<number> {
    const [row] = await this.knex('ledger_entries')
      .where({ merchant_id: merchantId })
      .sum({ cents: 'amount_cents' });
    return row?.cents ?? 0;
  }

  /** Last recorded first. */
  async list(merchantId: string, slice?: Slice<[position: number]>): Promise<LedgerEntryRecord[]> {
    const query = entries(this.knex)
      .where('entry.merchant_id', merchantId)
      .orderBy('entry.position', 'desc');
    if (slice) query.limit(slice.limit);
    if (slice?.after) query.where('entry.position', '<', slice.after[0]);
    return (await query).map(toEntry);
  }

  /** The credits of these vouchers that have not been reversed. */
  async listCredits(voucherIds: string[]): Promise<LedgerEntryRecord[]> {
    return (await this.knex('voucher_credits').whereIn('voucher_id', voucherIds)).map(toEntry);
  }
}

/** Entries are only ever added. */
export class LedgerAdminQueries extends Queries {
  async find(id: string): Promise<LedgerEntryRecord | undefined> {
    const [row] = await entries(this.knex).where('entry.id', id);
    return row && toEntry(row);
  }

  /** Finds a deleted merchant's too. */
  async findTimeZone(merchantId: string): Promise<string | undefined> {
    const row = await this.knex('businesses')
      .where({ id: merchantId, type: 'merchant' })
      .first('time_zone');
    return row?.time_zone;
  }

  findRegistration(
    voucherId: string,
  ): Promise<{ merchantId: string; commissionCents: number } | undefined> {
    return this.knex('vouchers')
      .where({ id: voucherId, status: 'registered' })
      .first('merchant_id as merchantId', 'commission_cents as commissionCents');
  }

  async insert(newEntries: NewEntry[], now: Date): Promise<void> {
    const rows = newEntries.map((entry) => ({
      id: entry.id,
      merchant_id: entry.merchantId,
      kind: entry.kind,
      amount_cents: entry.amountCents,
      day: entry.day,
      note: entry.note,
      voucher_id: entry.voucherId,
      reverses_id: entry.reversesId,
      created_at: now,
    }));
    await this.knex.batchInsert('ledger_entries', rows);
  }
}
