import type { BusinessVoucher } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MadeBy } from '@/components/stays/made-by';
import { BillFacts } from '@/components/vouchers/bill-facts';
import { VoucherCard } from '@/components/vouchers/voucher-card';
import { isInDoubt } from '@/store/attempts';
import { useCorrectAmount } from '@/store/till';

import { Correction } from './correction';

interface Props {
  sale: BusinessVoucher;
  party?: BusinessVoucher['customer' | 'accommodation'];
}

/** A voucher as its merchant sees it. Its amounts are withheld while a correction is unconfirmed. */
export function SaleCard({ sale, party = sale.customer }: Props): ReactNode {
  const { t } = useTranslation();
  const inDoubt = isInDoubt(useCorrectAmount(sale.id));
  return (
    <VoucherCard voucher={sale} party={party}>
      {!inDoubt && <BillFacts voucher={sale} />}
      <MadeBy label={t('till.registeredBy')} author={sale.registeredBy} />
      {/* A list recycles its rows. */}
      <Correction key={sale.id} voucher={sale} />
    </VoucherCard>
  );
}
