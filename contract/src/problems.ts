/**
 * Everything the server can refuse, as `code: [HTTP status, English sentence]`.
 * `{{name, format}}` marks a detail; the format tells the app how to show it in the user's language.
 */
export const PROBLEMS = {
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

  // Signing in and roles
  incomplete_sign_in_code: [400, 'Enter the six digits from the email'],
  wrong_sign_in_code: [401, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  too_many_sign_in_codes: [429, 'The limit is {{limit}} codes in {{minutes}} minutes. Try later.'],
  too_many_sign_in_codes_today: [429, 'The limit is {{limit}} codes a day. Try again tomorrow.'],
  sign_in_code_not_sent: [503, 'The email with your code could not be sent. Try again.'],
  not_signed_in: [401, 'Sign in to continue'],
  profile_required: [403, 'Choose a role and set up your profile first'],
  profile_exists: [403, 'This account already has a role, and it cannot change'],
  wrong_role: [403, 'Your role cannot do this'],
  business_suspended: [403, 'Your business is suspended. Contact the Ospiva administrator.'],

  // Logos
  logo_missing: [400, 'Send the image in the multipart field "logo"'],
  logo_too_large: [413, 'The logo can be at most {{limit}} MB'],
  logo_too_many_pixels: [413, 'The logo can be at most {{limit}} megapixels'],
  logo_not_an_image: [415, 'The logo must be a JPEG, PNG or WebP image'],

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
    'This guest already has a stay here from {{arrival, day}} to {{departure, day}}. You can change its departure instead.',
  ],
  stay_closed: [409, 'This stay has ended or was voided, so it cannot change'],
  stay_has_vouchers: [409, 'A voucher was made on this stay, so it cannot be voided'],

  // Agreements
  agreement_exists: [409, 'You already have a pending or active agreement with this merchant'],
  agreement_changed: [409, 'This agreement is already {{status, agreementStatus}}'],
  only_merchant_answers: [403, 'Only the merchant can accept or decline an invitation'],
  only_host_withdraws: [403, 'Only the host can withdraw an invitation. Decline it instead.'],
  too_many_invitations: [429, 'The limit is {{limit}} invitation emails a day'],
  too_many_invitations_to_merchant: [
    429,
    'The limit is {{limit}} invitation emails a day to one merchant',
  ],

  // Activating and cancelling
  no_active_stay: [409, 'You need an active stay. Ask your host to check you in.'],
  stay_not_started: [409, 'Your stay starts on {{arrival, day}}. You can activate a voucher then.'],
  no_partnership: [409, 'This merchant has no partnership with {{accommodation}}'],
  accommodation_unavailable: [409, '{{accommodation}} cannot offer vouchers at the moment'],
  merchant_unavailable: [409, 'This merchant is not available at the moment'],
  another_voucher_active: [409, 'You already have an active voucher at {{merchant}}'],

  // Registering
  voucher_of_another_merchant: [403, 'Voucher belongs to another merchant'],
  voucher_already_registered: [409, 'Voucher already registered'],
  voucher_cancelled: [409, 'Voucher was cancelled'],
  voucher_expired: [409, 'Voucher has expired'],
  voucher_not_registered: [409, 'Only a registered voucher has an amount to correct'],
  correction_too_late: [409, 'An amount can be corrected for {{minutes}} minutes only'],
} as const satisfies Record<string, readonly [status: number, sentence: string]>;

export type ProblemCode = keyof typeof PROBLEMS;
export type ProblemDetails = Record<string, string | number>;

/** Why something cannot be done. `field` is set when one input is to blame. */
export interface Problem {
  code: ProblemCode;
  details?: ProblemDetails;
  field?: string;
}

/** What a rule returns when it either produces a value or refuses. */
export type Outcome<T> =
  { value: T; problem?: undefined } | { value?: undefined; problem: Problem };

export function refuse(code: ProblemCode, details?: ProblemDetails): { problem: Problem } {
  return { problem: { code, details } };
}

export function statusOf(code: ProblemCode): number {
  return PROBLEMS[code][0];
}

/** The problem's English sentence, with its details filled in. */
export function sentenceOf({ code, details = {} }: Problem): string {
  return PROBLEMS[code][1].replace(/{{(\w+)[^}]*}}/g, (_placeholder, name: string) =>
    (details[name] ?? '').toLocaleString('en'),
  );
}
