import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';

/** The discount's conditions, as they stood when the voucher was activated. */
export function Conditions({ voucher }: { voucher: { conditions: string | null } }): ReactNode {
  const { t } = useTranslation();
  if (!voucher.conditions) return null;
  return (
    <Notice
      tone="primary"
      icon="info"
      title={t('voucher.conditions')}
      detail={voucher.conditions}
    />
  );
}
