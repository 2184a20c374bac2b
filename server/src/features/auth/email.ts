import { LIMITS, type Language } from '@ospiva/contract';

import { translator } from '../../i18n';
import type { Mail } from '../../mail/mailer';
import { renderEmail } from '../../mail/template';

export function signInEmail(to: string, language: Language, code: string): Mail {
  const t = translator(language);
  return renderEmail(to, language, {
    subject: t('signInEmail.subject', { code }),
    blocks: [
      ['heading', t('signInEmail.heading')],
      ['code', code],
      ['paragraph', t('signInEmail.instructions', { minutes: LIMITS.signInCodeMinutes })],
      ['note', t('signInEmail.note')],
    ],
  });
}
