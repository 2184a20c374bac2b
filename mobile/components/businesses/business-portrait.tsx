import type { Business } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconLine, Portrait } from '@/components/ui';

/** The top of a business's own page. */
export function BusinessPortrait({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const { name, logoUrl, category, address, city } = business;
  return (
    <Portrait name={name} logoUrl={logoUrl}>
      <Badge
        tone="primary"
        label={category ? t(`categories.${category}`) : t('roles.accommodation.name')}
      />
      <IconLine icon="place">{`${address}, ${city}`}</IconLine>
    </Portrait>
  );
}
