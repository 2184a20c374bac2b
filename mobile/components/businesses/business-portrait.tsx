import type { Business } from '@ospiva/contract';
import type { ReactNode } from 'react';

import { Badge, IconLine, Portrait, Row, VerifiedBadge } from '@/components/ui';
import { useFormat } from '@/i18n/format';

import { ClosedBadge } from './listing-card';

/** The top of a business's own page. */
export function BusinessPortrait({ business }: { business: Business }): ReactNode {
  const format = useFormat();
  return (
    <Portrait {...business}>
      <Row gap="xs" wrap>
        <Badge tone="lagoon" label={format.kind(business)} />
        <VerifiedBadge verified={business.verified} />
        {business.closedUntil && <ClosedBadge until={business.closedUntil} />}
      </Row>
      <IconLine icon="place">{format.address(business)}</IconLine>
    </Portrait>
  );
}
