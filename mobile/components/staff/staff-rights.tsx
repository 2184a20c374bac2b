import type { BusinessRole } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconLine, Text } from '@/components/ui';
import { useUser } from '@/store/runtime';

/** Tells an owner what their staff can and cannot do. */
export function StaffRights(): ReactNode {
  const { t } = useTranslation();
  const role = useUser().role as BusinessRole;
  return (
    <Card>
      <Text variant="strong">{t('staff.rights.title')}</Text>
      <IconLine icon="done" ink="success">
        {t(`staff.rights.${role}.can`)}
      </IconLine>
      <IconLine icon="lock">{t(`staff.rights.${role}.cannot`)}</IconLine>
      <IconLine icon="history">{t(`staff.rights.${role}.recorded`)}</IconLine>
    </Card>
  );
}
