import { test } from './support/fixtures';
import { SET_UPS, tourist } from './support/tour';
import { ok } from '../support/client';
import { logoForm, picture } from '../support/samples/businesses';

const DETAILS = {
  description: 'Hand-made pasta and pizza from the wood oven, under the cathedral since 1952.',
  phone: '+39 0763 123456',
  website: 'www.osteria-del-duomo.example/menu',
  openingHours: 'Tue–Sun 12–15 and 19–23',
  conditions: 'Not on drinks',
  lat: 42.717,
  lng: 12.113,
};

for (const [setUp, { words }] of Object.entries(SET_UPS)) {
  test(`listings, ${setUp}`, async ({ server, town, phoneOf }) => {
    const open = tourist(phoneOf, 'listings', setUp);
    const { guest, host, shop } = await town.scene();
    await ok(shop.patch(`/businesses/${shop.id}`, { closedUntil: town.day(40) }));
    const osteria = await town.partnerOf(host, { name: 'Osteria del Duomo', ...DETAILS });
    const wideLogo = logoForm(await picture(400, 120).png().toBuffer());
    await ok(osteria.post(`/businesses/${osteria.id}/logo`, wideLogo));
    await server.knex('businesses').where({ id: osteria.id }).update({ verified: true });
    await town.merchant({ name: 'Caffè dell’Orso', category: 'cafe', lat: 42.72, lng: 12.1 });

    const { directory, business, listing } = words;
    const geolocation = { latitude: 42.7185, longitude: 12.1107 };
    const phone = await open(guest, { geolocation, permissions: ['geolocation'] });
    await phone.control(/Osteria/).scrollIntoViewIfNeeded();
    await phone.stop('1-home', directory.partnersTitle);
    await phone.tap(directory.seeAll);
    await phone.tap(directory.all, 'radio');
    await phone.stop('2-all', 'Caffè dell’Orso');
    await phone.tap(/Osteria/);
    await phone.stop('3-partner', business.call);
    await phone.text(business.contact).evaluate((heading) => heading.scrollIntoView());
    await phone.stop('4-partner-details');
    await phone.back();
    await phone.tap(/Trattoria/);
    await phone.stop('5-closed', business.directions);

    const owner = await open(osteria);
    const showFrom = async (name, text) => {
      await owner
        .text(text)
        .first()
        .evaluate((heading) => heading.scrollIntoView());
      await owner.stop(name);
    };
    await owner.tap(words.profile.title);
    await showFrom('6-profile', listing.title);
    await owner.tap(words.profile.edit);
    await owner.stop('7-form', listing.livePreview);
    await showFrom('8-form-offer', business.offer);
    await owner.tap(listing.closed, 'checkbox');
    await showFrom('9-form-contact', business.contact);
  });
}
