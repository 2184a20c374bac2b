import { ROUTES } from '@ospiva/contract';
import sharp from 'sharp';

import { ok } from '../client';

export const picture = (width = 40, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: '#035DF9' } });

export function logoForm(bytes, field = 'logo') {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: 'image/png' }), 'logo.png');
  return form;
}

const logo = async () => logoForm(await picture().png().toBuffer());

export const businessSamples = {
  listTimeZones: () => ({}),
  listBusinesses: ({ guest }) => ({ by: guest }),
  getBusiness: ({ guest, shop }) => ({ by: guest, id: shop.id }),
  updateBusiness: ({ shop }) => ({
    by: shop,
    id: shop.id,
    body: ROUTES.updateBusiness.body.parse({ ...shop.business, lat: 42.7, lng: 12.1 }),
  }),
  uploadLogo: async ({ host }) => ({ by: host, id: host.id, body: await logo() }),
  removeLogo: ({ host }) => ({ by: host, id: host.id }),
  async getLogo({ host }) {
    const { logoUrl } = await ok(host.post(`/businesses/${host.id}/logo`, await logo()));
    return { id: logoUrl.split('/').at(-1) };
  },
};
