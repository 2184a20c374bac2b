import { ROLES } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RolePicture } from '@/components/brand/pictures';
import { Wordmark } from '@/components/brand/wordmark';
import { Lead } from '@/components/sign-in/lead';
import { StaffInvitations } from '@/components/staff/staff-invitations';
import { LegalLinks } from '@/components/support/legal-links';
import {
  Body,
  Button,
  Card,
  Column,
  Icon,
  IconLine,
  Row,
  Screen,
  SectionTitle,
  TabHeader,
  Text,
} from '@/components/ui';
import type { SetUpRoutes } from '@/navigation/entry-navigators';
import type { ScreenProps } from '@/navigation/routes';
import { useEnterAppIfSetUp, useSignOut } from '@/store/account';
import { useStaffInvitations } from '@/store/staff';

export function RoleChoiceScreen({
  navigation,
}: ScreenProps<SetUpRoutes, 'RoleChoice'>): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const invitations = useStaffInvitations().data?.items ?? [];
  const isInvited = invitations.length > 0;
  useEnterAppIfSetUp();

  return (
    <Screen>
      <TabHeader title={<Wordmark />}>
        <Button
          compact
          variant="text"
          tone="neutral"
          label={t('profile.signOut')}
          onPress={signOut}
        />
      </TabHeader>
      <Body>
        <Lead
          title={t(isInvited ? 'staff.join.title' : 'roles.question')}
          detail={t(isInvited ? 'staff.join.detail' : 'roles.final')}
        />
        <StaffInvitations invitations={invitations} />
        {isInvited && (
          <>
            <LegalLinks />
            <SectionTitle>{t('staff.join.otherwise')}</SectionTitle>
          </>
        )}
        {ROLES.map((role) => (
          <Card key={role} onPress={() => navigation.navigate('ProfileSetUp', { role })}>
            <Row>
              <RolePicture of={role} />
              <Column fill gap="xs">
                <Text variant="strong">{t(`roles.${role}.name`)}</Text>
                <Text variant="detail" ink="neutral">
                  {t(`roles.${role}.does`)}
                </Text>
              </Column>
              <Icon name="forward" size={18} />
            </Row>
          </Card>
        ))}
        {!isInvited && (
          <>
            <IconLine icon="staff">{t('staff.join.notInvited')}</IconLine>
            <LegalLinks />
          </>
        )}
      </Body>
    </Screen>
  );
}
