import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, paints, space } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

import { Card } from './card';
import { Column, Row } from './layout';
import { Text } from './text';

const MONTHS = 12;
const TALLEST_BAR = 104;
/** A month with nothing keeps a sliver, so that it is seen to be empty and not missing. */
const EMPTY_BAR = 3;

interface MonthValue {
  /** `YYYY-MM`. */
  month: string;
  value: number;
}

interface Props {
  title: string;
  /** In any order. A month that is left out counts as zero. */
  values: MonthValue[];
  /** The last month shown, which is picked out. */
  through: string;
  formatValue(value: number): string;
}

function monthsBefore(month: string, count: number): string {
  return dayjs(`${month}-01`).subtract(count, 'month').format('YYYY-MM');
}

/** Twelve months as bars. A screen reader reads each as its month and value. */
export function BarChart({ title, values, through, formatValue }: Props): ReactNode {
  const format = useFormat();
  const bars = Array.from({ length: MONTHS }, (_, index): MonthValue => {
    const month = monthsBefore(through, MONTHS - 1 - index);
    return { month, value: values.find((entry) => entry.month === month)?.value ?? 0 };
  });
  const highest = Math.max(...bars.map(({ value }) => value));

  return (
    <Card>
      <Column>
        <Text variant="strong" role="heading">
          {title}
        </Text>
        <Text variant="caption" ink="neutral">
          {`${format.month(monthsBefore(through, MONTHS - 1))} – ${format.month(through)}`}
        </Text>
      </Column>
      <Column>
        {highest > 0 && (
          <Text aria-hidden variant="caption" ink="neutral" style={styles.scale}>
            {formatValue(highest)}
          </Text>
        )}
        <Row gap="xs" style={styles.bars}>
          {bars.map(({ month, value }) => (
            <Column
              key={month}
              accessible
              role="img"
              aria-label={`${format.month(month)}: ${formatValue(value)}`}
              fill
              gap="xs"
            >
              <View
                style={[
                  styles.bar,
                  value > 0 && {
                    height: EMPTY_BAR + ((TALLEST_BAR - EMPTY_BAR) * value) / highest,
                    backgroundColor: month === through ? paints.coral : colors.primary,
                  },
                ]}
              />
              <Text
                variant="caption"
                ink={month === through ? 'plain' : 'neutral'}
                centered
                maxFontSizeMultiplier={1.4}
              >
                {format.month(month).charAt(0)}
              </Text>
            </Column>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  scale: { paddingBottom: space.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
  bars: { alignItems: 'flex-end' },
  bar: {
    height: EMPTY_BAR,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.border,
  },
});
