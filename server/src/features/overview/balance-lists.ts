import { addMonths } from './months';
import type { MerchantBalance } from '../balances/records';

/** January's commission is old from 1 April. */
const OLD_AFTER_MONTHS = 2;

export const BALANCE_LISTS = ['all', 'due', 'old', 'noBilling'] as const;
export type BalanceList = (typeof BALANCE_LISTS)[number];

export function sortIntoLists(
  all: MerchantBalance[],
  thisMonth: string,
): Record<BalanceList, MerchantBalance[]> {
  const recent = addMonths(thisMonth, -OLD_AFTER_MONTHS);
  return {
    all,
    due: all.filter(({ dueCents }) => dueCents > 0),
    old: all.filter(({ openSince }) => openSince && openSince < recent),
    noBilling: all.filter(({ billing, balanceCents }) => !billing && balanceCents > 0),
  };
}
