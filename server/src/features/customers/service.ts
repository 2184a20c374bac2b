import { searchWords, type InputOf, type Page } from '@ospiva/contract';
import { z } from 'zod';

import type { LinkKey, LinkRecord } from './records';
import type { BusinessContext } from '../../context';
import { orNotFound } from '../../errors';
import { fetchPage, keyPart, type Ordering, type PageRequest } from '../../paging';
import { dayIn } from '../../zones';
import type { StayRecord } from '../stays/records';
import { newestFirst } from '../vouchers/ordering';
import type { BusinessVoucherRecord } from '../vouchers/records';

const latestFirst: Ordering<LinkRecord, LinkKey> = {
  key: z.tuple([keyPart.day, keyPart.id]),
  keyOf: ({ lastDate, id }) => [lastDate, id],
};

export function listCustomers(
  { db, business, now }: BusinessContext,
  query: InputOf<'listCustomers'>['query'],
): Promise<Page<LinkRecord>> {
  const filter = {
    words: searchWords(query.q ?? ''),
    presence: query.presence,
    today: dayIn(now, business.timeZone),
  };
  return fetchPage(query, latestFirst, (slice) => db.customers.list(business.id, filter, slice));
}

export async function readHistory(
  { db, business }: BusinessContext,
  customerId: string,
  page: PageRequest,
): Promise<{ link: LinkRecord; stays: StayRecord[]; vouchers: Page<BusinessVoucherRecord> }> {
  const link = orNotFound(await db.customers.find(business.id, customerId));
  const [stays, vouchers] = await Promise.all([
    db.stays.listAt(business.id, customerId),
    fetchPage(page, newestFirst<BusinessVoucherRecord>(), (slice) =>
      db.customers.listVouchers(business, customerId, slice),
    ),
  ]);
  return { link, stays, vouchers };
}
