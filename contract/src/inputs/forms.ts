import { z } from 'zod';

import { failure } from '../errors';
import { LIMITS } from '../limits';
import { CATEGORIES, LANGUAGES } from '../vocabulary';
import * as field from './fields';

const language = z.enum(LANGUAGES).optional();

export const emailForm = z.object({ email: field.email, language });

export const invitationForm = z.object({
  merchantId: field.id,
  message: field.paragraph(LIMITS.invitationLength).nullish(),
});

const customerFields = z.object({
  name: field.line(LIMITS.nameLength),
  phone: field.phone().optional(),
});

/** The customer's form on a phone set to `region`, which fills in a missing country code. */
export function customerForm(region: string | null): typeof customerFields {
  return customerFields.extend({ phone: field.phone(region).optional() });
}

const businessFields = {
  name: field.line(LIMITS.nameLength),
  address: field.line(LIMITS.addressLength),
  city: field.line(LIMITS.cityLength),
  description: field.paragraph(LIMITS.descriptionLength).optional(),
  timeZone: field.timeZone,
  lat: field.numberBetween(-90, 90).nullish(),
  lng: field.numberBetween(-180, 180).nullish(),
};
const merchantFields = {
  ...businessFields,
  category: z.enum(CATEGORIES),
  discountPercent: field.discountPercent,
};

const wholePosition = z.refine<{ lat?: number | null; lng?: number | null }>(
  ({ lat, lng }) => typeof lat === typeof lng,
  { path: ['lat'], params: failure('incomplete_position').error },
);

export const accommodationForm = z.object(businessFields).check(wholePosition);
export const merchantForm = z.object(merchantFields).check(wholePosition);
export const businessChanges = z.object(merchantFields).partial().check(wholePosition);

export const firstProfile = z.discriminatedUnion('role', [
  customerFields.extend({ role: z.literal('customer'), language }),
  z.object({ role: z.literal('accommodation'), business: accommodationForm, language }),
  z.object({ role: z.literal('merchant'), business: merchantForm, language }),
]);

export const userChanges = customerFields.partial().extend({ language });
