import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/theme';

/** How far above the bottom edge anything fixed there must stay, to clear the home bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + space.xs, space.lg);
}

/** The room that scrolling content leaves at its end. A tab bar clears the home bar for it. */
export function useBottomClearance(): number {
  const inset = useBottomInset();
  return use(BottomTabBarHeightContext) === undefined ? inset : space.lg;
}
