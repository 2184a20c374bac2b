import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { colors, radii, shadows, space, tones } from '@/constants/theme';

import { TabButton } from './tab-button';

/** Tabs inside a screen, drawn as one segmented control. */
export function SegmentedTabs({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  return (
    <View role="tablist" style={styles.track}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          bar={{ state, navigation }}
          name={name}
          style={[styles.segment, index === state.index && styles.selected]}
        >
          <Text variant="label" ink={index === state.index ? 'primary' : 'neutral'} centered>
            {descriptors[key]?.options.title}
          </Text>
        </TabButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    marginHorizontal: space.lg,
    padding: 3,
    borderRadius: radii.field + 3,
    backgroundColor: tones.neutral.tint,
  },
  segment: { flex: 1, justifyContent: 'center', borderRadius: radii.field },
  selected: { backgroundColor: colors.page, boxShadow: shadows.low },
});
