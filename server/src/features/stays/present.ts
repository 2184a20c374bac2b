import type { Stay } from '@ospiva/contract';

import type { Context } from '../../context';
import { presentBusiness } from '../businesses/present';
import { presentInstant } from '../present';
import type { StayRecord } from './records';
import { withStatus } from './status';
import { presentCustomer } from '../profile/present';

export function presentStay(context: Context, stay: StayRecord): Stay {
  return {
    ...withStatus(stay, context.now),
    customerId: stay.customer.id,
    accommodationId: stay.accommodation.id,
    createdAt: presentInstant(stay.createdAt),
    customer: presentCustomer(stay.customer),
    accommodation: presentBusiness(context, stay.accommodation),
  };
}
