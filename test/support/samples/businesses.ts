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

const form = async (kind) => logoForm(await picture().png().toBuffer(), kind);
const upload =
  (kind) =>
  async ({ host }) => ({ by: host, id: host.id, body: await form(kind) });
const uploaded =
  (kind) =>
  async ({ host }) => {
    const reply = await ok(host.post(`/businesses/${host.id}/${kind}`, await form(kind)));
    return { id: reply[`${kind}Url`].split('/').at(-1) };
  };
const removal = ({ host }) => ({ by: host, id: host.id });

export const businessSamples = {
  listTimeZones: () => ({}),
  listBusinesses: ({ guest }) => ({ by: guest }),
  listPlaces: ({ guest }) => ({ by: guest }),
  getBusiness: ({ guest, shop }) => ({ by: guest, id: shop.id }),
  updateBusiness: ({ shop }) => ({
    by: shop,
    id: shop.id,
    body: ROUTES.updateBusiness.body.parse({ ...shop.business, lat: 42.7, lng: 12.1 }),
  }),
  uploadLogo: upload('logo'),
  removeLogo: removal,
  getLogo: uploaded('logo'),
  uploadCover: upload('cover'),
  removeCover: removal,
  getCover: uploaded('cover'),
};
