import { replaceLogo } from './service';
import { ApiError, orNotFound } from '../../errors';
import type { Handlers } from '../../http/handler';
import { presentBusiness } from '../businesses/present';
import { assertOwnBusiness } from '../businesses/service';

export const logoHandlers = {
  async uploadLogo(context, { params }, { file }) {
    assertOwnBusiness(context, params.id);
    if (!file) throw new ApiError('logo_missing');
    return presentBusiness(context, await replaceLogo(context, file.buffer));
  },

  async removeLogo(context, { params }) {
    assertOwnBusiness(context, params.id);
    return presentBusiness(context, await replaceLogo(context, null));
  },

  getLogo: async ({ db }, { params }) => ({
    content: orNotFound(await db.logos.findImage(params.id)),
    headers: {
      'Cache-Control': 'public, max-age=31536000, immutable',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    },
  }),
} satisfies Partial<Handlers>;
