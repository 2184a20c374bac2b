import { failure, type Result } from '../errors';
import { LIMITS } from '../limits';

const CURRENCY = '(?:[€$£]|euros?|eur|usd|gbp|chf)';
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY}\\s*|\\s*${CURRENCY}$`, 'i');
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Each form captures the whole part and the decimals. */
const AMOUNT_FORMS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
];
const LONGEST_AMOUNT = 32;

/** Reads an amount as people type it (`45,50`, `€ 45`, `1.234,56`) into whole cents. */
export function readAmount(typed: string | number): Result<number> {
  const trimmed = String(typed).normalize('NFKC').trim();
  if (trimmed.length > LONGEST_AMOUNT) return failure('invalid_amount');

  const text = trimmed.replace(CURRENCY_AT_AN_END, '');
  if (/^[-−]\s*\d/.test(text)) return failure('negative_amount');
  if (typeof typed === 'string' && THOUSANDS_OR_DECIMALS.test(text)) {
    return failure('ambiguous_amount', { typed: text, whole: text.replace(/\D/, '') });
  }

  const parts = AMOUNT_FORMS.find((form) => form.test(text))?.exec(text);
  if (!parts || !/\d/.test(text)) return failure('invalid_amount');
  const [, whole = '', decimals = ''] = parts;
  if (decimals.length > 2) return failure('too_many_decimals');
  const value = Number(whole.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  if (value > LIMITS.maxAmountCents) {
    return failure('amount_too_large', { limit: LIMITS.maxAmountCents / 100 });
  }
  return { value };
}

/** Reads the bill before the discount into whole cents. A bill cannot be zero. */
export function readPurchase(typed: string | number): Result<number> {
  const amount = readAmount(typed);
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
