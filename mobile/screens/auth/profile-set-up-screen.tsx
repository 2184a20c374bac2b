import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessProfileForm } from '@/components/profile/business-profile-form';
import { CustomerProfileForm } from '@/components/profile/customer-profile-form';
import { Screen } from '@/components/ui';
import type { SetUpRoutes } from '@/navigation/entry-navigators';
import type { ScreenProps } from '@/navigation/routes';
import { failedWith } from '@/services/api/failure';
import { useCreateProfile, useEnterApp, useEnterAppIfSetUp } from '@/store/account';

export function ProfileSetUpScreen({ route }: ScreenProps<SetUpRoutes, 'ProfileSetUp'>): ReactNode {
  const { t } = useTranslation();
  const { role } = route.params;
  const creation = useCreateProfile(role);
  const enterApp = useEnterApp();
  useEnterAppIfSetUp(failedWith(creation.error, 'profile_exists'));

  const finish = (): void => creation.reply && enterApp(creation.reply.user);
  return (
    <Screen title={t(`roles.${role}.setUp`)}>
      {role === 'customer' ? (
        <CustomerProfileForm creation={creation} onSaved={finish} />
      ) : (
        <BusinessProfileForm type={role} creation={creation} onSaved={finish} />
      )}
    </Screen>
  );
}
