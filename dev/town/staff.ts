import { LOGINS } from './logins';
import type { Resident } from './resident';
import type { Town } from './town';

async function hire(
  town: Town,
  owner: Resident,
  body: { name: string; email: string },
): Promise<Resident> {
  const { id } = await owner.call('inviteStaff', { body });
  await (await town.signIn(body.email)).call('joinStaff', { params: { id } });
  return town.signIn(body.email);
}

/** Gives the demo host a receptionist and the demo merchant a waiter, each with work done today. */
export async function addStaff(town: Town, host: Resident, shop: Resident): Promise<void> {
  town.goTo(3);
  const receptionist = await hire(town, host, LOGINS.receptionist);
  const waiter = await hire(town, shop, LOGINS.waiter);
  await shop.call('inviteStaff', { body: { name: 'Sara Marino', email: 'sara@example.com' } });

  town.goTo(0, 9);
  const guest = await town.welcome(
    receptionist,
    { name: 'Nora Vidal', phone: '+44 7700 900901' },
    3,
  );
  town.goTo(0, 11.5);
  await town.buy(guest, waiter, 52);
}
