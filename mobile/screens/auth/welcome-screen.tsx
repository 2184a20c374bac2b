import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StreetPicture } from '@/components/brand/pictures';
import { Wordmark } from '@/components/brand/wordmark';
import { Lead } from '@/components/sign-in/lead';
import { Body, Button, Footer, IconPlate, Row, Screen, TabHeader, Text } from '@/components/ui';
import { radii, space, tones } from '@/constants/theme';
import { usePrivacyPage } from '@/hooks/use-privacy-page';
import type { SignInRoutes } from '@/navigation/entry-navigators';
import type { ScreenProps } from '@/navigation/routes';

const STEPS = ['qr', 'shop', 'voucher'] as const;

export function WelcomeScreen({ navigation }: ScreenProps<SignInRoutes, 'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const openPrivacy = usePrivacyPage();
  return (
    <Screen>
      <TabHeader title={<Wordmark />}>
        <Button
          compact
          variant="text"
          tone="neutral"
          role="link"
          label={t('profile.privacy')}
          onPress={openPrivacy}
        />
      </TabHeader>
      <Body centered>
        <View style={styles.picture}>
          <View style={StyleSheet.absoluteFill}>
            <StreetPicture />
          </View>
        </View>
        <Lead title={t('welcome.title')} detail={t('welcome.detail')} />
        {STEPS.map((step) => (
          <Row key={step}>
            <IconPlate name={step} size={36} />
            <Text variant="label">{t(`welcome.steps.${step}`)}</Text>
          </Row>
        ))}
      </Body>
      <Footer>
        <Button label={t('signIn.title')} onPress={() => navigation.navigate('Email')} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    minHeight: 140,
    maxHeight: 300,
    marginBottom: space.sm,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: tones.primary.tint,
  },
});
