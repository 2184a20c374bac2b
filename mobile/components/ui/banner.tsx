import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Layers } from '@/components/brand/scenes/scene';
import { panorama } from '@/components/brand/scenes/town';
import { paints, radii, space } from '@/constants/theme';

import { Text } from './text';

const PICTURE_HEIGHT = 104;

/** The greeting at the top of a Home, in the sky beside a seaside town. */
export function Banner({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <View style={styles.banner}>
      <View aria-hidden style={styles.picture}>
        <Svg
          width="100%"
          height="100%"
          viewBox="-1280 16 1600 144"
          preserveAspectRatio="xMaxYMax slice"
        >
          <Layers of={panorama} />
        </Svg>
      </View>
      <Text variant="title" role="heading" numberOfLines={2}>
        {title}
      </Text>
      {detail && <Text variant="detail">{detail}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: PICTURE_HEIGHT,
    justifyContent: 'center',
    paddingTop: space.md,
    paddingLeft: space.lg,
    paddingRight: 100,
    paddingBottom: space.xxl,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: paints.peach,
  },
  picture: { position: 'absolute', left: 0, right: 0, bottom: 0, height: PICTURE_HEIGHT },
});
