import { z } from 'zod';

import { stay } from './stay';
import { customerLabel } from './user';
import { day } from './values';
import { businessVoucher } from './voucher';

/** A customer as one business knows them. Every figure counts that business's records only. */
export const linkedCustomer = customerLabel
  .extend({
    lastDate: day.describe('The latest departure for a host; the latest voucher for a merchant'),
    voucherCount: z.number(),
  })
  .meta({ id: 'LinkedCustomer' });
export type LinkedCustomer = z.infer<typeof linkedCustomer>;

export const customerHistory = linkedCustomer
  .extend({
    phone: z.string().nullable(),
    stays: z.array(stay).describe('Latest first; empty for a merchant'),
    vouchers: z.array(businessVoucher).describe('Newest first'),
    nextCursor: z.string().nullable().describe('Fetches older vouchers'),
  })
  .meta({ id: 'CustomerHistory' });
export type CustomerHistory = z.infer<typeof customerHistory>;
