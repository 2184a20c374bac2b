import { failure, type ErrorCode, type ErrorInfo, type Result } from '../errors';
import { LIMITS } from '../limits';
import type { StayStatus, VoucherStatus } from '../vocabulary';
import type { StayDates } from './stays';

/** A voucher's status at `now`. `expiresAt` is the last instant at which it is good. */
export function voucherStatus(
  voucher: { status: VoucherStatus; expiresAt: Date | string },
  now: Date,
): VoucherStatus {
  return voucher.status === 'active' && now > new Date(voucher.expiresAt)
    ? 'expired'
    : voucher.status;
}

/** Why a voucher that is no longer active cannot be registered or cancelled. */
export const INACTIVE_VOUCHER_ERRORS = {
  registered: 'voucher_already_registered',
  cancelled: 'voucher_cancelled',
  expired: 'voucher_expired',
} as const satisfies Record<Exclude<VoucherStatus, 'active'>, ErrorCode>;

export function correctionDeadline(registeredAt: Date): Date {
  return new Date(registeredAt.getTime() + LIMITS.correctionMinutes * 60_000);
}

export function validateCorrection(registeredAt: Date, now: Date): ErrorInfo | null {
  if (now > correctionDeadline(registeredAt)) {
    return { code: 'correction_too_late', details: { minutes: LIMITS.correctionMinutes } };
  }
  return null;
}

/** One of a customer's stays, seen from the merchant where they want a voucher. */
export interface CandidateStay extends StayDates {
  status: StayStatus;
  accommodationName: string;
  /** False while the accommodation is suspended. */
  accommodationOpen: boolean;
  /** Whether the accommodation has an active agreement with the merchant. */
  partnered: boolean;
}

/** The stay that a new voucher is made on: of those that qualify, the one that departs last. */
export function stayForVoucher<S extends CandidateStay>(stays: readonly S[]): Result<S> {
  const qualifies = (stay: S): boolean => stay.accommodationOpen && stay.partnered;
  const active = stays
    .filter((stay) => stay.status === 'active')
    .sort((a, b) => b.departure.localeCompare(a.departure));
  const chosen = active.find(qualifies);
  if (chosen) return { value: chosen };

  const upcoming = stays
    .filter((stay) => stay.status === 'upcoming')
    .sort((a, b) => a.arrival.localeCompare(b.arrival));
  const later = upcoming.find(qualifies);
  if (later) return failure('stay_not_started', { arrival: later.arrival });

  const nearest = active[0] ?? upcoming[0];
  if (!nearest) return failure('no_active_stay');
  return failure(nearest.accommodationOpen ? 'no_partnership' : 'accommodation_unavailable', {
    accommodation: nearest.accommodationName,
  });
}
