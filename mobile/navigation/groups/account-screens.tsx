import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { EmailCodesScreen } from '@/screens/account/email-codes-screen';
import { InviteStaffScreen } from '@/screens/account/invite-staff-screen';
import { NewEmailScreen } from '@/screens/account/new-email-screen';
import { PhonesScreen } from '@/screens/account/phones-screen';
import { StaffScreen } from '@/screens/account/staff-screen';
import { ProfileScreen } from '@/screens/shared/profile-screen';

export type AccountRoutes = {
  Profile: undefined;
  Phones: undefined;
  NewEmail: undefined;
  EmailCodes: { from: string; to: string };
  Staff: undefined;
  InviteStaff: undefined;
};

const { Screen } = createNativeStackNavigator<AccountRoutes>();

export const accountScreens = (
  <>
    <Screen name="Profile" component={ProfileScreen} />
    <Screen name="Phones" component={PhonesScreen} />
    <Screen name="NewEmail" component={NewEmailScreen} />
    <Screen name="EmailCodes" component={EmailCodesScreen} />
    <Screen name="Staff" component={StaffScreen} />
    <Screen name="InviteStaff" component={InviteStaffScreen} />
  </>
);
