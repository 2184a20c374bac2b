import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FailureNotice, Notice, toast } from '@/components/ui';
import { useWrite } from '@/store/writes';

export function EmailRetry({ agreementId }: { agreementId: string }): ReactNode {
  const { t } = useTranslation();
  const resend = useWrite(
    'resendInvitation',
    ({ emailSent }) => emailSent && toast(t('agreements.emailSent')),
  );
  return (
    <>
      <Button
        compact
        variant="outline"
        tone="failure"
        icon="mail"
        label={t('agreements.emailNotSent')}
        busy={resend.isPending}
        onPress={() => resend.mutate({ params: { id: agreementId } })}
      />
      <FailureNotice error={resend.error} />
      {resend.data?.emailSent === false && (
        <Notice urgent tone="failure" icon="alert" title={t('agreements.emailFailedAgain')} />
      )}
    </>
  );
}
