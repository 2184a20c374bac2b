import type { ErrorInfo } from '../errors';
import { LIMITS } from '../limits';
import type { StayStatus } from '../vocabulary';
import { addDays, daysBetween, type Day } from './days';

export interface StayDates {
  arrival: Day;
  departure: Day;
}

interface ExistingStay {
  arrival: Day;
  status: StayStatus;
  customer?: { deleted: boolean };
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

export function validateStayChange(
  stay: ExistingStay,
  dates: StayDates,
  today: Day,
): ErrorInfo | null {
  if (stay.customer?.deleted) return { code: 'guest_deleted' };
  if (!isOpenStay(stay.status)) return { code: 'stay_closed' };
  if (dates.departure < today) return { code: 'departure_in_past', field: 'departure' };
  if (dates.arrival === stay.arrival) return validateLength(dates);
  if (stay.status === 'active') return { code: 'stay_already_started', field: 'arrival' };
  return validateNewStay(dates, today);
}

export function validateVoid(stay: ExistingStay & { hasVouchers: boolean }): ErrorInfo | null {
  if (stay.customer?.deleted) return { code: 'guest_deleted' };
  if (stay.status === 'voided') return { code: 'stay_closed' };
  return stay.hasVouchers ? { code: 'stay_has_vouchers' } : null;
}

export type OverlapRemedy =
  /** The guest is already checked in for these days. */
  | { kind: 'covered' }
  /** Change the existing stay to these dates, which cover both. */
  | { kind: 'widen'; dates: StayDates }
  /** Check in for these dates, which the existing stay leaves free. */
  | { kind: 'separate'; dates: StayDates }
  | { kind: 'none' };

/** What to offer a host whose check-in overlaps a stay. No remedy shortens that stay. */
export function overlapRemedy(
  existing: StayDates,
  requested: StayDates,
  today: Day,
): OverlapRemedy {
  const status = stayStatus({ ...existing, voided: false }, today);
  // Before a stay that has begun there are only past days, which would give the guest nothing.
  const startsEarlier = status === 'upcoming' && requested.arrival < existing.arrival;
  const endsLater = requested.departure > existing.departure;
  if (!startsEarlier && !endsLater) return { kind: 'covered' };

  const both = {
    arrival: (startsEarlier ? requested : existing).arrival,
    departure: (endsLater ? requested : existing).departure,
  };
  if (!validateStayChange({ ...existing, status }, both, today)) {
    return { kind: 'widen', dates: both };
  }

  const free = endsLater
    ? { arrival: addDays(existing.departure, 1), departure: requested.departure }
    : { arrival: requested.arrival, departure: addDays(existing.arrival, -1) };
  return validateNewStay(free, today) ? { kind: 'none' } : { kind: 'separate', dates: free };
}

function validateLength({ arrival, departure }: StayDates): ErrorInfo | null {
  if (departure < arrival) return { code: 'departure_before_arrival', field: 'departure' };
  if (daysBetween(arrival, departure) > LIMITS.stayDays) {
    return { code: 'stay_too_long', field: 'departure', details: { limit: LIMITS.stayDays } };
  }
  return null;
}
