import type { BusinessVoucher } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroFigure } from '@/components/ui';
import { useFormat } from '@/i18n/format';

export function AmountDue({ voucher }: { voucher: BusinessVoucher }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (amount: string | null): string =>
    amount ? format.money(amount, voucher.currency) : '—';
  return (
    <HeroFigure
      tone={voucher.status === 'registered' ? 'success' : 'primary'}
      label={t('bill.toPay')}
      figure={money(voucher.amountToPay)}
      note={`${t('bill.discount', { percent: voucher.discountPercent })}: ${money(voucher.discountAmount)}`}
    />
  );
}
