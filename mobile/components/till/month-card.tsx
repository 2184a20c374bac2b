import type { CommissionMonth } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardFoot, Column, FactRow, Icon, Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';

interface Props {
  month: CommissionMonth;
  currency: string;
  onPress(): void;
}

export function MonthCard({ month: { month, total, lines }, currency, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card onPress={onPress}>
      <Row gap="sm">
        <Column fill>
          <Text variant="strong">{format.month(month)}</Text>
          <Text variant="caption" ink="neutral">
            {t('commission.settledOutside')}
          </Text>
        </Column>
        <Text variant="heading" ink="primary">
          {format.money(total, currency)}
        </Text>
        <Icon name="forward" size={18} />
      </Row>
      <CardFoot>
        {lines.map((line) => (
          <FactRow
            key={line.rate}
            label={t('commission.line', {
              count: line.voucherCount,
              rate: format.money(line.rate, currency),
            })}
            value={format.money(line.total, currency)}
          />
        ))}
      </CardFoot>
    </Card>
  );
}
