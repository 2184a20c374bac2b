import { searchText } from '@ospiva/contract';
import type { Knex } from 'knex';

/** What a search for a customer is compared with. */
export function customerSearchText(user: { name: string | null; phone: string | null }): string {
  return searchText(user.name, user.phone);
}

/** Keeps the rows whose search text contains every one of `searchWords`, each taken as text. */
export function containingWords(query: Knex.QueryBuilder, column: string, words: string[]): void {
  for (const word of words) query.where(column, 'like', `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}
