import type { BusinessSummary } from '@ospiva/contract';
import type { ReactNode } from 'react';

import { Avatar, Column, Row, Text, VerifiedMark } from '@/components/ui';

interface Props {
  business: BusinessSummary;
  children: ReactNode;
}

/** A business in a row that has little room, as beside a checkbox. */
export function PartnerLine({ business, children }: Props): ReactNode {
  return (
    <Row>
      <Avatar {...business} size={44} />
      <Column fill>
        <Row gap="xs">
          <Text variant="label" numberOfLines={2}>
            {business.name}
          </Text>
          {business.verified && <VerifiedMark />}
        </Row>
        {children}
      </Column>
    </Row>
  );
}
