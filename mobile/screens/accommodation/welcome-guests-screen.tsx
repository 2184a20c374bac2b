import { LANGUAGES, type ReplyOf } from '@ospiva/contract';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import {
  Card,
  Chip,
  LoadedBody,
  MenuRow,
  Notice,
  QuickAction,
  QuickActions,
  Row,
  Screen,
  SectionTitle,
  Text,
  toast,
} from '@/components/ui';
import { colors } from '@/constants/theme';
import { useLanguage } from '@/i18n';
import { useKnownHome } from '@/store/home';
import { useRuntime } from '@/store/runtime';
import { useWelcomePage } from '@/store/welcome';

function Materials({ url, printUrl }: ReplyOf<'getWelcomePage'>): ReactNode {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const home = useKnownHome<'accommodation'>();
  const ownLanguage = useLanguage();
  const [language, setLanguage] = useState(ownLanguage);
  if (!home) return null;
  if (!home.business.active) {
    return <Notice tone="warning" icon="alert" title={t('guestWelcome.suspended')} />;
  }

  const message = t('guestWelcome.message', { lng: language, name: home.business.name, url });
  const copy = async (): Promise<void> => {
    if (await setStringAsync(message)) toast(t('guestWelcome.copied'));
  };
  const open = (page: string): void => void Linking.openURL(`${page}?language=${ownLanguage}`);
  return (
    <>
      {home.agreements.active === 0 && (
        <Notice
          tone="warning"
          icon="info"
          title={t('guestWelcome.noPartners')}
          detail={t('guestWelcome.noPartnersHint')}
        />
      )}
      <SectionTitle>{t('guestWelcome.chat')}</SectionTitle>
      <Row gap="sm" wrap role="radiogroup" aria-label={t('guestWelcome.language')}>
        {LANGUAGES.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={t(`languages.${each}`)}
            selected={each === language}
            onPress={() => setLanguage(each)}
          />
        ))}
      </Row>
      <Card style={styles.bubble}>
        <Text selectable variant="detail">
          {message}
        </Text>
      </Card>
      <QuickActions>
        <QuickAction icon="copy" label={t('guestWelcome.copy')} onPress={copy} />
        <QuickAction
          icon="share"
          label={t('guestWelcome.share')}
          onPress={() => device.share(message)}
        />
      </QuickActions>
      <SectionTitle>{t('guestWelcome.page')}</SectionTitle>
      <MenuRow
        icon="print"
        title={t('guestWelcome.print')}
        detail={t('guestWelcome.printHint')}
        onPress={() => open(printUrl)}
      />
      <MenuRow
        icon="preview"
        title={t('guestWelcome.preview')}
        detail={t('guestWelcome.previewHint')}
        onPress={() => open(url)}
      />
    </>
  );
}

export function WelcomeGuestsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('guestWelcome.title')}>
      <LoadedBody query={useWelcomePage()}>{(page) => <Materials {...page} />}</LoadedBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bubble: { borderBottomRightRadius: 4, backgroundColor: colors.surface, boxShadow: 'none' },
});
