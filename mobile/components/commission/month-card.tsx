import type { CommissionMonth, MonthStatus } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, CardFoot, Column, FactRow, Icon, Row, Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

const TONES: Record<MonthStatus, Tone> = { open: 'primary', partPaid: 'warning', paid: 'success' };

interface Props {
  month: CommissionMonth;
  currency: string;
  title: string;
  onPress?(): void;
}

export function MonthCard({ month, currency, title, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (amount: string): string => format.money(amount, currency);
  const tone = TONES[month.status];
  return (
    <Card tone={tone} onPress={onPress}>
      <Column gap="xs">
        <Row gap="sm">
          <Column fill>
            <Text variant="strong">{title}</Text>
          </Column>
          <Text variant="heading">{money(month.total)}</Text>
          {onPress && <Icon name="forward" size={18} />}
        </Row>
        <Row gap="sm" wrap>
          <Badge tone={tone} label={t(`commission.status.${month.status}`)} />
          <Text variant="caption" ink="neutral">
            {t('commission.settledOutside')}
          </Text>
        </Row>
      </Column>
      <CardFoot>
        <FactRow label={t('commission.sales')} value={money(month.sales)} />
        <FactRow label={t('commission.discounts')} value={money(month.discounts)} />
        {month.lines.map(({ voucherCount: count, rate, total }) => (
          <FactRow
            key={rate}
            label={t('commission.line', { count, rate: money(rate) })}
            value={money(total)}
          />
        ))}
        {month.status === 'partPaid' && (
          <FactRow label={t('commission.leftToPay')} value={money(month.open)} ink={tone} />
        )}
      </CardFoot>
    </Card>
  );
}
