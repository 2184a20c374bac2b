import type { InvitationMessage } from '@ospiva/contract';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, Notice } from '@/components/ui';

export function InvitationFields({ form }: { form: UseFormReturn<InvitationMessage> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        form={form}
        name="message"
        label={t('invite.message')}
        placeholder={t('invite.messageHint')}
        multiline
      />
      <Notice tone="primary" icon="mail" title={t('invite.nextTitle')} detail={t('invite.next')} />
    </>
  );
}
