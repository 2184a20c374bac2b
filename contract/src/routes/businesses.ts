import { z } from 'zod';

import { businessChanges } from '../inputs/businesses';
import * as field from '../inputs/fields';
import { business, listing, place } from '../records/business';
import { pageOf } from '../records/values';
import { BUSINESS_ROLES, CATEGORIES } from '../vocabulary';
import { byId, type RouteGroup } from './route';

const logoReply = business.pick({ logoUrl: true });
const coverReply = business.pick({ coverUrl: true });

const directoryFilters = {
  type: z.enum(BUSINESS_ROLES).optional(),
  q: field.search.optional().describe('Words of the name, street, city, description or category'),
  category: z.enum(CATEGORIES).optional(),
};

export const businessRoutes = {
  listBusinesses: {
    summary: 'The directory, in alphabetical order',
    method: 'get',
    path: '/businesses',
    access: 'browseDirectory',
    query: z.object({
      ...directoryFilters,
      number: field
        .wholeNumber(2 ** 31 - 1)
        .optional()
        .describe('Only the one with this number'),
      partnersOf: field.id
        .optional()
        .describe(
          'Only partners of this host, with whom the customer has a current or upcoming stay',
        ),
      usable: field.flag.optional().describe('Only merchants where the customer can activate'),
      ownCityFirst: field.flag.optional().describe("Start with the city of the viewer's business"),
      ...field.paging,
    }),
    reply: pageOf(listing),
  },
  // This comes before `/businesses/:id`, which would otherwise take its requests.
  listPlaces: {
    summary: 'The whole directory in brief, for a phone to sort by distance',
    method: 'get',
    path: '/businesses/places',
    access: 'browseDirectory',
    query: z.object({
      ...directoryFilters,
      version: field.line(64).optional().describe('That of the reply which the caller holds'),
    }),
    reply: z.object({
      version: z.string(),
      items: z.array(place).nullable().describe("Null if the caller's version is still current"),
    }),
  },
  getBusiness: {
    summary: 'One business, and whether the viewer can activate a voucher there',
    method: 'get',
    path: '/businesses/:id',
    access: 'browseDirectory',
    params: byId,
    reply: listing,
  },
  updateBusiness: {
    summary: "Change fields of the owner's business",
    method: 'patch',
    path: '/businesses/:id',
    access: 'editBusiness',
    params: byId,
    body: businessChanges,
    reply: business,
  },
  uploadLogo: {
    summary: "Set the owner's logo from a JPEG, PNG or WebP image",
    method: 'post',
    path: '/businesses/:id/logo',
    access: 'editBusiness',
    params: byId,
    upload: 'logo',
    reply: logoReply,
  },
  removeLogo: {
    summary: "Remove the owner's logo",
    method: 'delete',
    path: '/businesses/:id/logo',
    access: 'editBusiness',
    params: byId,
    reply: logoReply,
  },
  getLogo: {
    summary: 'The image behind a `logoUrl`; a new upload gets a new address',
    method: 'get',
    path: '/logos/:id',
    access: 'anyone',
    params: byId,
    serves: 'image/webp',
  },
  uploadCover: {
    summary: "Set the owner's cover photo from a JPEG, PNG or WebP image",
    method: 'post',
    path: '/businesses/:id/cover',
    access: 'editBusiness',
    params: byId,
    upload: 'cover',
    reply: coverReply,
  },
  removeCover: {
    summary: "Remove the owner's cover photo",
    method: 'delete',
    path: '/businesses/:id/cover',
    access: 'editBusiness',
    params: byId,
    reply: coverReply,
  },
  getCover: {
    summary: 'The image behind a `coverUrl`; a new upload gets a new address',
    method: 'get',
    path: '/covers/:id',
    access: 'anyone',
    params: byId,
    serves: 'image/webp',
  },
  listTimeZones: {
    summary: 'The IANA time zones that a business can choose from',
    method: 'get',
    path: '/time-zones',
    access: 'anyone',
    query: z.object({
      q: field.search
        .optional()
        .describe('A country or a main city, in its own or an app language'),
    }),
    reply: pageOf(z.string()),
  },
} as const satisfies RouteGroup;
