import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LanguageChoice } from '@/components/account/language-choice';
import { StreetPicture } from '@/components/brand/pictures';
import { Wordmark } from '@/components/brand/wordmark';
import { Lead } from '@/components/sign-in/lead';
import { SignedOutNotice } from '@/components/sign-in/signed-out-notice';
import { LegalLinks } from '@/components/support/legal-links';
import { Body, Button, Footer, IconPlate, Row, Screen, TabHeader, Text } from '@/components/ui';
import { radii, space, tones } from '@/constants/theme';
import type { SignInRoutes } from '@/navigation/entry-navigators';
import type { ScreenProps } from '@/navigation/routes';
import { useAddressAwaitingCode } from '@/store/sign-in';

const STEPS = ['qr', 'shop', 'voucher'] as const;

export function WelcomeScreen({ navigation }: ScreenProps<SignInRoutes, 'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const email = useAddressAwaitingCode();
  return (
    <Screen>
      <TabHeader title={<Wordmark />}>
        <LanguageChoice>
          {(name, open) => (
            <Button
              compact
              variant="outline"
              tone="neutral"
              icon="globe"
              label={name}
              onPress={open}
            />
          )}
        </LanguageChoice>
      </TabHeader>
      <Body centered>
        <SignedOutNotice />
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
        <LegalLinks />
      </Body>
      <Footer>
        <Button label={t('signIn.title')} onPress={() => navigation.navigate('Email')} />
        {email && (
          <Button
            variant="text"
            label={t('signIn.haveCode')}
            onPress={() => navigation.navigate('Code', { email })}
          />
        )}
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
