export const MONTH_STATUSES = ['open', 'partPaid', 'paid'] as const;
export type MonthStatus = (typeof MONTH_STATUSES)[number];

export const ENTRY_KINDS = ['payment', 'credit', 'reversal'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** The commission on the vouchers that a merchant registered in one month. */
export interface MonthCharge {
  month: string;
  totalCents: number;
}

export interface Settlement {
  openCents: number;
  status: MonthStatus;
}

export function sumBy<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** Commission, less credits and payments. It is negative when the merchant is in credit. */
export function balanceCents(charges: readonly MonthCharge[], settledCents: number): number {
  return sumBy(charges, (charge) => charge.totalCents) - settledCents;
}

function monthStatus(totalCents: number, openCents: number): MonthStatus {
  if (openCents === 0) return 'paid';
  return openCents < totalCents ? 'partPaid' : 'open';
}

/** Covers the oldest month first with the sum of credits and payments. Returns the newest first. */
export function settleMonths<Charge extends MonthCharge>(
  charges: readonly Charge[],
  settledCents: number,
): (Charge & Settlement)[] {
  let unused = settledCents;
  return [...charges]
    .sort((a, b) => (a.month < b.month ? -1 : 1))
    .map((charge) => {
      const covered = Math.min(charge.totalCents, unused);
      unused -= covered;
      const openCents = charge.totalCents - covered;
      return { openCents, status: monthStatus(charge.totalCents, openCents), ...charge };
    })
    .reverse();
}

/** The months for which payment can be asked: those that have ended and are not yet paid. */
export function dueMonths<Month extends MonthCharge & Settlement>(
  months: readonly Month[],
  currentMonth: string,
): Month[] {
  return months.filter(({ month, openCents }) => month < currentMonth && openCents > 0);
}

export function totalOpenCents(months: readonly Settlement[]): number {
  return sumBy(months, (month) => month.openCents);
}
