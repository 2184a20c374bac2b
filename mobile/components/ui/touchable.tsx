import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { sizes } from '@/constants/theme';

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
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: 0.75 },
});
