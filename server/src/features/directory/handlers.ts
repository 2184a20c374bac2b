import { presentListing, presentPlace } from './present';
import { findInDirectory, listDirectory, listPlaces } from './service';
import type { Handlers } from '../../http/handler';
import { mapPage } from '../../paging';
import { digest } from '../../secrets';

export const directoryHandlers = {
  listBusinesses: async (context, { query }) =>
    mapPage(await listDirectory(context, query), (entry) => presentListing(context, entry)),

  async listPlaces(context, { query }) {
    const items = (await listPlaces(context, query)).map((place) => presentPlace(context, place));
    const version = digest(JSON.stringify(items));
    return { version, items: version === query.version ? null : items };
  },

  getBusiness: async (context, { params }) =>
    presentListing(context, await findInDirectory(context, params.id)),
} satisfies Partial<Handlers>;
