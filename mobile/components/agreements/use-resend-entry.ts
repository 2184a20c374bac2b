import type { Agreement } from '@ospiva/contract';
import { useTranslation } from 'react-i18next';

import { useResends } from '@/store/invitations';

import type { BatchEntry } from './batch-progress';

/** An invitation's part in a batch once its agreement exists, and only the email can be missing. */
export function useResendEntry(): (invitation: Agreement) => BatchEntry {
  const { t } = useTranslation();
  const resends = useResends();
  return (invitation) => {
    const { id, merchant } = invitation;
    const write = resends.of(id);
    const { emailSent, emailSending } = write.reply ?? invitation;
    return {
      business: merchant,
      write,
      done: emailSent,
      shortfall: t(emailSending ? 'agreements.emailSending' : 'batch.emailNotSent'),
      send: () => write.send({ params: { id } }),
    };
  };
}
