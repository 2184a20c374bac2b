import type { Registration } from './records';
import { Queries, type PreparedStatement } from '../../db/queries';
import { keyLockName } from '../idempotency/queries';
import type { BusinessVoucherRecord } from '../vouchers/records';
import { toBusinessVoucher, type BusinessVoucherRow } from '../vouchers/rows';

const UNIQUE_VIOLATION = '23505';

// Hand-written and prepared, because there is a queue at the till.
const FIND_BY_CODE: PreparedStatement = {
  name: 'find-voucher-by-code',
  sql: `
    select to_json(voucher) as voucher, to_json(customer) as customer,
      to_json(merchant) as merchant, to_json(accommodation) as accommodation,
      to_json(cashier) as cashier, (select currency from settings)
    from vouchers voucher
    join user_labels customer on customer.id = voucher.customer_id
    join business_labels merchant on merchant.id = voucher.merchant_id
    join business_labels accommodation on accommodation.id = voucher.accommodation_id
    left join user_labels cashier on cashier.id = voucher.registered_by
    where voucher.code = :code`,
};

// The busiest write is one prepared statement, with no transaction around it to wait for.
// Each step needs the row of the one before it, so the locks go key, cashier, voucher.
// A key that is already stored fails the insert, which undoes the whole statement.
//
// "is true" keeps PostgreSQL on the primary key. Without it, statistics from the off-season make
// the index of all active vouchers look empty, and each sale would read through it.
const REGISTER: PreparedStatement = {
  name: 'register-voucher',
  sql: `
    with key_lock as materialized (
      select pg_advisory_xact_lock(hashtextextended(:keyLock, 0))
    ), cashier as materialized (
      select * from user_labels
      where exists (select from key_lock) and id = :cashierId and not deleted
      for share
    ), voucher as (
      update vouchers set
        status = 'registered', registered_at = :now, registered_local = :local,
        registered_by = :cashierId, purchase_cents = :purchaseCents,
        discount_cents = cast(split_part(:discounts, ',', discount_percent) as integer),
        commission_cents = (select commission_cents from settings)
      where exists (select from cashier) and id = :id and code = :code and merchant_id = :merchantId
        and (status = 'active' and expires_at >= :now) is true
      returning *
    ), stored_key as (
      insert into idempotency_keys (user_id, key, fingerprint, expires_at, record_id)
      select registered_by, :key, :fingerprint, :keyExpiresAt, id from voucher where :hasKey
    )
    select to_json(voucher) as voucher, to_json(customer) as customer,
      to_json(merchant) as merchant, to_json(accommodation) as accommodation,
      to_json(cashier) as cashier, (select currency from settings)
    from voucher
    join user_labels customer on customer.id = voucher.customer_id
    join business_labels merchant on merchant.id = voucher.merchant_id
    join business_labels accommodation on accommodation.id = voucher.accommodation_id
    cross join cashier`,
};

export class TillQueries extends Queries {
  async findByCode(code: string): Promise<BusinessVoucherRecord | undefined> {
    const [row] = await this.run<BusinessVoucherRow>(FIND_BY_CODE, { code });
    return row && toBusinessVoucher(row);
  }

  /**
   * Changes and returns nothing if the voucher cannot be redeemed, the cashier's account is gone,
   * or the idempotency key has been used.
   */
  async register(sale: Registration): Promise<BusinessVoucherRecord | undefined> {
    const { idempotencyKey: key, discountsByPercent, ...bindings } = sale;
    try {
      const [row] = await this.run<BusinessVoucherRow>(REGISTER, {
        discounts: discountsByPercent.join(),
        hasKey: key !== null,
        keyLock: key && keyLockName(key),
        key: key && key.key,
        fingerprint: key && key.fingerprint,
        keyExpiresAt: key && key.expiresAt,
        ...bindings,
      });
      return row && toBusinessVoucher(row);
    } catch (error) {
      if ((error as { code?: string }).code === UNIQUE_VIOLATION) return undefined;
      throw error;
    }
  }

  async correct(id: string, purchaseCents: number, discountCents: number): Promise<void> {
    await this.knex('vouchers')
      .where({ id })
      .update({ purchase_cents: purchaseCents, discount_cents: discountCents });
  }
}
