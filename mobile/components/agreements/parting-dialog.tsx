import type { Agreement, BusinessRole } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow, ConfirmDialog } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import type { WriteState } from '@/store/use-write';
import { partnerIn, type Move, type Parting } from '@/utils/agreements';

interface Props {
  agreement: Agreement;
  role: BusinessRole;
  parting: Parting;
  write: WriteState;
  onConfirm(move: Move): void;
  onClose(): void;
}

/** Asks before an agreement is declined, withdrawn or ended. */
export function PartingDialog({
  agreement,
  role,
  parting,
  write,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const name = useFormat().name(partnerIn(agreement, role));
  const [block, setBlock] = useState(false);
  const move = block ? 'declineAndBlock' : parting;
  return (
    <ConfirmDialog
      title={t(`agreements.${parting}.question`, { name })}
      message={t(`agreements.${move}.explanation`)}
      confirmLabel={t(`agreements.${move}.label`)}
      write={write}
      onConfirm={() => onConfirm(move)}
      onClose={onClose}
    >
      {parting === 'decline' && (
        <CheckRow
          checked={block}
          disabled={write.status === 'sending'}
          onPress={() => setBlock(!block)}
        >
          {t('agreements.decline.alsoBlock')}
        </CheckRow>
      )}
    </ConfirmDialog>
  );
}
