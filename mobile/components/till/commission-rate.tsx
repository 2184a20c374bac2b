import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useFormat } from '@/i18n/format';

interface Props {
  rate: string;
  currency: string;
  /** The administrator's words, such as "plus VAT". */
  taxNote?: string | null;
}

export function CommissionRate({ rate, currency, taxNote }: Props): ReactNode {
  const { t } = useTranslation();
  const price = t('commission.rate', { rate: useFormat().money(rate, currency) });
  const title = taxNote ? `${price} (${taxNote})` : price;
  return <Notice tone="primary" icon="wallet" title={title} detail={t('commission.explanation')} />;
}
