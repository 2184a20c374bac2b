import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones, type Tone } from '@/constants/theme';

import { Column } from './layout';
import { Text } from './text';

interface Props {
  /** The progress in words, such as "12 of 20 sent". */
  label: string;
  value: number;
  total: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, total, tone = 'primary' }: Props): ReactNode {
  const percent = total > 0 ? Math.min(100, Math.round((100 * value) / total)) : 0;
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="sm"
    >
      <Text variant="label">{label}</Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%`, backgroundColor: tones[tone].ink }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.round, backgroundColor: colors.border },
  done: { flex: 1, borderRadius: radii.round },
});
