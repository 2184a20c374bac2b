import type { ErrorTable } from './table';

export const inputErrors = {
  // The request as a whole
  invalid_input: [400, 'Check {{field}}: {{reason}}'],
  malformed_request: [400, 'The request could not be read: {{reason}}'],
  body_too_large: [413, 'The request is larger than {{limit}} KB'],
  invalid_cursor: [400, 'The cursor does not belong to this list'],
  invalid_idempotency_key: [400, 'Idempotency-Key must be 1 to {{limit}} printable characters'],
  idempotency_key_reused: [422, 'This Idempotency-Key was already used for another request'],
  not_found: [404, 'This could not be found'],
  service_unavailable: [503, 'Ospiva is unavailable right now. Try again in a moment.'],
  internal_error: [500, 'Something went wrong on our side. Try again.'],

  // One field
  required: [400, 'This is required'],
  wrong_type: [400, 'Expected a value of type {{expected}}'],
  invalid_choice: [400, 'Choose one of the options'],
  invalid_value: [400, 'This value is not valid'],
  too_long: [400, 'Use at most {{limit}} characters'],
  out_of_range: [400, 'Enter a number from {{min}} to {{max}}'],
  unprintable_text: [400, 'Remove the invisible control characters'],
  invalid_id: [400, 'This is not a valid id'],
  invalid_email: [400, 'Enter an email address like name@example.com'],
  invalid_phone: [400, 'This phone number has too few or too many digits, or letters in it'],
  phone_needs_country: [400, 'Start with the country code, such as +39'],
  invalid_day: [400, 'Enter a real date as YYYY-MM-DD'],
  invalid_month: [400, 'Enter a month as YYYY-MM'],
  invalid_time_zone: [400, 'Choose a time zone such as Europe/Rome'],
  invalid_discount: [400, 'Enter a whole percent from {{min}} to {{max}}'],
  incomplete_position: [400, 'Give both lat and lng, or neither'],
  merchants_only: [400, 'Only a merchant has a category and a discount'],
  invalid_amount: [400, 'Enter an amount such as 45.50'],
  ambiguous_amount: [400, '{{typed}} is ambiguous. Write {{whole}}, or use at most two decimals.'],
  too_many_decimals: [400, 'Use at most two decimals'],
  amount_not_positive: [400, 'The amount must be more than 0'],
  negative_amount: [400, 'The amount cannot be negative'],
  amount_too_large: [400, 'The amount can be at most {{limit, number}}'],
} as const satisfies ErrorTable;
