import { daysBetween, type StayDates } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Row, Text } from '@/components/ui';
import { radii, tones } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

const ENDS = ['arrival', 'departure'] as const;

/** A stay's two days, large, joined by its number of nights. */
export function StaySpan({ dates }: { dates: StayDates }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const disc = (end: keyof StayDates): ReactNode => (
    <View aria-hidden style={[styles.disc, styles[end]]}>
      <Text variant="title" ink="inverse" allowFontScaling={false}>
        {Number(dates[end].slice(8))}
      </Text>
    </View>
  );
  return (
    <Card>
      <Row gap="sm" style={styles.band}>
        {disc('arrival')}
        <Text variant="strong" ink="primary" centered>
          {t('stay.nights', { count: daysBetween(dates.arrival, dates.departure) })}
        </Text>
        {disc('departure')}
      </Row>
      <Row style={styles.captions}>
        {ENDS.map((end) => (
          <Column key={end} fill accessible>
            <Text variant="caption" ink="neutral" style={end === 'departure' && styles.right}>
              {t(`stay.${end}`)}
            </Text>
            <Text variant="strong" style={end === 'departure' && styles.right}>
              {format.fullDay(dates[end]).replace(' ', '\n')}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  band: {
    justifyContent: 'space-between',
    borderRadius: radii.round,
    backgroundColor: tones.primary.tint,
  },
  disc: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  arrival: { backgroundColor: tones.primary.ink },
  departure: { backgroundColor: tones.success.ink },
  captions: { alignItems: 'flex-start' },
  right: { textAlign: 'right' },
});
