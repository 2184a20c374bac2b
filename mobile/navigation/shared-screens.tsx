import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CustomerScreen } from '@/screens/shared/customer-screen';

import { accountScreens } from './groups/account-screens';
import { agreementScreens } from './groups/agreement-screens';
import { listingScreens } from './groups/listing-screens';
import type { BusinessRoutes } from './routes';

const { Screen } = createNativeStackNavigator<BusinessRoutes>();

export const everyoneScreens = (
  <>
    {accountScreens}
    {listingScreens}
  </>
);

export const businessScreens = (
  <>
    <Screen name="Customer" component={CustomerScreen} />
    {agreementScreens}
    {everyoneScreens}
  </>
);
