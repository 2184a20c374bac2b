import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectoryScreen } from '@/screens/customer/directory-screen';
import { CustomerHomeScreen } from '@/screens/customer/home-screen';
import { MyQrScreen } from '@/screens/customer/my-qr-screen';
import { VoucherScreen } from '@/screens/customer/voucher-screen';
import { VouchersScreen } from '@/screens/customer/vouchers-screen';

import { FloatingTabs } from './floating-tabs';
import type { CustomerRoutes, CustomerTabs } from './routes';
import { everyoneScreens } from './shared-screens';
import { useStackOptions } from './stack-options';
import { freshTabLayout } from './use-open-tab';

const Stack = createNativeStackNavigator<CustomerRoutes>();
const Tabs = createBottomTabNavigator<CustomerTabs>();

function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={freshTabLayout}
      tabBar={(props) => <FloatingTabs {...props} action="MyQr" />}
    >
      <Tabs.Screen
        name="Home"
        component={CustomerHomeScreen}
        options={{ title: t('home.title') }}
      />
      <Tabs.Screen
        name="Directory"
        component={DirectoryScreen}
        options={{ title: t('directory.title') }}
      />
      <Tabs.Screen
        name="Vouchers"
        component={VouchersScreen}
        options={{ title: t('voucher.listTitle') }}
      />
    </Tabs.Navigator>
  );
}

export function CustomerNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="MyQr" component={MyQrScreen} />
      <Stack.Screen name="Voucher" component={VoucherScreen} />
      {everyoneScreens}
    </Stack.Navigator>
  );
}
