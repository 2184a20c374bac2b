import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { colors, radii } from '@/constants/theme';

const STEPS = [1, 2, 3];

/** How far a check-in has come. */
export function Steps({ number, name }: { number: number; name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row gap="xs">
        {STEPS.map((step) => (
          <View key={step} style={[styles.step, step <= number && styles.reached]} />
        ))}
      </Row>
      <Text variant="caption" ink="neutral">
        {t('checkIn.step', { number, total: STEPS.length, name })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
});
