import { ok } from '../support/client';
import { test } from './support/fixtures';
import { cutLinkAt } from './support/link';
import { SET_UPS, tourist } from './support/tour';

for (const [setUp, { words: t }] of Object.entries(SET_UPS)) {
  test(`a voucher and its sale on a bad connection, ${setUp}`, async ({ town, phoneOf }) => {
    const open = tourist(phoneOf, 'connection', setUp);
    const { guest, shop } = await town.scene();
    await ok(
      shop.patch(`/businesses/${shop.id}`, { conditions: 'Dinner only. Drinks are excluded.' }),
    );
    const voucher = await town.activate(guest, shop);

    const phone = await open(guest);
    await phone.tap(t.myQr.title);
    await phone.stop('my-qr', t.myQr.send);
    await phone.back();
    await phone.tap(new RegExp(t.voucher.show));
    await phone.stop('voucher', /^Dinner only/, t.business.directions);
    await phone.tap(t.voucher.cancel);
    await phone.see(t.voucher.keep);
    await cutLinkAt(phone, 'cancelVoucher', { arrives: false });
    await phone.tap(t.voucher.cancel);
    await phone.stop('guest-dialog', t.write.unconfirmed);
    await phone.tap(t.common.close);
    await phone.stop('guest-voucher', t.write.unconfirmed);
    await phone.back();
    await phone.stop('guest-home', t.write.unconfirmed, t.failure.offline);

    const till = await open(shop, { camera: false });
    await till.tap(t.till.title);
    await till.fill(t.scanner.voucher.field, voucher.code);
    await till.tap(t.scanner.voucher.submit);
    await till.fill(t.till.amount, '45');
    await till.context.setOffline(true);
    await till.tap(t.till.confirm);
    await till.stop('sale-unsent', t.failure.offline, /^Dinner only/);
    await till.context.setOffline(false);
    await till.page.reload();
    await till.stop('sale-waiting', t.waiting.sale.unsent);
    await till.tap(t.waiting.finish);
    const mend = await cutLinkAt(till, 'registerVoucher');
    await till.tap(t.till.confirm);
    await till.stop('sale-unconfirmed', t.write.unconfirmed);
    await mend();
    await till.stop('sale-went-through', t.waiting.sale.done, t.till.registered);

    await till.tap(t.till.correct);
    await till.fill(t.till.amount, '54');
    await cutLinkAt(till, 'correctAmount');
    await till.tap(t.common.save);
    await till.stop('correction-sheet', t.write.unconfirmed);
    await till.tap(t.common.close);
    await till.stop('correction-unconfirmed', t.write.unconfirmed, t.till.registered);
  });

  test(`a check-in that waits and overlaps, ${setUp}`, async ({ town, phoneOf }) => {
    const { guest, host } = await town.sceneWithVoucher();
    const phone = await tourist(phoneOf, 'connection', setUp)(host, { camera: false });
    await phone.tap(t.checkIn.title);
    await phone.fill(t.stay.departure, town.day(6));
    await phone.tap(t.checkIn.review);
    await phone.tap(t.checkIn.scan);
    await phone.fill(t.scanner.customer.field, guest.code);
    await phone.context.setOffline(true);
    await phone.tap(t.scanner.customer.submit);
    await phone.stop('check-in-unsent', t.failure.offline);
    await phone.context.setOffline(false);
    await phone.page.reload();
    await phone.stop('check-in-waiting', t.waiting.checkIn.unsent);
    await phone.tap(t.waiting.finish);
    await phone.tap(t.scanner.customer.submit);
    await phone.stop('check-in-overlap', t.checkIn.widen.question);
    await phone.tap(t.checkIn.widen.confirm);
    await phone.tap(t.checkIn.another);
    await phone.fill(t.scanner.customer.field, guest.code);
    await phone.tap(t.scanner.customer.submit);
    await phone.stop('check-in-covered', t.scanner.anotherCode);
    await phone.tap(t.common.done);

    await phone.tap(t.customers.accommodation.title, 'tab');
    await phone.tap(/^Anna/);
    await phone.stop('stay-with-voucher', t.customers.stays);
    await phone.tap(t.stay.changeDeparture);
    await phone.fill(t.stay.departure, town.day(1));
    await phone.stop('stay-shortened', t.stay.shortens);
  });
}
