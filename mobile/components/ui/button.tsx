import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { colors, radii, sizes, space, tones, type Tone } from '@/constants/theme';
import { haptic } from '@/services/haptics';

import { Icon } from './icon';
import { inkColor, Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: 'solid' | 'outline' | 'text';
  tone?: Tone;
  /** As low as a target may be, and only as wide as its label. */
  compact?: boolean;
  /** Shows progress and ignores presses, with no change of shape. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'solid',
  tone = 'primary',
  compact,
  busy,
  disabled,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const ink = disabled ? 'neutral' : variant === 'solid' ? 'inverse' : tone;
  const color = disabled ? colors.border : tones[tone].ink;
  const skin = {
    solid: { backgroundColor: color, borderColor: color },
    outline: {
      backgroundColor: colors.page,
      borderColor: tone === 'neutral' ? colors.fieldBorder : color,
    },
    text: styles.bare,
  }[variant];
  const cap = [styles.segment, skin, { width: compact ? sizes.target - space.xs : sizes.control }];
  const hasEndCap = variant === 'solid' && !compact;
  const hasStartCap = hasEndCap || (icon !== undefined && variant !== 'text');
  const sign = busy ? (
    <ActivityIndicator aria-hidden color={inkColor(ink)} />
  ) : (
    icon && <Icon name={icon} ink={ink} />
  );

  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => {
        haptic(compact ? 'select' : 'press');
        onPress();
      }}
      style={[styles.button, !compact && variant !== 'text' && styles.tall, style]}
      {...props}
    >
      {hasStartCap && <View style={[cap, styles.start, styles.joined]}>{sign}</View>}
      <View
        style={[
          styles.segment,
          styles.middle,
          skin,
          !hasStartCap && styles.start,
          hasEndCap ? styles.joined : styles.end,
        ]}
      >
        {!hasStartCap && sign}
        <Text variant={compact ? 'label' : 'button'} ink={ink} centered>
          {label}
        </Text>
      </View>
      {hasEndCap && <View style={[cap, styles.end]} />}
    </Touchable>
  );
}

interface ChipProps extends Pick<ButtonProps, 'label' | 'icon' | 'busy' | 'style' | 'onPress'> {
  selected: boolean;
  role?: 'radio' | 'checkbox';
}

/** A choice or a filter. It fills when selected, and its icon becomes a tick. */
export function Chip({ selected, icon, role = 'checkbox', ...props }: ChipProps): ReactNode {
  return (
    <Button
      compact
      role={role}
      aria-checked={selected}
      variant={selected ? 'solid' : 'outline'}
      tone={selected ? 'primary' : 'neutral'}
      icon={icon && (selected ? 'done' : icon)}
      {...props}
    />
  );
}

export function IconButton({
  icon,
  style,
  ...props
}: TouchableProps & { icon: IconName; label: string }): ReactNode {
  return (
    <Touchable style={[styles.round, style]} {...props}>
      <Icon name={icon} ink="plain" />
    </Touchable>
  );
}

const OUTLINE = 1.5;
const END_RADIUS = sizes.control / 2;

const styles = StyleSheet.create({
  button: { flexDirection: 'row', maxWidth: '100%' },
  tall: { minHeight: sizes.control },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE,
    borderRadius: 7,
  },
  middle: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  start: { borderTopLeftRadius: END_RADIUS, borderBottomLeftRadius: END_RADIUS },
  end: { borderTopRightRadius: END_RADIUS, borderBottomRightRadius: END_RADIUS },
  joined: { marginRight: -OUTLINE },
  bare: { borderWidth: 0 },
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
});
