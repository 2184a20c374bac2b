import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { backOffice } from '../support/commission';
import { expectInvariants } from '../support/invariants';
import { modelBalance, OPERATIONS } from '../support/model';

const { api, town } = await startApi();

const steps = fc.record({
  name: fc.constantFrom(
    ...Object.keys(OPERATIONS),
    'checkIn',
    'activate',
    'activate',
    'register',
    'register',
  ),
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
  const model = {
    town,
    office: backOffice(api),
    shops,
    stays: [],
    vouchers: [],
    agreements: [],
    entries: [],
  };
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

async function expectBalances(model) {
  for (const shop of model.shops) {
    for (const path of ['/home', '/commission']) {
      expect(Math.round((await shop.read(path)).balance * 100)).toBe(modelBalance(model, shop));
    }
  }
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
    await expectBalances(model);
    await expectInvariants(api.databaseUrl);
  });
  await fc.assert(property, { numRuns: 12, endOnFailure: true });
  expect([...succeeded].sort()).toEqual(Object.keys(OPERATIONS).sort());
});

/** Sends steps all at once, records in the model those that succeed, and returns their names. */
async function race(model, burst) {
  const begun = burst
    .map((step) => [step, ...model.begin(step)])
    .filter(([, , request]) => request);
  const winners = [];
  for (const [{ name, shop }, , request, apply] of begun) {
    const { status, body } = await request;
    expect(status, name).toBeLessThan(500);
    if (status >= 400) continue;
    winners.push(name);
    if (name !== 'activate') apply(body);
    else model.vouchers.push({ ...body, shop: model.shops[shop] });
  }

  // The model cannot tell which stay a racing activation used, or which voucher it replaced.
  for (const voucher of model.vouchers) {
    voucher.stay = model.stays.find(({ id }) => id === voucher.stayId);
    if (voucher.status !== 'active') continue;
    const { status } = await voucher.stay.guest.read(`/vouchers/${voucher.id}`);
    if (status === 'cancelled') voucher.status = status;
  }
  // A refusal changes nothing, so an allowed step can only have lost to one that succeeded.
  expect(winners.length > 0).toBe(begun.some(([, allowed]) => allowed));
  return winners;
}

test('in bursts of simultaneous operations some win, and every balance and invariant holds', async () => {
  const succeeded = new Set();
  const bursts = fc.array(fc.tuple(hours, fc.array(steps, { minLength: 16, maxLength: 16 })), {
    minLength: 10,
    maxLength: 10,
  });
  const property = fc.asyncProperty(bursts, async (events) => {
    const model = await newModel();
    for (const [time, burst] of events) {
      await model.pass(time);
      for (const name of await race(model, burst)) succeeded.add(name);
      await expectBalances(model);
      await expectInvariants(api.databaseUrl);
    }
  });
  await fc.assert(property, { numRuns: 8, endOnFailure: true });
  expect([...succeeded].sort()).toEqual(Object.keys(OPERATIONS).sort());
});
