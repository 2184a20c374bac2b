import { ok } from '../../support/client';
import { logoForm, picture } from '../../support/samples/businesses';
import { expect } from '../support/fixtures';
import { choose, openEditor } from '../support/listing-steps';

async function editing(phoneOf, person) {
  const phone = await phoneOf(person);
  await openEditor(phone);
  return { phone, send: () => phone.tap('Save'), done: () => phone.see('Profile saved') };
}

const typing = (role, label, record) =>
  async function ({ town, phoneOf }) {
    const person = await town[role]();
    const form = await editing(phoneOf, person);
    await form.phone.fill(label, 'Il Nido');
    return {
      ...form,
      happened: async () => (await person.read('/me'))[record].name === 'Il Nido',
      kept: () => expect(form.phone.field(label)).toHaveValue('Il Nido'),
    };
  };

const uploading = (kind, what) =>
  async function ({ town, phoneOf }) {
    const host = await town.host();
    const form = await editing(phoneOf, host);
    await choose(form.phone, what);
    return {
      ...form,
      happened: async () => (await host.read('/me')).business[`${kind}Url`] !== null,
      kept: () => form.phone.see(`Replace ${what}`),
    };
  };

const removing = (kind, what) =>
  async function ({ town, phoneOf }) {
    const host = await town.host();
    const upload = logoForm(await picture().png().toBuffer(), kind);
    await ok(host.post(`/businesses/${host.id}/${kind}`, upload));
    const form = await editing(phoneOf, host);
    await form.phone.tap(`Remove ${what}`);
    return {
      ...form,
      happened: async () => (await host.read('/me')).business[`${kind}Url`] === null,
      kept: () => form.phone.see(`Choose ${what}`),
    };
  };

export const cases = {
  updateProfile: typing('customer', 'Name', 'user'),
  updateBusiness: typing('host', 'Business name', 'business'),
  uploadLogo: uploading('logo', 'logo'),
  uploadCover: uploading('cover', 'photo'),
  removeLogo: removing('logo', 'logo'),
  removeCover: removing('cover', 'photo'),
};
