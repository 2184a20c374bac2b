import { describe, expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok } from '../support/client';

const { api, town } = await startApi();

const names = async (person, path, query) =>
  (await person.readAll(`${path}?limit=2&${new URLSearchParams(query)}`)).map(({ name }) => name);

describe('the directory', () => {
  test('is in the order that people alphabetise, across pages', async () => {
    const ordered = ['al Pozzo', 'Bar 2', 'Bar 10', '"Da Mario"', 'Èco', 'Enoteca', 'Zeta', 'Zeta'];
    for (const name of ordered.toReversed()) await town.merchant({ name, city: 'Todi' });
    expect(await names(await town.customer(), '/businesses', { q: 'todi' })).toEqual(ordered);
  });

  test('forgives case, accents and keyboard punctuation, and takes wildcards as text', async () => {
    const guest = await town.customer();
    await town.merchant({ name: "Caffè dell'Orso", city: 'Forlì', category: 'cafe' });
    await town.merchant({ name: '100% Bio_Shop?', city: 'Forlì', category: 'grocery' });
    await town.host({ name: 'Orso Bruno', city: 'Forlì' });
    const search = (q, more = {}) => names(guest, '/businesses', { q, ...more });

    for (const q of ['CAFFE', 'dell’orso', '  orso   caffé ', 'forli caff']) {
      expect(await search(q)).toEqual(["Caffè dell'Orso"]);
    }
    expect(await search('100% bio_shop?')).toEqual(['100% Bio_Shop?']);
    for (const q of ['%', '_', '?', '\\', "'; --", ':id', 'or%so'])
      expect(await search(q)).toEqual([]);
    expect(await search('forli', { type: '', category: '' })).toHaveLength(3);
    expect(await search('forli', { type: 'accommodation' })).toEqual(['Orso Bruno']);
    expect(await search('forli', { category: 'grocery' })).toEqual(['100% Bio_Shop?']);
  });

  test('reads the name, street, description and category, however they are spelled', async () => {
    const guest = await town.customer();
    const city = 'Gubbio';
    await town.merchant({
      name: 'Sant’Andrea',
      city,
      description: 'Pizza!',
      category: 'restaurant',
    });
    await town.merchant({
      name: "O'Brien",
      city,
      address: 'Corso Garibaldi 4',
      category: 'grocery',
    });
    await town.host({ name: 'B & B Sole', city });
    const host = await town.host({ name: 'Haus Bauer', city });
    await ok(host.patch(`/businesses/${host.id}`, { name: 'Haus König' }));

    for (const [name, searches] of Object.entries({
      'Sant’Andrea': ['santandrea', 'pizza', 'restaurant', 'Ristorante'],
      "O'Brien": ['obrien', 'garibaldi', 'lebensmittel'],
      'B & B Sole': ['b&b', 'B & B', 'bb sole'],
      'Haus König': ['koenig', 'konig', 'KÖNIG'],
    })) {
      for (const q of searches) {
        expect(await names(guest, '/businesses', { q: `${q} ${city}` }), q).toEqual([name]);
      }
    }
  });

  test("lists the partners of a guest's host before the stay begins, closed ones too", async () => {
    const [guest, host] = [await town.customer(), await town.host()];
    await town.partnerOf(host, { name: 'Open' });
    const closed = await town.partnerOf(host, { name: 'Closed' });
    await ok(closed.patch(`/businesses/${closed.id}`, { closedUntil: town.day(30) }));
    await town.invite(host, await town.merchant());
    expect(await guest.readAll(`/businesses?partnersOf=${host.id}`)).toEqual([]);

    await town.checkIn(host, guest, town.day(2), town.day(4));
    expect(await guest.readAll(`/businesses?partnersOf=${host.id}`)).toMatchObject([
      { name: 'Closed', canActivate: false, activationRefusal: { code: 'merchant_closed' } },
      { name: 'Open', canActivate: false, activationRefusal: { code: 'stay_not_started' } },
    ]);
    expect(await guest.readAll('/businesses?usable=true')).toEqual([]);
  });

  test('comes whole and in brief for sorting by distance, and again only if it changed', async () => {
    const guest = await town.customer();
    const position = { lat: 42.718512345, lng: 12.110987654 };
    const shop = await town.merchant({
      name: 'Rupe',
      city: 'Amelia',
      category: 'cafe',
      ...position,
    });
    const places = (version = '') => guest.read(`/businesses/places?q=amelia&version=${version}`);

    const { items, version } = await places();
    const [[number]] = items;
    expect(items).toEqual([[number, 'Rupe', 'Amelia', 'cafe', 10, false, null, 42.7185, 12.111]]);
    expect(await guest.readAll(`/businesses?number=${number}`)).toMatchObject([{ id: shop.id }]);
    expect(await places(version)).toEqual({ version, items: null });

    await ok(shop.patch(`/businesses/${shop.id}`, { discountPercent: 5 }));
    expect((await places(version)).items[0][4]).toBe(5);
    await ok(shop.delete('/me'));
    expect((await places(version)).items).toEqual([]);
  });

  test('marks and filters the merchants that a guest can use', async () => {
    const { guest, host, shop } = await town.scene();
    await town.invite(host, await town.merchant());
    const all = await guest.readAll('/businesses?type=merchant');
    const usable = await guest.readAll('/businesses?usable=true');
    expect(usable).toMatchObject([{ id: shop.id, agreement: null }]);
    expect(all.filter(({ canActivate }) => canActivate)).toEqual(usable);
  });

  test('shows a host its own city first, and its open agreements', async () => {
    const host = await town.host({ city: 'Città di Castello' });
    const shops = [];
    for (const letter of 'ABCDEF') {
      const city = 'BDF'.includes(letter) ? 'CITTA DI CASTELLO' : 'Gubbio';
      shops.push(await town.merchant({ name: `Forno ${letter}`, city }));
    }
    const { id } = await town.invite(host, shops[1]);

    const listed = await host.readAll('/businesses?q=forno&ownCityFirst=true&limit=2');
    expect(listed.map(({ name }) => name.at(-1)).join('')).toBe('BDFACE');
    expect(listed.slice(0, 2)).toMatchObject([
      { agreement: { id, status: 'pending' } },
      { agreement: null },
    ]);
  });
});

