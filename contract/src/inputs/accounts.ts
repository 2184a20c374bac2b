import { z } from 'zod';

import { LIMITS } from '../limits';
import { LANGUAGES } from '../vocabulary';
import { accommodationForm, merchantForm } from './businesses';
import * as field from './fields';

const language = z.enum(LANGUAGES).optional();

export const emailForm = z.object({ email: field.email, language });

export const codeRequest = emailForm.extend({
  reason: z.enum(['signIn', 'emailChange']).optional().describe('Chooses the wording of the email'),
});

export const deviceDetails = z.object({
  deviceModel: field
    .line(LIMITS.nameLength)
    .optional()
    .describe('Shown among the signed-in phones'),
});

export const emailChange = z.object({
  email: field.email,
  code: field.signInCode.describe('Sent to the new address'),
  currentCode: field.signInCode.describe('Sent to the present address'),
});

export const staffForm = z.object({ name: field.line(LIMITS.nameLength), email: field.email });

const customerFields = z.object({
  name: field.line(LIMITS.nameLength),
  phone: field.phone().optional(),
});

/** The customer's form on a phone set to `region`, which fills in a missing country code. */
export function customerForm(region: string | null): typeof customerFields {
  return customerFields.extend({ phone: field.phone(region).optional() });
}

export const firstProfile = z.discriminatedUnion('role', [
  customerFields.extend({ role: z.literal('customer'), language }),
  z.object({ role: z.literal('accommodation'), business: accommodationForm, language }),
  z.object({ role: z.literal('merchant'), business: merchantForm, language }),
]);

export const userChanges = customerFields.partial().extend({ language });
