import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, useConfirm } from '@/components/ui';
import { useHasUnfinishedWork, useSignOut } from '@/store/account';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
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
    <MenuRow icon="signOut" tone="neutral" title={t('profile.signOut')} onPress={askToSignOut} />
  );
}
