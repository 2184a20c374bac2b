import { presentBusiness } from './present';
import { assertOwnBusiness, updateBusiness } from './service';
import type { Handlers } from '../../http/handler';

export const businessHandlers = {
  async updateBusiness(context, { params, body }) {
    assertOwnBusiness(context, params.id);
    return presentBusiness(context, await updateBusiness(context, body));
  },

  listTimeZones: async () => ({ items: Intl.supportedValuesOf('timeZone'), nextCursor: null }),
} satisfies Partial<Handlers>;
