import type { ErrorTable } from './table';

export const officeErrors = {
  currency_in_use: [409, 'The currency cannot change, because a voucher has been registered.'],
  unknown_business: [404, 'No business has the id {{id}}.'],
} as const satisfies ErrorTable;
