import {
  discountCents,
  formatCents,
  readAmount,
  readPurchase,
  errorMessage,
} from '@ospiva/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

const bills = fc.integer({ min: 1, max: 1_000_000 });

test.each([
  ['45', 4500],
  ['45.5', 4550],
  ['45,50', 4550],
  ['€ 45', 4500],
  [' 45,50€ ', 4550],
  ['45 euro', 4500],
  ['1.234,56', 123456],
  ['1,234.56', 123456],
  ['1\u202f234,56', 123456],
  ["1'234.56", 123456],
  [',5', 50],
  ['45.', 4500],
  ['45,-', 4500],
  ['€ 45,–', 4500],
  ['1.234,-- €', 123400],
  ['\u200e45\u200b,50', 4550],
  ['４５', 4500],
  ['10000', 1_000_000],
  [40.15, 4015],
])('%j is %i cents', (typed, cents) => {
  expect(readPurchase(typed)).toEqual({ value: cents });
});

test.each([
  ['1.234', 'ambiguous_amount'],
  ['1,234', 'ambiguous_amount'],
  [1.234, 'too_many_decimals'],
  ['10.000', 'ambiguous_amount'],
  ['45.505', 'too_many_decimals'],
  ['0.125', 'too_many_decimals'],
  ['0', 'amount_not_positive'],
  ['-5', 'negative_amount'],
  ['10000.01', 'amount_too_large'],
  ...['', '.', '€', '4 5', '1e3', '1,2,3', '12.34,56', 'abc', '0x10', '45-', ',-'].map((typed) => [
    typed,
    'invalid_amount',
  ]),
])('%j is refused as %s', (typed, code) => {
  expect(readPurchase(typed).error.code).toBe(code);
});

test('refusals name their cause', () => {
  expect(errorMessage(readPurchase('1.234').error)).toMatch(/^1\.234 is ambiguous\. Write 1234/);
  expect(errorMessage(readPurchase('20000').error)).toBe('The amount can be at most 10,000');
});

test.each([
  ['0,50 CHF', 'CHF', 'EUR'],
  ['Fr. 45.–', 'CHF', 'EUR'],
  ['$45', 'USD', 'EUR'],
  ['45 euro', 'EUR', 'GBP'],
  ['45 sek', 'SEK', 'EUR'],
])('%j is an amount in %s, and is refused where the currency is %s', (typed, own, other) => {
  expect(readAmount(typed, own).value).toBeGreaterThan(0);
  expect(errorMessage(readAmount(typed, other).error)).toContain(`Amounts are in ${other}, not`);
});

test('40.15 at 10% is 4.02 off, leaving 36.13', () => {
  expect(formatCents(discountCents(4015, 10))).toBe('4.02');
  expect(formatCents(4015 - discountCents(4015, 10))).toBe('36.13');
});

test('a discount is within half a cent of the exact share, and halves go up', () => {
  fc.assert(
    fc.property(bills, fc.integer({ min: 1, max: 50 }), (cents, percent) => {
      const hundredthsOver = discountCents(cents, percent) * 100 - cents * percent;
      expect(hundredthsOver).toBeGreaterThan(-50);
      expect(hundredthsOver).toBeLessThanOrEqual(50);
    }),
  );
});

test('an amount reads back from the way that any of several countries writes it', () => {
  const locales = fc.constantFrom('en-GB', 'it-IT', 'de-DE', 'fr-FR', 'de-CH', 'nl-NL');
  fc.assert(
    fc.property(bills, locales, (cents, locale) => {
      const written = (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' });
      expect(readPurchase(written, 'EUR')).toEqual({ value: cents });
      expect(readPurchase(formatCents(cents))).toEqual({ value: cents });
      expect(readPurchase(cents / 100)).toEqual({ value: cents });
    }),
  );
});

test('any text gives whole cents or an error', () => {
  const keys = fc.string({ unit: fc.constantFrom(...'0123456789.,- €'), maxLength: 12 });
  fc.assert(
    fc.property(keys, (typed) => {
      const { value, error } = readAmount(typed);
      expect(error !== undefined || (Number.isInteger(value) && value >= 0)).toBe(true);
    }),
  );
});
