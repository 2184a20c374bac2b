import { z } from 'zod';

import { BUSINESS_ROLES, CATEGORIES } from '../vocabulary';
import { errorResponse } from './error-response';
import { day, id } from './values';

export const business = z
  .object({
    id,
    ownerId: id,
    type: z.enum(BUSINESS_ROLES),
    name: z.string(),
    category: z.enum(CATEGORIES).nullable(),
    address: z.string(),
    city: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    description: z.string(),
    logoUrl: z.string().nullable(),
    coverUrl: z.string().nullable(),
    phone: z.string().nullable(),
    website: z.string().nullable(),
    openingHours: z.string().nullable(),
    discountPercent: z.number().nullable(),
    conditions: z.string().nullable().describe('Of the discount. They are shown, not enforced.'),
    closedUntil: day.nullable().describe('The day on which a merchant reopens; null while open'),
    timeZone: z.string(),
    active: z.boolean().describe('False while the administrator has it suspended'),
    verified: z.boolean().describe('The administrator has checked this name and address'),
  })
  .meta({ id: 'Business' });
export type Business = z.infer<typeof business>;

/** A business in the directory, with what the viewer can do there. */
export const listing = business
  .extend({
    number: z.number().describe('What `GET /businesses/places` has in place of the longer id'),
    canActivate: z.boolean().describe('Whether the viewer is a customer who qualifies here'),
    activationRefusal: errorResponse
      .nullable()
      .describe('Why not, for a customer viewing a merchant'),
    agreement: z
      .object({ id, status: z.enum(['pending', 'active']) })
      .nullable()
      .describe("The open agreement with the viewer's own business"),
  })
  .meta({ id: 'Listing' });
export type Listing = z.infer<typeof listing>;

const { shape } = listing;

/** A directory row in as few bytes as will draw it. */
export const place = z
  .tuple([
    shape.number,
    shape.name,
    shape.city,
    shape.category,
    shape.discountPercent,
    shape.verified,
    shape.closedUntil,
    shape.lat,
    shape.lng,
  ])
  .describe('number, name, city, category, discountPercent, verified, closedUntil, lat, lng');
export type Place = z.infer<typeof place>;

/** A business as another record names it. */
export const businessLabel = business
  .pick({ id: true, name: true, category: true, logoUrl: true })
  .extend({ closed: z.boolean().describe('Deleted by its owner, and named "Closed business"') })
  .meta({ id: 'BusinessLabel' });
export type BusinessLabel = z.infer<typeof businessLabel>;

export const businessSummary = businessLabel
  .extend(
    business.pick({
      address: true,
      city: true,
      lat: true,
      lng: true,
      coverUrl: true,
      discountPercent: true,
      closedUntil: true,
      active: true,
      verified: true,
    }).shape,
  )
  .meta({ id: 'BusinessSummary' });
export type BusinessSummary = z.infer<typeof businessSummary>;
