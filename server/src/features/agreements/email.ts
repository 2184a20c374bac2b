import type { AgreementRecord } from './records';
import { translator } from '../../i18n';
import { Format } from '../../i18n/format';
import type { Mail } from '../../mail/mailer';
import { renderEmail, type Block } from '../../mail/template';
import type { BusinessRecord } from '../businesses/records';
import type { UserRecord } from '../profile/records';
import type { PlatformSettings } from '../settings/records';

export function invitationEmail(
  { email, language }: UserRecord,
  host: BusinessRecord,
  { partner: merchant, message }: AgreementRecord,
  { commissionCents, currency, taxNote }: PlatformSettings,
): Mail {
  const t = translator(language);
  const amount = new Format(language, currency).money(commissionCents);
  const rate = taxNote ? `${amount} (${taxNote})` : amount;
  const quote: Block[] = message ? [['quote', message]] : [];
  const { name, address, city } = host;
  return renderEmail(email, language, {
    subject: t('invitationEmail.subject', { name }),
    blocks: [
      ['heading', t('invitationEmail.heading', { name })],
      ['paragraph', t('invitationEmail.greeting', { name: merchant.name })],
      ['paragraph', t('invitationEmail.invites', { name, address, city })],
      ['note', t(host.verified ? 'invitationEmail.verified' : 'invitationEmail.notVerified')],
      ...quote,
      ['paragraph', t('invitationEmail.terms', { percent: merchant.discountPercent, rate })],
      ['paragraph', t('invitationEmail.answer')],
      ['note', t('invitationEmail.note')],
    ],
  });
}
