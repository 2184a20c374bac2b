import { failure, type Result } from '../errors';
import { LIMITS } from '../limits';
import { stripInvisible } from './text';

/** The ISO codes that each sign or word can mean. Any other three letters are a code themselves. */
const CURRENCY_SIGNS: Record<string, RegExp> = {
  '€': /EUR/,
  euro: /EUR/,
  euros: /EUR/,
  '£': /GBP|GIP/,
  $: /USD|CAD|AUD|NZD|SGD|HKD|MXN|ARS|CLP|COP/,
  fr: /CHF/,
  'fr.': /CHF/,
};
const CURRENCY = '([€$£]|euros?|[a-z]{3}|fr\\.?)';
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY}\\s*|\\s*${CURRENCY}$`, 'i');
/** A price tag's way of writing no cents: `45,-`. */
const DASH_FOR_CENTS = /(\d[.,]) ?[-\u2010-\u2015\u2212=]{1,2}$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Each form captures the whole part and the decimals. */
const AMOUNT_FORMS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
];
const LONGEST_AMOUNT = 32;

const tidy = (typed: string | number): string =>
  stripInvisible(String(typed)).normalize('NFKC').trim();

/** The currency sign, word or code that an amount was typed with. */
export function namedCurrency(typed: string | number): string | undefined {
  return CURRENCY_AT_AN_END.exec(tidy(typed))?.[0].trim();
}

function isNameOf(currency: string, name: string): boolean {
  return CURRENCY_SIGNS[name.toLowerCase()]?.test(currency) ?? name.toUpperCase() === currency;
}

/**
 * Reads an amount as people type it (`45,50`, `€ 45`, `45,-`, `1.234,56`) into whole cents. Given
 * the currency in force, it refuses an amount that names another.
 */
export function readAmount(typed: string | number, currency?: string): Result<number> {
  const written = tidy(typed);
  if (written.length > LONGEST_AMOUNT) return failure('invalid_amount');

  const text = written.replace(CURRENCY_AT_AN_END, '').replace(DASH_FOR_CENTS, '$1');
  if (/^[-−]\s*\d/.test(text)) return failure('negative_amount');
  if (typeof typed === 'string' && THOUSANDS_OR_DECIMALS.test(text)) {
    const whole = text.replace(/\D/, '');
    const couldBeThousands = Number(whole) * 100 <= LIMITS.maxAmountCents;
    if (couldBeThousands) return failure('ambiguous_amount', { typed: text, whole });
  }

  const parts = AMOUNT_FORMS.find((form) => form.test(text))?.exec(text);
  if (!parts || !/\d/.test(text)) return failure('invalid_amount');
  const named = namedCurrency(written);
  if (currency && named && !isNameOf(currency, named)) {
    return failure('wrong_currency', { currency, named });
  }
  const [, whole = '', decimals = ''] = parts;
  if (decimals.length > 2) return failure('too_many_decimals');
  const value = Number(whole.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  if (value > LIMITS.maxAmountCents) {
    return failure('amount_too_large', { limit: LIMITS.maxAmountCents / 100 });
  }
  return { value };
}

/** Reads the bill before the discount into whole cents. A bill cannot be zero. */
export function readPurchase(typed: string | number, currency?: string): Result<number> {
  const amount = readAmount(typed, currency);
  return amount.value === 0 ? failure('amount_not_positive') : amount;
}

/** The discount on a bill, rounded half up. Integers only: floats misround thousands of bills. */
export function discountCents(purchaseCents: number, discountPercent: number): number {
  return Math.floor((purchaseCents * discountPercent + 50) / 100);
}

/** Cents as the API writes money: `450` is `"4.50"`. */
export function formatCents(cents: number): string {
  const size = Math.abs(cents);
  return `${cents < 0 ? '-' : ''}${Math.floor(size / 100)}.${String(size % 100).padStart(2, '0')}`;
}
