import { dailyInvitationLimit } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useKnownHome } from '@/store/home';

interface Props {
  /** The server has refused an invitation for it. */
  reached?: boolean;
  /** How many are about to be sent. */
  planned?: number;
}

/** Tells a host of its daily limit on invitations, if that is in the way. */
export function DailyLimit({ reached, planned = 0 }: Props): ReactNode {
  const { t } = useTranslation();
  const verified = useKnownHome<'accommodation'>()?.business.verified ?? false;
  const limit = dailyInvitationLimit({ verified });
  if (!reached && planned <= limit) return null;

  const higher = dailyInvitationLimit({ verified: true });
  return (
    <Notice
      urgent={reached}
      tone="warning"
      icon="waiting"
      title={t(reached ? 'invite.limit.reached' : 'invite.limit.ahead', { limit })}
      detail={verified ? t('invite.limit.tomorrow') : t('invite.limit.unverified', { higher })}
    />
  );
}
