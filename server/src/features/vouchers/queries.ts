import type { Day, Role } from '@ospiva/contract';

import type { OwnVoucherRecord, VoucherRecord } from './records';
import { toOwnVoucher, toVoucher, type OwnVoucherRow } from './rows';
import { Queries, type PreparedStatement } from '../../db/queries';
import type { Slice } from '../../paging';

// Hand-written and prepared, because a phone that shows a voucher asks for it every two seconds.
const FIND: PreparedStatement = {
  name: 'find-own-voucher',
  sql: `
    select to_json(voucher) as voucher, to_json(merchant) as merchant,
      (select currency from settings)
    from vouchers voucher
    join business_summaries merchant on merchant.id = voucher.merchant_id
    where voucher.id = :id and voucher.customer_id = :customerId`,
};

export class VoucherQueries extends Queries {
  async find(id: string, customerId: string): Promise<OwnVoucherRecord | undefined> {
    const [row] = await this.run<OwnVoucherRow>(FIND, { id, customerId });
    return row && toOwnVoucher(row);
  }

  async list(customerId: string, { after, limit }: Slice<string>): Promise<OwnVoucherRecord[]> {
    const query = this.knex('vouchers as voucher')
      .join('business_summaries as merchant', 'merchant.id', 'voucher.merchant_id')
      .where('voucher.customer_id', customerId)
      .orderBy('voucher.id', 'desc')
      .limit(limit)
      .select(this.knex('settings').select('currency').as('currency'))
      .select<OwnVoucherRow[]>(this.nested('voucher', 'merchant'));
    if (after) query.where('voucher.id', '<', after);
    return (await query).map(toOwnVoucher);
  }

  /** Locks a party's vouchers that are stored as active. Some may have lapsed. */
  async lockActive(party: Role, partyId: string): Promise<VoucherRecord[]> {
    const rows = await this.knex('vouchers')
      .where({ [`${party}_id`]: partyId, status: 'active' })
      .orderBy('id')
      .forNoKeyUpdate();
    return rows.map(toVoucher);
  }

  async setStatus(id: string, status: 'cancelled' | 'expired'): Promise<void> {
    await this.knex('vouchers').where({ id }).update({ status });
  }

  async setExpiry(id: string, expiresOn: Day, expiresAt: Date): Promise<void> {
    await this.knex('vouchers')
      .where({ id })
      .update({ expires_on: expiresOn, expires_at: expiresAt });
  }
}
