import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, SectionTitle, toast, useConfirm } from '@/components/ui';
import { usePrivacyPage } from '@/hooks/use-privacy-page';
import { useAccountExits } from '@/store/account';
import { useUser } from '@/store/runtime';

import { LanguageRow } from './language-row';

export function AccountMenu(): ReactNode {
  const { t } = useTranslation();
  const { role, email } = useUser();
  const confirm = useConfirm();
  const openPrivacy = usePrivacyPage();
  const { signOut, deleteAccount } = useAccountExits();

  const askToSignOut = (): void =>
    confirm({
      icon: 'signOut',
      tone: 'primary',
      title: t('profile.signOutQuestion'),
      message: t('profile.signOutExplanation'),
      confirmLabel: t('profile.signOut'),
      action: signOut,
    });
  const askToDelete = (): void =>
    confirm({
      icon: 'remove',
      title: t('deletion.question'),
      message: t(`deletion.${role}`),
      confirmLabel: t('deletion.title'),
      cancelLabel: t('deletion.keep'),
      action: () => deleteAccount().then(() => toast(t('deletion.done'))),
    });

  return (
    <>
      <SectionTitle>{t('profile.account')}</SectionTitle>
      <LanguageRow />
      <MenuRow icon="privacy" tone="success" title={t('profile.privacy')} onPress={openPrivacy} />
      <MenuRow
        icon="signOut"
        tone="neutral"
        title={t('profile.signOut')}
        detail={email}
        onPress={askToSignOut}
      />
      <MenuRow icon="remove" tone="danger" title={t('deletion.title')} onPress={askToDelete} />
    </>
  );
}
