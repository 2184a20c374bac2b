import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';

const NOTCH = 16;
const HOLES = [0, 1, 2, 3];

/** Where a ticket's counterfoil tears off: a notch in each edge, and holes between. It takes no width. */
export function Perforation(): ReactNode {
  return (
    <View aria-hidden style={styles.line}>
      <View style={styles.notch} />
      {HOLES.map((hole) => (
        <View key={hole} style={styles.hole} />
      ))}
      <View style={styles.notch} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { zIndex: 1, alignItems: 'center', justifyContent: 'space-between', margin: -NOTCH / 2 },
  notch: { width: NOTCH, height: NOTCH, borderRadius: radii.round, backgroundColor: colors.page },
  hole: { width: 4, height: 4, borderRadius: radii.round, backgroundColor: colors.page },
});
