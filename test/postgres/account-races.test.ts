import { setTimeout as sleep } from 'node:timers/promises';

import { expect, onTestFinished, test } from 'vitest';

import { client, ok, outcome, withKey } from '../support/client';
import { startRaces, tally } from '../support/races';
import { emailChange } from '../support/sessions';
import { hire, inviteStaff } from '../support/staff';
import { ownNetwork } from '../support/town';

const { site, servers, crowd, dawdle } = await startRaces();
const [{ town, url }, second] = servers;

const HEAD_STARTS = [-40, -10, 0, 10, 40];
const SIGNED_OUT = '401 not_signed_in';

/** The outcomes of two requests, of which the first sets out this many milliseconds earlier. */
const race = (headStart, first, other) =>
  Promise.all(
    [sleep(Math.max(0, -headStart)).then(first), sleep(Math.max(0, headStart)).then(other)].map(
      outcome,
    ),
  );

test('the sign-in rules hold across processes', async () => {
  const [email, network] = [town.newEmail(), ownNetwork()];
  const code = await town.requestCode(email);
  const signIn = (phone) => phone.post('/auth/session', { email, code }, network);
  const sessions = await crowd(5, client(url), signIn);
  expect(await tally(sessions)).toEqual({ 200: 1, '401 wrong_sign_in_code': 4 });
  expect(await tally(crowd(50, client(url), signIn))).toEqual({
    '401 wrong_sign_in_code': 6,
    '429 too_many_wrong_tries': 44,
  });

  const ask = (phone) => phone.post('/auth/code', { email }, network);
  expect(await tally(crowd(20, client(url), ask))).toEqual({
    204: 5,
    '429 too_many_sign_in_codes': 15,
  });
  expect(await site.sql('select from sign_in_codes')).toHaveLength(1);

  const phone = client(url, sessions.find(({ status }) => status === 200).body.accessToken);
  await ok(phone.delete('/auth/session'));
  expect(await outcome(phone.via(second.url).get('/me'))).toBe(SIGNED_OUT);
});

test.each(['vouchers', 'users'])(
  'a removal racing a sale has one whole outcome (slow %s)',
  async (table) => {
    onTestFinished(await dawdle(`after update on ${table}`));
    for (const headStart of HEAD_STARTS) {
      const { guest, shop, voucher } = await town.sceneWithVoucher();
      const waiter = await hire(town, shop);
      const salesNow = async () => (await shop.read('/home')).latestVouchers;
      let salesAtRemoval;

      const [sale, removal] = await race(
        headStart,
        () =>
          waiter.post(
            `/vouchers/${voucher.id}/register`,
            { code: voucher.code, purchaseAmount: 45 },
            withKey(),
          ),
        async () => {
          const reply = await shop.via(second.url).delete(`/staff/${waiter.staffId}`);
          salesAtRemoval = await salesNow();
          return reply;
        },
      );
      const sales = await salesNow();
      expect([removal, sales]).toEqual(['204', salesAtRemoval]);
      expect([
        ['200', 'registered', '1.00', ['Former staff']],
        [SIGNED_OUT, 'active', '0.00', []],
      ]).toContainEqual([
        sale,
        (await guest.read(`/vouchers/${voucher.id}`)).status,
        (await shop.read('/home')).commissionOwed,
        sales.map(({ registeredBy }) => registeredBy.name),
      ]);
    }
  },
);

test.each([
  ['withdrawal', (id) => `/staff/${id}`],
  ['closing', () => '/me'],
])('nobody is left on the staff when joining races a %s', async (_, pathFor) => {
  onTestFinished(await dawdle('after update or delete on staff_members'));
  for (const headStart of HEAD_STARTS) {
    const shop = await town.merchant();
    const { id, email } = await inviteStaff(town, shop);
    const person = await town.signIn(email);
    const [joining, ending] = await race(
      headStart,
      () => person.post(`/staff/${id}/accept`),
      () => shop.via(second.url).delete(pathFor(id)),
    );
    expect(`${joining}, ${ending}`).toMatch(/^(200|404 not_found), 20[04]$/);
    expect(
      await site.sql('select from users where employer_id = $1 and not deleted', [shop.id]),
    ).toEqual([]);
  }
});

test('someone who accepts two invitations at once joins one business', async () => {
  const email = town.newEmail();
  const owners = await Promise.all([town.host(), town.merchant()]);
  const invitations = await Promise.all(owners.map((owner) => inviteStaff(town, owner, { email })));
  const join = (phone, index) => phone.post(`/staff/${invitations[index].id}/accept`);
  expect(await tally(crowd(2, await town.signIn(email), join))).toEqual({
    200: 1,
    '403 profile_exists': 1,
  });
});

test('invitations sent together stop at 30 staff', async () => {
  const shop = await town.merchant();
  for (let count = 0; count < 25; count++) await inviteStaff(town, shop);
  await site.sql('delete from rate_limits');
  const invite = (phone) => phone.post('/staff', { name: 'Luca', email: town.newEmail() });
  expect(await tally(crowd(12, shop, invite))).toEqual({ 201: 5, '409 too_many_staff': 7 });
});

test('of two phones that change the address at once, one does', async () => {
  const guest = await town.customer();
  const bodies = [await emailChange(town, guest), await emailChange(town, guest)];
  const change = (phone, index) => phone.send('put', '/me/email', bodies[index]);
  expect(await tally(crowd(2, guest, change))).toEqual({ 200: 1, '400 wrong_email_code': 1 });
});

test("two accounts that ask for each other's address are both refused", async () => {
  onTestFinished(await dawdle('after delete on sign_in_codes'));
  const [one, other] = await Promise.all([town.customer(), town.customer()]);
  const bodies = [
    await emailChange(town, one, other.email),
    await emailChange(town, other, one.email),
  ];
  const replies = [one, other].map((guest, index) => guest.send('put', '/me/email', bodies[index]));
  expect(await tally(replies)).toEqual({ '409 email_taken': 2 });
});
