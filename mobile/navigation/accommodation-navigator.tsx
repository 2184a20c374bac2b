import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CheckInDatesScreen } from '@/screens/accommodation/check-in-dates-screen';
import { CheckInReviewScreen } from '@/screens/accommodation/check-in-review-screen';
import { CheckInScanScreen } from '@/screens/accommodation/check-in-scan-screen';
import { AccommodationHomeScreen } from '@/screens/accommodation/home-screen';

import { BusinessTabNavigator } from './business-tabs';
import { invitationScreens } from './groups/agreement-screens';
import type { AccommodationRoutes } from './routes';
import { businessScreens } from './shared-screens';
import { useStackOptions } from './stack-options';

const Stack = createNativeStackNavigator<AccommodationRoutes>();

function TabNavigator(): ReactNode {
  return (
    <BusinessTabNavigator of="accommodation" Home={AccommodationHomeScreen} action="CheckInDates" />
  );
}

export function AccommodationNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="CheckInDates" component={CheckInDatesScreen} />
      <Stack.Screen name="CheckInReview" component={CheckInReviewScreen} />
      <Stack.Screen name="CheckInScan" component={CheckInScanScreen} />
      {invitationScreens}
      {businessScreens}
    </Stack.Navigator>
  );
}
