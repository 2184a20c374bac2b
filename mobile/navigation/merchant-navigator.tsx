import { can } from '@ospiva/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { MerchantHomeScreen } from '@/screens/merchant/home-screen';
import { SaleScreen } from '@/screens/merchant/sale-screen';
import { ScanVoucherScreen } from '@/screens/merchant/scan-voucher-screen';
import { MerchantStaffHomeScreen } from '@/screens/merchant/staff-home-screen';
import { useUser } from '@/store/runtime';

import { BusinessTabNavigator } from './business-tabs';
import { commissionScreens } from './groups/commission-screens';
import type { MerchantRoutes } from './routes';
import { businessScreens } from './shared-screens';
import { useStackOptions } from './stack-options';

const Stack = createNativeStackNavigator<MerchantRoutes>();

function TabNavigator(): ReactNode {
  const Home = useUser().isStaff ? MerchantStaffHomeScreen : MerchantHomeScreen;
  return <BusinessTabNavigator of="merchant" Home={Home} action="ScanVoucher" />;
}

export function MerchantNavigator(): ReactNode {
  const user = useUser();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ScanVoucher" component={ScanVoucherScreen} />
      <Stack.Screen name="Sale" component={SaleScreen} />
      {can(user, 'viewCommission') && commissionScreens}
      {businessScreens(user)}
    </Stack.Navigator>
  );
}
