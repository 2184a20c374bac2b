import type { Agreement } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AcceptanceReview } from '@/components/agreements/acceptance-review';
import { BatchProgress, type BatchEntry } from '@/components/agreements/batch-progress';
import { Screen } from '@/components/ui';
import { useBatch } from '@/hooks/use-batch';
import { useAgreementMoves } from '@/store/agreements';
import { moveRequest } from '@/utils/agreements';

export function AcceptAllScreen(): ReactNode {
  const { t } = useTranslation();
  const moves = useAgreementMoves();
  const batch = useBatch();
  const [chosen, setChosen] = useState<Agreement[]>();

  const entryOf = (invitation: Agreement): BatchEntry => {
    const write = moves.of(invitation.id);
    return {
      business: invitation.accommodation,
      write,
      done: write.status === 'done',
      send: () => write.send(moveRequest(invitation, 'accept')),
    };
  };
  const start = (invitations: Agreement[]): void => {
    setChosen(invitations);
    void batch.run(invitations.map((invitation) => entryOf(invitation).send));
  };

  return (
    <Screen title={t('agreements.acceptAll')}>
      {chosen ? (
        <BatchProgress action="accept" entries={chosen.map(entryOf)} batch={batch} />
      ) : (
        <AcceptanceReview onAccept={start} />
      )}
    </Screen>
  );
}
