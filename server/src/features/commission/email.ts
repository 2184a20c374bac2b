import { totalOpenCents, type Language } from '@ospiva/contract';
import type { TFunction } from 'i18next';

import type { MonthRecord, VoucherLine } from './records';
import { translator } from '../../i18n';
import { Format } from '../../i18n/format';
import type { Mail } from '../../mail/mailer';
import { renderEmail, type Block } from '../../mail/template';
import type { PlatformSettings } from '../settings/records';
import { vouchersCsv } from '../statements/columns';

/** What a statement and a payment request have in common. */
interface Letter {
  to: string;
  language: Language;
  name: string;
  settings: PlatformSettings;
  vouchers: VoucherLine[];
}

function wordingOf({ language, settings }: Letter): { t: TFunction; format: Format } {
  return { t: translator(language), format: new Format(language, settings.currency) };
}

function withTaxNote({ settings: { taxNote } }: Letter, amount: string): string {
  return taxNote ? `${amount} (${taxNote})` : amount;
}

/** A month's count × rate, and what is left to pay of it. */
function summary(letter: Letter, month: MonthRecord): Block {
  const { t, format } = wordingOf(letter);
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

function compose(letter: Letter, { subject, blocks, filename, owes }: Content): Mail {
  const { to, language, name, vouchers } = letter;
  const { currency, howToPay } = letter.settings;
  const t = translator(language);
  const body: Block[] = [
    ['heading', subject],
    ['paragraph', t('commissionEmail.greeting', { name })],
    ...blocks,
  ];
  if (owes && howToPay)
    body.push(['paragraph', t('commissionEmail.howToPay')], ['quote', howToPay]);
  if (owes && !howToPay) body.push(['paragraph', t('commissionEmail.askHowToPay')]);
  body.push(['note', t('commissionEmail.note')]);

  const content = vouchersCsv(vouchers, { currency, semicolons: language !== 'en' });
  return {
    ...renderEmail(to, language, { subject, blocks: body }),
    attachments: [{ filename, content }],
  };
}

export function statementEmail(letter: Letter, month: MonthRecord, balanceCents: number): Mail {
  const { t, format } = wordingOf(letter);
  const sales = {
    sales: format.money(month.salesCents),
    discounts: format.money(month.discountCents),
  };
  const standing = balanceCents < 0 ? 'commissionEmail.inCredit' : 'commissionEmail.balance';
  return compose(letter, {
    subject: t('commissionEmail.statementSubject', { month: format.month(month.month) }),
    blocks: [
      ['paragraph', t('commissionEmail.sales', sales)],
      summary(letter, month),
      [
        'paragraph',
        t(standing, { amount: withTaxNote(letter, format.money(Math.abs(balanceCents))) }),
      ],
    ],
    filename: `ospiva-${month.month}.csv`,
    owes: balanceCents > 0,
  });
}

export function paymentRequestEmail(letter: Letter, months: MonthRecord[]): Mail {
  const { t, format } = wordingOf(letter);
  const amount = format.money(totalOpenCents(months));
  return compose(letter, {
    subject: t('commissionEmail.requestSubject', { amount }),
    blocks: [
      ['paragraph', t('commissionEmail.request', { amount: withTaxNote(letter, amount) })],
      ...months.map((month) => summary(letter, month)),
    ],
    filename: 'ospiva-vouchers.csv',
    owes: true,
  });
}
