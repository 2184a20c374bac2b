import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { shadows, space, tones } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { haptic } from '@/services/haptics';

import { Card } from './card';
import { IconPlate } from './icon';
import { Row } from './layout';
import { Text } from './text';

const VISIBLE_MS = 4000;

/** Confirms a success whose screen is closing. Failures are shown in place, never in a toast. */
export function toast(message: string): void {
  haptic('success');
  Toast.show({ text1: message });
}

function SuccessToast({ message }: { message: string }): ReactNode {
  const left = useSharedValue(1);
  const drain = useAnimatedStyle(() => ({ transform: [{ scaleX: left.get() }] }));
  useEffect(() => left.set(withTiming(0, { duration: VISIBLE_MS, easing: Easing.linear })), [left]);
  useAnnouncement(message);
  return (
    <Card tone="success" style={styles.toast}>
      <Row role="status">
        <IconPlate name="done" tone="success" shape="pebble" size={36} />
        <Text variant="label">{message}</Text>
      </Row>
      <Animated.View style={[styles.bar, drain]} />
    </Card>
  );
}

const config: ToastConfig = {
  success: ({ text1 = '', isVisible }) => isVisible && <SuccessToast key={text1} message={text1} />,
};

export function Toasts(): ReactNode {
  const topOffset = useSafeAreaInsets().top + space.xs;
  return (
    <Toast config={config} visibilityTime={VISIBLE_MS} topOffset={topOffset} swipeable={false} />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    pointerEvents: 'none',
    padding: space.md,
    paddingLeft: space.lg,
    backgroundColor: tones.success.tint,
    boxShadow: shadows.high,
  },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: tones.success.ink,
  },
});
