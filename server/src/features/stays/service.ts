import {
  validateDepartureChange,
  validateNewStay,
  readCode,
  validateVoid,
  type Day,
  type InputOf,
  type StayStatus,
} from '@ospiva/contract';
import { v7 as newId } from 'uuid';

import type { StayRecord, StaySpan } from './records';
import { withStatus } from './status';
import type { BusinessContext } from '../../context';
import type { Stores } from '../../db/database';
import { ApiError, orNotFound, throwIfError, unwrap } from '../../errors';
import { dayIn, endOfDay } from '../../zones';
import { writeOnce } from '../idempotency/service';

async function assertNoOverlap(stores: Stores, span: StaySpan): Promise<void> {
  const overlap = await stores.stays.findOverlap(span);
  if (overlap) throw new ApiError('stay_overlaps', { ...overlap });
}

export function checkIn(
  context: BusinessContext,
  { customerCode, ...dates }: InputOf<'checkIn'>['body'],
): Promise<StayRecord> {
  const { business, user, now } = context;
  const id = newId();
  return writeOnce(context, {
    recordId: id,
    read: (stores, stayId) => stores.stays.find(stayId, business.id),
    async write(stores) {
      if (!business.active) throw new ApiError('business_suspended');
      throwIfError(validateNewStay(dates, dayIn(now, business.timeZone)));
      const code = unwrap(readCode(customerCode, 'customer'));
      const customerId = await stores.users.lockByCode(code);
      if (!customerId) throw new ApiError('unknown_customer_code');

      const span = { ...dates, id, customerId, accommodationId: business.id };
      const stay = await stores.stays.insert({ ...span, createdBy: user.id, createdAt: now });
      return stay ?? assertNoOverlap(stores, span);
    },
  });
}

function changeStay(
  context: BusinessContext,
  id: string,
  change: (stores: Stores, stay: StayRecord & { status: StayStatus }) => Promise<void>,
): Promise<StayRecord> {
  const { business, now } = context;
  const read = (stores: Stores): Promise<StayRecord | undefined> =>
    stores.stays.find(id, business.id);
  return writeOnce(context, {
    recordId: id,
    read,
    async write(stores) {
      await stores.users.lock(orNotFound(await read(stores)).customer.id);
      await stores.businesses.hold(business.id);
      // Read again: an activation, or a change of zone, may have finished during the wait.
      await change(stores, withStatus(orNotFound(await read(stores)), now));
    },
  });
}

export function changeStayDates(
  context: BusinessContext,
  id: string,
  departure: Day,
): Promise<StayRecord> {
  const { business, now } = context;
  return changeStay(context, id, async (stores, stay) => {
    const { arrival, customer, timeZone } = stay;
    throwIfError(validateDepartureChange(stay, departure, dayIn(now, timeZone)));
    const parties = { customerId: customer.id, accommodationId: business.id };
    await assertNoOverlap(stores, { id, arrival, departure, ...parties });

    const [voucher] = await stores.vouchers.lockActive('customer', customer.id, now);
    if (voucher?.stayId === id) {
      await stores.vouchers.setExpiry(voucher.id, departure, endOfDay(departure, timeZone));
    }
    await stores.stays.update(id, { departure });
  });
}

export function voidStay(context: BusinessContext, id: string): Promise<StayRecord> {
  return changeStay(context, id, async (stores, stay) => {
    throwIfError(validateVoid(stay));
    await stores.stays.update(id, { voided: true });
  });
}
