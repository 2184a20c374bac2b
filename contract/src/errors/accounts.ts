import type { ErrorTable } from './table';

export const accountErrors = {
  incomplete_sign_in_code: [400, 'Enter the six digits from the email'],
  wrong_sign_in_code: [401, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  too_many_sign_in_codes: [
    429,
    'The limit is {{limit}} codes in {{minutes}} minutes. Use one that you have, or ask again in {{waitMinutes}} min.',
  ],
  too_many_sign_in_codes_today: [
    429,
    'The limit is {{limit}} codes a day. Use one that you have, or ask again in {{waitHours}} h.',
  ],
  too_many_wrong_tries: [
    429,
    'The limit is {{limit}} wrong codes in {{minutes}} minutes. Try again in {{waitMinutes}} min.',
  ],
  too_many_wrong_tries_today: [
    429,
    'The limit is {{limit}} wrong codes a day. Try again in {{waitHours}} h.',
  ],
  email_rejected: [400, 'This address does not accept email. Check how it is spelt.'],
  sign_in_code_not_sent: [503, 'The email with your code could not be sent. Try again.'],
  not_signed_in: [401, 'Sign in to continue'],
  profile_required: [403, 'Choose a role and set up your profile first'],
  profile_exists: [403, 'This account already has a role, and it cannot change'],
  wrong_role: [403, 'Your role cannot do this'],
  business_suspended: [
    403,
    'Your business is suspended. Contact the Ospiva administrator through Help, in Profile.',
  ],

  email_unchanged: [400, 'The account already has this address'],
  email_taken: [409, 'This address belongs to another Ospiva account'],
  unknown_account: [404, 'No account has the address {{email}}'],
  wrong_email_code: [400, 'That code is wrong or has expired'],

  name_set_by_owner: [403, 'The owner of the business sets your name'],
  own_address: [400, 'This is your own address. Each member of staff needs their own.'],
  already_invited: [409, 'You have already invited this address, as {{name}}'],
  already_joined: [409, '{{name}} has already joined'],
  staff_invitation_expired: [409, 'This invitation has expired. Ask the owner to send it again.'],
  too_many_staff: [409, 'The limit is {{limit}} staff, counting open invitations'],
  too_many_staff_invitations: [
    429,
    'The limit is {{limit}} staff invitations a day. Try again in {{waitHours}} h.',
  ],
} as const satisfies ErrorTable;
