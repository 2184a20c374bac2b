import { keyPart, type Ordering } from '../../paging';

/** Ids are UUIDv7, so their order is the order of creation. */
export function newestFirst<Row extends { id: string }>(): Ordering<Row, string> {
  return { key: keyPart.id, keyOf: ({ id }) => id };
}
