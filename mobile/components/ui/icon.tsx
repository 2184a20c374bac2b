import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { icons, type IconName } from '@/constants/icons';
import { colors, radii, tones, type Tone } from '@/constants/theme';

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

function plateColors(tone: Tone, solid: boolean): { backgroundColor: string; ink: Ink } {
  if (!solid) return { backgroundColor: tones[tone].tint, ink: tone };
  // An amber dark enough to carry white looks brown.
  if (tone === 'warning') return { backgroundColor: colors.sun, ink: 'plain' };
  return { backgroundColor: tones[tone].ink, ink: 'inverse' };
}

/** An icon on a tinted square or disc, or on a solid pebble. */
export function IconPlate({
  name,
  size = 40,
  tone = 'primary',
  shape = 'square',
}: IconPlateProps): ReactNode {
  const { backgroundColor, ink } = plateColors(tone, shape === 'pebble');
  return (
    <View style={[styles.plate, styles[shape], { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.52)} ink={ink} />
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
