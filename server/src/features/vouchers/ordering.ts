import { z } from 'zod';

import type { BusinessVoucherRecord, SaleKey } from './records';
import { keyPart, type Ordering } from '../../paging';

/** Ids are UUIDv7, so their order is the order of creation. */
export function newestFirst<Row extends { id: string }>(): Ordering<Row, string> {
  return { key: keyPart.id, keyOf: ({ id }) => id };
}

export const lastRegisteredFirst: Ordering<BusinessVoucherRecord, SaleKey> = {
  key: z.tuple([keyPart.instant, keyPart.id]),
  keyOf: ({ registeredAt, id }) => [registeredAt as string, id],
};
