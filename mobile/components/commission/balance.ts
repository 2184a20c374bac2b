import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/format';

interface Balance {
  balance: string;
  /** This month's commission, paid or not. */
  thisMonth: string;
  currency: string;
}

/** A balance in words, alike on Home and on Commission. */
export function useBalanceText({
  balance,
  thisMonth,
  currency,
}: Balance): Record<'label' | 'figure' | 'note', string> {
  const { t } = useTranslation();
  const format = useFormat();
  const owed = Number(balance);
  const figure = format.money(balance.replace('-', ''), currency);
  if (owed < 0) return { label: t('commission.inCredit'), figure, note: t('commission.creditUse') };

  const label = t('commission.owed');
  if (owed === 0) return { label, figure, note: t('commission.nothingToPay') };
  if (Number(thisMonth) === 0) return { label, figure, note: t('commission.allDue') };
  // Payments cover this month last.
  const amount = format.money(owed < Number(thisMonth) ? balance : thisMonth, currency);
  return { label, figure, note: t('commission.thisMonthPart', { amount }) };
}
