import { can, discountCents, validateCorrection, type Page } from '@ospiva/contract';

import type { BusinessContext } from '../../context';
import { ApiError, orNotFound, throwIfError } from '../../errors';
import { fetchPage, type PageRequest } from '../../paging';
import { dayIn, monthIn, startOfDay } from '../../zones';
import { lockOwnBusiness } from '../businesses/service';
import { writeOnce } from '../idempotency/service';
import type { Stores } from '../queries';
import { lastRegisteredFirst } from '../vouchers/ordering';
import type { BusinessVoucherRecord } from '../vouchers/records';

function startOfToday({ business: { timeZone }, now }: BusinessContext): Date {
  return startOfDay(dayIn(now, timeZone), timeZone);
}

/** Today's sales: all of them for the owner, and their own for staff. */
export function listSales(
  context: BusinessContext,
  page: PageRequest,
): Promise<Page<BusinessVoucherRecord>> {
  const { db, user, business, now } = context;
  const filter = {
    month: monthIn(now, business.timeZone),
    since: startOfToday(context),
    cashierId: can(user, 'viewHistory') ? undefined : user.id,
  };
  return fetchPage(page, lastRegisteredFirst, (slice) =>
    db.businessVouchers.listSales(business.id, filter, slice),
  );
}

/** Staff find their own sales of today, and one from just before midnight while it can be corrected. */
export async function findSale(
  stores: Stores,
  context: BusinessContext,
  id: string,
): Promise<BusinessVoucherRecord & { registeredAt: string }> {
  const { user, business, now } = context;
  const sale = orNotFound(await stores.businessVouchers.find(id, business));
  const seesAll = can(user, 'viewHistory');
  if (!seesAll && sale.cashier?.id !== user.id) throw new ApiError('not_found');
  if (!sale.registeredAt) throw new ApiError('voucher_not_registered');

  const soldAt = new Date(sale.registeredAt);
  const isRecent = soldAt >= startOfToday(context) || !validateCorrection(soldAt, now);
  if (!seesAll && !isRecent) throw new ApiError('not_found');
  return { ...sale, registeredAt: sale.registeredAt };
}

export function correctAmount(
  context: BusinessContext,
  id: string,
  purchaseCents: number,
): Promise<BusinessVoucherRecord> {
  return writeOnce(context, {
    recordId: id,
    read: (stores) => stores.businessVouchers.find(id, context.business),
    async write(stores) {
      await lockOwnBusiness(stores, context);
      const sale = await findSale(stores, context, id);
      throwIfError(validateCorrection(new Date(sale.registeredAt), context.now));
      const discount = discountCents(purchaseCents, sale.discountPercent);
      await stores.till.correct(id, purchaseCents, discount);
      return { ...sale, purchaseCents, discountCents: discount };
    },
  });
}
