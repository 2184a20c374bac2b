import { Readable } from 'node:stream';

import { statementForm, sumBy } from '@ospiva/contract';
import { stringify } from 'csv-stringify';
import type { z } from 'zod';

import { BALANCE_COLUMNS, MERCHANT_COLUMNS, VOUCHER_COLUMNS, type Sheet } from './columns';
import { cellsOf, csvOptions, type Cell } from './csv';
import type { AdminContext } from '../../context';
import { ApiError } from '../../errors';
import { groupBy } from '../../group-by';
import { readForm } from '../../read-form';
import type { MerchantBalance } from '../balances/records';
import { listBalances } from '../balances/service';
import { sumMonth } from '../commission/account';
import { monthsBetween } from '../overview/months';
import type { AdminStores } from '../queries';

const MOST_MONTHS = 120;

function monthsFrom(first: string, last: string): string[] {
  const months = monthsBetween(first, last).reverse();
  if (months.length > 0 && months.length <= MOST_MONTHS) return months;
  const details = { limit: MOST_MONTHS };
  throw ApiError.from({ code: 'invalid_month_range', details, field: 'through' });
}

interface Scope {
  db: AdminStores;
  sheet: Sheet;
  debtors: MerchantBalance[];
  merchantIds: string[];
}

async function* merchantRows(scope: Scope, month: string): AsyncIterable<Cell[]> {
  const rates = await scope.db.statements.listRates(scope.merchantIds, month);
  const byMerchant = groupBy(rates, (rate) => rate.merchantId);
  for (const debtor of scope.debtors) {
    const lines = byMerchant.get(debtor.merchantId);
    if (!lines) continue;
    yield cellsOf(MERCHANT_COLUMNS, {
      sheet: scope.sheet,
      debtor,
      creditedCents: sumBy(lines, (line) => line.creditedCents ?? 0),
      openCents: debtor.openMonths.find((open) => open.month === month)?.openCents ?? 0,
      balanceCents: debtor.balanceCents,
      ...sumMonth(month, lines),
    });
  }
}

async function* voucherRows(scope: Scope, month: string): AsyncIterable<Cell[]> {
  const lines = await scope.db.commission.listVoucherLines(scope.merchantIds, month);
  const byMerchant = groupBy(lines, (line) => line.merchantId);
  for (const debtor of scope.debtors) {
    for (const line of byMerchant.get(debtor.merchantId) ?? []) {
      yield cellsOf(VOUCHER_COLUMNS, { sheet: scope.sheet, debtor, ...line });
    }
  }
}

/** A statement for a month or a range, as CSV. It holds one month in memory at a time. */
export async function statementCsv(
  context: AdminContext,
  typed: z.input<typeof statementForm>,
): Promise<Readable> {
  const { db } = context;
  const {
    month,
    through = month,
    merchantId,
    vouchers,
    semicolons,
  } = readForm(statementForm, typed);
  const months = monthsFrom(month, through);
  const { currency, taxNote } = await db.settings.get();
  const debtors = await listBalances(context, { merchantId, order: 'name' });
  const merchantIds = debtors.map((debtor) => debtor.merchantId);
  const scope = { db, sheet: { currency, taxNote, semicolons }, debtors, merchantIds };

  async function* rows(): AsyncIterable<Cell[]> {
    yield Object.keys(vouchers ? VOUCHER_COLUMNS : MERCHANT_COLUMNS);
    for (const each of months) yield* (vouchers ? voucherRows : merchantRows)(scope, each);
  }
  return Readable.from(rows()).compose(stringify(csvOptions(semicolons)));
}

/** Every merchant's balance as CSV, oldest debt first. */
export async function balancesCsv(
  context: AdminContext,
  { semicolons = false }: { semicolons?: boolean },
): Promise<Readable> {
  const { currency } = await context.db.settings.get();
  const rows = (await listBalances(context)).map((debtor) =>
    cellsOf(BALANCE_COLUMNS, { sheet: { currency, semicolons }, debtor }),
  );
  return stringify([Object.keys(BALANCE_COLUMNS), ...rows], csvOptions(semicolons));
}
