import type { ErrorTable } from './table';

export const commissionErrors = {
  // Billing details and statements
  invalid_country: [400, 'Choose a country, by its two-letter code such as IT'],
  invalid_postcode: [400, 'Enter a postcode such as 05018'],
  invalid_tax_number: [400, 'This is not a valid tax number in that country. Check each digit.'],
  invalid_e_invoice_address: [400, 'Enter an SDI code of 6 or 7 characters, or a PEC address'],
  empty_statement: [409, 'No vouchers were registered in this month'],
  statement_on_its_way: [409, 'This statement is already being sent. Check your inbox.'],
  statement_not_sent: [424, 'The email could not be sent. Try again in a moment.'],
  too_many_statements: [429, 'The limit is {{limit}} emailed statements a day'],

  // The administrator's entries and requests
  unknown_merchant: [404, 'No merchant has the id {{id}}.'],
  unknown_entry: [404, 'No payment or credit has the id {{id}}.'],
  unknown_registration: [404, 'No registered voucher has the id {{id}}.'],
  already_reversed: [409, 'This entry has already been reversed.'],
  already_credited: [409, 'This voucher has already been credited.'],
  nothing_to_credit: [409, 'This voucher carries no commission.'],
  entry_id_reused: [409, 'This form has already recorded another entry. Open it again.'],
  future_payment: [400, 'The day of a payment cannot be in the future.'],
  future_month: [400, '{{month}} has not begun yet.'],
  invalid_month_range: [400, 'Give the earlier month first, and at most {{limit}} months.'],
  nothing_to_request: [
    409,
    'Nobody chosen owes for a past month, or they are being asked already.',
  ],
} as const satisfies ErrorTable;
