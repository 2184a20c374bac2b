import type { BusinessVoucher, OwnVoucher } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FactRow } from '@/components/ui';
import { useFormat } from '@/i18n/format';

/** The amounts on a registered voucher, with the commission for the merchant who owes it. */
export function BillFacts({ voucher }: { voucher: OwnVoucher | BusinessVoucher }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (amount: string | null): string => format.money(amount, voucher.currency);
  const commission = 'commissionAmount' in voucher ? voucher.commissionAmount : null;
  return (
    <>
      <FactRow label={t('bill.purchase')} value={money(voucher.purchaseAmount)} />
      <FactRow
        label={t('bill.discount', { percent: voucher.discountPercent })}
        value={money(voucher.discountAmount)}
        ink="success"
      />
      <FactRow label={t('bill.toPay')} value={money(voucher.amountToPay)} ink="primary" />
      {commission && <FactRow label={t('bill.commission')} value={money(commission)} />}
    </>
  );
}
