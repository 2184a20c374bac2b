import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome, withKey } from '../support/client';
import { signOutReason } from '../support/sessions';
import { hire, inviteStaff } from '../support/staff';

const { api, town } = await startApi();
const DAY = 24 * 60;

const accept = (person, { id }) => person.post(`/staff/${id}/accept`);
const staffOf = async (owner) => (await owner.read('/staff')).items;
const invitationsOf = async (person) => (await person.read('/me/invitations')).items;

test('an invited address gets an email, and joins with no form', async () => {
  const shop = await town.merchant({ name: 'Bar <b>Sole</b>' });
  const email = town.newEmail();
  const invitation = await inviteStaff(town, shop, { email: email.toUpperCase() });
  expect(invitation).toMatchObject({
    email,
    status: 'invited',
    emailStatus: 'sent',
    expiresOn: '2027-08-19',
  });
  const [mail] = api.mailTo(email);
  expect(mail.text).toContain('Tap “Join Bar <b>Sole</b> as staff”');
  expect(mail.html).not.toContain('<b>');
  expect(mail.text).not.toContain(shop.email);

  const waiter = await town.signIn(email);
  expect(await invitationsOf(waiter)).toEqual([
    { id: invitation.id, name: 'Marco Rossi', business: shop.business },
  ]);
  expect(await ok(accept(waiter, invitation))).toMatchObject({
    user: { role: 'merchant', isStaff: true, name: 'Marco Rossi', email },
    business: shop.business,
  });
  expect(await staffOf(shop)).toMatchObject([
    { id: invitation.id, status: 'joined', expiresOn: null },
  ]);
  expect(await outcome(shop.post(`/staff/${invitation.id}/resend`))).toBe('409 already_joined');
});

test('nothing tells the owner whether an address has an account', async () => {
  const [shop, guest, rival] = await Promise.all([
    town.merchant(),
    town.customer(),
    town.merchant(),
  ]);
  for (const email of [
    town.newEmail(),
    guest.email,
    rival.email,
    (await hire(town, rival)).email,
  ]) {
    await inviteStaff(town, shop, { email });
  }
  const staff = await staffOf(shop);
  const toGuest = staff.find(({ email }) => email === guest.email);
  expect(await outcome(accept(guest, toGuest))).toBe('403 profile_exists');

  expect(await staffOf(shop)).toEqual(staff.map(({ id, email }) => ({ ...staff[0], id, email })));
  await ok(shop.delete(`/staff/${toGuest.id}`));
  expect((await guest.read('/me')).user).toEqual(guest.user);
});

test('an invitation lasts seven days, and sending it again starts them afresh', async () => {
  const host = await town.host();
  const invitation = await inviteStaff(town, host);
  const person = await town.signIn(invitation.email);
  await api.wait(7 * DAY - 1, host, person);
  expect(await invitationsOf(person)).toHaveLength(1);

  await api.wait(1);
  expect(await invitationsOf(person)).toEqual([]);
  expect(await outcome(accept(person, invitation))).toBe('409 staff_invitation_expired');
  expect(await staffOf(host)).toMatchObject([{ status: 'expired' }]);

  await ok(host.post(`/staff/${invitation.id}/resend`));
  expect((await ok(accept(person, invitation))).user.role).toBe('accommodation');
});

test('an address is invited once, until its invitation expires or is withdrawn', async () => {
  const shop = await town.merchant();
  const { email } = await inviteStaff(town, shop);
  const again = (address) => outcome(shop.post('/staff', { email: address, name: 'Luca' }));
  expect(await again(email)).toBe('409 already_invited');
  expect(await again(shop.email)).toBe('400 own_address');

  await api.wait(7 * DAY, shop);
  expect(await again(email)).toBe('201');
  const [second, ...others] = await staffOf(shop);
  expect([second.name, others]).toEqual(['Luca', []]);

  await ok(shop.delete(`/staff/${second.id}`));
  expect(await outcome(accept(await town.signIn(email), second))).toBe('404 not_found');
  expect(await again(email)).toBe('201');
});

