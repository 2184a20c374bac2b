import type { ErrorInfo } from '../errors';
import type { AgreementStatus, BusinessRole } from '../vocabulary';

/** For each state, the states it can move to and who may move it there. */
const MOVES: Record<AgreementStatus, Partial<Record<AgreementStatus, BusinessRole[]>>> = {
  pending: { active: ['merchant'], declined: ['merchant'], ended: ['accommodation'] },
  active: { ended: ['accommodation', 'merchant'] },
  declined: {},
  ended: {},
};

export function validateAgreementMove(
  from: AgreementStatus,
  to: AgreementStatus,
  by: BusinessRole,
): ErrorInfo | null {
  const movers = MOVES[from][to];
  if (!movers) return { code: 'agreement_changed', details: { status: from } };
  if (movers.includes(by)) return null;
  return { code: by === 'merchant' ? 'only_host_withdraws' : 'only_merchant_answers' };
}

/** A suspended business starts no partnership, on either side. */
export function validateAcceptance({
  accommodation,
  merchant,
}: Record<BusinessRole, { active: boolean }>): ErrorInfo | null {
  if (!merchant.active) return { code: 'business_suspended' };
  return accommodation.active ? null : { code: 'host_unavailable' };
}

/** How many invitation emails a host may have delivered in a day. */
export function dailyInvitationLimit({ verified }: { verified: boolean }): number {
  return verified ? 500 : 100;
}

export function partnerRole(role: BusinessRole): BusinessRole {
  return role === 'merchant' ? 'accommodation' : 'merchant';
}

export function isOpenAgreement(status: AgreementStatus): boolean {
  return status === 'pending' || status === 'active';
}
