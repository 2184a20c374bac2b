import { foldText } from '@ospiva/contract';
import type { Knex } from 'knex';

/** What a search for a customer is compared with. */
export function customerSearchText({
  name,
}: {
  name: string | null;
  phone: string | null;
}): string {
  return foldText(name ?? '');
}

/** Keeps the rows whose folded `column` contains every word, each character taken as text. */
export function containingWords(query: Knex.QueryBuilder, column: string, words: string[]): void {
  for (const word of words) query.where(column, 'like', `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}
