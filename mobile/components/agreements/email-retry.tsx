import type { Agreement } from '@ospiva/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLine, Notice, toast, WriteButton } from '@/components/ui';
import { useResendInvitation } from '@/store/invitations';

/** For an invitation whose email has not gone: that it is going, or the way to try again. */
export function EmailRetry({ agreement }: { agreement: Agreement }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, emailSending } = agreement;
  const resend = useResendInvitation(id, ({ emailSent }) => {
    // A batch on the screen above may be what sent it.
    if (emailSent && navigation.isFocused()) toast(t('agreements.emailSent'));
  });
  if (emailSending) return <IconLine icon="mail">{t('agreements.emailSending')}</IconLine>;

  return (
    <>
      <WriteButton
        write={resend}
        compact
        variant="outline"
        tone="failure"
        icon="mail"
        label={t('agreements.emailNotSent')}
        onPress={() => resend.send({ params: { id } })}
      />
      {resend.reply?.emailSent === false && !resend.reply.emailSending && (
        <Notice urgent tone="failure" icon="alert" title={t('agreements.emailFailedAgain')} />
      )}
    </>
  );
}
