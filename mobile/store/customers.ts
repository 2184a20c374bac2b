import type { CustomerHistory, ReplyOf, RequestOf } from '@ospiva/contract';

import { usePages, type Pages } from './reads';

export function useCustomers(
  query: RequestOf<'listCustomers'>['query'],
): Pages<ReplyOf<'listCustomers'>> {
  return usePages('listCustomers', { query });
}

/** Each page repeats the customer, with older vouchers. */
export function useCustomer(id: string): Pages<CustomerHistory> {
  return usePages('getCustomer', { params: { id }, query: {} });
}
