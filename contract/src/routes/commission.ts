import { z } from 'zod';

import type { RouteGroup } from './route';
import * as field from '../inputs/fields';
import { commission } from '../records/commission';
import { pageOf } from '../records/values';
import { businessVoucher } from '../records/voucher';

export const commissionRoutes = {
  getCommission: {
    summary: 'Commission owed for each month that has registrations, newest first',
    method: 'get',
    path: '/commission',
    access: 'viewCommission',
    query: z.object({ month: field.month.optional() }),
    reply: commission,
  },
  listCommissionVouchers: {
    summary: "The vouchers behind a month's commission, last registered first",
    method: 'get',
    path: '/commission/vouchers',
    access: 'viewCommission',
    query: z.object({ month: field.month, ...field.paging }),
    reply: pageOf(businessVoucher),
  },
} as const satisfies RouteGroup;
