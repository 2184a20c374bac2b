import { addDays, daysBetween, validateNewStay, stayStatus } from '@ospiva/contract';
import * as fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';

import { dayIn, earliestToday, endOfDay, knownZone } from '../../server/src/zones';

const days = fc.integer({ min: 0, max: 1500 }).map((offset) => addDays('2027-01-01', offset));
const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

function expectLastInstant(day, zone, end = endOfDay(day, zone).getTime()) {
  expect([zone, dayIn(end, zone)]).toEqual([zone, day]);
  expect([zone, dayIn(end + 1, zone)]).toEqual([zone, addDays(day, 1)]);
}

test.each([
  ['2027-08-15', '2027-08-15T21:59:59.999Z'],
  ['2027-10-31', '2027-10-31T22:59:59.999Z'],
  ['2027-03-28', '2027-03-28T21:59:59.999Z'],
])('in Rome, %s ends at %s', (day, instant) => {
  expect(endOfDay(day, 'Europe/Rome').toISOString()).toBe(instant);
});

test('the end of a day is its last instant, in any zone', () => {
  fc.assert(fc.property(days, zones, expectLastInstant));
});

test.each(['America/Santiago', 'America/Havana', 'America/Nuuk', 'Atlantic/Azores', 'Europe/Rome'])(
  'and on every day of a year in %s',
  (zone) => {
    for (let offset = 0; offset < 365; offset++)
      expectLastInstant(addDays('2027-01-01', offset), zone);
  },
);

test.each(['Europe/London', 'America/New_York', 'America/Santiago', 'Australia/Lord_Howe', 'UTC'])(
  "and when the server's own zone is %s",
  async (serverZone) => {
    vi.stubEnv('TZ', serverZone);
    onTestFinished(vi.unstubAllEnvs);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(serverZone);
    // A copy with nothing in its caches.
    vi.resetModules();
    const fresh = await import('../../server/src/zones');
    const check = (day, zone) => expectLastInstant(day, zone, fresh.endOfDay(day, zone).getTime());

    expect(fresh.endOfDay('2027-10-30', 'America/New_York').toISOString()).toBe(
      '2027-10-31T03:59:59.999Z',
    );
    fc.assert(fc.property(days, zones, check));
    for (let offset = 0; offset < 365; offset++)
      for (const zone of ['America/New_York', 'Europe/Rome', 'Pacific/Auckland'])
        check(addDays('2027-01-01', offset), zone);
  },
);

test.each(['PST', 'CET', 'US/Eastern', 'europe/kyiv'])('and in the zone typed as %s', (typed) => {
  expectLastInstant('2027-08-15', knownZone(typed));
});

test('no zone is behind the earliest today', () => {
  const instants = fc.integer({ min: 1.8e12, max: 1.9e12 }).map((ms) => new Date(ms));
  fc.assert(fc.property(instants, zones, (now, zone) => earliestToday(now) <= dayIn(now, zone)));
});

test('zone names forgive case and keep their current spelling', () => {
  expect(['europe/rome', 'Europe/Kyiv', 'Europe/Narnia'].map(knownZone)).toEqual([
    'Europe/Rome',
    'Europe/Kyiv',
    undefined,
  ]);
});

test('counting days undoes adding them', () => {
  fc.assert(
    fc.property(days, fc.integer({ min: 1, max: 400 }), (day, count) => {
      expect(daysBetween(day, addDays(day, count))).toBe(count);
    }),
  );
});

test('a stay passes exactly when it starts no earlier than yesterday and lasts 0 to 60 days', () => {
  const [starts, lengths] = [fc.integer({ min: -4, max: 4 }), fc.integer({ min: -3, max: 63 })];
  fc.assert(
    fc.property(days, starts, lengths, (today, start, length) => {
      const dates = { arrival: addDays(today, start), departure: addDays(today, start + length) };
      expect(validateNewStay(dates, today) === null).toBe(
        start >= -1 && length >= 0 && length <= 60,
      );
    }),
  );
});

test('a stay is active on both its end days and on neither neighbour', () => {
  fc.assert(
    fc.property(days, fc.nat(60), (arrival, length) => {
      const stay = { arrival, departure: addDays(arrival, length), voided: false };
      const statuses = [-1, 0, length, length + 1].map((at) =>
        stayStatus(stay, addDays(arrival, at)),
      );
      expect(statuses).toEqual(['upcoming', 'active', 'active', 'ended']);
    }),
  );
});
