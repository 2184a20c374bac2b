import { z } from 'zod';

import { failure } from '../errors';
import { LIMITS } from '../limits';
import { CATEGORIES, type BusinessRole } from '../vocabulary';
import * as field from './fields';

const businessFields = {
  name: field.line(LIMITS.nameLength),
  address: field.line(LIMITS.addressLength),
  city: field.line(LIMITS.cityLength),
  description: field.paragraph(LIMITS.descriptionLength).optional(),
  phone: field.phone().optional(),
  website: field.website.optional(),
  openingHours: field.note(LIMITS.openingHoursLength).optional(),
  timeZone: field.timeZone,
  lat: field.numberBetween(-90, 90).nullish(),
  lng: field.numberBetween(-180, 180).nullish(),
};
const merchantFields = {
  ...businessFields,
  category: z.enum(CATEGORIES),
  discountPercent: field.discountPercent,
  conditions: field.note(LIMITS.conditionsLength).optional(),
  closedUntil: field.day.nullish().describe('The day on which it reopens, or null if it is open'),
};

const wholePosition = z.refine<{ lat?: number | null; lng?: number | null }>(
  ({ lat, lng }) => typeof lat === typeof lng,
  { path: ['lat'], params: failure('incomplete_position').error },
);

export const accommodationForm = z.object(businessFields).check(wholePosition);
export const merchantForm = z.object(merchantFields).check(wholePosition);
export const businessChanges = z.object(merchantFields).partial().check(wholePosition);

/**
 * The owner's form on a phone set to `region`, which fills in a missing country code. An
 * accommodation's is a merchant's with fewer fields.
 */
export function businessForm(type: BusinessRole, region: string | null): typeof merchantForm {
  const fields = type === 'merchant' ? merchantFields : businessFields;
  const phone = field.phone(region).optional();
  return z.object({ ...(fields as typeof merchantFields), phone }).check(wholePosition);
}

/** The bill at a till, which refuses an amount that names a currency other than its own. */
export function billForm(
  currency: string,
): z.ZodObject<{ purchaseAmount: typeof field.purchaseAmount }> {
  return z.object({ purchaseAmount: field.purchaseAmountIn(currency) });
}
