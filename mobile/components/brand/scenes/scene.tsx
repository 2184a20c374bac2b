import type { Category } from '@ospiva/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { cafe, grocery, restaurant } from './food';
import { activity, transport, wellness } from './outdoors';
import type { Layer } from './shapes';
import { accommodation, other, shop } from './town';

type SceneName = Category | 'accommodation';

/** Each is 320 by 160, and keeps its subject in the middle square, for thumbnails. */
const SCENES: Record<SceneName, Layer[]> = {
  accommodation,
  activity,
  cafe,
  grocery,
  other,
  restaurant,
  shop,
  transport,
  wellness,
};

export function Layers({ of }: { of: Layer[] }): ReactNode {
  return of.map(([color, path, lineWidth]) =>
    lineWidth ? (
      <Path
        key={path}
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={lineWidth}
        strokeLinecap="round"
      />
    ) : (
      <Path key={path} d={path} fill={color} />
    ),
  );
}

/** Fills its parent, whose background is the sky. Memoised, since list rows draw it. */
export const Scene = memo(function Scene({ name }: { name: SceneName }): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 320 160" preserveAspectRatio="xMidYMid slice">
        <Layers of={SCENES[name]} />
      </Svg>
    </View>
  );
});
