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
