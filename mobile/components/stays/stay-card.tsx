import { daysBetween, type Stay, type StayStatus } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Card, Column, Row, Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

import { MadeBy } from './made-by';

const TONES: Record<StayStatus, Tone> = {
  upcoming: 'primary',
  active: 'success',
  ended: 'neutral',
  voided: 'danger',
};

interface Props {
  stay: Stay;
  /** Names the accommodation, as a guest needs and its host does not. */
  named?: boolean;
  children?: ReactNode;
}

export function StayCard({ stay, named, children }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const name = format.name(stay.accommodation);
  return (
    <Card tone={TONES[stay.status]}>
      <Row>
        {named && <Avatar {...stay.accommodation} name={name} size={56} />}
        <Column fill gap="xs">
          {named && (
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
          )}
          <Text variant={named ? 'detail' : 'strong'}>{format.days(stay)}</Text>
          <Row gap="sm" wrap>
            <Badge tone={TONES[stay.status]} label={t(`stay.status.${stay.status}`)} />
            <Text variant="caption" ink="neutral">
              {t('stay.nights', { count: daysBetween(stay.arrival, stay.departure) })}
            </Text>
          </Row>
        </Column>
      </Row>
      <MadeBy label={t('stay.checkedInBy')} author={stay.checkedInBy} />
      {children}
    </Card>
  );
}
