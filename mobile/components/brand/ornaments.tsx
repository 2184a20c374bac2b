import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { colors, paints } from '@/constants/theme';

import { Layers } from './scenes/scene';
import { cloud, oval, repeat, ripple, scallop, type Layer } from './scenes/shapes';

const ODD_STRIPES = repeat(8, 0, 48, (x) => scallop(x, 0, 24, 20));
const EVEN_STRIPES = repeat(7, 24, 48, (x) => scallop(x, 0, 24, 20));
const WAVES: Layer[] = [
  [colors.shade, `M0 12${'q30 -16 60 0t60 0'.repeat(3)}V48H0z`],
  [colors.shade, `M-40 30${'q30 -16 60 0t60 0'.repeat(4)}V48H-40z`],
];
const FAIR_WEATHER: Layer[] = [
  [paints.sun, oval(144, 22, 19)],
  [paints.sky, cloud(6, 26)],
  [paints.peach, cloud(152, 50)],
  [paints.sea, ripple(16, 74) + ripple(28, 86) + ripple(152, 84), 3],
];

/** Behind a hero card's words: an awning along its top, and waves along its foot. */
export function Seafront({ stripe }: { stripe: string }): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.edges]}>
      <Svg width="100%" height={18} viewBox="0 0 360 20" preserveAspectRatio="none">
        <Layers
          of={[
            [paints.sun, ODD_STRIPES],
            [stripe, EVEN_STRIPES],
          ]}
        />
      </Svg>
      <Svg width="100%" height={48} viewBox="0 0 360 48" preserveAspectRatio="none">
        <Layers of={WAVES} />
      </Svg>
    </View>
  );
}

/** Sun, clouds and ripples around the icon of a message that is not bad news. */
export function FairWeather(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 200 96">
        <Layers of={FAIR_WEATHER} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  edges: { justifyContent: 'space-between' },
});
