import type { Page } from '@ospiva/contract';
import { z } from 'zod';

import { ApiError } from './errors';

export interface PageRequest {
  cursor?: string;
  limit: number;
}

/** The rows after the one whose sort key is `after`, `limit` at most. */
export interface Slice<Key> {
  after?: Key;
  limit: number;
}

/** How a list is sorted: the key of a row, and the schema that a cursor's key must fit. */
export interface Ordering<Row, Key> {
  key: z.ZodType<Key>;
  keyOf(row: Row): Key;
}

/** The kinds of value in a sort key. A cursor comes from outside, so each is checked. */
export const keyPart = {
  id: z.guid(),
  rank: z.int32(),
  day: z.iso.date().startsWith('2'),
  instant: z.iso.datetime().startsWith('2'),
  text: z.string().regex(/^[^\0]*$/),
};

function readCursor<Key>(cursor: string, key: z.ZodType<Key>): Key {
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_cursor');
  }
}

export async function fetchPage<Row, Key>(
  { cursor, limit }: PageRequest,
  ordering: Ordering<Row, Key>,
  fetchRows: (slice: Slice<Key>) => Promise<Row[]>,
): Promise<Page<Row>> {
  const after = cursor ? readCursor(cursor, ordering.key) : undefined;
  const rows = await fetchRows({ after, limit: limit + 1 });
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last
      ? Buffer.from(JSON.stringify(ordering.keyOf(last))).toString('base64url')
      : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(present), nextCursor: page.nextCursor };
}
