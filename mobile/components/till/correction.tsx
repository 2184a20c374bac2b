import type { BusinessVoucher } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FailureNotice, Sheet, toast } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { useWrite } from '@/store/writes';

import { AmountEntry, useAmountForm } from './amount-entry';

interface Props {
  voucher: BusinessVoucher;
  onCorrected?(voucher: BusinessVoucher): void;
}

function CorrectionSheet({
  voucher,
  onCorrected,
  onClose,
}: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const correction = useWrite('correctAmount', (corrected) => {
    toast(t('till.corrected'));
    onCorrected?.(corrected);
    onClose();
  });
  const amount = useAmountForm((purchaseAmount) =>
    correction.mutateAsync({ params: { id: voucher.id }, body: { purchaseAmount } }),
  );
  return (
    <Sheet title={t('till.correct')} onClose={onClose}>
      <AmountEntry amount={amount} voucher={voucher} />
      <FailureNotice error={amount.failure} />
      <Button label={t('common.save')} busy={correction.isPending} onPress={amount.submit} />
    </Sheet>
  );
}

/** Offers to correct a registered amount, for as long as that is allowed. */
export function Correction(props: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const allowed = useNow(10_000) < new Date(props.voucher.correctableUntil ?? 0);
  return (
    <>
      {allowed && (
        <Button
          variant="text"
          icon="edit"
          label={t('till.correct')}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <CorrectionSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
