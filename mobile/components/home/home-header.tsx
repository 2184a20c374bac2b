import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Wordmark } from '@/components/brand/wordmark';
import { Avatar, TabHeader, Touchable } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useStack, type EveryoneRoutes } from '@/navigation/routes';
import { useKnownHome } from '@/store/home';
import { useUser } from '@/store/runtime';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<EveryoneRoutes>();
  const { name, isStaff } = useUser();
  const business = useKnownHome()?.business;
  return (
    <TabHeader title={<Wordmark />}>
      <Touchable label={t('profile.title')} onPress={() => navigation.navigate('Profile')}>
        <Avatar {...(!isStaff && business)} name={name} size={sizes.target} />
      </Touchable>
    </TabHeader>
  );
}
