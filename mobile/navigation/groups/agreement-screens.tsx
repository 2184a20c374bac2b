import type { BusinessSummary } from '@ospiva/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { InvitationScreen } from '@/screens/accommodation/invitation-screen';
import { InvitationsScreen } from '@/screens/accommodation/invitations-screen';
import { InviteMerchantScreen } from '@/screens/accommodation/invite-merchant-screen';
import { UnsentEmailsScreen } from '@/screens/accommodation/unsent-emails-screen';
import { WelcomeGuestsScreen } from '@/screens/accommodation/welcome-guests-screen';
import { AcceptAllScreen } from '@/screens/merchant/accept-all-screen';
import { AgreementScreen } from '@/screens/shared/agreement-screen';

export type AgreementRoutes = {
  Agreement: { id: string };
  AcceptAll: undefined;
  InviteMerchant: undefined;
  Invitation: { merchant: BusinessSummary };
  Invitations: { merchants: BusinessSummary[] };
  UnsentEmails: undefined;
  WelcomeGuests: undefined;
};

const { Screen } = createNativeStackNavigator<AgreementRoutes>();

export const agreementScreens = (
  <>
    <Screen name="Agreement" component={AgreementScreen} />
    <Screen name="AcceptAll" component={AcceptAllScreen} />
  </>
);

export const invitationScreens = (
  <>
    <Screen name="InviteMerchant" component={InviteMerchantScreen} />
    <Screen name="Invitation" component={InvitationScreen} />
    <Screen name="Invitations" component={InvitationsScreen} />
    <Screen name="UnsentEmails" component={UnsentEmailsScreen} />
    <Screen name="WelcomeGuests" component={WelcomeGuestsScreen} />
  </>
);
