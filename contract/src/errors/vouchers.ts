import type { ErrorTable } from './table';

export const voucherErrors = {
  // Scanned and typed codes
  not_an_ospiva_code: [422, 'This is not an Ospiva code'],
  expected_voucher_code: [422, "This is the guest's check-in code. Ask for their voucher."],
  expected_customer_code: [422, "This is the guest's voucher. Ask for their check-in code."],
  unknown_customer_code: [404, 'No guest has this code. Check it and try again.'],
  unknown_voucher_code: [404, 'No voucher has this code. Check it and try again.'],
  too_many_unknown_codes: [
    429,
    'The limit is {{limit}} unknown codes in {{minutes}} minutes. Valid codes still work.',
  ],

  // Stays
  departure_before_arrival: [422, 'Departure must be on or after arrival'],
  arrival_too_early: [422, 'Arrival can be at most 1 day in the past'],
  departure_in_past: [422, 'Departure must be today or later'],
  stay_too_long: [422, 'A stay can be at most {{limit}} days long'],
  stay_overlaps: [
    409,
    '{{guest}} already has a stay here from {{arrival, day}} to {{departure, day}}',
  ],
  stay_closed: [409, 'This stay has ended or was voided, so it cannot change'],
  stay_already_started: [409, 'This stay has begun, so its arrival cannot change'],
  guest_deleted: [409, 'This guest has deleted their account, so the stay cannot change'],
  stay_has_vouchers: [409, 'A voucher was made on this stay, so it cannot be voided'],

  // Activating and cancelling
  no_active_stay: [409, 'You need an active stay. Ask your host to check you in.'],
  stay_not_started: [409, 'Your stay starts on {{arrival, day}}. You can activate a voucher then.'],
  no_partnership: [409, 'This merchant has no partnership with {{accommodation}}'],
  accommodation_unavailable: [409, '{{accommodation}} cannot offer vouchers at the moment'],
  merchant_unavailable: [409, 'This merchant is not available at the moment'],
  merchant_closed: [409, 'This merchant is closed, and reopens on {{reopens, day}}'],
  discount_reduced: [409, 'The discount here is now {{discountPercent}}%'],
  another_voucher_active: [409, 'You already have an active voucher at {{merchant}}'],

  // Registering
  voucher_of_another_merchant: [403, 'Voucher belongs to another merchant'],
  voucher_already_registered: [409, 'Voucher already registered'],
  voucher_cancelled: [409, 'Voucher was cancelled'],
  voucher_expired: [409, 'Voucher has expired'],
  voucher_not_registered: [409, 'Only a registered voucher has an amount to correct'],
  correction_too_late: [409, 'An amount can be corrected for {{minutes}} minutes only'],
} as const satisfies ErrorTable;
