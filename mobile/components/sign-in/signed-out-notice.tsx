import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useIdentity } from '@/store/runtime';

export function SignedOutNotice(): ReactNode {
  const { t } = useTranslation();
  const reason = useIdentity().signedOutBecause;
  if (!reason) return null;
  // A newer server may give a reason that this release has no words for.
  const detail = t(`signedOut.${reason}`, { defaultValue: '' }) || undefined;
  return reason === 'account_deleted' ? (
    <Notice urgent tone="primary" icon="done" title={t('deletion.done')} detail={detail} />
  ) : (
    <Notice urgent tone="warning" icon="signOut" title={t('signedOut.title')} detail={detail} />
  );
}
