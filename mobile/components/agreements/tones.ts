import type { AgreementStatus } from '@ospiva/contract';

import type { Tone } from '@/constants/theme';

export const AGREEMENT_TONES: Record<AgreementStatus, Tone> = {
  pending: 'warning',
  active: 'success',
  declined: 'danger',
  ended: 'neutral',
};
