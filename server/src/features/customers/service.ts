import { searchWords, type InputOf, type Page } from '@ospiva/contract';
import { z } from 'zod';

import type { CustomerKey, CustomerRecord } from './records';
import { visibleCustomers } from './visibility';
import type { BusinessContext } from '../../context';
import { orNotFound } from '../../errors';
import { fetchPage, keyPart, type Ordering, type PageRequest } from '../../paging';
import { dayIn } from '../../zones';
import type { StayRecord } from '../stays/records';
import { newestFirst } from '../vouchers/ordering';
import type { BusinessVoucherRecord } from '../vouchers/records';

interface CustomerHistory {
  customer: CustomerRecord;
  stays: StayRecord[];
  vouchers: Page<BusinessVoucherRecord>;
}

const latestFirst: Ordering<CustomerRecord, CustomerKey> = {
  key: z.tuple([keyPart.day, keyPart.id]),
  keyOf: ({ lastDate, id }) => [lastDate, id],
};

export function listCustomers(
  context: BusinessContext,
  query: InputOf<'listCustomers'>['query'],
): Promise<Page<CustomerRecord>> {
  const { db, business, now } = context;
  const filter = {
    words: searchWords(query.q ?? ''),
    presence: query.presence,
    today: dayIn(now, business.timeZone),
  };
  return fetchPage(query, latestFirst, (slice) =>
    db.customers.list(visibleCustomers(context), filter, slice),
  );
}

export async function readHistory(
  context: BusinessContext,
  customerId: string,
  page: PageRequest,
): Promise<CustomerHistory> {
  const { db, business } = context;
  const customer = orNotFound(await db.customers.find(visibleCustomers(context), customerId));
  const [stays, vouchers] = await Promise.all([
    db.stays.listOfGuest(business.id, customerId),
    fetchPage(page, newestFirst<BusinessVoucherRecord>(), (slice) =>
      db.businessVouchers.listOfCustomer(business, customerId, slice),
    ),
  ]);
  return { customer, stays, vouchers };
}
