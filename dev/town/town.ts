import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { addDays, foldText, type OwnVoucher, type RequestOf } from '@ospiva/contract';

import type { Place, Shop } from './businesses';
import { drawCover } from './covers/draw';
import { LOGINS } from './logins';
import { drawLogo } from './logos';
import { Resident } from './resident';
import type { AdminContext, Context } from '../../server/src/context';
import { setBusinessVerified } from '../../server/src/features/moderation/service';
import { dayIn } from '../../server/src/zones';

const ZONE = 'Europe/Rome';
const CENTRE = { lat: 42.7185, lng: 12.1107 };

function emailOf(name: string): string {
  const login = Object.values(LOGINS).find((each) => each.name === name);
  return login?.email ?? `${foldText(name).replace(/\W+/g, '.')}@example.com`;
}

/** The server reads an upload from a file. */
async function upload(
  owner: Resident,
  route: 'uploadLogo' | 'uploadCover',
  image: Buffer,
): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'ospiva-town-'));
  const path = join(folder, 'picture.png');
  await writeFile(path, image);
  await owner.call(route, { params: { id: owner.businessId } }, path);
  await rm(folder, { recursive: true });
}

/** The things that happen in the demo town. */
export class Town {
  private readonly realNow = new Date();
  private businesses = 0;

  constructor(private readonly world: Context & AdminContext) {}

  /** Sets the clock to a UTC hour of an earlier day, and never ahead of the real one. */
  goTo(daysAgo: number, hour = 10): void {
    const midnight = Date.parse(addDays(dayIn(this.realNow, ZONE), -daysAgo));
    this.world.now = new Date(Math.min(midnight + hour * 3_600_000, this.realNow.getTime()));
  }

  async open({ logo, cover, ...place }: Place | Shop): Promise<Resident> {
    const index = this.businesses++;
    const reach = place.city ? 0.03 : 0.001 + index * 0.0004;
    const site = {
      city: 'Orvieto',
      timeZone: ZONE,
      // London's range for fiction, so that Call rings nobody.
      phone: `+44 20 7946 01${10 + index}`,
      lat: CENTRE.lat + reach * Math.sin(index * 2),
      lng: CENTRE.lng + reach * Math.cos(index * 2),
    };
    const owner = await Resident.join(
      this.world,
      emailOf(place.name),
      'category' in place
        ? { role: 'merchant', business: { ...site, ...place } }
        : { role: 'accommodation', business: { ...site, ...place } },
    );
    if (logo) await upload(owner, 'uploadLogo', await drawLogo(logo));
    if (cover) await upload(owner, 'uploadCover', await drawCover(cover));
    return owner;
  }

  signIn(email: string): Promise<Resident> {
    return Resident.of(this.world, email);
  }

  async verify(owner: Resident): Promise<void> {
    await setBusinessVerified(this.world, owner.businessId, true);
  }

  async closeFor(shop: Resident, days: number): Promise<void> {
    const closedUntil = addDays(dayIn(this.world.now, ZONE), days);
    await shop.call('updateBusiness', { params: { id: shop.businessId }, body: { closedUntil } });
  }

  async invite(inn: Resident, shop: Resident): Promise<string> {
    const message =
      'Good morning! Our guests often ask where to go, and we would love to send them to you.';
    return (await inn.call('inviteMerchant', { body: { merchantId: shop.businessId, message } }))
      .id;
  }

  async answer(
    party: Resident,
    id: string,
    status: RequestOf<'moveAgreement'>['body']['status'],
  ): Promise<void> {
    await party.call('moveAgreement', { params: { id }, body: { status } });
  }

  async welcome(
    inn: Resident,
    guest: { name: string; phone?: string },
    nights: number,
  ): Promise<Resident> {
    const resident = await Resident.join(this.world, emailOf(guest.name), {
      role: 'customer',
      ...guest,
    });
    const arrival = dayIn(this.world.now, ZONE);
    await inn.call('checkIn', {
      body: { customerCode: resident.customerCode, arrival, departure: addDays(arrival, nights) },
    });
    return resident;
  }

  activate(guest: Resident, shop: Resident): Promise<OwnVoucher> {
    return guest.call('activateVoucher', { body: { merchantId: shop.businessId } });
  }

  async buy(guest: Resident, shop: Resident, purchaseAmount: number): Promise<void> {
    const { id, code } = await this.activate(guest, shop);
    await shop.call('registerVoucher', { params: { id }, body: { code, purchaseAmount } });
  }
}
