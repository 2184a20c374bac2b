import type { BusinessVoucher } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text, toast, WriteButton, WriteNotice } from '@/components/ui';
import { useServerNow } from '@/hooks/use-now';
import { useFormat } from '@/i18n/format';
import { isInDoubt } from '@/store/attempts';
import { isCorrectable, useCorrectAmount } from '@/store/till';

import { AmountEntry, useAmountForm } from './amount-entry';

function CorrectionSheet({
  voucher,
  onClose,
}: {
  voucher: BusinessVoucher;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useCorrectAmount(voucher.id);
  const amount = useAmountForm(
    voucher,
    write,
    (purchaseAmount) => write.send({ params: { id: voucher.id }, body: { purchaseAmount } }),
    () => {
      toast(t('till.corrected'));
      onClose();
    },
  );
  return (
    <Sheet title={t('till.correct')} onClose={onClose}>
      <Text variant="detail" ink="neutral">
        {t('till.correcting', {
          name: format.name(voucher.customer),
          amount: format.money(voucher.purchaseAmount, voucher.currency),
        })}
      </Text>
      <AmountEntry amount={amount} voucher={voucher} />
      <WriteButton write={amount.state} label={t('common.save')} onPress={amount.submit} />
    </Sheet>
  );
}

/** Offers to correct a registered amount for as long as that is allowed, and says how that went. */
export function Correction({ voucher }: { voucher: BusinessVoucher }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const write = useCorrectAmount(voucher.id);
  const allowed = isCorrectable(voucher, useServerNow(10_000)) && !isInDoubt(write);
  const amount = format.money(String(write.request?.body.purchaseAmount), voucher.currency);
  return (
    <>
      {!open && <WriteNotice write={write} doubt={t('till.correctionDoubt', { amount })} />}
      {allowed && (
        <Button
          variant="text"
          icon="edit"
          label={t('till.correct')}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <CorrectionSheet voucher={voucher} onClose={() => setOpen(false)} />}
    </>
  );
}
