import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { space, tones, type Tone } from '@/constants/theme';

import { Card } from './card';
import { Icon, IconPlate } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

interface Stat {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string | number;
  onPress?(): void;
}

export function StatTiles({ stats }: { stats: Stat[] }): ReactNode {
  const isLong = stats.some(({ value }) => String(value).length > 7);
  return (
    <Row style={styles.row}>
      {stats.map(({ icon, tone, label, value, onPress }) => (
        <Card
          key={label}
          onPress={onPress}
          style={[styles.tile, { backgroundColor: tones[tone].tint }]}
        >
          <Row style={styles.top}>
            <IconPlate name={icon} tone={tone} shape="pebble" />
            {onPress && <Icon name="forward" size={18} />}
          </Row>
          <Column>
            <Text variant={isLong ? 'heading' : 'display'} maxFontSizeMultiplier={1.2}>
              {value}
            </Text>
            <Text variant="detail" ink="neutral">
              {label}
            </Text>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flex: 1, gap: space.sm, padding: 14, borderWidth: 0, boxShadow: 'none' },
  top: { justifyContent: 'space-between' },
});
