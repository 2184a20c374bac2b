import { z } from 'zod';

import { failure, type ErrorCode, type Result } from '../errors';
import { LIMITS } from '../limits';
import { byRule } from './issues';
import { readEmail } from '../rules/email';
import { readPurchase } from '../rules/money';
import { readPhone } from '../rules/phones';
import { stripInvisible } from '../rules/text';
import { readWebsite } from '../rules/websites';

type TextField = z.ZodType<string, string>;
type OptionalTextField = z.ZodType<string | null, string | null>;

const WEBSITE_LENGTH = 500;
const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
/** Control characters other than tab and line feed, and halves of a surrogate pair. */
const UNPRINTABLE = /[^\t\n\u0020-\u007e\u00a0-\ud7ff\ue000-\u{10ffff}]/u;
const stringOrNumber = z.union([z.string(), z.number()]);

function readText(text: string, limit: number): Result<string> {
  const value = text.normalize('NFC').trim();
  if (UNPRINTABLE.test(value)) return failure('unprintable_text');
  return [...value].length > limit ? failure('too_long', { limit }) : { value };
}

/** One required line of text, with runs of white space closed up. */
export function line(limit: number): TextField {
  return z.string().transform(
    byRule((typed: string) => {
      const text = readText(stripInvisible(typed).replace(/[\s\u0085]+/g, ' '), limit);
      return text.value === '' ? failure('required') : text;
    }),
  );
}

/** Text that may be empty or span several lines. */
export function paragraph(limit: number): TextField {
  return z
    .string()
    .transform(
      byRule((typed: string) => readText(stripInvisible(typed).replace(LINE_BREAK, '\n'), limit)),
    );
}

/** The same, but null when left blank. */
export function note(limit: number): OptionalTextField {
  return paragraph(limit)
    .nullable()
    .transform((text) => text || null);
}

export const website = note(WEBSITE_LENGTH).transform(
  byRule<string | null, string | null>((text) => (text ? readWebsite(text) : { value: null })),
);

function matching(
  pattern: RegExp,
  code: ErrorCode,
  tidy: (typed: string) => string = (typed) => typed.trim(),
): TextField {
  return z.string().transform(
    byRule((typed: string) => {
      const value = tidy(stripInvisible(typed));
      return pattern.test(value) ? { value } : failure(code);
    }),
  );
}

const lowerCase = (typed: string): string => typed.trim().toLowerCase();

export const id = matching(z.regexes.guid, 'invalid_id', lowerCase);
export const email = z.string().transform(byRule(readEmail));
export const signInCode = matching(
  new RegExp(`^\\d{${LIMITS.signInCodeDigits}}$`),
  'incomplete_sign_in_code',
  (typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''),
);
export const day = matching(new RegExp(`^(?=2)${z.regexes.date.source}`), 'invalid_day');
export const month = matching(/^2\d{3}-(?:0[1-9]|1[0-2])$/, 'invalid_month');
/** The shape of an IANA name. Only the server knows which zones exist. */
export const timeZone = matching(/^[a-z][\w+/-]{1,63}$/i, 'invalid_time_zone');
export const search = paragraph(LIMITS.searchLength);
export const flag = z.union([z.boolean(), z.stringbool()]);

/** The bill before the discount; the output is whole cents. */
export function purchaseAmountIn(currency?: string): z.ZodType<number, string | number> {
  return stringOrNumber.transform(
    byRule((typed: string | number) => readPurchase(typed, currency)),
  );
}
export const purchaseAmount = purchaseAmountIn();

export const discountPercent = stringOrNumber.transform(
  byRule((typed: string | number) => {
    const { minDiscountPercent: min, maxDiscountPercent: max } = LIMITS;
    const value = Number(
      /^(\d{1,3})(?:[.,]0{0,2})?\s?%?$/.exec(stripInvisible(String(typed)).trim())?.[1],
    );
    return value >= min && value <= max ? { value } : failure('invalid_discount', { min, max });
  }),
);

export function numberBetween(min: number, max: number): z.ZodNumber {
  return z.number().refine((value) => value >= min && value <= max, {
    params: failure('out_of_range', { min, max }).error,
  });
}

/** An optional phone number; the output is E.164, or null when left blank. */
export function phone(region?: string | null): OptionalTextField {
  return z
    .string()
    .nullable()
    .transform(
      byRule<string | null, string | null>((typed) =>
        typed && stripInvisible(typed).trim() ? readPhone(typed, region) : { value: null },
      ),
    );
}

/** A whole number from 1 up, as a query string carries it. */
export function wholeNumber(max: number): z.ZodType<number, number> {
  return z.coerce.number<number>().pipe(numberBetween(1, max).int());
}

export const paging = {
  cursor: z.string().optional(),
  limit: wholeNumber(LIMITS.maxPageSize).default(LIMITS.defaultPageSize),
};
