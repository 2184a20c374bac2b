import { z } from 'zod';

import { STAY_STATUSES } from '../vocabulary';
import { businessLabel } from './business';
import { customerLabel, memberLabel } from './user';
import { day, id, instant } from './values';

export const stay = z
  .object({
    id,
    customerId: id,
    accommodationId: id,
    arrival: day,
    departure: day,
    startsAt: instant.describe('The first instant of the arrival day, at the accommodation'),
    endsAt: instant.describe('The last instant of the departure day'),
    status: z.enum(STAY_STATUSES),
    createdBy: id,
    checkedInBy: memberLabel.nullable().describe("For the accommodation's owner only"),
    createdAt: instant,
    hasVouchers: z.boolean(),
    customer: customerLabel,
    accommodation: businessLabel,
  })
  .meta({ id: 'Stay' });
export type Stay = z.infer<typeof stay>;
