import type { Day } from '@ospiva/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Column, CoverCard, DiscountTag, Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import type { ListingFace } from '@/utils/directory-rows';
import type { Located } from '@/utils/distance';

import { BusinessName } from './business-name';

export function ClosedBadge({ until }: { until: Day }): ReactNode {
  const { t } = useTranslation();
  const day = useFormat().shortDay(until);
  return <Badge tone="warning" icon="closed" label={t('business.closedUntil', { day })} />;
}

interface Props extends Pick<ComponentProps<typeof CoverCard>, 'layout' | 'style' | 'onPress'> {
  listing: Located<ListingFace>;
  children?: ReactNode;
}

/** A business as guests see it in the directory and on Home. */
export function ListingCard({ listing, children, ...card }: Props): ReactNode {
  const format = useFormat();
  const { name, city, discountPercent, canActivate, verified, closedUntil, metres } = listing;
  const distance = metres !== undefined && format.distance(metres).replace(' ', '\u00a0');
  const tag = discountPercent !== null && (
    <DiscountTag percent={discountPercent} unavailable={!canActivate || closedUntil !== null} />
  );
  return (
    <CoverCard business={listing} tag={tag} {...card}>
      <Column>
        <BusinessName name={name} verified={verified} />
        <Text variant="detail" ink="neutral" numberOfLines={2}>
          {[format.kind(listing), city, distance].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {closedUntil && (
        <Row>
          <ClosedBadge until={closedUntil} />
        </Row>
      )}
      {children}
    </CoverCard>
  );
}
