/** Ospiva's mark on a 48-unit square: a doorway notched like a ticket, with a percent sign. */
export const MARK = {
  doorway:
    'M14 39a2 2 0 0 1-2-2v-7a3 3 0 0 0 0-6v-3a12 12 0 0 1 24 0v3a3 3 0 0 0 0 6v7a2 2 0 0 1-2 2z',
  percent: 'M28 20.5l-8 11M19.1 21.8a0.7 0.7 0 1 0 0-0.01M27.5 30.2a0.7 0.7 0 1 0 0-0.01',
  percentWidth: 2.6,
} as const;
