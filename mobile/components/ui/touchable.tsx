import { useEffect, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { create } from 'zustand';

import { sizes } from '@/constants/theme';

const DOUBLE_TAP_MS = 500;
const SHIELD = 48;

const useLastTap = create<{ tap: { left: number; top: number } | null }>(() => ({ tap: null }));

/**
 * Covers the spot that was just tapped, so that the second half of a double tap cannot act on
 * whatever the first has put there. Each window needs one: the app's, and a modal's.
 */
export function DoubleTapShield(): ReactNode {
  const { tap } = useLastTap();
  useEffect(() => {
    if (!tap) return undefined;
    const timer = setTimeout(() => useLastTap.setState({ tap: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);
  return tap && <View collapsable={false} style={[styles.shield, tap]} />;
}

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** The accessible name, where the text inside does not serve as one. */
  label?: string;
  style?: ViewProps['style'];
  onPress(): void;
}

/** The base of everything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export function Touchable({ label, style, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={(event?: GestureResponderEvent) => {
        const { pageX, pageY } = event?.nativeEvent ?? {};
        // A keyboard or a screen reader presses at no position.
        if (pageX && pageY) useLastTap.setState({ tap: { left: pageX, top: pageY } });
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  shield: { position: 'absolute', width: SHIELD, height: SHIELD, margin: -SHIELD / 2 },
  pressed: { opacity: 0.75 },
});