describe('guests and customers', () => {
  test('are listed latest first, searched by name and follow a rename', async () => {
    const host = await town.host();
    const guests = [];
    for (const [nights, name] of ['Zoë Weiß', 'José O’Neil', 'Li Wei'].entries()) {
      guests.push(await town.customer({ name }));
      await town.checkIn(host, guests.at(-1), town.day(), town.day(nights));
    }
    expect(await names(host, '/customers', {})).toEqual(['Li Wei', 'José O’Neil', 'Zoë Weiß']);
    expect(await names(host, '/customers', { q: "o'neil jose" })).toEqual(['José O’Neil']);

    await ok(guests[0].patch('/me', { name: 'Zoë Brandt' }));
    expect(await names(host, '/customers', { q: 'weiss' })).toEqual([]);
    expect(await names(host, '/customers', { q: 'brandt' })).toEqual(['Zoë Brandt']);
  });

  test('are found by their phone number, however it is typed', async () => {
    const host = await town.host();
    await town.checkIn(host, await town.customer({ name: 'Jo', phone: '+49 151 23456789' }));
    await town.checkIn(host, await town.customer({ name: 'Al', phone: '+39 333 7654321' }));
    for (const q of [
      '+49 151 2345 6789',
      '004915123456789',
      '0151/234-567',
      '+49 (0)151',
      '6789',
    ]) {
      expect(await names(host, '/customers', { q }), q).toEqual(['Jo']);
    }
  });

  test('show each business its own records only, with no email and no code', async () => {
    const { guest, host, shop, stay, voucher } = await town.sceneWithVoucher();
    await ok(guest.patch('/me', { phone: '+39 333 1234567' }));
    await api.travel('2027-08-13T10:00:00Z', guest, host, shop);
    await town.register(shop, voucher);
    const otherHost = await town.host({ name: 'Elsewhere' });
    await town.checkIn(otherHost, guest, town.day(), town.day(9));
    await town.activate(guest, await town.partnerOf(otherHost, { name: 'Elsewhere' }));

    const [byHost, byShop] = await Promise.all(
      [host, shop].map((business) => business.read(`/customers/${guest.id}`)),
    );
    const shared = { name: 'Anna Keller', phone: '+393331234567', voucherCount: 1 };
    expect(byHost).toMatchObject({
      ...shared,
      lastDate: '2027-08-15',
      stays: [{ id: stay.id, hasVouchers: true }],
      vouchers: [{ id: voucher.id, purchaseAmount: '45.00', commissionAmount: null }],
    });
    expect(byShop).toMatchObject({
      ...shared,
      lastDate: '2027-08-13',
      stays: [],
      vouchers: [{ commissionAmount: '1.00', accommodation: { name: 'Casa Lucia' } }],
    });
    for (const secret of [guest.email, guest.code, voucher.code, 'Elsewhere']) {
      expect(JSON.stringify([byHost, byShop])).not.toContain(secret);
    }
  });

  test('page through a long history', async () => {
    const { guest, shop } = await town.scene();
    const ids = [];
    for (let count = 0; count < 3; count++)
      ids.unshift((await town.activate(guest, shop, ids[0])).id);

    expect((await guest.readAll('/vouchers?limit=2')).map(({ id }) => id)).toEqual(ids);
    const first = await shop.read(`/customers/${guest.id}?limit=2`);
    const second = await shop.read(`/customers/${guest.id}?cursor=${first.nextCursor}`);
    expect([...first.vouchers, ...second.vouchers].map(({ id }) => id)).toEqual(ids);
  });
});
