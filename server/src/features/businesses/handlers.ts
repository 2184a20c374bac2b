import { findInDirectory, listDirectory } from './directory';
import { presentBusiness, presentListing } from './present';
import { requireOwner, updateBusiness } from './service';
import type { Handlers } from '../../http/handler';
import { mapPage } from '../../paging';

export const businessHandlers = {
  listBusinesses: async (context, { query }) =>
    mapPage(await listDirectory(context, query), (entry) => presentListing(context, entry)),

  getBusiness: async (context, { params }) =>
    presentListing(context, await findInDirectory(context, params.id)),

  async updateBusiness(context, { params, body }) {
    requireOwner(context, params.id);
    return presentBusiness(context, await updateBusiness(context, body));
  },

  listTimeZones: async () => ({ items: Intl.supportedValuesOf('timeZone'), nextCursor: null }),
} satisfies Partial<Handlers>;
