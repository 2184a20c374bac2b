import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome, withKey } from '../support/client';

const { api, town } = await startApi();

const row = (table, id) => (knex) => knex(table).where({ id }).forNoKeyUpdate().skipLocked();
const key = (person, name) => (knex) =>
  knex
    .select(1)
    .whereRaw('pg_try_advisory_xact_lock(hashtextextended(?, 0))', [`${person.user.id} ${name}`]);

const isFree = async (lock) =>
  (await api.knex.transaction(async (other) => await lock(other))).length > 0;

async function waitingRequests() {
  const waiting = await api
    .knex('pg_stat_activity')
    .where({ wait_event_type: 'Lock', datname: api.knex.raw('current_database()') });
  return waiting.length;
}

/** Holds a lock until the request waits for it and `meanwhile` has run. Returns the request's outcome. */
async function blockedAt(lock, send, meanwhile) {
  let sending;
  await api.knex.transaction(async (holder) => {
    await lock(holder);
    sending = outcome(send());
    await expect.poll(waitingRequests, { timeout: 3000, interval: 10 }).toBe(1);
    await meanwhile(holder);
  });
  return sending;
}

/** Each gives a request, and its locks in the order that it must take them. */
const WRITES = {
  async activation() {
    const { guest, host, shop, agreement, voucher } = await town.sceneWithVoucher();
    const body = { merchantId: shop.id, replacesVoucherId: voucher.id };
    return {
      send: () => guest.post('/vouchers', body, withKey('k')),
      locks: [
        key(guest, 'k'),
        row('users', guest.id),
        row('businesses', shop.id),
        row('businesses', host.id),
        row('agreements', agreement.id),
        row('vouchers', voucher.id),
      ],
    };
  },
  async registration() {
    const { shop, voucher } = await town.sceneWithVoucher();
    const body = { code: voucher.code, purchaseAmount: 45 };
    return {
      send: () => shop.post(`/vouchers/${voucher.id}/register`, body, withKey('k')),
      locks: [key(shop, 'k'), row('users', shop.user.id), row('vouchers', voucher.id)],
    };
  },
  async 'check-in'() {
    const [host, guest] = await Promise.all([town.host(), town.customer()]);
    const body = { customerCode: guest.code, arrival: town.day(), departure: town.day(1) };
    return {
      host,
      send: () => host.post('/stays', body, withKey('k')),
      locks: [key(host, 'k'), row('users', guest.id), row('businesses', host.id)],
    };
  },
};

test.each(Object.keys(WRITES))('%s takes each of its locks, in order', async (name) => {
  for (let at = 0, count = 1; at < count; at++) {
    const { send, locks } = await WRITES[name]();
    count = locks.length;
    const result = await blockedAt(locks[at], send, async () => {
      const free = await Promise.all(locks.map(isFree));
      expect(free).toEqual(locks.map((_, index) => index > at));
    });
    expect(result).toMatch(/^20/);
  }
});

test.each([
  ['suspended', (host) => api.setActive(host.id, false), '403 business_suspended'],
  ['deleted', (host) => ok(host.delete('/me')), '401 not_signed_in'],
])('a check-in under way does not land once its host is %s', async (_, remove, expected) => {
  const { host, send, locks } = await WRITES['check-in']();
  expect(await blockedAt(locks[1], send, () => remove(host))).toBe(expected);
  expect(await api.knex('stays').where({ accommodation_id: host.id })).toEqual([]);
});