test('an invitation stands when its email does not go, and says why', async () => {
  const shop = await town.merchant();
  expect((await inviteStaff(town, shop, { email: 'marco@example.invalid' })).emailStatus).toBe(
    'rejected',
  );
  api.mailWorks = false;
  const invitation = await inviteStaff(town, shop);
  expect(await staffOf(shop)).toMatchObject([
    { emailStatus: 'failed' },
    { emailStatus: 'rejected' },
  ]);

  api.mailWorks = true;
  expect(await invitationsOf(await town.signIn(invitation.email))).toHaveLength(1);
  expect((await ok(shop.post(`/staff/${invitation.id}/resend`))).emailStatus).toBe('sent');
});

test('a business has at most 30 staff, and sends 30 invitations a day', async () => {
  const shop = await town.merchant();
  for (let count = 0; count < 29; count++) await inviteStaff(town, shop);
  await expect(inviteStaff(town, shop, { email: shop.email })).rejects.toThrow('own_address');
  const request = ['/staff', { email: town.newEmail(), name: 'Last' }, withKey()];
  const last = await ok(shop.post(...request));
  expect(await ok(shop.post(...request))).toEqual(last);

  await expect(inviteStaff(town, shop)).rejects.toThrow('The limit is 30 staff,');
  await ok(shop.delete(`/staff/${last.id}`));
  await expect(inviteStaff(town, shop)).rejects.toThrow('30 staff invitations a day');
});

test.each([
  ['removed_from_staff', (shop, waiter) => shop.delete(`/staff/${waiter.staffId}`)],
  ['account_deleted', (_, waiter) => waiter.delete('/me')],
])('a member who leaves (%s) is erased, and the business is untouched', async (reason, leave) => {
  const { shop, voucher } = await town.sceneWithVoucher();
  const waiter = await hire(town, shop, { name: 'Quintino Zuffa' });
  const colleague = await hire(town, shop);
  await town.register(waiter, voucher);
  const madeBy = async () => (await shop.read(`/sales/${voucher.id}`)).registeredBy.name;
  expect(await madeBy()).toBe('Quintino Zuffa');

  await ok(leave(shop, waiter));
  expect(await signOutReason(waiter)).toBe(reason);
  expect(api.everythingStored()).not.toMatch(new RegExp(`zuffa|${waiter.email}`, 'i'));
  expect(await madeBy()).toBe('Former staff');
  expect(await shop.read('/home')).toMatchObject({
    business: shop.business,
    commissionOwed: '1.00',
  });
  expect(await staffOf(shop)).toMatchObject([{ id: colleague.staffId }]);
  expect((await town.signIn(waiter.email)).user).toBeNull();
});

test('closing a business removes its staff and withdraws its invitations', async () => {
  const host = await town.host();
  const receptionist = await hire(town, host, { name: 'Xenia Wurm' });
  const invitation = await inviteStaff(town, host, { name: 'Yorick Vespa' });

  await ok(host.delete('/me'));
  expect(await signOutReason(receptionist)).toBe('business_closed');
  const traces = ['wurm', 'vespa', receptionist.email, invitation.email];
  expect(api.everythingStored()).not.toMatch(new RegExp(`\\b(${traces.join('|')})\\b`, 'i'));
  expect(await outcome(accept(await town.signIn(invitation.email), invitation))).toBe(
    '404 not_found',
  );
});

test('staff choose their language but not their name', async () => {
  const waiter = await hire(town, await town.merchant());
  expect(await outcome(waiter.patch('/me', { name: 'The boss' }))).toBe('403 name_set_by_owner');
  const { user } = await ok(waiter.patch('/me', { name: 'Marco Rossi', language: 'it' }));
  expect(user).toMatchObject({ name: 'Marco Rossi', language: 'it' });
});

test('a suspended business invites nobody, but can still remove staff', async () => {
  const shop = await town.merchant();
  const waiter = await hire(town, shop);
  await api.setActive(shop.id, false);
  await expect(inviteStaff(town, shop)).rejects.toThrow('business_suspended');
  expect(await outcome(shop.delete(`/staff/${waiter.staffId}`))).toBe('204');
});
