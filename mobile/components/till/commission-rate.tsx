import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useFormat } from '@/i18n/format';

export function CommissionRate({ rate, currency }: { rate: string; currency: string }): ReactNode {
  const { t } = useTranslation();
  const title = t('commission.rate', { rate: useFormat().money(rate, currency) });
  return <Notice tone="primary" icon="wallet" title={title} detail={t('commission.explanation')} />;
}
