import { z } from 'zod';

import { failure } from '../errors';
import { LIMITS } from '../limits';
import { CATEGORIES } from '../vocabulary';
import * as field from './fields';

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
