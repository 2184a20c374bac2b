import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ProfileScreen } from '@/screens/shared/profile-screen';

export type AccountRoutes = { Profile: undefined };

const { Screen } = createNativeStackNavigator<AccountRoutes>();

export const accountScreens = (
  <>
    <Screen name="Profile" component={ProfileScreen} />
  </>
);
