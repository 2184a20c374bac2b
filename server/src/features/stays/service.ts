import {
  addDays,
  can,
  readCode,
  validateNewStay,
  validateStayChange,
  validateVoid,
  type InputOf,
  type StayStatus,
} from '@ospiva/contract';
import { v7 as newId } from 'uuid';

import type { StayPeriod, StayRecord } from './records';
import { statusAt } from './status';
import type { BusinessContext } from '../../context';
import { ApiError, orNotFound, throwIfError, unwrap } from '../../errors';
import { dayIn, endOfDay } from '../../zones';
import { lockActiveBusiness, lockOwnBusiness } from '../businesses/service';
import { visibleCustomers } from '../customers/visibility';
import { writeOnce } from '../idempotency/service';
import type { Stores } from '../queries';

/** Staff find a stay that they could still record, and any stay of a guest whom they may see. */
export async function findStay(
  stores: Stores,
  context: BusinessContext,
  id: string,
): Promise<StayRecord> {
  const stay = orNotFound(await stores.stays.find(id, context.business.id));
  const isHistory = stay.departure < addDays(dayIn(context.now, stay.timeZone), -1);
  if (isHistory && !can(context.user, 'viewHistory')) {
    orNotFound(await stores.customers.find(visibleCustomers(context), stay.customer.id));
  }
  return stay;
}

async function assertNoOverlap(stores: Stores, period: StayPeriod): Promise<void> {
  const other = await stores.stays.findOverlap(period);
  if (!other) return;
  const { id: stayId, arrival, departure, customer } = other;
  throw new ApiError('stay_overlaps', { stayId, guest: customer.name ?? '', arrival, departure });
}

export function checkIn(
  context: BusinessContext,
  { customerCode, arrival, departure }: InputOf<'checkIn'>['body'],
): Promise<StayRecord> {
  const { user, now } = context;
  const id = newId();
  return writeOnce(context, {
    recordId: id,
    read: (stores, stayId) => stores.stays.find(stayId, context.business.id),
    async write(stores) {
      const customer = await stores.users.lockByCode(unwrap(readCode(customerCode, 'customer')));
      const accommodation = await lockActiveBusiness(stores, context);
      const { timeZone } = accommodation;
      throwIfError(validateNewStay({ arrival, departure }, dayIn(now, timeZone)));
      if (!customer) throw new ApiError('unknown_customer_code');

      const stay = {
        id,
        customerId: customer.id,
        accommodationId: accommodation.id,
        arrival,
        departure,
        createdBy: user.id,
        createdAt: now,
      };
      if (!(await stores.stays.insert(stay))) return assertNoOverlap(stores, stay);
      return {
        id,
        arrival,
        departure,
        timeZone,
        voided: false,
        hasVouchers: false,
        createdAt: now.toISOString(),
        accommodation,
        customer: { deleted: false, ...customer },
        creator: { deleted: false, ...user },
      };
    },
  });
}

function changeStay(
  context: BusinessContext,
  id: string,
  change: (stores: Stores, stay: StayRecord & { status: StayStatus }) => Promise<void>,
): Promise<StayRecord> {
  return writeOnce(context, {
    recordId: id,
    read: (stores) => stores.stays.find(id, context.business.id),
    async write(stores) {
      await stores.users.lockForUpdate((await findStay(stores, context, id)).customer.id);
      await lockOwnBusiness(stores, context);
      // Read again: an activation, a deletion or a change of zone may have ended during the wait.
      const stay = await findStay(stores, context, id);
      await change(stores, { ...stay, status: statusAt(stay, context.now) });
    },
  });
}

export function changeStayDates(
  context: BusinessContext,
  id: string,
  changes: InputOf<'changeStayDates'>['body'],
): Promise<StayRecord> {
  const { business, now } = context;
  return changeStay(context, id, async (stores, stay) => {
    const { customer, timeZone } = stay;
    const { arrival = stay.arrival, departure = stay.departure } = changes;
    throwIfError(validateStayChange(stay, { arrival, departure }, dayIn(now, timeZone)));
    const parties = { customerId: customer.id, accommodationId: business.id };
    await assertNoOverlap(stores, { id, arrival, departure, ...parties });

    const [voucher] = await stores.vouchers.lockActive('customer', customer.id);
    if (voucher?.stayId === id) {
      await stores.vouchers.setExpiry(voucher.id, departure, endOfDay(departure, timeZone));
    }
    await stores.stays.update(id, { arrival, departure });
  });
}

export function voidStay(context: BusinessContext, id: string): Promise<StayRecord> {
  return changeStay(context, id, async (stores, stay) => {
    throwIfError(validateVoid(stay));
    await stores.stays.update(id, { voided: true });
  });
}
