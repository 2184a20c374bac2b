import { text } from 'node:stream/consumers';

import { parse } from 'csv-parse/sync';

import { ok } from './client';
import { BILLING } from './samples/commission';
import {
  creditVoucher,
  recordPayment,
  reverseEntry,
} from '../../server/src/features/ledger/service';
import { statementCsv } from '../../server/src/features/statements/service';

export const csvRows = (csv, delimiter = ',') =>
  parse(csv, { bom: true, columns: true, delimiter });

export const saveBilling = (shop, changes = {}) =>
  ok(shop.send('put', `/businesses/${shop.id}/billing`, { ...BILLING, ...changes }));

/** The administrator's actions on a running app, at its clock. */
export function backOffice(app) {
  const context = () => ({ db: app.database, now: app.now(), administrator: 'ada@office.example' });
  const id = () => crypto.randomUUID();
  return {
    context,
    pay: (shop, amount, fields = {}) =>
      recordPayment(context(), { id: id(), merchantId: shop.id, amount, ...fields }),
    credit: (voucher, reason = 'Sale refunded', fields = {}) =>
      creditVoucher(context(), { id: id(), voucherId: voucher.id, reason, ...fields }),
    reverse: (entry, fields = {}) =>
      reverseEntry(context(), { id: id(), entryId: entry.id, ...fields }),
    statement: async (options) => csvRows(await text(await statementCsv(context(), options))),
  };
}

/** Moves to a day, checks the scene's guest in for it, and registers a voucher at each rate in cents. */
export async function sellOn(app, day, { guest, host, shop }, rates) {
  await app.travel(`${day}T10:00:00Z`, guest, host, shop);
  await host.post('/stays', { customerCode: guest.code, arrival: day, departure: day });
  const vouchers = [];
  for (const rate of rates) {
    await app.setCommission(rate);
    vouchers.push(await app.town.register(shop, await app.town.activate(guest, shop)));
  }
  return vouchers;
}

/** A shop that owes 6.00 for December, 14.00 for January and 1.20 so far in February. */
export async function threeMonths(app) {
  await app.travel('2026-12-01T10:00:00Z');
  const scene = await app.town.scene();
  await sellOn(app, '2026-12-20', scene, [300, 300]);
  const [voucher] = await sellOn(app, '2027-01-20', scene, [75, 75, 1250]);
  await sellOn(app, '2027-02-01', scene, [120]);
  return { ...scene, voucher };
}
