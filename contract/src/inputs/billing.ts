import { getCountries } from 'libphonenumber-js';
import { z } from 'zod';

import { failure, type Result } from '../errors';
import { LIMITS } from '../limits';
import * as field from './fields';
import { byRule } from './issues';

const CODE_LENGTH = 40;

/** ISO 3166 codes. Ascension and Tristan da Cunha have dialling codes, but belong to SH. */
export const COUNTRIES: string[] = getCountries().filter((code) => !['AC', 'TA'].includes(code));

const upperCase = field.line(CODE_LENGTH).transform((text) => text.toUpperCase());

function readCountry(value: string): Result<string> {
  return COUNTRIES.includes(value) ? { value } : failure('invalid_country');
}

function readPostcode(value: string): Result<string> {
  return /^[A-Z\d][A-Z\d -]{1,10}$/.test(value) ? { value } : failure('invalid_postcode');
}

/** An SDI recipient code has seven characters, or six for a public body. A PEC is an email address. */
function readEInvoiceAddress(typed?: string | null): Result<string | null> {
  if (!typed) return { value: null };
  const code = typed.replace(/\s/g, '').toUpperCase();
  const value = /^[A-Z\d]{6,7}$/.test(code) ? code : field.email.safeParse(typed).data;
  return value ? { value } : failure('invalid_e_invoice_address');
}

export const billingForm = z.object({
  legalName: field.line(LIMITS.nameLength),
  taxNumber: upperCase.describe("The server checks it by the country's rules"),
  address: field.line(LIMITS.addressLength),
  postcode: upperCase.transform(byRule(readPostcode)),
  city: field.line(LIMITS.cityLength),
  country: upperCase.transform(byRule(readCountry)).describe('ISO 3166, such as IT'),
  email: field.email,
  eInvoiceAddress: field
    .paragraph(LIMITS.emailLength)
    .nullish()
    .transform(byRule(readEInvoiceAddress))
    .describe("Italy's SDI code or PEC"),
});
