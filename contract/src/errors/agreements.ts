import type { ErrorTable } from './table';

export const agreementErrors = {
  agreement_exists: [409, 'You already have a pending or active agreement with this merchant'],
  agreement_changed: [409, 'This agreement is already {{status, agreementStatus}}'],
  only_merchant_answers: [403, 'Only the merchant can accept or decline an invitation'],
  only_host_withdraws: [403, 'Only the host can withdraw an invitation. Decline it instead.'],
  host_unavailable: [409, 'This accommodation is not available at the moment'],
  block_needs_decline: [400, 'A host can be blocked only by declining its invitation'],
  invitations_blocked: [409, 'This merchant is not taking invitations from you'],
  too_many_invitations: [429, 'The limit is {{limit}} invitation emails a day'],
  too_many_invitations_to_merchant: [
    429,
    'The limit is {{limit}} invitation emails a day to one merchant',
  ],
} as const satisfies ErrorTable;
