import type { BusinessSummary } from '@ospiva/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { InvitationScreen } from '@/screens/accommodation/invitation-screen';
import { InviteMerchantScreen } from '@/screens/accommodation/invite-merchant-screen';
import { AgreementScreen } from '@/screens/shared/agreement-screen';

export type AgreementRoutes = {
  Agreement: { id: string };
  InviteMerchant: undefined;
  Invitation: { merchant: BusinessSummary };
};

const { Screen } = createNativeStackNavigator<AgreementRoutes>();

export const agreementScreens = (
  <>
    <Screen name="Agreement" component={AgreementScreen} />
  </>
);

export const invitationScreens = (
  <>
    <Screen name="InviteMerchant" component={InviteMerchantScreen} />
    <Screen name="Invitation" component={InvitationScreen} />
  </>
);
