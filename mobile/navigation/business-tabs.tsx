import { can, type BusinessRole } from '@ospiva/contract';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AgreementsScreen } from '@/screens/shared/agreements-screen';
import { CustomersScreen } from '@/screens/shared/customers-screen';
import { useHome } from '@/store/home';
import { useUser } from '@/store/runtime';

import { FloatingTabs, type MainAction } from './floating-tabs';
import type { BusinessTabs } from './routes';
import { freshTabLayout } from './use-open-tab';

const Tabs = createBottomTabNavigator<BusinessTabs>();

interface Props {
  of: BusinessRole;
  Home: ComponentType;
  action: MainAction;
}

export function BusinessTabNavigator({ of, Home, action }: Props): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { data: home } = useHome();
  const counts = home && 'agreements' in home ? home.agreements : undefined;
  const needingAction = of === 'merchant' ? counts?.pending : counts?.unsent;
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={freshTabLayout}
      tabBar={(props) => <FloatingTabs {...props} action={action} />}
    >
      <Tabs.Screen name="Home" component={Home} options={{ title: t('home.title') }} />
      {can(user, 'viewCustomers') && (
        <Tabs.Screen
          name="Customers"
          component={CustomersScreen}
          options={{ title: t(`customers.${of}.title`) }}
        />
      )}
      {can(user, 'manageAgreements') && (
        <Tabs.Screen
          name="Agreements"
          component={AgreementsScreen}
          options={{ title: t('agreements.title'), tabBarBadge: needingAction || undefined }}
        />
      )}
    </Tabs.Navigator>
  );
}
