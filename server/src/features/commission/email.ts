import { displayEmail, totalOpenCents, type Language } from '@ospiva/contract';
import type { TFunction } from 'i18next';

import type { MonthRecord, VoucherLine } from './records';
import { translator } from '../../i18n';
import { Format } from '../../i18n/format';
import type { Mail } from '../../mail/mailer';
import { renderEmail, type Block } from '../../mail/template';
import type { Operator, PlatformSettings } from '../settings/records';
import { vouchersCsv } from '../statements/columns';

/** What a statement and a payment request have in common. */
interface EmailDetails {
  to: string;
  language: Language;
  name: string;
  settings: PlatformSettings;
  operator: Operator;
  vouchers: VoucherLine[];
}

function wordingOf({ language, settings }: EmailDetails): { t: TFunction; format: Format } {
  return { t: translator(language), format: new Format(language, settings.currency) };
}

function withTaxNote({ settings: { taxNote } }: EmailDetails, amount: string): string {
  return taxNote ? `${amount} (${taxNote})` : amount;
}

/** A month's count × rate, and what is left to pay of it. */
function summary(details: EmailDetails, month: MonthRecord): Block {
  const { t, format } = wordingOf(details);
  const lines = month.lines.map(({ voucherCount: count, rateCents }) =>
    t('commissionEmail.line', {
      count,
      rate: format.money(rateCents),
      total: format.money(count * rateCents),
    }),
  );
  const covered = month.totalCents - month.openCents;
  if (covered > 0) lines.push(t('commissionEmail.covered', { amount: format.money(covered) }));
  lines.push(t('commissionEmail.open', { amount: format.money(month.openCents) }));
  return ['quote', [format.month(month.month), ...lines].join('\n')];
}

interface Content {
  subject: string;
  blocks: Block[];
  filename: string;
  owes: boolean;
}

function compose(details: EmailDetails, { subject, blocks, filename, owes }: Content): Mail {
  const { to, language, name, vouchers } = details;
  const { currency, howToPay } = details.settings;
  const t = translator(language);
  const body: Block[] = [
    ['heading', subject],
    ['paragraph', t('commissionEmail.greeting', { name })],
    ...blocks,
  ];
  if (owes && howToPay)
    body.push(['paragraph', t('commissionEmail.howToPay')], ['quote', howToPay]);
  if (owes && !howToPay) body.push(['paragraph', t('commissionEmail.askHowToPay')]);
  const { name: operator, email } = details.operator;
  if (operator && email) {
    body.push([
      'paragraph',
      t('commissionEmail.contact', { operator, email: displayEmail(email) }),
    ]);
  }
  body.push(['note', t('commissionEmail.note')]);

  const content = vouchersCsv(vouchers, { currency, semicolons: language !== 'en' });
  return {
    ...renderEmail(to, language, { subject, blocks: body }),
    attachments: [{ filename, content }],
  };
}

export function statementEmail(
  details: EmailDetails,
  month: MonthRecord,
  balanceCents: number,
): Mail {
  const { t, format } = wordingOf(details);
  const sales = {
    sales: format.money(month.salesCents),
    discounts: format.money(month.discountCents),
  };
  const standing = balanceCents < 0 ? 'commissionEmail.inCredit' : 'commissionEmail.balance';
  return compose(details, {
    subject: t('commissionEmail.statementSubject', { month: format.month(month.month) }),
    blocks: [
      ['paragraph', t('commissionEmail.sales', sales)],
      summary(details, month),
      [
        'paragraph',
        t(standing, { amount: withTaxNote(details, format.money(Math.abs(balanceCents))) }),
      ],
    ],
    filename: `ospiva-${month.month}.csv`,
    owes: balanceCents > 0,
  });
}

export function paymentRequestEmail(details: EmailDetails, months: MonthRecord[]): Mail {
  const { t, format } = wordingOf(details);
  const amount = format.money(totalOpenCents(months));
  return compose(details, {
    subject: t('commissionEmail.requestSubject', { amount }),
    blocks: [
      ['paragraph', t('commissionEmail.request', { amount: withTaxNote(details, amount) })],
      ...months.map((month) => summary(details, month)),
    ],
    filename: 'ospiva-vouchers.csv',
    owes: true,
  });
}
