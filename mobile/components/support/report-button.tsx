import { reportForm } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormField, Sheet, Text, toast, WriteButton, WriteNotice } from '@/components/ui';
import { useWriteForm } from '@/hooks/use-write-form';
import { isUnconfirmed } from '@/store/attempts';
import { useReport } from '@/store/reports';

interface Props {
  businessId: string;
  /** Reports this invitation from the business, in place of its listing. */
  agreementId?: string;
}

/** The form is kept here and not in the sheet, so that closing the sheet loses nothing typed. */
export function ReportButton({ businessId, agreementId }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const report = useReport(agreementId ?? businessId);
  const { form, submit, state } = useWriteForm({
    schema: reportForm,
    defaultValues: { reason: '' },
    write: report,
    send: ({ reason }) =>
      report.send({ params: { id: businessId }, body: { reason, agreementId } }),
    onSaved() {
      setOpen(false);
      form.reset();
      toast(t('report.sent'));
    },
  });
  const title = t(agreementId ? 'report.invitation' : 'report.listing');

  return (
    <>
      {!open && isUnconfirmed(state) && <WriteNotice write={state} doubt={t('report.doubt')} />}
      <Button
        compact
        variant="text"
        tone="neutral"
        icon="report"
        label={title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Text ink="neutral">{t('report.explanation')}</Text>
          <FormField form={form} name="reason" label={t('report.reason')} multiline />
          <WriteButton write={state} icon="send" label={t('report.send')} onPress={submit} />
        </Sheet>
      )}
    </>
  );
}
