import { z } from 'zod';

import { currency, money, month, pageOf } from './values';

const commissionMonth = z.object({
  month,
  voucherCount: z.number(),
  total: money,
  lines: z
    .array(z.object({ voucherCount: z.number(), rate: money, total: money }))
    .describe('One for each rate charged in the month, lowest first'),
});
export type CommissionMonth = z.infer<typeof commissionMonth>;

export const commission = pageOf(commissionMonth)
  .extend({ currency, commissionPerVoucher: money.describe("Today's rate") })
  .meta({ id: 'Commission' });
