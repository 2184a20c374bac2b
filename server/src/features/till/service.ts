import { discountCents, LIMITS, readCode } from '@ospiva/contract';

import type { BusinessContext } from '../../context';
import { ApiError, orNotFound, throwIfError, unwrap } from '../../errors';
import { wallClock } from '../../zones';
import { findEarlierWrite } from '../idempotency/service';
import type { BusinessVoucherRecord } from '../vouchers/records';
import { validateVoucherActive } from '../vouchers/service';

const PERCENTS = Array.from({ length: LIMITS.maxDiscountPercent }, (_, index) => index + 1);

/** The voucher behind a code, if this merchant can register it now. */
export async function lookUpVoucher(
  { db, business, now }: BusinessContext,
  scanned: string,
  expectedId?: string,
): Promise<BusinessVoucherRecord> {
  const voucher = await db.till.findByCode(unwrap(readCode(scanned, 'voucher')));
  if (!voucher || (expectedId && voucher.id !== expectedId)) {
    throw new ApiError('unknown_voucher_code');
  }
  if (voucher.merchantId !== business.id) throw new ApiError('voucher_of_another_merchant');
  throwIfError(validateVoucherActive(voucher, now));
  return voucher;
}

/** Tries the write first, which nearly always succeeds, and asks why only if it changed nothing. */
export async function registerVoucher(
  context: BusinessContext,
  id: string,
  sale: { code: string; purchaseAmount: number },
): Promise<BusinessVoucherRecord> {
  const { db, user, business, idempotencyKey, now } = context;
  const registered = await db.till.register({
    id,
    code: unwrap(readCode(sale.code, 'voucher')),
    merchantId: business.id,
    cashierId: user.id,
    now,
    local: wallClock(now, business.timeZone),
    purchaseCents: sale.purchaseAmount,
    discountsByPercent: PERCENTS.map((percent) => discountCents(sale.purchaseAmount, percent)),
    idempotencyKey,
  });
  if (registered) return registered;

  if (!(await db.users.findProfile(user.id))) throw new ApiError('not_signed_in');
  if (idempotencyKey && (await findEarlierWrite(db, idempotencyKey))) {
    return orNotFound(await db.businessVouchers.find(id, business));
  }
  await lookUpVoucher(context, sale.code, id);
  // Good now and not a moment ago: its expiry was moved in between.
  throw new ApiError('voucher_expired');
}
