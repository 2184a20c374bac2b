import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BusinessScreen } from '@/screens/shared/business-screen';
import { EditProfileScreen } from '@/screens/shared/edit-profile-screen';
import type { BusinessRef } from '@/utils/directory-rows';

export type ListingRoutes = { EditProfile: undefined; Business: BusinessRef };

const { Screen } = createNativeStackNavigator<ListingRoutes>();

export const listingScreens = (
  <>
    <Screen name="EditProfile" component={EditProfileScreen} />
    <Screen name="Business" component={BusinessScreen} />
  </>
);
