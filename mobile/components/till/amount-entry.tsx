import {
  billForm,
  discountCents,
  formatCents,
  readPurchase,
  type BusinessVoucher,
} from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormField, Text } from '@/components/ui';
import { typography } from '@/constants/theme';
import { useWriteForm, type WriteForm } from '@/hooks/use-write-form';
import { useLanguage } from '@/i18n';
import type { Write } from '@/store/use-write';

import { AmountDue } from './amount-due';

const AS_TYPED = { minimumFractionDigits: 2, useGrouping: false };

type AmountForm = WriteForm<{ purchaseAmount: string | number }, { purchaseAmount: number }>;

/** The form for a bill. It starts from the amount of a write that is still waiting. */
export function useAmountForm(
  { currency }: BusinessVoucher,
  write: Omit<Write<'correctAmount'>, 'send' | 'context'>,
  send: (purchaseAmount: string) => unknown,
  onSaved?: () => void,
): AmountForm {
  const language = useLanguage();
  const waiting = write.request?.body.purchaseAmount;
  return useWriteForm({
    schema: billForm(currency),
    defaultValues: {
      purchaseAmount: waiting ? Number(waiting).toLocaleString(language, AS_TYPED) : '',
    },
    write,
    send: ({ purchaseAmount }) => send(formatCents(purchaseAmount)),
    onSaved,
  });
}

interface Props {
  amount: AmountForm;
  voucher: BusinessVoucher;
  locked?: boolean;
}

/** The bill's field, with the discount and what to pay worked out as it is typed. */
export function AmountEntry({ amount: { form, submit }, voucher, locked }: Props): ReactNode {
  const { t } = useTranslation();
  const { value: bill = 0 } = readPurchase(
    useWatch({ control: form.control, name: 'purchaseAmount' }),
    voucher.currency,
  );
  const discount = discountCents(bill, voucher.discountPercent);
  const shown = (cents: number): string | null => (bill > 0 ? formatCents(cents) : null);
  return (
    <>
      <FormField
        form={form}
        name="purchaseAmount"
        label={t('till.amount')}
        placeholder={t('till.amountHint')}
        autoFocus
        readOnly={locked}
        inputMode="decimal"
        onSubmitEditing={submit}
        style={styles.amount}
        trailing={<Text ink="neutral">{voucher.currency}</Text>}
      />
      <AmountDue
        voucher={{
          ...voucher,
          discountAmount: shown(discount),
          amountToPay: shown(bill - discount),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  amount: { fontSize: typography.heading.fontSize },
});
