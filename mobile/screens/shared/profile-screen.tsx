import { formatPhone } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessPortrait } from '@/components/businesses/business-portrait';
import { AccountMenu } from '@/components/profile/account-menu';
import { ListingPreview } from '@/components/profile/listing-preview';
import { Body, Button, IconLine, Notice, Portrait, Screen, Text } from '@/components/ui';
import type { EveryoneRoutes, ScreenProps } from '@/navigation/routes';
import { useHome } from '@/store/home';
import { useUser } from '@/store/runtime';

export function ProfileScreen({ navigation }: ScreenProps<EveryoneRoutes, 'Profile'>): ReactNode {
  const { t } = useTranslation();
  const { role, name, phone } = useUser();
  const business = useHome().data?.business;
  return (
    <Screen title={t('profile.title')}>
      <Body>
        {business ? (
          <BusinessPortrait business={business} />
        ) : (
          <Portrait name={name}>
            {phone && <IconLine icon="phone">{formatPhone(phone)}</IconLine>}
          </Portrait>
        )}
        {business?.description ? (
          <Text variant="detail" centered numberOfLines={4}>
            {business.description}
          </Text>
        ) : null}
        <Button
          variant="outline"
          icon="edit"
          label={t('profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        {business && <ListingPreview business={business} />}
        {role === 'customer' && (
          <Notice
            tone="primary"
            icon="privacy"
            title={t('profile.whoSeesTitle')}
            detail={t('profile.whoSees')}
          />
        )}
        <AccountMenu />
        <Text variant="caption" ink="neutral" centered>
          {t('profile.credits')}
        </Text>
      </Body>
    </Screen>
  );
}
