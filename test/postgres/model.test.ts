import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { expectInvariants } from '../support/invariants';

const { api, town } = await startApi();

/** Counting back from the newest, where the records that can still change are. */
const pick = (records, index) => records.at(-1 - (index % records.length));
const isGood = (voucher) => voucher.status === 'active' && voucher.stay.departure >= town.day();
const overlaps = ({ stays }, stay, departure) =>
  stays.some(
    (other) =>
      other !== stay &&
      !other.voided &&
      other.host === stay.host &&
      other.guest === stay.guest &&
      other.arrival <= departure &&
      stay.arrival <= other.departure,
  );

/** Each gives: whether a plain model allows it, the request, and how the model then changes. */
const OPERATIONS = {
  checkIn(model, { host, guest, a, b }) {
    const stay = { host, guest, arrival: town.day((a % 3) - 1), departure: town.day(b) };
    return [
      stay.arrival <= stay.departure && !overlaps(model, stay, stay.departure),
      host.post('/stays', {
        customerCode: guest.code,
        arrival: stay.arrival,
        departure: stay.departure,
      }),
      ({ id }) => model.stays.push({ ...stay, id }),
    ];
  },
  changeStayDates(model, { a, b }) {
    const [stay, departure] = [pick(model.stays, a), town.day(b)];
    const open = stay && !stay.voided && stay.departure >= town.day();
    return (
      stay && [
        open && departure >= stay.arrival && !overlaps(model, stay, departure),
        stay.host.patch(`/stays/${stay.id}`, { departure }),
        () => (stay.departure = departure),
      ]
    );
  },
  voidStay(model, { a }) {
    const stay = pick(model.stays, a);
    return (
      stay && [
        !stay.voided && !model.vouchers.some((voucher) => voucher.stay === stay),
        stay.host.post(`/stays/${stay.id}/void`),
        () => (stay.voided = true),
      ]
    );
  },
  invite(model, { host, shop }) {
    const earlier = model.agreements.filter((each) => each.host === host && each.shop === shop);
    return [
      earlier.length < 3 && earlier.every(({ status }) => status === 'ended'),
      host.post('/agreements', { merchantId: shop.id }),
      ({ id }) => model.agreements.push({ id, host, shop, status: 'pending' }),
    ];
  },
  moveAgreement(model, { a, b }) {
    const [agreement, status] = [pick(model.agreements, a), b === 0 ? 'ended' : 'active'];
    return (
      agreement && [
        agreement.status === (status === 'active' ? 'pending' : 'active'),
        agreement.shop.patch(`/agreements/${agreement.id}`, { status }),
        () => (agreement.status = status),
      ]
    );
  },
  activate(model, { guest, shop, a }) {
    const held = model.vouchers.find((voucher) => voucher.stay.guest === guest && isGood(voucher));
    const partners = model.agreements.filter(
      (each) => each.shop === shop && each.status === 'active',
    );
    const stays = model.stays.filter(
      (stay) =>
        stay.guest === guest &&
        !stay.voided &&
        stay.arrival <= town.day() &&
        town.day() <= stay.departure &&
        partners.some(({ host }) => host === stay.host),
    );
    return [
      stays.length > 0 && (!held || a > 0),
      guest.post('/vouchers', { merchantId: shop.id, replacesVoucherId: a > 0 ? held?.id : null }),
      ({ id, code, stayId }) => {
        const stay = stays.find((each) => each.id === stayId);
        expect(stays.filter(({ departure }) => departure > stay.departure)).toEqual([]);
        if (held) held.status = 'cancelled';
        model.vouchers.push({ id, code, stay, shop, status: 'active' });
      },
    ];
  },
  cancel(model, { a }) {
    const voucher = pick(model.vouchers, a);
    return (
      voucher && [
        isGood(voucher),
        voucher.stay.guest.post(`/vouchers/${voucher.id}/cancel`),
        () => (voucher.status = 'cancelled'),
      ]
    );
  },
  register(model, { shop, a }) {
    const voucher = pick(model.vouchers, a);
    return (
      voucher && [
        isGood(voucher) && voucher.shop === shop,
        shop.post(`/vouchers/${voucher.id}/register`, {
          code: voucher.code,
          purchaseAmount: 10 + a,
        }),
        () => (voucher.status = 'registered'),
      ]
    );
  },
};

const steps = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS), 'checkIn', 'activate', 'activate', 'register'),
  guest: fc.nat(3),
  host: fc.nat(1),
  shop: fc.nat(1),
  a: fc.nat(3),
  b: fc.nat(3),
});
const hours = fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 5, 13, 30);

async function newModel() {
  const several = (length, make) => Promise.all(Array.from({ length }, () => make()));
  const [guests, hosts, shops] = await Promise.all([
    several(4, town.customer),
    several(2, town.host),
    several(2, town.merchant),
  ]);
  const model = { shops, stays: [], vouchers: [], agreements: [] };
  for (const host of hosts) {
    for (const shop of shops)
      model.agreements.push({ ...(await town.partner(host, shop)), host, shop });
  }
  return Object.assign(model, {
    pass: (time) => time > 0 && api.wait(time * 60, ...guests, ...hosts, ...shops),
    begin: ({ name, guest, host, shop, ...numbers }) =>
      OPERATIONS[name](model, {
        guest: guests[guest],
        host: hosts[host],
        shop: shops[shop],
        ...numbers,
      }) ?? [],
  });
}

test('as the clock moves, the server allows exactly what a plain model allows', async () => {
  const succeeded = new Set();
  const history = fc.array(fc.tuple(hours, steps), { minLength: 80, maxLength: 80 });
  const property = fc.asyncProperty(history, async (events) => {
    const model = await newModel();
    for (const [time, step] of events) {
      await model.pass(time);
      const [allowed, request, apply] = model.begin(step);
      if (!request) continue;
      const { status, body } = await request;
      expect(`${step.name} ${status} ${body.code}`).toMatch(allowed ? / 20\d / : / 4\d\d /);
      if (allowed && succeeded.add(step.name)) apply(body);
    }
    for (const shop of model.shops) {
      const owed = (await shop.read('/commission')).items.reduce(
        (sum, { total }) => sum + Number(total),
        0,
      );
      expect(owed).toBe(
        model.vouchers.filter((each) => each.shop === shop && each.status === 'registered').length,
      );
    }
    await expectInvariants(api.databaseUrl);
  });
  await fc.assert(property, { numRuns: 12, endOnFailure: true });
  expect([...succeeded].sort()).toEqual(Object.keys(OPERATIONS).sort());
});

test('bursts of simultaneous operations break no invariant and cause no server error', async () => {
  const bursts = fc.array(fc.tuple(hours, fc.array(steps, { minLength: 12, maxLength: 12 })), {
    minLength: 10,
    maxLength: 10,
  });
  const property = fc.asyncProperty(bursts, async (events) => {
    const model = await newModel();
    for (const [time, burst] of events) {
      await model.pass(time);
      for (const [, request, apply] of burst.map(model.begin)) {
        const { status = 400, body } = (await request) ?? {};
        expect(status).toBeLessThan(500);
        // The model cannot follow a race; it only has to offer records for later steps to aim at.
        if (status === 201 && !body.stayId) apply(body);
        if (status === 201 && body.stayId) model.vouchers.push(body);
      }
      for (const each of model.vouchers)
        each.stay = model.stays.find(({ id }) => id === each.stayId);
      await expectInvariants(api.databaseUrl);
    }
  });
  await fc.assert(property, { numRuns: 8, endOnFailure: true });
});
