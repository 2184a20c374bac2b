import { isDeepStrictEqual } from 'node:util';

import type { BillingDetails, BillingRecord } from './records';
import { readTaxNumber } from './tax-number';
import type { BusinessContext } from '../../context';
import { orNotFound, unwrap } from '../../errors';
import { writeOnce } from '../idempotency/service';

export function saveBilling(
  context: BusinessContext,
  form: BillingDetails,
): Promise<BillingRecord> {
  const { id } = context.business;
  const details = { ...form, taxNumber: unwrap(readTaxNumber(form.taxNumber, form.country)) };
  return writeOnce(context, {
    recordId: id,
    async write({ billing, businesses, debtors }) {
      const merchant = orNotFound(await businesses.lockForUpdate(id));
      if (isDeepStrictEqual(await billing.find(id), details)) return;
      await debtors.keepIdentity(merchant, context.now);
      await billing.save(id, details);
    },
    read: ({ billing }) => billing.find(id),
  });
}
