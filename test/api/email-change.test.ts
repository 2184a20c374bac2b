import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome } from '../support/client';
import { another, emailChange, signOutReason } from '../support/sessions';
import { hire } from '../support/staff';
import { ownNetwork } from '../support/town';

const { api, town } = await startApi();

const change = (person, body, headers?) => person.send('put', '/me/email', body, headers);

test('the account moves to the new address, and the old one is told and freed', async () => {
  const shop = await town.merchant();
  const body = await emailChange(town, shop);
  const moved = await ok(change(shop, { ...body, email: ` ${body.email.toUpperCase()}` }));

  expect(moved).toEqual({ user: { ...shop.user, email: body.email }, business: shop.business });
  const notice = api.mailTo(shop.email).at(-1);
  expect(notice.subject).toBe('Your Ospiva account has a new address');
  expect(notice.text).not.toContain(body.email);
  expect(await outcome(api.anyone.post('/auth/session', body))).toBe('401 wrong_sign_in_code');
  expect((await town.signIn(body.email)).user).toEqual(moved.user);
  expect((await town.signIn(shop.email)).user).toBeNull();
});

test.each(['code', 'currentCode'])(
  'a wrong %s is named, and uses up neither code',
  async (field) => {
    const guest = await town.customer();
    const body = await emailChange(town, guest);
    const refusal = await change(guest, { ...body, [field]: another(body[field]) });

    expect(await outcome(refusal)).toBe('400 wrong_email_code');
    expect(Object.keys(refusal.body.fields)).toEqual([field]);
    expect((await guest.read('/me')).user.email).toBe(guest.email);
    expect(await outcome(change(guest, body))).toBe('200');
  },
);

test.each([
  ['code', '429 too_many_wrong_tries', '200'],
  ['currentCode', '200', '429 too_many_wrong_tries'],
])('guesses at %s count as wrong tries at that address alone', async (field, atNew, atOld) => {
  const [guest, network] = [await town.customer(), ownNetwork()];
  const body = await emailChange(town, guest);
  for (let count = 0; count < 10; count++) {
    await change(guest, { ...body, [field]: another(body[field]) }, network);
  }
  expect(await outcome(change(guest, body, network))).toBe('429 too_many_wrong_tries');

  const signIn = (email, code) =>
    outcome(api.anyone.post('/auth/session', { email, code }, network));
  expect(await signIn(body.email, body.code)).toBe(atNew);
  expect(await signIn(guest.email, body.currentCode)).toBe(atOld);
});

test("another account's address is refused, but only to someone who reads its mail", async () => {
  const [guest, other] = await Promise.all([town.customer(), town.customer()]);
  const body = await emailChange(town, guest, other.email);
  expect(await outcome(change(guest, { ...body, code: another(body.code) }))).toBe(
    '400 wrong_email_code',
  );
  expect(await outcome(change(guest, body))).toBe('409 email_taken');
  expect((await other.read('/me')).user).toEqual(other.user);
  expect(await outcome(change(guest, { ...body, email: guest.email }))).toBe('400 email_unchanged');
});

test('an address that signed in and never chose a role can be taken', async () => {
  const [guest, undecided] = await Promise.all([town.customer(), town.signIn()]);
  await ok(change(guest, await emailChange(town, guest, undecided.email)));
  expect(await signOutReason(undecided)).toBe('signed_out_elsewhere');
  expect((await town.signIn(undecided.email)).user.id).toBe(guest.id);
});

test('an owner never learns the address that a member of staff moves to', async () => {
  const shop = await town.merchant();
  const waiter = await hire(town, shop);
  await ok(change(waiter, await emailChange(town, waiter)));
  expect((await shop.read('/staff')).items).toMatchObject([
    { email: waiter.email, status: 'joined' },
  ]);
  await ok(shop.delete(`/staff/${waiter.staffId}`));
  expect(await signOutReason(waiter)).toBe('removed_from_staff');
});
