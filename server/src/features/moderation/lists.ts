import { readEmail, searchWords } from '@ospiva/contract';

import type { Marks } from './records';
import type { AdminContext } from '../../context';

export const BUSINESS_LISTS = ['all', 'unverified', 'duplicates', 'suspended'] as const;
export type BusinessList = (typeof BUSINESS_LISTS)[number];

const MARKS: Partial<Record<BusinessList, Marks>> = {
  unverified: { active: true, verified: false },
  suspended: { active: false },
};

/** The ids in one of the lists, in order. `search` is words, or an owner's whole email address. */
export async function listBusinessIds(
  { db }: AdminContext,
  list: BusinessList,
  search = '',
): Promise<string[]> {
  const ownerEmail = readEmail(search).value;
  const words = ownerEmail ? [] : searchWords(search);
  const ids = await db.moderation.listIds({ marks: MARKS[list], words, ownerEmail });
  if (list !== 'duplicates') return ids;

  const found = new Set(ids);
  const sideBySide = new Set((await db.moderation.listLookalikes()).flat());
  return [...sideBySide].filter((id) => found.has(id));
}
