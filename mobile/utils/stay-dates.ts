import { daysBetween, type Day, type StayDates } from '@ospiva/contract';

/** Only the ends that differ, so that saving does not undo another phone's change to the other. */
export function changedDates(before: StayDates, after: StayDates): Partial<StayDates> {
  return {
    arrival: after.arrival === before.arrival ? undefined : after.arrival,
    departure: after.departure === before.departure ? undefined : after.departure,
  };
}

/** More likely a slip of the year's wheel than a booking. */
export function isOverAYearAhead(arrival: Day, today: Day): boolean {
  return daysBetween(today, arrival) >= 365;
}
