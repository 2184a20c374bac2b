import type { Home } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessForm } from '@/components/profile/business-form';
import { CustomerForm } from '@/components/profile/customer-form';
import { AwaitingBody, Screen, toast } from '@/components/ui';
import { useStack, type HomewardRoutes } from '@/navigation/routes';
import { useHome } from '@/store/home';
import { useWrite } from '@/store/writes';

function ProfileForm({ home: { user, business } }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<HomewardRoutes>();
  const userUpdate = useWrite('updateProfile');
  const businessUpdate = useWrite('updateBusiness');
  const goHome = (): void => {
    toast(t('profile.saved'));
    navigation.popTo('Tabs', { screen: 'Home' });
  };

  if (!business)
    return (
      <CustomerForm user={user} save={(body) => userUpdate.mutateAsync({ body })} onDone={goHome} />
    );
  return (
    <BusinessForm
      type={business.type}
      business={business}
      save={async (body) => ({
        user,
        business: await businessUpdate.mutateAsync({ params: { id: business.id }, body }),
      })}
      onDone={goHome}
    />
  );
}

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const home = useHome();
  return (
    <Screen title={t('profile.edit')}>
      {home.data ? <ProfileForm home={home.data} /> : <AwaitingBody source={home} />}
    </Screen>
  );
}
