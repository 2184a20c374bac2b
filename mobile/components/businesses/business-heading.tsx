import type { BusinessSummary } from '@ospiva/contract';
import type { ReactNode } from 'react';

import { Avatar, Column, DiscountTag, Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';

import { BusinessName } from './business-name';

interface Props {
  business: Omit<BusinessSummary, 'closed'> & { closed?: boolean };
  /** Badges or a line of text, under the name. */
  children?: ReactNode;
}

/** How a business appears on any card: logo, name, kind, city and discount. */
export function BusinessHeading({ business, children }: Props): ReactNode {
  const format = useFormat();
  const { city, verified, discountPercent, closed = false } = business;
  const name = format.name({ ...business, closed });
  return (
    <Row>
      <Avatar {...business} name={name} size={56} />
      <Column fill gap="xs">
        <Column>
          <BusinessName name={name} verified={verified} />
          {!closed && (
            <Text variant="detail" ink="neutral" numberOfLines={1}>
              {`${format.kind(business)} · ${city}`}
            </Text>
          )}
        </Column>
        <Row gap="xs" wrap>
          {discountPercent !== null && <DiscountTag percent={discountPercent} />}
          {children}
        </Row>
      </Column>
    </Row>
  );
}
