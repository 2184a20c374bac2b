import type { Agreement } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BatchProgress } from '@/components/agreements/batch-progress';
import { useResendEntry } from '@/components/agreements/use-resend-entry';
import { AwaitingBody, Screen } from '@/components/ui';
import { useBatch } from '@/hooks/use-batch';
import { usePendingAgreements } from '@/store/agreements';

/** Retries together all the invitation emails that had failed when it was opened. */
export function UnsentEmailsScreen(): ReactNode {
  const { t } = useTranslation();
  const batch = useBatch();
  const entryOf = useResendEntry();
  const [unsent, setUnsent] = useState<Agreement[]>();
  const pending = usePendingAgreements(!unsent);
  if (pending.data && !unsent) {
    setUnsent(pending.data.items.filter((each) => !each.emailSent && !each.emailSending));
  }
  return (
    <Screen title={t('agreements.unsentEmails')}>
      {unsent ? (
        <BatchProgress action="resend" entries={unsent.map(entryOf)} batch={batch} />
      ) : (
        <AwaitingBody source={pending} />
      )}
    </Screen>
  );
}
