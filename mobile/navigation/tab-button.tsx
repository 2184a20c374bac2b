import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/ui';
import { haptic } from '@/services/haptics';

interface Props extends Omit<TouchableProps, 'onPress'> {
  bar: Pick<BottomTabBarProps, 'state' | 'navigation'>;
  name: string;
}

/** One tab of either tab bar. */
export function TabButton({ bar: { state, navigation }, name, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const index = state.routeNames.indexOf(name);
  const position = t('tabs.position', { number: index + 1, total: state.routes.length });
  return (
    <Touchable
      // React Native gives the role "tab" no VoiceOver trait. As in React Navigation's own bar, a
      // tab on iOS is a button that says its position.
      {...(Platform.OS === 'ios'
        ? { role: 'button', 'aria-valuetext': position }
        : { role: 'tab' })}
      aria-selected={index === state.index}
      onPress={() => {
        haptic('select');
        navigation.navigate(name);
      }}
      {...props}
    />
  );
}
