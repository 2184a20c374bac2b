import { presentBusiness } from './present';
import { assertOwnBusiness, updateBusiness } from './service';
import { findTimeZones } from './time-zones';
import type { Handlers } from '../../http/handler';

export const businessHandlers = {
  async updateBusiness(context, { params, body }) {
    assertOwnBusiness(context, params.id);
    return presentBusiness(context, await updateBusiness(context, body));
  },

  listTimeZones: async (_context, { query }) => ({
    items: findTimeZones(query.q),
    nextCursor: null,
  }),
} satisfies Partial<Handlers>;
