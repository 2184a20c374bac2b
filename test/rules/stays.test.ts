import {
  addDays,
  overlapRemedy,
  stayStatus,
  validateNewStay,
  validateStayChange,
} from '@ospiva/contract';
import { assert, integer, pre, property, tuple } from 'fast-check';
import { expect, test } from 'vitest';

const january = (day) => addDays('2026-12-31', day);
const dates = (arrival, departure) => ({
  arrival: january(arrival),
  departure: january(departure),
});

test.each([
  [8, 8, 12, { kind: 'widen', dates: dates(8, 12) }],
  [8, 9, 14, { kind: 'widen', dates: dates(9, 14) }],
  [8, 8, 9, { kind: 'widen', dates: dates(8, 12) }],
  [8, 9, 10, { kind: 'covered' }],
  [9, 8, 10, { kind: 'covered' }],
  [12, 12, 15, { kind: 'widen', dates: dates(9, 15) }],
  [13, 12, 15, { kind: 'separate', dates: dates(13, 15) }],
  [12, 12, 72, { kind: 'separate', dates: dates(13, 72) }],
])(
  'with 9–12 January recorded, asking on the %ith for %i–%i',
  (today, arrival, departure, remedy) => {
    expect(overlapRemedy(dates(9, 12), dates(arrival, departure), january(today))).toEqual(remedy);
  },
);

test('a remedy is allowed, shortens nothing, and reaches a day that was asked for and missing', () => {
  const today = january(20);
  const stay = (earliest) =>
    tuple(integer({ min: earliest, max: 50 }), integer({ min: 0, max: 60 })).map(
      ([arrival, nights]) => dates(arrival, arrival + nights),
    );
  assert(
    property(stay(1), stay(19), (existing, requested) => {
      pre(existing.arrival <= requested.departure && requested.arrival <= existing.departure);
      const { kind, dates: offered } = overlapRemedy(existing, requested, today);
      const status = stayStatus({ ...existing, voided: false }, today);
      if (kind === 'widen') {
        expect(validateStayChange({ ...existing, status }, offered, today)).toBeNull();
        expect(offered.arrival <= existing.arrival && offered.departure >= existing.departure).toBe(
          true,
        );
        expect(offered).not.toEqual(existing);
      } else if (kind === 'separate') {
        expect(validateNewStay(offered, today)).toBeNull();
        expect(offered.arrival > existing.departure || offered.departure < existing.arrival).toBe(
          true,
        );
      } else {
        expect(kind).toBe('covered');
        expect(requested.departure <= existing.departure).toBe(true);
      }
    }),
  );
});
