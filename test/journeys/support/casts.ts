import { LOGINS } from '../../../dev/town/logins';
import { seedIfEmpty } from '../../../dev/town/seed';
import { ok } from '../../support/client';

/** A text of exactly the length allowed, with one word far wider than a phone. */
const longest = (start, length) =>
  `${start} ${'Donaudampfschifffahrtsgesellschaftskapitän di San Giovanni '.repeat(20)}`.slice(
    0,
    length - 1,
  ) + '.';

/** The people whom the tour plays. In both towns the rows that it opens begin alike. */
export const CASTS = {
  async demo({ knex, town }) {
    await seedIfEmpty(knex);
    const [guest, host, shop] = await Promise.all(
      [LOGINS.customer, LOGINS.accommodation, LOGINS.merchant].map(({ email }) =>
        town.signIn(email),
      ),
    );
    return { guest, host, shop };
  },

  async longest({ town }) {
    const place = (name) => ({
      name: longest(name, 100),
      city: longest('Città', 100),
      address: longest('Via', 200),
      description: longest('Benvenuti', 1000),
    });
    const guest = await town.customer({ name: longest('Anna', 100), phone: '+393331234567' });
    const host = await town.host(place('Villa'));
    const shop = await town.partnerOf(host, { ...place('Trattoria'), discountPercent: 50 });
    await town.partnerOf(host, place('Caffè'));
    await town.merchant(place('Forno'));
    await town.invite(await town.host(place('Agriturismo')), shop, longest('Buongiorno', 500));
    await town.checkIn(host, guest, town.day(), town.day(60));
    await town.register(shop, await town.activate(guest, shop), '10000');
    await ok(guest.post(`/vouchers/${(await town.activate(guest, shop)).id}/cancel`));
    await town.activate(guest, shop);
    return { guest, host, shop };
  },
};
