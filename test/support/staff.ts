import { ok } from './client';

export function inviteStaff(town, owner, fields = {}) {
  return ok(owner.post('/staff', { name: 'Marco Rossi', email: town.newEmail(), ...fields }));
}

/** Someone who has joined the owner's staff. As with an owner, `id` is the business's. */
export async function hire(town, owner, fields = {}) {
  const { id: staffId, email } = await inviteStaff(town, owner, fields);
  const person = await town.signIn(email);
  const { user, business } = await ok(person.post(`/staff/${staffId}/accept`));
  return { ...person, user, business, id: business.id, staffId };
}
