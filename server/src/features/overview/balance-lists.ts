import { hasSearchWords, searchText, searchWords } from '@ospiva/contract';
import { LRUCache } from 'lru-cache';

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

// Folding every merchant's names would add a third to each search.
const searchTexts = new LRUCache<string, string>({
  max: 20_000,
  memoMethod: (names) => searchText(names),
});

/** A bank transfer may come under any name that the merchant has had, or under its legal name. */
export function searchBalances(balances: MerchantBalance[], query: string): MerchantBalance[] {
  const words = searchWords(query);
  if (words.length === 0) return balances;
  return balances.filter((merchant) =>
    [merchant, ...merchant.history].some(({ name, billing }) => {
      const names = [name, billing?.legalName, billing?.taxNumber].join(' ');
      return hasSearchWords(searchTexts.memo(names), words);
    }),
  );
}
