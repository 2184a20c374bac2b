import { z } from 'zod';

import { byId, type RouteGroup } from './route';
import * as field from '../inputs/fields';
import { pageOf } from '../records/values';
import { businessVoucher, ownVoucher } from '../records/voucher';

export const voucherRoutes = {
  listVouchers: {
    summary: "The customer's vouchers, newest first",
    method: 'get',
    path: '/vouchers',
    access: 'useVouchers',
    query: z.object(field.paging),
    reply: pageOf(ownVoucher),
  },
  getVoucher: {
    summary: "One of the customer's vouchers",
    method: 'get',
    path: '/vouchers/:id',
    access: 'useVouchers',
    params: byId,
    reply: ownVoucher,
  },
  activateVoucher: {
    summary: 'Activate a voucher, cancelling the named one in the same transaction',
    method: 'post',
    path: '/vouchers',
    access: 'useVouchers',
    body: z.object({
      merchantId: field.id,
      replacesVoucherId: field.id.nullish(),
      discountPercent: field.discountPercent
        .optional()
        .describe('The discount that the customer saw; a lower one stops the activation'),
    }),
    reply: ownVoucher,
    creates: true,
  },
  cancelVoucher: {
    summary: 'Cancel an active voucher',
    method: 'post',
    path: '/vouchers/:id/cancel',
    access: 'useVouchers',
    params: byId,
    reply: ownVoucher,
  },
  lookUpVoucher: {
    summary: 'Find a voucher that can be registered, without using it',
    method: 'post',
    path: '/vouchers/lookup',
    access: 'registerSales',
    body: z.object({ code: z.string() }),
    reply: businessVoucher,
  },
  registerVoucher: {
    summary: 'Register a voucher against the bill before the discount',
    method: 'post',
    path: '/vouchers/:id/register',
    access: 'registerSales',
    params: byId,
    body: z.object({ code: z.string(), purchaseAmount: field.purchaseAmount }),
    reply: businessVoucher,
  },
  correctAmount: {
    summary: "Correct a registered voucher's bill, within 15 minutes",
    method: 'patch',
    path: '/vouchers/:id',
    access: 'registerSales',
    params: byId,
    body: z.object({ purchaseAmount: field.purchaseAmount }),
    reply: businessVoucher,
  },
  listSales: {
    summary: 'The vouchers registered today, latest first; for staff, their own',
    method: 'get',
    path: '/sales',
    access: 'registerSales',
    query: z.object(field.paging),
    reply: pageOf(businessVoucher),
  },
  getSale: {
    summary: 'One registered voucher; for staff, one of their own of today',
    method: 'get',
    path: '/sales/:id',
    access: 'registerSales',
    params: byId,
    reply: businessVoucher,
  },
} as const satisfies RouteGroup;
