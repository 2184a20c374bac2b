import { ROUTES } from '@ospiva/contract';
import { expect, test } from 'vitest';

import {
  LISTS_FOR_ANYONE,
  OWN_STAFF,
  PUBLIC,
  REFUSED,
  STRANGERS,
  SUCCESS,
} from '../support/access-table';
import { startApi } from '../support/api';
import { outcome, withKey } from '../support/client';
import { sampleCall, sendCall } from '../support/sample-calls';
import { hire } from '../support/staff';

const { api, town } = await startApi();

test('every route is covered', () => {
  expect(Object.keys(STRANGERS).sort()).toEqual(Object.keys(ROUTES).sort());
});

test.each(Object.keys(ROUTES))('%s admits the right people only', async (name) => {
  const call = await sampleCall(town, name);
  const strangers = {
    nobody: () => api.anyone,
    new: town.signIn,
    customer: town.customer,
    accommodation: town.host,
    merchant: town.merchant,
  };
  const expected = STRANGERS[name] === PUBLIC ? PUBLIC : { ...REFUSED, ...STRANGERS[name] };

  const results = {};
  for (const who of Object.keys(expected)) {
    const reply = await sendCall(await strangers[who](), name, call);
    results[who] = await outcome(reply);
    if (call.by && !LISTS_FOR_ANYONE.includes(name)) expect(reply.body.items ?? []).toEqual([]);
  }
  expect(results).toEqual(expected);
  if (call.by) expect(await outcome(sendCall(call.by, name, call))).toEqual(SUCCESS);
});

const GUESTS_PHONE = '+393337654321';
const OWNERS_FIELDS =
  /commission|balance|agreement|billing|taxNumber|^sales|^(registered|checkedIn)By$/i;

/** What a reply holds that is not for this member of staff. */
function forbiddenIn(reply, member, { guest, voucher, used }) {
  const secrets = [guest.code, voucher.code, used.code];
  if (member.user.role === 'merchant') secrets.push(used.id, GUESTS_PHONE);
  const found = [];
  JSON.stringify(reply.body, (key, value) => {
    const isOthersAddress =
      typeof value === 'string' && value.includes('@') && value !== member.email;
    const isOwners = OWNERS_FIELDS.test(key) && value !== null;
    if (isOthersAddress || isOwners || secrets.includes(value)) found.push(key);
    return value;
  });
  return found;
}

const SIGNED_IN_ROUTES = Object.keys(ROUTES).filter((name) => STRANGERS[name] !== PUBLIC);

test.each(SIGNED_IN_ROUTES)('%s gives staff their job and nothing else', async (name) => {
  const call = await sampleCall(town, name);
  const { guest, host, shop } = call.scene;
  await guest.patch('/me', { phone: GUESTS_PHONE });

  for (const owner of [await town.host(), await town.merchant(), host, shop]) {
    const { role } = owner.user;
    const isOwn = owner === host || owner === shop;
    const atOwn = OWN_STAFF[name]?.[role];
    const expected = !isOwn && atOwn === SUCCESS ? STRANGERS[name][role] : atOwn;

    const member = await hire(town, owner);
    const reply = await sendCall(member, name, call);
    const who = `staff of ${isOwn ? 'this' : 'another'} ${role}`;
    expect(await outcome(reply), who).toEqual(expected ?? REFUSED[role]);
    expect(forbiddenIn(reply, member, call.scene), who).toEqual([]);
    if (!isOwn && !LISTS_FOR_ANYONE.includes(name)) expect(reply.body.items ?? [], who).toEqual([]);
  }
});

const REPEATABLE_WRITES = Object.keys(ROUTES).filter(
  (name) =>
    ROUTES[name].method !== 'get' &&
    ROUTES[name].access !== 'anyone' &&
    !['signOut', 'deleteAccount', 'lookUpVoucher'].includes(name),
);

test.each(REPEATABLE_WRITES)('%s lands once for one Idempotency-Key', async (name) => {
  const call = await sampleCall(town, name);
  const key = withKey();
  const first = await sendCall(call.by, name, call, key);
  const mails = api.mails.length;

  expect(await outcome(first)).toEqual(SUCCESS);
  expect(await sendCall(call.by, name, call, key)).toEqual(first);
  expect(api.mails).toHaveLength(mails);
  expect(await outcome(call.by.patch('/me', { language: 'en' }, key))).toBe(
    '422 idempotency_key_reused',
  );
});

test('a key is scoped to its user, and a refusal does not use it up', async () => {
  const [guest, host, shop] = await Promise.all([town.customer(), town.host(), town.merchant()]);
  const key = withKey();
  const activate = () => outcome(guest.post('/vouchers', { merchantId: shop.id }, key));
  expect(await outcome(host.patch('/me', { language: 'it' }, key))).toBe('200');
  expect(await activate()).toBe('409 no_active_stay');
  await Promise.all([town.partner(host, shop), town.checkIn(host, guest)]);
  expect(await activate()).toBe('201');
});
