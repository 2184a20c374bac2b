import { z } from 'zod';

import * as field from '../inputs/fields';
import { commission } from '../records/commission';
import { customerHistory, linkedCustomer } from '../records/customer';
import { pageOf } from '../records/values';
import { businessVoucher } from '../records/voucher';
import { BUSINESS_ROLES } from '../vocabulary';
import { byId, type RouteGroup } from './route';

export const reportRoutes = {
  listCustomers: {
    summary: 'Customers linked by a stay (host) or a voucher (merchant), latest first',
    method: 'get',
    path: '/customers',
    access: BUSINESS_ROLES,
    query: z.object({
      q: field.search.optional().describe('Words to find in the name'),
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
    access: BUSINESS_ROLES,
    params: byId,
    query: z.object(field.paging),
    reply: customerHistory,
  },
  getCommission: {
    summary: 'Commission owed for each month that has registrations, newest first',
    method: 'get',
    path: '/commission',
    access: ['merchant'],
    query: z.object({ month: field.month.optional() }),
    reply: commission,
  },
  listCommissionVouchers: {
    summary: "The vouchers behind a month's commission, last registered first",
    method: 'get',
    path: '/commission/vouchers',
    access: ['merchant'],
    query: z.object({ month: field.month, ...field.paging }),
    reply: pageOf(businessVoucher),
  },
} as const satisfies RouteGroup;
