import { validateAcceptance, type AgreementDetail, type BusinessRole } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FailureNotice, Footer, Notice, toast, WriteNotice } from '@/components/ui';
import { errorText } from '@/i18n/errors';
import { useStack, type AccommodationRoutes } from '@/navigation/routes';
import { failedWith } from '@/services/api/failure';
import { useMoveAgreement } from '@/store/agreements';
import { isUnconfirmed } from '@/store/attempts';
import { moveRequest, partingOf, type Move, type Parting } from '@/utils/agreements';

import { PartingDialog } from './parting-dialog';

interface ButtonsProps {
  agreement: AgreementDetail;
  busy: boolean;
  onMove(move: Move): void;
}

function MerchantButtons({ agreement, busy, onMove }: ButtonsProps): ReactNode {
  const { t } = useTranslation();
  if (agreement.status === 'declined') {
    const move = agreement.blocked ? 'unblock' : 'block';
    return (
      <Button
        variant="outline"
        tone={agreement.blocked ? 'primary' : 'danger'}
        icon="block"
        label={t(`agreements.${move}.label`)}
        busy={busy}
        onPress={() => onMove(move)}
      />
    );
  }
  if (agreement.status !== 'pending') return null;

  const obstacle = validateAcceptance(agreement);
  return obstacle ? (
    <Notice tone="neutral" icon="info" title={errorText(obstacle)} />
  ) : (
    <Button
      icon="done"
      label={t('agreements.accept.label')}
      busy={busy}
      onPress={() => onMove('accept')}
    />
  );
}

function InviteAgain({ agreement }: { agreement: AgreementDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<AccommodationRoutes>();
  const { canInviteAgain, invitationRefusal, merchant } = agreement;
  if (invitationRefusal)
    return <Notice tone="neutral" icon="info" title={errorText(invitationRefusal)} />;
  return (
    canInviteAgain && (
      <Button
        icon="mail"
        label={t('agreements.inviteAgain')}
        onPress={() => navigation.navigate('Invitation', { merchant })}
      />
    )
  );
}

/** The footer of an agreement: whatever the viewer's side may do in its present state. */
export function AgreementActions({
  agreement,
  role,
}: {
  agreement: AgreementDetail;
  role: BusinessRole;
}): ReactNode {
  const { t } = useTranslation();
  const [lastMove, setLastMove] = useState<Move>();
  const write = useMoveAgreement(
    agreement.id,
    () => lastMove && toast(t(`agreements.${lastMove}.done`)),
  );
  const make = (move: Move): void => {
    setLastMove(move);
    void write.send(moveRequest(agreement, move));
  };
  const parting = partingOf(agreement, role);
  const [asking, setAsking] = useState<Parting>();
  // The other side has moved first, so there is nothing left to ask.
  if (asking && asking !== parting) setAsking(undefined);

  const isGone = agreement.accommodation.closed || agreement.merchant.closed;
  const isOver = isGone || (role === 'merchant' && agreement.status === 'ended');
  if (isOver && !write.error) return null;

  const busy = write.status === 'sending';
  const outcome = failedWith(write.error, 'agreement_changed') ? (
    <FailureNotice error={write.error} detail={t('agreements.overtaken')} />
  ) : (
    <WriteNotice write={write} />
  );
  return (
    <Footer>
      {asking ? (
        <PartingDialog
          {...{ agreement, role, write }}
          parting={asking}
          onConfirm={make}
          onClose={() => setAsking(undefined)}
        />
      ) : (
        outcome
      )}
      {!isOver && !isUnconfirmed(write) && (
        <>
          {role === 'merchant' ? (
            <MerchantButtons agreement={agreement} busy={busy && !asking} onMove={make} />
          ) : (
            <InviteAgain agreement={agreement} />
          )}
          {parting && (
            <Button
              variant="text"
              tone="danger"
              label={t(`agreements.${parting}.label`)}
              disabled={busy}
              onPress={() => setAsking(parting)}
            />
          )}
        </>
      )}
    </Footer>
  );
}
