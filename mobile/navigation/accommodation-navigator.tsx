import { can } from '@ospiva/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CheckInDatesScreen } from '@/screens/accommodation/check-in-dates-screen';
import { CheckInReviewScreen } from '@/screens/accommodation/check-in-review-screen';
import { CheckInScanScreen } from '@/screens/accommodation/check-in-scan-screen';
import { AccommodationHomeScreen } from '@/screens/accommodation/home-screen';
import { AccommodationStaffHomeScreen } from '@/screens/accommodation/staff-home-screen';
import { useUser } from '@/store/runtime';

import { BusinessTabNavigator } from './business-tabs';
import { invitationScreens } from './groups/agreement-screens';
import type { AccommodationRoutes } from './routes';
import { businessScreens } from './shared-screens';
import { useStackOptions } from './stack-options';

const Stack = createNativeStackNavigator<AccommodationRoutes>();

function TabNavigator(): ReactNode {
  const Home = useUser().isStaff ? AccommodationStaffHomeScreen : AccommodationHomeScreen;
  return <BusinessTabNavigator of="accommodation" Home={Home} action="CheckInDates" />;
}

export function AccommodationNavigator(): ReactNode {
  const user = useUser();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="CheckInDates" component={CheckInDatesScreen} />
      <Stack.Screen name="CheckInReview" component={CheckInReviewScreen} />
      <Stack.Screen name="CheckInScan" component={CheckInScanScreen} />
      {can(user, 'inviteMerchants') && invitationScreens}
      {businessScreens(user)}
    </Stack.Navigator>
  );
}
