import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ConfirmHost } from '@/components/ui/confirm';
import { BehindSheets } from '@/components/ui/sheet';
import { colors } from '@/constants/theme';
import { useAccountSync } from '@/store/account';
import { SignedInUser, useIdentity } from '@/store/runtime';

import { AccommodationNavigator } from './accommodation-navigator';
import { CustomerNavigator } from './customer-navigator';
import { SetUpNavigator, SignInNavigator } from './entry-navigators';
import { MerchantNavigator } from './merchant-navigator';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const NAVIGATORS = {
  customer: CustomerNavigator,
  accommodation: AccommodationNavigator,
  merchant: MerchantNavigator,
};

function RoleNavigator({ of }: { of: keyof typeof NAVIGATORS }): ReactNode {
  useAccountSync();
  const Navigator = NAVIGATORS[of];
  return <Navigator />;
}

/** Mounts one navigator. A change of account starts afresh, with no screen or dialog left over. */
export function RootNavigator(): ReactNode {
  const { signedIn, user } = useIdentity();
  const entry = signedIn ? <SetUpNavigator /> : <SignInNavigator />;
  return (
    <NavigationContainer
      key={user?.id ?? String(signedIn)}
      theme={THEME}
      documentTitle={{ enabled: false }}
    >
      <SignedInUser value={user}>
        <ConfirmHost>
          <BottomSheetModalProvider>
            <BehindSheets>{user ? <RoleNavigator of={user.role} /> : entry}</BehindSheets>
          </BottomSheetModalProvider>
        </ConfirmHost>
      </SignedInUser>
    </NavigationContainer>
  );
}
