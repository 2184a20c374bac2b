import type { AgreementDetail } from '@ospiva/contract';
import type { ReactNode } from 'react';

import { CommissionRate } from '@/components/till/commission-rate';

/** What each voucher costs the merchant. A host is not told. */
export function AgreementRate({ agreement }: { agreement: AgreementDetail }): ReactNode {
  const { commissionPerVoucher: rate, currency, taxNote } = agreement;
  return rate && <CommissionRate rate={rate} currency={currency} taxNote={taxNote} />;
}
