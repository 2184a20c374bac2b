import { LIMITS, type Language } from '@ospiva/contract';

import type { CodePurpose } from './records';
import { translator } from '../../i18n';
import type { Mail } from '../../mail/mailer';
import { renderEmail } from '../../mail/template';

export type CodeWording = CodePurpose | 'emailChange';

export function codeEmail(
  to: string,
  language: Language,
  wording: CodeWording,
  code: string,
): Mail {
  const t = translator(language);
  const mail = renderEmail(to, language, {
    subject: t(`codeEmail.${wording}.subject`, { code }),
    blocks: [
      ['heading', t(`codeEmail.${wording}.heading`)],
      ['code', code],
      ['paragraph', t(`codeEmail.${wording}.instructions`)],
      ['paragraph', t('codeEmail.lifetime', { minutes: LIMITS.signInCodeMinutes })],
      ['note', t('codeEmail.note')],
    ],
  });
  return { ...mail, urgent: true };
}
