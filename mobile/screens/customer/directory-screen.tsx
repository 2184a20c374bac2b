import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectoryList } from '@/components/businesses/directory-list';
import { Screen, TabHeader } from '@/components/ui';
import type { DirectoryTabs } from '@/navigation/routes';
import { SegmentedTabs } from '@/navigation/segmented-tabs';

const Tabs = createBottomTabNavigator<DirectoryTabs>();
const TYPES = ['merchant', 'accommodation'] as const;

export function DirectoryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('directory.title')} />
      <Tabs.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        tabBar={(props) => <SegmentedTabs {...props} />}
      >
        {TYPES.map((type) => (
          <Tabs.Screen key={type} name={type} options={{ title: t(`directory.tabs.${type}`) }}>
            {() => <DirectoryList type={type} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </Screen>
  );
}
