import { z } from 'zod';

import { STAY_STATUSES } from '../vocabulary';
import { businessLabel } from './business';
import { customerLabel } from './user';
import { day, id, instant } from './values';

export const stay = z
  .object({
    id,
    customerId: id,
    accommodationId: id,
    arrival: day,
    departure: day,
    status: z.enum(STAY_STATUSES),
    createdBy: id,
    createdAt: instant,
    hasVouchers: z.boolean(),
    customer: customerLabel,
    accommodation: businessLabel,
  })
  .meta({ id: 'Stay' });
export type Stay = z.infer<typeof stay>;
