import type { ErrorInfo } from '../errors';
import { LIMITS } from '../limits';
import type { StayStatus } from '../vocabulary';
import { addDays, daysBetween, type Day } from './days';

export interface StayDates {
  arrival: Day;
  departure: Day;
}

// `today` is always the day at the accommodation.

export function stayStatus(stay: StayDates & { voided: boolean }, today: Day): StayStatus {
  if (stay.voided) return 'voided';
  if (today < stay.arrival) return 'upcoming';
  return today <= stay.departure ? 'active' : 'ended';
}

export function validateNewStay(dates: StayDates, today: Day): ErrorInfo | null {
  if (dates.arrival < addDays(today, -1)) return { code: 'arrival_too_early', field: 'arrival' };
  return validateLength(dates);
}

export function isOpenStay(status: StayStatus): boolean {
  return status === 'upcoming' || status === 'active';
}

export function validateDepartureChange(
  stay: { arrival: Day; status: StayStatus },
  departure: Day,
  today: Day,
): ErrorInfo | null {
  if (!isOpenStay(stay.status)) return { code: 'stay_closed' };
  if (departure < today) return { code: 'departure_in_past', field: 'departure' };
  return validateLength({ arrival: stay.arrival, departure });
}

export function validateVoid(stay: { status: StayStatus; hasVouchers: boolean }): ErrorInfo | null {
  if (stay.status === 'voided') return { code: 'stay_closed' };
  return stay.hasVouchers ? { code: 'stay_has_vouchers' } : null;
}

function validateLength({ arrival, departure }: StayDates): ErrorInfo | null {
  if (departure < arrival) return { code: 'departure_before_arrival', field: 'departure' };
  if (daysBetween(arrival, departure) > LIMITS.stayDays) {
    return { code: 'stay_too_long', field: 'departure', details: { limit: LIMITS.stayDays } };
  }
  return null;
}
