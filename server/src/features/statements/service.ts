import { formatCents } from '@ospiva/contract';
import { stringify } from 'csv-stringify/sync';

import type { Debtor } from './queries';
import type { AdminContext } from '../../context';

export interface StatementOptions {
  month: string;
  /** A line for each voucher, in place of one for each merchant. */
  vouchers?: boolean;
  /** Semicolons and decimal commas, as spreadsheets in Italian expect. */
  semicolons?: boolean;
}

const DEBTOR_COLUMNS = ['month', 'merchant_id', 'merchant', 'address', 'email'];

/** A spreadsheet that splits on the other separator would start a new cell inside this text. */
function inert(text: string): string {
  return text.replace(/([;,][\s"]*)([=+@-])/g, "$1'$2");
}

export async function statementCsv(
  { db }: AdminContext,
  { month, vouchers, semicolons }: StatementOptions,
): Promise<string> {
  const { currency } = await db.settings.get();
  const money = (cents: number): string => formatCents(cents).replace('.', semicolons ? ',' : '.');
  const header = (...columns: string[]): string[] => [...DEBTOR_COLUMNS, ...columns, 'currency'];
  const row = (debtor: Debtor, ...cells: string[]): (string | null)[] => [
    ...[month, debtor.merchantId, inert(debtor.name), inert(debtor.address), debtor.email],
    ...cells,
    currency,
  ];

  const rows = vouchers
    ? [
        header('voucher_id', 'registered', 'purchase', 'discount', 'commission'),
        ...(await db.statements.voucherLines(month)).map((line) =>
          row(
            line,
            line.voucherId,
            line.registeredLocal.replace('T', ' '),
            ...[line.purchaseCents, line.discountCents, line.commissionCents].map(money),
          ),
        ),
      ]
    : [
        header('vouchers', 'total'),
        ...(await db.statements.merchantLines(month)).map((line) =>
          row(line, String(line.voucherCount), money(line.totalCents)),
        ),
      ];

  return stringify(rows, {
    // Without the byte order mark, Excel garbles accents.
    bom: true,
    delimiter: semicolons ? ';' : ',',
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[;,]\D/,
  });
}
