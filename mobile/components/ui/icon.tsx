import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { icons, type IconName } from '@/constants/icons';
import { colors, radii, solidColor, tones, type Tone } from '@/constants/theme';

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

/** An icon on a tinted square or disc, or on a solid pebble. */
export function IconPlate({
  name,
  size = 40,
  tone = 'primary',
  shape = 'square',
}: IconPlateProps): ReactNode {
  const solid = shape === 'pebble';
  const backgroundColor = solid ? solidColor(tone) : tones[tone].tint;
  const onSolid = backgroundColor === colors.sun ? 'plain' : 'inverse';
  return (
    <View style={[styles.plate, styles[shape], { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.52)} ink={solid ? onSolid : tone} />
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
