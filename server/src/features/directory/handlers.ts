import { presentListing } from './present';
import { findInDirectory, listDirectory } from './service';
import type { Handlers } from '../../http/handler';
import { mapPage } from '../../paging';

export const directoryHandlers = {
  listBusinesses: async (context, { query }) =>
    mapPage(await listDirectory(context, query), (entry) => presentListing(context, entry)),

  getBusiness: async (context, { params }) =>
    presentListing(context, await findInDirectory(context, params.id)),
} satisfies Partial<Handlers>;
