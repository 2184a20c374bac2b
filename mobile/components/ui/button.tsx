import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { colors, radii, sizes, space, tones, type Tone } from '@/constants/theme';
import { haptic } from '@/services/haptics';

import { Icon } from './icon';
import { Perforation } from './perforation';
import { inkColor, Text, type Ink } from './text';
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

function Sign({ icon, ink, busy }: Pick<ButtonProps, 'icon' | 'busy'> & { ink: Ink }): ReactNode {
  if (busy) return <ActivityIndicator aria-hidden color={inkColor(ink)} />;
  return icon && <Icon name={icon} ink={ink} />;
}

/** At its default, the main action: a blue ticket with its icon on a yellow counterfoil. */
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
  const borderColor = tone === 'neutral' ? colors.fieldBorder : color;
  const isTicket = variant === 'solid' && tone === 'primary' && !compact;

  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => {
        haptic(compact ? 'select' : 'press');
        onPress();
      }}
      style={[
        styles.button,
        !compact && variant !== 'text' && styles.tall,
        variant === 'outline' && [styles.outline, { borderColor }],
        style,
      ]}
      {...props}
    >
      <View style={[styles.face, variant === 'solid' && { backgroundColor: color }]}>
        {!isTicket && <Sign icon={icon} ink={ink} busy={busy} />}
        <Text variant={compact ? 'label' : 'button'} ink={ink} centered>
          {label}
        </Text>
      </View>
      {isTicket && (
        <>
          <Perforation />
          <View style={[styles.counterfoil, { backgroundColor: disabled ? color : colors.sun }]}>
            <Sign icon={icon ?? 'next'} ink={disabled ? 'neutral' : 'plain'} busy={busy} />
          </View>
        </>
      )}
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

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: sizes.target / 2,
  },
  tall: { minHeight: sizes.control, borderRadius: radii.button },
  outline: { borderWidth: 1.5, backgroundColor: colors.page },
  face: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
  },
  counterfoil: { width: 60, alignItems: 'center', justifyContent: 'center' },
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
});
