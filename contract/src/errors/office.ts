import type { ErrorTable } from './table';

export const officeErrors = {
  too_many_reports: [429, 'The limit is {{limit}} reports a day. Try again tomorrow.'],

  // Only pages and the command meet these.
  currency_in_use: [409, 'The currency cannot change, because a voucher has been registered.'],
  invalid_currency: [400, 'Enter a three-letter currency code, such as EUR or CHF'],
  unknown_business: [404, 'No business has the id {{id}}.'],
  unknown_administrator: [404, 'No administrator has this address.'],
  listing_changed: [409, 'The listing has changed since you opened it. Check it again.'],
  cross_site_form: [403, 'This form was sent from another site, so nothing was done.'],
} as const satisfies ErrorTable;
