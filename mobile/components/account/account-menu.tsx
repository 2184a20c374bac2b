import { displayEmail } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, SectionTitle } from '@/components/ui';
import { useStack, type EveryoneRoutes } from '@/navigation/routes';
import { useUser } from '@/store/runtime';

import { LanguageChoice } from './language-choice';

export function AccountMenu(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useStack<EveryoneRoutes>();
  const { email } = useUser();
  return (
    <>
      <SectionTitle>{t('profile.account')}</SectionTitle>
      <MenuRow
        icon="mail"
        title={t('emailChange.title')}
        detail={displayEmail(email)}
        onPress={() => navigate('NewEmail')}
      />
      <MenuRow
        icon="phones"
        tone="berry"
        title={t('phones.title')}
        onPress={() => navigate('Phones')}
      />
      <LanguageChoice>
        {(name, open) => (
          <MenuRow
            icon="globe"
            tone="primary"
            title={t('profile.language')}
            detail={name}
            onPress={open}
          />
        )}
      </LanguageChoice>
    </>
  );
}
