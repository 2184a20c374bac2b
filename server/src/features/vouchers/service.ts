import {
  INACTIVE_VOUCHER_ERRORS,
  voucherStatus,
  type ErrorInfo,
  type Role,
} from '@ospiva/contract';

import type { OwnVoucherRecord, VoucherRecord } from './records';
import type { UserContext } from '../../context';
import { orNotFound, throwIfError } from '../../errors';
import { writeOnce } from '../idempotency/service';
import type { Stores } from '../queries';

/** Why a voucher can no longer be registered or cancelled, if it cannot. */
export function validateVoucherActive(voucher: VoucherRecord, now: Date): ErrorInfo | null {
  const status = voucherStatus(voucher, now);
  if (status === 'active') return null;
  const { id: voucherId, registeredAt, registeredLocal } = voucher;
  return {
    code: INACTIVE_VOUCHER_ERRORS[status],
    details:
      registeredAt && registeredLocal ? { voucherId, registeredAt, registeredLocal } : undefined,
  };
}

/** Cancels a locked voucher that is stored as active, or marks it as expired if it has lapsed. */
export function endVoucher(stores: Stores, voucher: VoucherRecord, now: Date): Promise<void> {
  const isGood = voucherStatus(voucher, now) === 'active';
  return stores.vouchers.setStatus(voucher.id, isGood ? 'cancelled' : 'expired');
}

export async function endActiveVouchers(
  stores: Stores,
  party: Role,
  partyId: string,
  now: Date,
): Promise<void> {
  for (const voucher of await stores.vouchers.lockActive(party, partyId)) {
    await endVoucher(stores, voucher, now);
  }
}

export function cancelVoucher(context: UserContext, id: string): Promise<OwnVoucherRecord> {
  const { user, now } = context;
  return writeOnce(context, {
    recordId: id,
    read: ({ vouchers }) => vouchers.find(id, user.id),
    async write({ vouchers }) {
      await vouchers.lockActive('customer', user.id);
      const voucher = orNotFound(await vouchers.find(id, user.id));
      throwIfError(validateVoucherActive(voucher, now));
      await vouchers.setStatus(id, 'cancelled');
      return { ...voucher, status: 'cancelled' as const };
    },
  });
}
