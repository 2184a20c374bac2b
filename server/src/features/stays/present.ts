import { can, type Stay } from '@ospiva/contract';

import type { StayRecord } from './records';
import { statusAt } from './status';
import type { UserContext } from '../../context';
import { endOfDay, startOfDay } from '../../zones';
import { presentBusinessLabel } from '../businesses/present';
import { presentCustomer, presentMember } from '../profile/present';

export function presentStay(context: UserContext, stay: StayRecord): Stay {
  const { arrival, departure, timeZone, accommodation, creator } = stay;
  return {
    id: stay.id,
    customerId: stay.customer.id,
    accommodationId: accommodation.id,
    arrival,
    departure,
    startsAt: startOfDay(arrival, timeZone).toISOString(),
    endsAt: endOfDay(departure, timeZone).toISOString(),
    status: statusAt(stay, context.now),
    createdBy: creator.id,
    checkedInBy: can(context.user, 'viewHistory') ? presentMember(creator, accommodation) : null,
    createdAt: stay.createdAt,
    hasVouchers: stay.hasVouchers,
    customer: presentCustomer(stay.customer),
    accommodation: presentBusinessLabel(context, accommodation),
  };
}
