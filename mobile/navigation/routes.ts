import type {
  BusinessRole,
  BusinessSummary,
  BusinessVoucher,
  RequestOf,
  Role,
  StayDates,
} from '@ospiva/contract';
import {
  useNavigation,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type { NativeStackScreenProps as ScreenProps } from '@react-navigation/native-stack';

export type SignInRoutes = { Welcome: undefined; Email: undefined; Code: { email: string } };
export type SetUpRoutes = { RoleChoice: undefined; ProfileSetUp: { role: Role } };

export type EveryoneRoutes = {
  Profile: undefined;
  EditProfile: undefined;
  Business: { id: string };
};
export type HomewardRoutes = { Tabs: { screen: 'Home' } };

export type CustomerTabs = { Home: undefined; Directory: undefined; Vouchers: undefined };
export type DirectoryTabs = Record<BusinessRole, undefined>;
export type CustomerRoutes = EveryoneRoutes & {
  Tabs: NavigatorScreenParams<CustomerTabs>;
  MyQr: undefined;
  Voucher: { id: string };
};

export type Presence = RequestOf<'listCustomers'>['query']['presence'];
export type BusinessTabs = {
  Home: undefined;
  Customers: { presence: Presence } | undefined;
  Agreements: undefined;
};
export type BusinessRoutes = EveryoneRoutes & {
  Tabs: NavigatorScreenParams<BusinessTabs>;
  Customer: { id: string };
  Agreement: { id: string };
};

export type AccommodationRoutes = BusinessRoutes & {
  CheckInDates: undefined;
  CheckInReview: StayDates;
  CheckInScan: StayDates;
  InviteMerchant: undefined;
  Invitation: { merchant: BusinessSummary };
};

export type MerchantRoutes = BusinessRoutes & {
  ScanVoucher: undefined;
  Sale: { voucher: BusinessVoucher; code: string };
  Commission: undefined;
  CommissionMonth: { month: string };
};

export function useStack<Routes extends ParamListBase>(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
