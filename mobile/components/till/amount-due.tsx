import type { BusinessVoucher } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroFigure } from '@/components/ui';
import { useFormat } from '@/i18n/format';

/** What to pay. It is green only on the server's word. */
export function AmountDue({
  voucher,
  confirmed,
}: {
  voucher: BusinessVoucher;
  confirmed?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (amount: string | null): string =>
    amount ? format.money(amount, voucher.currency) : '—';
  return (
    <HeroFigure
      tone={confirmed ? 'success' : 'primary'}
      label={t('bill.toPay')}
      figure={money(voucher.amountToPay)}
      note={`${t('bill.discount', { percent: voucher.discountPercent })}: ${money(voucher.discountAmount)}`}
    />
  );
}
