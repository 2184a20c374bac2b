import type { UserRecord } from './records';
import { translator } from '../../i18n';
import type { Mail } from '../../mail/mailer';
import { renderEmail } from '../../mail/template';

/** For the old address. It does not name the new one, since a lost mailbox may have another reader. */
export function addressChangedEmail(
  { email, language }: UserRecord,
  changedBy: 'holder' | 'administrator',
): Mail {
  const t = translator(language);
  return renderEmail(email, language, {
    subject: t('addressChangedEmail.subject'),
    blocks: [
      ['heading', t('addressChangedEmail.subject')],
      ['paragraph', t(`addressChangedEmail.${changedBy}`)],
      ['note', t('addressChangedEmail.note')],
    ],
  });
}
