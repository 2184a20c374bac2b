import { z } from 'zod';

import { businessChanges } from '../inputs/businesses';
import * as field from '../inputs/fields';
import { business, listing } from '../records/business';
import { pageOf } from '../records/values';
import { BUSINESS_ROLES, CATEGORIES } from '../vocabulary';
import { byId, type RouteGroup } from './route';

const logoReply = business.pick({ logoUrl: true });

export const businessRoutes = {
  listBusinesses: {
    summary: 'The directory, in alphabetical order',
    method: 'get',
    path: '/businesses',
    access: 'browseDirectory',
    query: z.object({
      type: z.enum(BUSINESS_ROLES).optional(),
      q: field.search.optional().describe('Words to find in the name or city'),
      category: z.enum(CATEGORIES).optional(),
      usable: field.flag.optional().describe('Only merchants where the customer can activate'),
      ownCityFirst: field.flag.optional().describe("Start with the city of the viewer's business"),
      ...field.paging,
    }),
    reply: pageOf(listing),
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
  listTimeZones: {
    summary: 'The IANA time zones that a business can choose from',
    method: 'get',
    path: '/time-zones',
    access: 'anyone',
    reply: pageOf(z.string()),
  },
} as const satisfies RouteGroup;
