import { validateAgreementMove, type Agreement, type BusinessRole } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FailureNotice, Footer, toast, useConfirm } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useStack, type AccommodationRoutes } from '@/navigation/routes';
import { failedWith } from '@/services/api/failure';
import { useUser } from '@/store/runtime';
import { useWrite } from '@/store/writes';
import { partnerIn } from '@/utils/agreements';

const MOVES = { accept: 'active', decline: 'declined', withdraw: 'ended', end: 'ended' } as const;
type Move = keyof typeof MOVES;

/** The footer of an agreement: whatever the viewer's side may do in its present state. */
export function AgreementActions({ agreement }: { agreement: Agreement }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<AccommodationRoutes>();
  const confirm = useConfirm();
  const role = useUser().role as BusinessRole;
  const name = useFormat().name(partnerIn(agreement, role));
  const write = useWrite('moveAgreement');
  const { id, status, merchant } = agreement;

  const make = async (move: Move): Promise<void> => {
    try {
      await write.mutateAsync({ params: { id }, body: { status: MOVES[move], from: status } });
      toast(t(`agreements.${move}.done`));
    } catch (error) {
      // A dialog stays open on failure, but has nothing left to ask if the other side acted first.
      if (move !== 'accept' && !failedWith(error, 'agreement_changed')) throw error;
    }
  };
  const may = (move: Move): boolean => validateAgreementMove(status, MOVES[move], role) === null;
  const parting = status === 'active' ? 'end' : (['decline', 'withdraw'] as const).find(may);
  const mayInviteAgain = role === 'accommodation' && !parting && !merchant.closed;
  const overtaken = failedWith(write.error, 'agreement_changed');
  const error = overtaken || write.variables?.body.status === 'active' ? write.error : null;
  if (!parting && !mayInviteAgain && !error) return null;

  return (
    <Footer>
      <FailureNotice error={error} detail={overtaken ? t('agreements.overtaken') : undefined} />
      {may('accept') && (
        <Button
          icon="done"
          label={t('agreements.accept.label')}
          busy={write.isPending}
          onPress={() => make('accept')}
        />
      )}
      {parting && (
        <Button
          variant="text"
          tone="danger"
          label={t(`agreements.${parting}.label`)}
          disabled={write.isPending}
          onPress={() =>
            confirm({
              title: t(`agreements.${parting}.question`, { name }),
              message: t(`agreements.${parting}.explanation`),
              confirmLabel: t(`agreements.${parting}.label`),
              action: () => make(parting),
            })
          }
        />
      )}
      {mayInviteAgain && (
        <Button
          icon="mail"
          label={t('agreements.inviteAgain')}
          onPress={() => navigation.navigate('Invitation', { merchant })}
        />
      )}
    </Footer>
  );
}
