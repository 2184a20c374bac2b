import { byRule, failure, fields, LIMITS, readAmount, type Result } from '@ospiva/contract';
import { z } from 'zod';

const TAX_NOTE_LENGTH = 40;
const HOW_TO_PAY_LENGTH = 1000;
const TERMS_LENGTH = 50_000;

/** A field that is null when it is left blank. */
function optional(field: z.ZodType<string, string>): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(field.nullable());
}

export function readCurrency(typed: string): Result<string> {
  const value = typed.trim().toUpperCase();
  const isKnown = Intl.supportedValuesOf('currency').includes(value);
  return isKnown ? { value } : failure('invalid_currency');
}

export const commissionSettingsForm = z
  .object({
    rate: z.string(),
    currency: z.string().transform(byRule(readCurrency)),
    taxNote: optional(fields.line(TAX_NOTE_LENGTH)),
    howToPay: fields.note(HOW_TO_PAY_LENGTH),
  })
  .transform(({ rate, ...settings }, context) => {
    const { value, error } = readAmount(rate, settings.currency);
    if (!error) return { commissionCents: value, ...settings };
    context.addIssue({ code: 'custom', params: error, path: ['rate'] });
    return z.NEVER;
  });

export const operatorForm = z.object({
  name: optional(fields.line(LIMITS.nameLength)),
  address: fields.note(LIMITS.addressLength),
  email: optional(fields.email),
  phone: fields.phone(),
  appStoreUrl: fields.website,
  playStoreUrl: fields.website,
});

const terms = fields.note(TERMS_LENGTH);

export const termsForm = z.object({ en: terms, it: terms, de: terms });
