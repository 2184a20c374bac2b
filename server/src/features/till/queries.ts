import type { Registration } from './records';
import { Queries } from '../../db/queries';
import { INSERT_KEY } from '../idempotency/queries';
import { BUSINESS_VOUCHER, IS_GOOD } from '../vouchers/queries';
import type { BusinessVoucherRecord } from '../vouchers/records';

const UNIQUE_VIOLATION = '23505';

const FIND_BY_CODE = `select ${BUSINESS_VOUCHER} from vouchers v where v.code = :code`;
const FIND = `select ${BUSINESS_VOUCHER} from vouchers v
  where v.id = :id and v.merchant_id = :merchantId`;

const UPDATE = `update vouchers v set
    status = 'registered', registered_at = :now, registered_local = :local,
    purchase_cents = :purchaseCents,
    discount_cents = (cast(:discounts as integer[]))[v.discount_percent],
    commission_cents = (select commission_cents from settings)
  where v.id = :id and v.code = :code and v.merchant_id = :merchantId and ${IS_GOOD}`;

const REGISTER = `${UPDATE} returning ${BUSINESS_VOUCHER}`;
const REGISTER_WITH_KEY = `with v as (${UPDATE} returning v.*),
  attempt as (${INSERT_KEY} select :userId, :key, :fingerprint, :expiresAt, id from v)
  select ${BUSINESS_VOUCHER} from v`;

export class TillQueries extends Queries {
  findByCode(code: string): Promise<BusinessVoucherRecord | undefined> {
    return this.first(FIND_BY_CODE, { code });
  }

  find(id: string, merchantId: string): Promise<BusinessVoucherRecord | undefined> {
    return this.first(FIND, { id, merchantId });
  }

  /**
   * Registers a good voucher and records the attempt, in one statement.
   * Changes and returns nothing if the voucher is not good, or the attempt's key is taken.
   */
  async register(registration: Registration): Promise<BusinessVoucherRecord | undefined> {
    const { attempt, discountsByPercent, ...sale } = registration;
    const bindings = { ...sale, ...attempt, discounts: `{${discountsByPercent.join()}}` };
    try {
      return await this.first(attempt ? REGISTER_WITH_KEY : REGISTER, bindings);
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
