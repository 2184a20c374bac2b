import { voucherStatus, type InputOf } from '@ospiva/contract';
import { v7 as newId } from 'uuid';

import { entitlementAt } from './entitlement';
import type { OwnVoucherRecord } from './records';
import { endVoucher } from './service';
import type { UserContext } from '../../context';
import { ApiError, orNotFound, unwrap } from '../../errors';
import { newCode } from '../../secrets';
import { dayIn, earliestToday, endOfDay } from '../../zones';
import { writeOnce } from '../idempotency/service';
import { lockCaller } from '../profile/service';
import type { Stores } from '../queries';

/** Ends the customer's active voucher, unless it is still good and they did not name it. */
async function endPreviousVoucher(
  stores: Stores,
  { user, now }: UserContext,
  namedId?: string | null,
): Promise<void> {
  const [previous] = await stores.vouchers.lockActive('customer', user.id);
  if (!previous) return;
  if (previous.id !== namedId && voucherStatus(previous, now) === 'active') {
    const { id: voucherId, merchant } = orNotFound(
      await stores.vouchers.find(previous.id, user.id),
    );
    throw new ApiError('another_voucher_active', { merchant: merchant.name, voucherId });
  }
  await endVoucher(stores, previous, now);
}

export function activateVoucher(
  context: UserContext,
  request: InputOf<'activateVoucher'>['body'],
): Promise<OwnVoucherRecord> {
  const { user, now } = context;
  const { merchantId, replacesVoucherId, discountPercent: shownPercent = 0 } = request;
  const id = newId();
  return writeOnce(context, {
    recordId: id,
    read: (stores, voucherId) => stores.vouchers.find(voucherId, user.id),
    async write(stores) {
      await lockCaller(stores, context);
      const { merchant, stays, agreements } = orNotFound(
        await stores.activation.lockParties(user.id, merchantId, earliestToday(now)),
      );

      const { discountPercent, conditions } = merchant;
      // An accommodation has no discount.
      if (discountPercent === null) throw new ApiError('not_found');
      const { stay, agreementId } = unwrap(entitlementAt(merchant, stays, agreements, now));
      if (discountPercent < shownPercent) {
        throw new ApiError('discount_reduced', { discountPercent });
      }
      if (replacesVoucherId) orNotFound(await stores.vouchers.find(replacesVoucherId, user.id));

      const voucher = {
        id,
        code: newCode('voucher'),
        customerId: user.id,
        merchantId,
        accommodationId: stay.accommodationId,
        stayId: stay.id,
        agreementId,
        discountPercent,
        conditions,
        createdAt: now,
        createdOn: dayIn(now, merchant.timeZone),
        expiresAt: endOfDay(stay.departure, stay.timeZone),
        expiresOn: stay.departure,
      };
      const activated = await stores.activation.insert(voucher);
      if (activated) return activated;
      await endPreviousVoucher(stores, context, replacesVoucherId);
      return stores.activation.insert(voucher);
    },
  });
}
