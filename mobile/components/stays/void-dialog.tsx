import { validateVoid, type Stay } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, toast } from '@/components/ui';
import { isInDoubt } from '@/store/attempts';
import { useVoidStay } from '@/store/stays';

interface Props {
  id: string;
  /** As last read. It has gone with its guest if it was their only stay and is void now. */
  stay: Stay | undefined;
  onVoided(): void;
  onClose(): void;
}

export function VoidDialog({ id, stay, onVoided, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const voiding = useVoidStay(id, () => {
    toast(t('stay.voided'));
    onVoided();
  });
  if (!isInDoubt(voiding) && (!stay || validateVoid(stay))) return null;
  return (
    <ConfirmDialog
      title={t('stay.voidQuestion')}
      message={t('stay.voidExplanation')}
      confirmLabel={t('stay.void')}
      write={voiding}
      onConfirm={() => voiding.send({ params: { id } })}
      onClose={onClose}
    />
  );
}
