import { displayEmail } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, SectionTitle, useConfirm } from '@/components/ui';
import { useStack, type EveryoneRoutes } from '@/navigation/routes';
import { useHasUnfinishedWork, useSignOut } from '@/store/account';
import { useUser } from '@/store/runtime';

import { DeleteAccountRow } from './delete-account-row';
import { LanguageChoice } from './language-choice';

export function AccountMenu(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useStack<EveryoneRoutes>();
  const { email } = useUser();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const hasUnfinishedWork = useHasUnfinishedWork();

  const askToSignOut = (): void =>
    confirm({
      icon: 'signOut',
      tone: hasUnfinishedWork ? 'danger' : 'primary',
      title: t('profile.signOutQuestion'),
      message: t(hasUnfinishedWork ? 'profile.signOutLosesWork' : 'profile.signOutExplanation'),
      confirmLabel: t('profile.signOut'),
      action: signOut,
    });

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
          <MenuRow icon="globe" title={t('profile.language')} detail={name} onPress={open} />
        )}
      </LanguageChoice>
      <MenuRow icon="signOut" tone="neutral" title={t('profile.signOut')} onPress={askToSignOut} />
      <DeleteAccountRow />
    </>
  );
}
