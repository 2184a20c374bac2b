import { sumBy } from '@ospiva/contract';

import { addMonths, monthsBetween } from './months';
import type { MonthSales } from './queries';
import type { AdminContext } from '../../context';

export interface MonthFigures extends MonthSales {
  /** Counted in the month of arrival. */
  stayCount: number;
}

const NO_SALES = { voucherCount: 0, salesCents: 0, commissionCents: 0 };

/** The twelve months that end with `last`, newest first. */
export async function listYear({ db }: AdminContext, last: string): Promise<MonthFigures[]> {
  const first = addMonths(last, -11);
  const months = monthsBetween(first, last);
  const [sales, arrivals] = await Promise.all([
    db.overview.salesIn(months),
    db.overview.arrivalsBetween(`${first}-01`, `${addMonths(last, 1)}-01`),
  ]);
  return months.map((month) => ({
    month,
    stayCount: sumBy(arrivals, ({ arrival, count }) => (arrival.startsWith(month) ? count : 0)),
    ...(sales.find((each) => each.month === month) ?? NO_SALES),
  }));
}

/** From the month of the first stay or voucher to this one, newest first. */
export async function listMonthsSoFar({ db }: AdminContext, thisMonth: string): Promise<string[]> {
  const [first = thisMonth] = [...(await db.overview.firstMonths()), thisMonth].sort();
  return monthsBetween(first, thisMonth);
}

const EXPECTED_SETTINGS = [
  'howToPay',
  'name',
  'address',
  'email',
  'terms',
  'appStoreUrl',
  'playStoreUrl',
] as const;
export type ExpectedSetting = (typeof EXPECTED_SETTINGS)[number];

export async function listMissingSettings({ db }: AdminContext): Promise<ExpectedSetting[]> {
  const given = {
    ...(await db.settings.get()),
    ...(await db.settings.getOperator()),
    terms: Object.values(await db.settings.getTerms())[0],
  };
  return EXPECTED_SETTINGS.filter((name) => !given[name]);
}
