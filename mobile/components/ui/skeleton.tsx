import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, space } from '@/constants/theme';

import { Card } from './card';
import { Column, Row } from './layout';

const LINE_WIDTHS = ['70%', '55%', '80%', '60%'] as const;

/** Cards in outline, while the real ones load. Reanimated stills the pulse under reduced motion. */
export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.35, { duration: 900 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulse]}
    >
      {LINE_WIDTHS.map((width) => (
        <Card key={width}>
          <Row>
            <View style={styles.picture} />
            <Column fill gap="sm">
              <View style={[styles.line, { width }]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  picture: { width: 48, height: 48, borderRadius: radii.field, backgroundColor: colors.border },
  line: { width: '40%', height: 12, borderRadius: radii.badge, backgroundColor: colors.border },
});
