import type { Knex } from 'knex';

import { Queries } from '../../db/queries';

export interface Debtor {
  merchantId: string;
  name: string;
  address: string;
  /** Null once the merchant has deleted its account. */
  email: string | null;
}

export interface MerchantLine extends Debtor {
  voucherCount: number;
  totalCents: number;
}

export interface VoucherLine extends Debtor {
  voucherId: string;
  registeredLocal: string;
  purchaseCents: number;
  discountCents: number;
  commissionCents: number;
}

/** What is billed is summed from the vouchers themselves, and not from the running totals. */
export class StatementQueries extends Queries {
  merchantLines(month: string): Promise<MerchantLine[]> {
    return this.#registrations(month)
      .count({ voucherCount: '*' })
      .sum({ totalCents: 'voucher.commission_cents' })
      .groupBy('merchant.id', 'owner.id');
  }

  voucherLines(month: string): Promise<VoucherLine[]> {
    return this.#registrations(month)
      .select({
        voucherId: 'voucher.id',
        registeredLocal: 'voucher.registered_local',
        purchaseCents: 'voucher.purchase_cents',
        discountCents: 'voucher.discount_cents',
        commissionCents: 'voucher.commission_cents',
      })
      .orderBy(['voucher.registered_at', 'voucher.id']);
  }

  #registrations(month: string): Knex.QueryBuilder {
    return this.knex('vouchers as voucher')
      .join('businesses as merchant', 'merchant.id', 'voucher.merchant_id')
      .join('users as owner', 'owner.id', 'merchant.owner_id')
      .where({ 'voucher.commission_month': month, 'voucher.status': 'registered' })
      .select({
        merchantId: 'merchant.id',
        name: this.knex.raw('coalesce(statement_name, merchant.name)'),
        address: this.knex.raw("coalesce(statement_address, address || ', ' || city)"),
        email: 'owner.email',
      })
      .orderBy(['merchant.closed', 'merchant.sort_name', 'merchant.id']);
  }
}
