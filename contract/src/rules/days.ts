import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

// Calendar days are counted in UTC so that the zone of the phone or server never matters.
dayjs.extend(utc);

/** A calendar day, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

export function addDays(day: Day, count: number): Day {
  return dayjs.utc(day).add(count, 'day').format('YYYY-MM-DD');
}

export function daysBetween(first: Day, last: Day): number {
  return dayjs.utc(last).diff(dayjs.utc(first), 'day');
}
