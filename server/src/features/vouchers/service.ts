import {
  INACTIVE_VOUCHER_ERRORS,
  voucherStatus,
  type InputOf,
  type ErrorInfo,
} from '@ospiva/contract';
import { v7 as newId } from 'uuid';

import { entitlementAt } from './entitlement';
import type { OwnVoucherRecord, VoucherRecord } from './records';
import type { UserContext } from '../../context';
import type { Stores } from '../../db/database';
import { ApiError, orNotFound, throwIfError, unwrap } from '../../errors';
import { newCode } from '../../secrets';
import { dayIn, earliestToday, endOfDay } from '../../zones';
import { writeOnce } from '../idempotency/service';
import { presentInstant } from '../present';
import { lockCaller } from '../profile/service';
import { withStatus } from '../stays/status';

/** Why a voucher can no longer be registered or cancelled, if it cannot. */
export function validateVoucherActive(voucher: VoucherRecord, now: Date): ErrorInfo | null {
  const status = voucherStatus(voucher, now);
  if (status === 'active') return null;
  const { registeredAt, registeredLocal } = voucher;
  return {
    code: INACTIVE_VOUCHER_ERRORS[status],
    details:
      registeredAt && registeredLocal
        ? { registeredAt: presentInstant(registeredAt), registeredLocal }
        : undefined,
  };
}

/** Frees the customer's one place for a voucher, unless a good one that they did not name is in it. */
async function makeRoom(
  stores: Stores,
  { user, now }: UserContext,
  held: OwnVoucherRecord | null,
  replacesId?: string | null,
): Promise<void> {
  if (replacesId && replacesId !== held?.id)
    orNotFound(await stores.vouchers.find(replacesId, user.id));
  if (!held) return;
  if (held.id !== replacesId && voucherStatus(held, now) === 'active') {
    throw new ApiError('another_voucher_active', {
      merchant: held.merchant.name,
      voucherId: held.id,
    });
  }
  await stores.vouchers.closeActive('customer', user.id, now);
}

export function activateVoucher(
  context: UserContext,
  { merchantId, replacesVoucherId }: InputOf<'activateVoucher'>['body'],
): Promise<OwnVoucherRecord> {
  const { user, now } = context;
  const id = newId();
  return writeOnce(context, {
    recordId: id,
    read: (stores, voucherId) => stores.vouchers.find(voucherId, user.id),
    async write(stores) {
      await lockCaller(stores, context);
      const facts = await stores.vouchers.holdFacts(user.id, merchantId, earliestToday(now));
      const { merchant } = facts;
      // Only a merchant that has not closed has a discount.
      if (!merchant?.discountPercent) throw new ApiError('not_found');
      const stays = facts.stays.map((stay) => withStatus(stay, now));
      const { stay, agreementId } = unwrap(entitlementAt(merchant, stays, facts.agreements));

      await makeRoom(stores, context, facts.held, replacesVoucherId);
      return stores.vouchers.insert({
        id,
        code: newCode('voucher'),
        customerId: user.id,
        merchantId,
        accommodationId: stay.accommodationId,
        stayId: stay.id,
        agreementId,
        discountPercent: merchant.discountPercent,
        createdAt: now,
        createdOn: dayIn(now, merchant.timeZone),
        expiresAt: endOfDay(stay.departure, stay.timeZone),
        expiresOn: stay.departure,
      });
    },
  });
}

export function cancelVoucher(context: UserContext, id: string): Promise<OwnVoucherRecord> {
  const { user, now } = context;
  return writeOnce(context, {
    recordId: id,
    read: ({ vouchers }) => vouchers.find(id, user.id),
    write: async ({ vouchers }) =>
      (await vouchers.cancel(id, user.id, now)) ??
      throwIfError(validateVoucherActive(orNotFound(await vouchers.find(id, user.id)), now)),
  });
}
