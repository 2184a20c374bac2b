import { addDays, type Day } from '@ospiva/contract';
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

// Swedish writes dates and times in ISO order: "2027-08-14 20:45".
const clocks = new LRUCache<string, Intl.DateTimeFormat>({
  max: 600,
  memoMethod: (timeZone) =>
    new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
});

// Intl is slow, and nearly every request asks about the same minute.
const readings = new LRUCache<string, string, { instant: Date | number; zone: string }>({
  max: 1000,
  memoMethod: (_key, _stale, { context: { instant, zone } }) =>
    clocks.memo(zone).format(instant).replace(' ', 'T'),
});

/** What a clock in the zone shows at an instant, as `YYYY-MM-DDTHH:mm`. */
export function wallClock(instant: Date | number, zone: string): string {
  const minute = Math.floor(Number(instant) / 60_000);
  return readings.memo(`${minute} ${zone}`, { context: { instant, zone } });
}

export function dayIn(instant: Date | number, zone: string): Day {
  return wallClock(instant, zone).slice(0, 10);
}

export function monthIn(instant: Date, zone: string): string {
  return wallClock(instant, zone).slice(0, 7);
}

/** The day in the last zone to reach each midnight: any earlier day is over everywhere. */
export function earliestToday(now: Date): Day {
  return dayIn(now, 'Etc/GMT+12');
}

const dayEnds = new LRUCache<string, number, { day: Day; zone: string }>({
  max: 10_000,
  memoMethod: (_key, _stale, { context: { day, zone } }) => {
    // Intl also knows abbreviations such as PST, for which Temporal needs the full name.
    const { timeZone } = clocks.memo(zone).resolvedOptions();
    const nextDay = Temporal.PlainDate.from(day).add({ days: 1 });
    return nextDay.toZonedDateTime(timeZone).epochMilliseconds - 1;
  },
});

/** The last millisecond of the minute 23:59 on a day in the zone. */
export function endOfDay(day: Day, zone: string): Date {
  return new Date(dayEnds.memo(`${day} ${zone}`, { context: { day, zone } }));
}

export function startOfDay(day: Day, zone: string): Date {
  return new Date(endOfDay(addDays(day, -1), zone).getTime() + 1);
}

/** The zone's name in its proper letter case, or undefined when there is no such zone. */
export function knownZone(typed: string): string | undefined {
  try {
    const { timeZone } = clocks.memo(typed).resolvedOptions();
    // Intl turns some current names into older ones, such as Europe/Kyiv into Europe/Kiev.
    return timeZone.toLowerCase() === typed.toLowerCase() ? timeZone : typed;
  } catch {
    return undefined;
  }
}
