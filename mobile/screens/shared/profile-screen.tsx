import { can, formatPhone } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccountMenu } from '@/components/account/account-menu';
import { DeleteAccountRow } from '@/components/account/delete-account-row';
import { SignOutRow } from '@/components/account/sign-out-row';
import { BusinessPortrait } from '@/components/businesses/business-portrait';
import { BillingRow } from '@/components/commission/billing-rows';
import { ListingPreview } from '@/components/profile/listing-preview';
import { SupportMenu } from '@/components/support/support-menu';
import {
  Body,
  Button,
  Column,
  IconLine,
  MenuRow,
  Notice,
  Portrait,
  Screen,
  SectionTitle,
  Text,
} from '@/components/ui';
import { space } from '@/constants/theme';
import type { EveryoneRoutes, ScreenProps } from '@/navigation/routes';
import { useHome } from '@/store/home';
import { useUser } from '@/store/runtime';

export function ProfileScreen({ navigation }: ScreenProps<EveryoneRoutes, 'Profile'>): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const business = useHome().data?.business;
  const ownBusiness = can(user, 'editBusiness') ? business : null;
  return (
    <Screen title={t('profile.title')}>
      <Body>
        {ownBusiness ? (
          <BusinessPortrait business={ownBusiness} />
        ) : (
          <Portrait name={user.name}>
            {user.phone && <IconLine icon="phone">{formatPhone(user.phone)}</IconLine>}
            {business && (
              <Text ink="neutral" centered>
                {t('staff.worksAt', { business: business.name })}
              </Text>
            )}
          </Portrait>
        )}
        {ownBusiness?.description ? (
          <Text variant="detail" numberOfLines={4}>
            {ownBusiness.description}
          </Text>
        ) : null}
        {can(user, 'editProfile') && (
          <Button
            variant="outline"
            icon="edit"
            label={t('profile.edit')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        )}
        {ownBusiness && <ListingPreview business={ownBusiness} />}
        {user.role === 'customer' && (
          <Notice
            tone="primary"
            icon="privacy"
            title={t('profile.whoSeesTitle')}
            detail={t('profile.whoSees')}
          />
        )}
        {can(user, 'manageStaff') && (
          <>
            <SectionTitle>{t('profile.business')}</SectionTitle>
            <MenuRow
              icon="staff"
              title={t('staff.title')}
              detail={t('staff.menuDetail')}
              onPress={() => navigation.navigate('Staff')}
            />
          </>
        )}
        <BillingRow />
        <AccountMenu />
        <SupportMenu />
        <Column gap="md" style={styles.exits}>
          <SignOutRow />
          <DeleteAccountRow />
        </Column>
        <Text variant="caption" ink="neutral" centered>
          {t('profile.credits')}
        </Text>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  exits: { marginTop: space.xl },
});
