import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BillingScreen } from '@/screens/merchant/billing-screen';
import { CommissionMonthScreen } from '@/screens/merchant/commission-month-screen';
import { CommissionScreen } from '@/screens/merchant/commission-screen';

export type CommissionRoutes = {
  Commission: undefined;
  CommissionMonth: { month: string };
  Billing: undefined;
};

const { Screen } = createNativeStackNavigator<CommissionRoutes>();

export const commissionScreens = (
  <>
    <Screen name="Commission" component={CommissionScreen} />
    <Screen name="CommissionMonth" component={CommissionMonthScreen} />
    <Screen name="Billing" component={BillingScreen} />
  </>
);
