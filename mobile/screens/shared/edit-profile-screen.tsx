import type { Home } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessProfileForm } from '@/components/profile/business-profile-form';
import { CustomerProfileForm } from '@/components/profile/customer-profile-form';
import { AwaitingBody, Screen, toast } from '@/components/ui';
import { useStack, type HomewardRoutes } from '@/navigation/routes';
import { useHome } from '@/store/home';

function ProfileForm({ home: { user, business } }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<HomewardRoutes>();
  const goHome = (): void => {
    toast(t('listing.saved'));
    navigation.popTo('Tabs', { screen: 'Home' });
  };
  return business ? (
    <BusinessProfileForm type={business.type} business={business} onSaved={goHome} />
  ) : (
    <CustomerProfileForm user={user} onSaved={goHome} />
  );
}

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const home = useHome();
  // Another phone may have changed the profile. The stored one is used only if reading fails.
  const { data, isFetchedAfterMount } = home;
  return (
    <Screen title={t('profile.edit')}>
      {data && isFetchedAfterMount ? <ProfileForm home={data} /> : <AwaitingBody source={home} />}
    </Screen>
  );
}
