import { ok } from '../support/client';
import { test } from './support/fixtures';
import { SET_UPS, tourist } from './support/tour';

const SHOPS = [
  { name: 'Gelateria della Piazza Grande', category: 'cafe', discountPercent: 15 },
  { name: 'Terme di Sant’Egidio', category: 'wellness', discountPercent: 20 },
  { name: 'Bici & Colline', category: 'activity', discountPercent: 12 },
  { name: 'Ceramiche Fusari', category: 'shop' },
  { name: 'Enoteca al Duomo', category: 'grocery', discountPercent: 5 },
  { name: 'Osteria da Mamma Angela', discountPercent: 8 },
];

/** A host with a well-used partner, one closed, one suspended, and guests who come and go today. */
async function network(server) {
  const { town } = server;
  await server.travel('2027-06-10T10:00:00Z');
  const { guest, host, shop, agreement } = await town.scene();
  for (const [month, sales] of [
    [7, 2],
    [8, 5],
  ]) {
    for (let sale = 0; sale < sales; sale++)
      await town.register(shop, await town.activate(guest, shop));
    await server.travel(`2027-0${month}-12T10:00:00Z`, guest, host, shop);
    await town.checkIn(host, guest, town.day(-1), town.day());
  }
  await ok(host.patch(`/agreements/${agreement.id}`, { status: 'ended' }));
  await town.partner(host, shop);
  await town.register(shop, await town.activate(guest, shop));
  await town.checkIn(host, await town.customer({ name: 'Maximilian von Hohenberg' }));

  const [seasonal, suspended] = await Promise.all(SHOPS.map((fields) => town.merchant(fields)));
  await Promise.all([town.partner(host, seasonal), town.partner(host, suspended)]);
  await ok(seasonal.patch(`/businesses/${seasonal.id}`, { closedUntil: '2027-09-01' }));
  await server.setActive(suspended.id, false);

  const verified = await town.host({ name: 'Agriturismo Il Poggio degli Ulivi' });
  await server.setVerified(verified.id, true);
  await town.invite(await town.host({ name: 'B&B Sole' }), shop);
  await town.invite(verified, shop, 'Our guests always ask where to eat.');
  await server.knex('settings').update({ tax_note: 'plus VAT' });
  return { host, shop };
}

for (const [setUp, { words }] of Object.entries(SET_UPS)) {
  const { agreements, invite, batch, guestWelcome } = words;
  const counted = (text, count) => text.replace('{{count}}', count);

  test(`agreements and the welcome, ${setUp}`, async ({ server, phoneOf }) => {
    const open = tourist(phoneOf, 'agreements', setUp);
    const { host, shop } = await network(server);

    const desk = await open(host);
    await desk.text('Anna Keller').scrollIntoViewIfNeeded();
    await desk.stop('home', 'Maximilian von Hohenberg');
    await desk.tap(new RegExp(guestWelcome.title));
    await desk.stop('welcome', guestWelcome.chat);
    await desk.back();
    await desk.tap(agreements.title, 'tab');
    await desk.stop('list', agreements.unavailable);
    await desk.tap(agreements.mostUsed, 'checkbox');
    await desk.tap(/Trattoria/);
    await desk.stop('partner', agreements.end.label);
    await desk.text(agreements.timeline).scrollIntoViewIfNeeded();
    await desk.stop('results', counted(agreements.includesEarlier_other, 7));
    await desk.back();
    await desk.stop('by-use', 'Trattoria del Ponte');

    await desk.tap(invite.title);
    await desk.tap(invite.selectAll);
    await desk.stop('pick', counted(invite.continue_other, 4));
    await desk.tap('Orvieto');
    await desk.stop('towns', invite.allTowns);
    await desk.tap(invite.allTowns, 'radio');
    await desk.tap(counted(invite.continue_other, 4));
    await desk.stop('compose', invite.message);
    server.mailWorks = false;
    await desk.tap(counted(invite.sendMany_other, 4));
    await desk.stop('failed', batch.emailNotSent);
    await desk.tap(words.common.close);
    await desk.stop('unsent', agreements.retryAll);
    await desk.tap(new RegExp(agreements.retryAll));
    server.mailWorks = true;
    await desk.tap(counted(batch.retry_other, 4));
    await desk.stop('sent', batch.resend.done, words.common.done);

    const { url, printUrl } = await host.read('/welcome-page');
    for (const [name, address] of Object.entries({ page: url, sheet: printUrl })) {
      await desk.page.goto(address);
      await desk.page.getByRole('listitem').last().scrollIntoViewIfNeeded();
      await desk.snap(name);
    }

    const till = await open(shop);
    await till.tap(new RegExp(agreements.title), 'tab');
    await till.stop('invitations', agreements.acceptAll);
    await till.tap(agreements.acceptAll);
    await till.stop('accept-all', /plus VAT/);
    await till.back();
    await till.tap(/Agriturismo/);
    await till.stop('invitation', /plus VAT/);
    await till.tap(agreements.decline.label);
    await till.tap(agreements.decline.alsoBlock, 'checkbox');
    await till.stop('decline', agreements.declineAndBlock.explanation);
    await till.tap(agreements.declineAndBlock.label);
    await till.stop('blocked', agreements.unblock.label);
  });
}
