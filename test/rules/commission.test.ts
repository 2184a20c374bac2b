import {
  balanceCents,
  billingForm,
  COUNTRIES,
  dueMonths,
  errorFromIssue,
  settleMonths,
  totalOpenCents,
} from '@ospiva/contract';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { readTaxNumber } from '../../server/src/features/billing/tax-number';
import { BILLING } from '../support/samples/commission';

describe('settling months', () => {
  const winter = [
    { month: '2026-12', totalCents: 600 },
    { month: '2027-01', totalCents: 1400 },
    { month: '2027-02', totalCents: 120 },
  ];

  test.each([
    ['nothing paid', 0, 2120, ['open 120', 'open 1400', 'open 600']],
    ['a payment of 10.00', 1000, 1120, ['open 120', 'partPaid 1000', 'paid 0']],
    ['and a credit of 0.75', 1075, 1045, ['open 120', 'partPaid 925', 'paid 0']],
    ['the payment reversed', 75, 2045, ['open 120', 'open 1400', 'partPaid 525']],
    ['then a payment of 25.00', 2575, -455, ['paid 0', 'paid 0', 'paid 0']],
  ])('%s', (_step, settled, balance, months) => {
    expect(balanceCents(winter, settled)).toBe(balance);
    expect(settleMonths(winter, settled).map((each) => `${each.status} ${each.openCents}`)).toEqual(
      months,
    );
  });

  test('only months that have ended are due', () => {
    expect(dueMonths(settleMonths(winter, 1000), '2027-02')).toMatchObject([{ month: '2027-01' }]);
  });

  const charges = fc.uniqueArray(
    fc.record({
      month: fc
        .nat(35)
        .map((n) => `${2026 + Math.floor(n / 12)}-${String((n % 12) + 1).padStart(2, '0')}`),
      totalCents: fc.nat(500),
    }),
    { selector: ({ month }) => month },
  );
  const settled = fc.nat(3000);

  test('what is open adds up to the balance, unless that is in credit', () => {
    fc.assert(
      fc.property(charges, settled, (months, cents) => {
        expect(totalOpenCents(settleMonths(months, cents))).toBe(
          Math.max(0, balanceCents(months, cents)),
        );
      }),
    );
  });

  test('no month is touched while an older one is open, whatever order they come in', () => {
    fc.assert(
      fc.property(charges, settled, (months, cents) => {
        const result = settleMonths(months, cents);
        const oldestOpen = result.findLastIndex(({ openCents }) => openCents > 0);
        for (const newer of result.slice(0, Math.max(0, oldestOpen))) {
          expect(newer.openCents).toBe(newer.totalCents);
        }
        expect(result.map(({ month }) => month)).toEqual(
          months
            .map(({ month }) => month)
            .sort()
            .reverse(),
        );
      }),
    );
  });

  test('paying more never reopens a month', () => {
    fc.assert(
      fc.property(charges, settled, settled, (months, cents, more) => {
        const before = settleMonths(months, cents);
        settleMonths(months, cents + more).forEach(({ openCents }, index) => {
          expect(openCents).toBeGreaterThanOrEqual(0);
          expect(openCents).toBeLessThanOrEqual(before[index].openCents);
        });
      }),
    );
  });
});

describe('tax numbers', () => {
  test.each([
    [
      'IT',
      '12345670017',
      [
        'IT12345670017',
        'it 123 4567 0017',
        'P.IVA 12345670017',
        'Partita IVA: IT-12345670017',
        '\u202a12345670017\u202c',
      ],
    ],
    ['IT', 'RSSMRA85T10A562S', ['rssmra85t10a562s', 'C.F. RSS MRA 85T10 A562S']],
    ['DE', '136695976', ['DE 136 695 976', 'USt-IdNr.: DE136695976']],
    ['DE', '18181508155', ['181/815/08155', 'St.-Nr. 181/815/08155']],
    ['AT', 'U13585627', ['ATU13585627', 'UID: atu 1358 5627']],
    ['VA', 'AB1234', ['ab-1234']],
  ])('%s %s is read as people type it', (country, clean, typings) => {
    for (const typed of [clean, ...typings]) {
      expect(readTaxNumber(typed, country), typed).toEqual({ value: clean });
    }
  });

  test.each([
    ['IT', '12345670018'],
    ['IT', '1234567001'],
    ['IT', '00000000000'],
    ['IT', 'RSSMRA85T10A562T'],
    ['IT', 'DE136695976'],
    ['DE', 'DE136695977'],
    ['VA', 'none'],
  ])('%s %s is refused', (country, typed) => {
    expect(readTaxNumber(typed, country).error.code).toBe('invalid_tax_number');
  });

  test('any text in any country gets an answer, and a saved number can be saved again', () => {
    const typings = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.stringMatching(/^[A-Z]{0,2}\d{5,14}[A-Z]?$/),
    );
    fc.assert(
      fc.property(typings, (typed) => {
        for (const country of COUNTRIES) {
          const { value, error } = readTaxNumber(typed, country);
          if (error) continue;
          expect(readTaxNumber(value, country), `${country} ${typed}`).toEqual({ value });
        }
      }),
      { numRuns: 100 },
    );
  });
});

test('the other billing details are tidied, or refused by name', () => {
  const read = (changes) =>
    billingForm.safeParse({ ...BILLING, ...changes }, { reportInput: true });
  expect(
    read({ country: ' it', postcode: 'sw1a 1aa', eInvoiceAddress: 'abc 1234' }).data,
  ).toMatchObject({ country: 'IT', postcode: 'SW1A 1AA', eInvoiceAddress: 'ABC1234' });
  for (const blank of [undefined, null, ' ']) {
    expect(read({ eInvoiceAddress: blank }).data.eInvoiceAddress).toBeNull();
  }
  const { issues } = read({ postcode: '?', country: 'UK', eInvoiceAddress: 'ABC' }).error;
  expect(issues.map((issue) => errorFromIssue(issue).code)).toEqual([
    'invalid_postcode',
    'invalid_country',
    'invalid_e_invoice_address',
  ]);
});
