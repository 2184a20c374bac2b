import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome } from '../support/client';
import { hire } from '../support/staff';

const { api, town } = await startApi();

const idsOf = ({ items }) => items.map(({ id }) => id);

test("a waiter sees and corrects their own sales of today, and the owner everyone's", async () => {
  const { guest, shop } = await town.scene();
  const [waiter, colleague] = await Promise.all([
    hire(town, shop, { name: 'Luca' }),
    hire(town, shop),
  ]);
  const sell = async (till) => {
    await api.wait(1);
    return town.register(till, await town.activate(guest, shop));
  };
  const [own, others] = [await sell(waiter), await sell(colleague)];
  const correct = ({ id }) => outcome(waiter.patch(`/vouchers/${id}`, { purchaseAmount: 54 }));

  expect(own).toMatchObject({ amountToPay: '40.50', commissionAmount: null, registeredBy: null });
  expect(idsOf(await waiter.read('/sales'))).toEqual([own.id]);
  expect(idsOf(await shop.read('/sales'))).toEqual([others.id, own.id]);
  expect([await correct(own), await correct(others)]).toEqual(['200', '404 not_found']);
  expect(await outcome(waiter.get(`/sales/${others.id}`))).toBe('404 not_found');
  expect(await shop.read(`/sales/${own.id}`)).toMatchObject({
    amountToPay: '48.60',
    commissionAmount: '1.00',
    registeredBy: { name: 'Luca', position: 'staff' },
  });
});

test("a waiter's sale from just before midnight can be corrected, and then is history", async () => {
  await api.travel('2027-08-31T21:58:00Z');
  const { shop, voucher } = await town.sceneWithVoucher();
  const waiter = await hire(town, shop);
  const { id } = await town.register(waiter, voucher);
  expect((await waiter.read('/home')).latestVouchers).toMatchObject([{ id }]);

  await api.wait(5);
  expect((await waiter.read('/home')).latestVouchers).toEqual([]);
  expect(await outcome(waiter.patch(`/vouchers/${id}`, { purchaseAmount: 54 }))).toBe('200');
  await api.wait(11, waiter, shop);
  expect(await outcome(waiter.get(`/sales/${id}`))).toBe('404 not_found');
  expect(await outcome(shop.get(`/sales/${id}`))).toBe('200');
});

test('a receptionist sees only guests whose stay is current or upcoming', async () => {
  const { host, guest: past, stay } = await town.scene();
  const [receptionist, upcoming] = await Promise.all([hire(town, host), town.customer()]);
  await town.checkIn(receptionist, upcoming, town.day(9), town.day(10));
  expect(idsOf(await receptionist.read('/customers'))).toEqual([upcoming.id, past.id]);

  await api.travel('2027-08-15T22:00:00Z', receptionist, host);
  expect(idsOf(await receptionist.read('/customers?q=keller'))).toEqual([upcoming.id]);
  expect(await outcome(receptionist.get(`/customers/${past.id}`))).toBe('404 not_found');
  expect(idsOf(await host.read('/customers'))).toEqual([upcoming.id, past.id]);

  await api.travel('2027-08-17T10:00:00Z', receptionist);
  expect(await outcome(receptionist.get(`/stays/${stay.id}`))).toBe('404 not_found');
  expect(await outcome(receptionist.post(`/stays/${stay.id}/void`))).toBe('404 not_found');
});

test('only its own owner sees who made a stay or a sale, and "Former staff" once they have left', async () => {
  const { host, shop } = await town.scene();
  const guest = await town.customer();
  const staff = await Promise.all([
    hire(town, host, { name: 'Marta' }),
    hire(town, shop, { name: 'Luca' }),
  ]);
  await town.checkIn(staff[0], guest);
  await town.register(staff[1], await town.activate(guest, shop));
  const makers = async (owner) => {
    const { stays, vouchers } = await owner.read(`/customers/${guest.id}`);
    return [stays[0]?.checkedInBy.name, vouchers[0].registeredBy?.name];
  };

  expect([await makers(host), await makers(shop)]).toEqual([
    ['Marta', undefined],
    [undefined, 'Luca'],
  ]);
  const seenByGuest = [await guest.read('/home'), await guest.read('/vouchers')];
  expect(JSON.stringify(seenByGuest)).not.toMatch(/Marta|Luca\b/);

  for (const member of staff) await ok(member.delete('/me'));
  expect([await makers(host), await makers(shop)]).toEqual([
    ['Former staff', undefined],
    [undefined, 'Former staff'],
  ]);
});
