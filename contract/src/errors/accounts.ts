import type { ErrorTable } from './table';

export const accountErrors = {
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
} as const satisfies ErrorTable;
