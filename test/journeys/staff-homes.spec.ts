import { ok } from '../support/client';
import { hire } from '../support/staff';
import { expect, test } from './support/fixtures';
import { SET_UPS, tourist } from './support/tour';

for (const [setUp, { words: t }] of Object.entries(SET_UPS)) {
  test(`staff see their job alone, and the owner sees who did it, ${setUp}`, async ({
    town,
    phoneOf,
  }) => {
    const open = tourist(phoneOf, 'staff-homes', setUp);
    const { host, shop, voucher } = await town.sceneWithVoucher();
    const [waiter, receptionist] = [
      await hire(town, shop),
      await hire(town, host, { name: 'Sara Conti' }),
    ];
    const jonas = await town.customer({ name: 'Jonas Keller' });
    await town.checkIn(receptionist, jonas);
    await town.register(shop, voucher);
    await town.register(waiter, await town.activate(jonas, shop), '80');

    const till = await open(waiter);
    await till.stop('waiter-home', t.home.ownSales, 'Jonas Keller', t.till.correct);
    await expect(till.page.getByRole('tab')).toHaveCount(0);
    await expect(till.text(new RegExp(`Anna|${t.bill.commission}`))).toHaveCount(0);

    const desk = await open(receptionist);
    await desk.stop('receptionist-home', t.home.guestsInHouse);
    await expect(desk.page.getByRole('tab')).toHaveText([
      t.home.title,
      t.customers.accommodation.title,
    ]);

    const owner = await open(host);
    await owner.tap(t.customers.accommodation.title, 'tab');
    await owner.tap(/^Jonas/);
    await owner.stop('checked-in-by', t.stay.checkedInBy, 'Sara Conti');

    await ok(shop.delete(`/staff/${waiter.staffId}`));
    const merchant = await open(shop);
    await merchant.text(t.madeBy.formerStaff).scrollIntoViewIfNeeded();
    await merchant.stop('registered-by', t.madeBy.formerStaff, t.madeBy.owner);
  });
}
