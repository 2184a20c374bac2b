import {
  departureChangeProblem,
  newStayProblem,
  readCode,
  voidProblem,
  type Day,
  type InputOf,
  type StayStatus,
} from '@ospiva/contract';
import { v7 as newId } from 'uuid';

import type { StayRecord, StaySpan } from './records';
import { withStatus } from './status';
import type { BusinessContext } from '../../context';
import type { Stores } from '../../db/database';
import { accepted, found, refused, refuseIf } from '../../refusal';
import { dayIn, endOfDay } from '../../zones';
import { writeOnce } from '../idempotency/service';

async function refuseOverlap(stores: Stores, span: StaySpan): Promise<void> {
  const overlap = await stores.stays.findOverlap(span);
  if (overlap) throw refused('stay_overlaps', { ...overlap });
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
      if (!business.active) throw refused('business_suspended');
      refuseIf(newStayProblem(dates, dayIn(now, business.timeZone)));
      const code = accepted(readCode(customerCode, 'customer'));
      const customerId = await stores.users.lockByCode(code);
      if (!customerId) throw refused('unknown_customer_code');

      const span = { ...dates, id, customerId, accommodationId: business.id };
      const stay = await stores.stays.insert({ ...span, createdBy: user.id, createdAt: now });
      return stay ?? refuseOverlap(stores, span);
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
      await stores.users.lock(found(await read(stores)).customer.id);
      await stores.businesses.hold(business.id);
      // Read again: an activation, or a change of zone, may have finished during the wait.
      await change(stores, withStatus(found(await read(stores)), now));
    },
  });
}

export function changeDeparture(
  context: BusinessContext,
  id: string,
  departure: Day,
): Promise<StayRecord> {
  const { business, now } = context;
  return changeStay(context, id, async (stores, stay) => {
    const { arrival, customer, timeZone } = stay;
    refuseIf(departureChangeProblem(stay, departure, dayIn(now, timeZone)));
    const parties = { customerId: customer.id, accommodationId: business.id };
    await refuseOverlap(stores, { id, arrival, departure, ...parties });

    const [voucher] = await stores.vouchers.lockActive('customer', customer.id, now);
    if (voucher?.stayId === id) {
      await stores.vouchers.setExpiry(voucher.id, departure, endOfDay(departure, timeZone));
    }
    await stores.stays.update(id, { departure });
  });
}

export function voidStay(context: BusinessContext, id: string): Promise<StayRecord> {
  return changeStay(context, id, async (stores, stay) => {
    refuseIf(voidProblem(stay));
    await stores.stays.update(id, { voided: true });
  });
}
