import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space, tones } from '@/constants/theme';
import { haptic } from '@/services/haptics';

import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  checked: boolean;
  disabled?: boolean;
  /** A label, or a row's whole content. */
  children: ReactNode;
  onPress(): void;
}

/** A row that is ticked by a tap anywhere on it. */
export function CheckRow({ checked, disabled, children, onPress }: Props): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => {
        haptic('select');
        onPress();
      }}
      style={[styles.row, checked && styles.checkedRow]}
    >
      <View style={[styles.box, checked && styles.checkedBox, disabled && styles.disabled]}>
        {checked && <Icon name="tick" size={18} ink="inverse" />}
      </View>
      <Column fill>
        {typeof children === 'string' ? <Text variant="label">{children}</Text> : children}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  checkedRow: { borderColor: colors.primary, backgroundColor: tones.primary.tint },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    borderWidth: 1.5,
    borderColor: colors.textSoft,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.35 },
});
