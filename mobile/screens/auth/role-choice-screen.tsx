import { ROLES } from '@ospiva/contract';
import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RolePicture } from '@/components/brand/pictures';
import { Wordmark } from '@/components/brand/wordmark';
import { Lead } from '@/components/sign-in/lead';
import { Body, Button, Card, Column, Icon, Row, Screen, TabHeader, Text } from '@/components/ui';
import type { SetUpRoutes } from '@/navigation/entry-navigators';
import type { ScreenProps } from '@/navigation/routes';
import { useAccountExits, useProfileRecovery } from '@/store/account';

export function RoleChoiceScreen({
  navigation,
}: ScreenProps<SetUpRoutes, 'RoleChoice'>): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useAccountExits();
  useFocusEffect(useProfileRecovery());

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
        <Lead title={t('roles.question')} detail={t('roles.final')} />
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
      </Body>
    </Screen>
  );
}
