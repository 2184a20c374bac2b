import { displayEmail, LIMITS } from '@ospiva/contract';

import type { StaffMemberRecord } from './records';
import type { BusinessContext } from '../../context';
import { translator } from '../../i18n';
import type { Mail } from '../../mail/mailer';
import { renderEmail } from '../../mail/template';

/** In the owner's language, and the same whether or not the address has an account. */
export function staffInvitationEmail(
  { user: { language }, business, publicUrl }: BusinessContext,
  { email, name }: StaffMemberRecord,
): Mail {
  const t = translator(language);
  const place = { business: business.name, address: business.address, city: business.city };
  return renderEmail(email, language, {
    subject: t('staffEmail.subject', place),
    blocks: [
      ['heading', t('staffEmail.subject', place)],
      ['paragraph', t('staffEmail.greeting', { name })],
      ['paragraph', t(`staffEmail.${business.type}`, place)],
      ['paragraph', t('staffEmail.getApp', { url: `${publicUrl}/get` })],
      ['paragraph', t('staffEmail.signIn', { email: displayEmail(email) })],
      ['paragraph', t('staffEmail.join', place)],
      ['note', t('staffEmail.note', { days: LIMITS.staffInvitationDays })],
    ],
  });
}
