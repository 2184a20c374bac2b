import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AgreementScreen } from '@/screens/shared/agreement-screen';
import { BusinessScreen } from '@/screens/shared/business-screen';
import { CustomerScreen } from '@/screens/shared/customer-screen';
import { EditProfileScreen } from '@/screens/shared/edit-profile-screen';
import { ProfileScreen } from '@/screens/shared/profile-screen';

import type { BusinessRoutes } from './routes';

const { Screen } = createNativeStackNavigator<BusinessRoutes>();

export const everyoneScreens = (
  <>
    <Screen name="Profile" component={ProfileScreen} />
    <Screen name="EditProfile" component={EditProfileScreen} />
    <Screen name="Business" component={BusinessScreen} />
  </>
);

export const businessScreens = (
  <>
    <Screen name="Customer" component={CustomerScreen} />
    <Screen name="Agreement" component={AgreementScreen} />
    {everyoneScreens}
  </>
);
