import { z } from 'zod';

import * as field from '../inputs/fields';
import { businessChanges } from '../inputs/forms';
import { business, listing } from '../records/business';
import { pageOf } from '../records/values';
import { BUSINESS_ROLES, CATEGORIES, ROLES } from '../vocabulary';
import { byId, type RouteGroup } from './route';

const logoReply = business.pick({ logoUrl: true });

export const businessRoutes = {
  listBusinesses: {
    summary: 'The directory, in alphabetical order',
    method: 'get',
    path: '/businesses',
    access: ROLES,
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
    access: ROLES,
    params: byId,
    reply: listing,
  },
  updateBusiness: {
    summary: "Change fields of the owner's business",
    method: 'patch',
    path: '/businesses/:id',
    access: BUSINESS_ROLES,
    params: byId,
    body: businessChanges,
    reply: business,
  },
  uploadLogo: {
    summary: "Set the owner's logo from a JPEG, PNG or WebP image",
    method: 'post',
    path: '/businesses/:id/logo',
    access: BUSINESS_ROLES,
    params: byId,
    upload: 'logo',
    reply: logoReply,
  },
  removeLogo: {
    summary: "Remove the owner's logo",
    method: 'delete',
    path: '/businesses/:id/logo',
    access: BUSINESS_ROLES,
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
} as const satisfies RouteGroup;
