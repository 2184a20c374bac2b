import type { RequestOf } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toast, WriteButton } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { useLanguage } from '@/i18n';
import { useSendCode } from '@/store/sign-in';

const WAIT_SECONDS = 60;

interface Props extends Pick<RequestOf<'requestSignInCode'>['body'], 'email' | 'reason'> {
  /** A code went as the screen opened, so the wait starts at once. */
  justSent: boolean;
  onResend(): void;
}

export function ResendButton({ email, reason, justSent, onResend }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow(1000).getTime();
  const [sentAt, setSentAt] = useState(justSent ? now : 0);
  const write = useSendCode();

  const resend = async (): Promise<void> => {
    onResend();
    const { status, triedAt } = await write.send({ body: { email, language, reason } });
    if (status !== 'done') return;
    setSentAt(triedAt);
    toast(t('signIn.resent'));
  };
  const waited = Math.max(0, Math.round((now - sentAt) / 1000));
  const seconds = WAIT_SECONDS - waited;
  return (
    <WriteButton
      write={write}
      variant="text"
      label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
      retryLabel={t('signIn.resend')}
      doubt={t('signIn.mayBeSent')}
      disabled={seconds > 0}
      onPress={resend}
    />
  );
}
