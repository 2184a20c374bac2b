import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { icons, type IconName } from '@/constants/icons';
import { radii, tones, type Tone } from '@/constants/theme';

import { inkColor, type Ink } from './text';

interface IconProps {
  name: IconName;
  size?: number;
}

/** Decoration only: the control or text beside it carries the name. */
export function Icon({ name, size = 20, ink = 'neutral' }: IconProps & { ink?: Ink }): ReactNode {
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={inkColor(ink)} />
    </View>
  );
}

interface IconPlateProps extends IconProps {
  tone?: Tone;
  shape?: 'square' | 'disc' | 'pebble';
}

/** An icon on a tinted square or disc, or in white on a solid pebble. */
export function IconPlate({
  name,
  size = 40,
  tone = 'primary',
  shape = 'square',
}: IconPlateProps): ReactNode {
  const solid = shape === 'pebble';
  const plate = { width: size, height: size, backgroundColor: tones[tone][solid ? 'ink' : 'tint'] };
  return (
    <View style={[styles.plate, styles[shape], plate]}>
      <Icon name={name} size={Math.round(size * 0.52)} ink={solid ? 'inverse' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignItems: 'center', justifyContent: 'center' },
  square: { borderRadius: radii.field },
  disc: { borderRadius: radii.round },
  pebble: {
    borderTopLeftRadius: 21,
    borderTopRightRadius: 14,
    borderBottomRightRadius: 20,
    borderBottomLeftRadius: 11,
  },
});
