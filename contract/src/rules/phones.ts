import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

import { failure, type Result } from '../errors';
import { stripInvisible } from './text';

/**
 * Reads a phone number as people type it into E.164. A number with no country code is read as
 * one of `region` (ISO 3166, the phone's own), and is refused when there is none to assume.
 */
export function readPhone(typed: string, region?: string | null): Result<string> {
  const text = stripInvisible(typed)
    .normalize('NFKC')
    .trim()
    .replace(/^\(?(?:00|\+)/, '+');
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  if (!defaultCountry && /^\(?\d/.test(text)) return failure('phone_needs_country');
  const phone = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  return phone?.isPossible() ? { value: phone.number } : failure('invalid_phone');
}

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

/** The country (ISO 3166) that a number belongs to, or the main one of its country code. */
export function phoneCountry(e164: string): string | undefined {
  const phone = parsePhoneNumberFromString(e164);
  return phone?.country ?? phone?.getPossibleCountries()[0];
}
