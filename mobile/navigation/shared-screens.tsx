import { can, type User } from '@ospiva/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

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

export function businessScreens(user: User): ReactNode {
  return (
    <>
      {can(user, 'viewCustomers') && <Screen name="Customer" component={CustomerScreen} />}
      {can(user, 'manageAgreements') && agreementScreens}
      {everyoneScreens}
    </>
  );
}
