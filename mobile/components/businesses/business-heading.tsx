import type { BusinessSummary } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Column, Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';

interface Props {
  business: Omit<BusinessSummary, 'closed'> & { closed?: boolean };
  /** Badges or a line of text, under the name. */
  children?: ReactNode;
}

/** How a business appears on any card: logo, name, kind, city and discount. */
export function BusinessHeading({ business, children }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { city, logoUrl, discountPercent, closed = false } = business;
  const name = format.name({ ...business, closed });
  return (
    <Row>
      <Avatar name={name} logoUrl={logoUrl} size={56} />
      <Column fill gap="xs">
        <Column>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          {!closed && (
            <Text variant="detail" ink="neutral" numberOfLines={1}>
              {`${format.kind(business)} · ${city}`}
            </Text>
          )}
        </Column>
        {children}
      </Column>
      {discountPercent !== null && (
        <Text variant="heading" ink="primary">
          {t('common.minusPercent', { percent: discountPercent })}
        </Text>
      )}
    </Row>
  );
}
