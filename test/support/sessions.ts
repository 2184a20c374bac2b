import { expect } from 'vitest';

import { outcome } from './client';
import { ownNetwork } from './town';

/** Checks that neither of a phone's tokens works, and returns the reason that it is given. */
export async function signOutReason(phone) {
  const refusal = await phone.post('/auth/refresh', { refreshToken: phone.refreshToken });
  expect(await outcome(refusal)).toBe('401 not_signed_in');
  expect(await outcome(phone.get('/me'))).toBe('401 not_signed_in');
  return refusal.body.details?.reason;
}

/** The body of a change of address, with a fresh code from each of the two. */
export async function emailChange(town, person, email = town.newEmail()) {
  return {
    email,
    currentCode: await town.requestCode(person.email),
    code: await town.requestCode(email),
  };
}

/** A wrong code. */
export const another = (code) => (code === '000000' ? '111111' : '000000');

/** The two steps of signing in, each from a network of its own unless one is given. */
export const signInSteps = ({ anyone }) => ({
  askCode: (email, network = ownNetwork()) => anyone.post('/auth/code', { email }, network),
  tryCode: (email, code, network = ownNetwork()) =>
    anyone.post('/auth/session', { email, code }, network),
});
