import type { BusinessRole, BusinessVoucher, RequestOf, StayDates } from '@ospiva/contract';
import {
  useNavigation,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { AccountRoutes } from './groups/account-screens';
import type { AgreementRoutes } from './groups/agreement-screens';
import type { CommissionRoutes } from './groups/commission-screens';
import type { ListingRoutes } from './groups/listing-screens';

export type { NativeStackScreenProps as ScreenProps } from '@react-navigation/native-stack';

export type EveryoneRoutes = AccountRoutes & ListingRoutes;
export type HomewardRoutes = { Tabs: { screen: 'Home' } };

export type CustomerTabs = { Home: undefined; Directory: undefined; Vouchers: undefined };
export type DirectoryTabs = Record<BusinessRole, undefined>;
export type CustomerRoutes = EveryoneRoutes & {
  Tabs: NavigatorScreenParams<CustomerTabs>;
  MyQr: undefined;
  Voucher: { id: string };
};

type Presence = RequestOf<'listCustomers'>['query']['presence'];
export type BusinessTabs = {
  Home: undefined;
  Customers: { presence: Presence } | undefined;
  Agreements: undefined;
};
export type BusinessRoutes = EveryoneRoutes &
  AgreementRoutes & {
    Tabs: NavigatorScreenParams<BusinessTabs>;
    Customer: { id: string };
  };

/** A check-in that was waiting on the phone has its code already. */
type KnownGuest = { customerCode?: string };
export type AccommodationRoutes = BusinessRoutes & {
  CheckInDates: KnownGuest | undefined;
  CheckInReview: StayDates & KnownGuest;
  CheckInScan: StayDates & KnownGuest;
};

export type MerchantRoutes = BusinessRoutes &
  CommissionRoutes & {
    ScanVoucher: undefined;
    Sale: { voucher: BusinessVoucher; code: string };
  };

export function useStack<Routes extends ParamListBase>(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
