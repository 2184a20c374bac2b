import { z } from 'zod';

import { byId, type RouteGroup } from './route';
import * as field from '../inputs/fields';
import { customerHistory, linkedCustomer } from '../records/customer';
import { pageOf } from '../records/values';

export const customerRoutes = {
  listCustomers: {
    summary: 'Customers linked by a stay (host) or a voucher (merchant), latest first',
    method: 'get',
    path: '/customers',
    access: 'viewCustomers',
    query: z.object({
      q: field.search.optional().describe('Words to find in the name or phone number'),
      presence: z
        .enum(['inHouse', 'arriving'])
        .optional()
        .describe('For a host: only guests whose stay is active, or starts today'),
      ...field.paging,
    }),
    reply: pageOf(linkedCustomer),
  },
  getCustomer: {
    summary: "One customer's stays and vouchers with this business",
    method: 'get',
    path: '/customers/:id',
    access: 'viewCustomers',
    params: byId,
    query: z.object(field.paging),
    reply: customerHistory,
  },
} as const satisfies RouteGroup;
