import { INNS, SHOPS, type Place } from './businesses';
import { LOGINS } from './logins';
import type { Resident } from './resident';
import { addStaff } from './staff';
import type { Town } from './town';

const SEASON_DAYS = 130;
const PARTNERS_PER_INN = 5;
// Lists of coprime lengths, so that 17 × 19 guests in a row have different names.
const FIRST_NAMES =
  'Marco Sophie Jonas Chiara Oliver Inés Lars Giulia Émile Hannah Tomás Yuki Pieter Zoë Luca Maeve Kasia'.split(
    ' ',
  );
const LAST_NAMES =
  'Rossi Dubois Müller Smith García Jansen Conti Novak Lindqvist Moreau Byrne Ferri Weber Costa Tanaka Nowak Evans Galli Meyer'.split(
    ' ',
  );

function nth<T>(items: T[], index: number): T {
  return items[index % items.length] as T;
}

async function openAll(town: Town, places: Place[]): Promise<Resident[]> {
  const owners = [];
  for (const place of places) owners.push(await town.open(place));
  return owners;
}

/** Gives the demo host and the demo merchant an agreement in every state but active. */
async function leaveLooseEnds(town: Town, inns: Resident[], shops: Resident[]): Promise<void> {
  const host = nth(inns, 0);
  town.goTo(90);
  await town.answer(nth(shops, 9), await town.invite(host, nth(shops, 9)), 'declined');
  const shortLived = await town.invite(host, nth(shops, 7));
  town.goTo(88);
  await town.answer(nth(shops, 7), shortLived, 'active');
  town.goTo(20);
  await town.answer(nth(shops, 7), shortLived, 'ended');
  town.goTo(2);
  await town.invite(host, nth(shops, 6));
  await town.invite(nth(inns, 3), nth(shops, 0));
}

/** Gives the demo host a partner that is closed for the season. */
async function addSeasonalPartner(town: Town, host: Resident, shop: Resident): Promise<void> {
  town.goTo(60);
  await town.answer(shop, await town.invite(host, shop), 'active');
  town.goTo(10);
  await town.closeFor(shop, 70);
}

/** Two arrivals a day. Each guest makes up to three purchases, and a few change their mind. */
async function receiveGuests(town: Town, inns: Resident[], partners: Resident[]): Promise<void> {
  for (let count = 0; count <= 2 * SEASON_DAYS; count++) {
    const daysAgo = SEASON_DAYS - Math.floor(count / 2);
    const nights = 2 + (count % 3);
    const name = `${nth(FIRST_NAMES, count)} ${nth(LAST_NAMES, count)}`;
    // Numbers that the United Kingdom reserves for fiction.
    const phone = `+44 7700 900${String(count).padStart(3, '0')}`;
    town.goTo(daysAgo, 9);
    const guest = await town.welcome(nth(inns, nth([0, 1, 0, 2], count)), { name, phone }, nights);

    for (let visit = 0; visit < Math.min(nights - 1, daysAgo); visit++) {
      town.goTo(daysAgo - visit, 11 + ((count * 37 + visit * 101) % 480) / 60);
      const shop = nth(partners, visit === 0 && count % 4 < 2 ? 0 : count + visit);
      if (count % 11 > 0) await town.buy(guest, shop, 12 + ((count * 53 + visit * 29) % 150) / 2);
      else await guest.call('cancelVoucher', { params: await town.activate(guest, shop) });
    }
  }
}

/** Four months in a small town, ending today with the demo guest in the middle of a stay. */
export async function playSeason(town: Town): Promise<void> {
  town.goTo(SEASON_DAYS + 15);
  const inns = await openAll(town, INNS);
  const shops = await openAll(town, SHOPS);
  // The last inn and the last two shops wait for the administrator.
  for (const owner of [...inns.slice(0, -1), ...shops.slice(0, -2)]) await town.verify(owner);
  const partners = shops.slice(0, PARTNERS_PER_INN);
  for (const [index, shop] of partners.entries()) {
    for (const inn of inns.slice(0, 3)) {
      town.goTo(SEASON_DAYS + 12 - 2 * index);
      const id = await town.invite(inn, shop);
      town.goTo(SEASON_DAYS + 11 - 2 * index);
      await town.answer(shop, id, 'active');
    }
  }
  await leaveLooseEnds(town, inns, shops);
  await addSeasonalPartner(town, nth(inns, 0), nth(shops, 5));
  await receiveGuests(town, inns, partners);

  town.goTo(2, 15);
  const guest = await town.welcome(
    nth(inns, 0),
    { name: LOGINS.customer.name, phone: '+44 7700 900900' },
    7,
  );
  town.goTo(2, 18.6);
  await town.buy(guest, nth(shops, 1), 14.5);
  town.goTo(1, 10.3);
  await town.buy(guest, nth(shops, 2), 68);
  town.goTo(0);
  await town.activate(guest, nth(shops, 0));
  await addStaff(town, nth(inns, 0), nth(shops, 0));
}
