import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

import { failure, type Result } from '../errors';

/** Address books wrap a copied number in invisible direction marks. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/**
 * Reads a phone number as people type it into E.164. A number with no country code is read as
 * one of `region` (ISO 3166, the phone's own), and is refused when there is none to assume.
 */
export function readPhone(typed: string, region?: string | null): Result<string> {
  const text = typed
    .replace(DIRECTION_MARKS, '')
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
