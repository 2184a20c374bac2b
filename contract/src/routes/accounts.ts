import { z } from 'zod';

import * as field from '../inputs/fields';
import { emailForm, firstProfile, userChanges } from '../inputs/forms';
import { home } from '../records/home';
import { profile, tokens, user } from '../records/user';
import { ROLES } from '../vocabulary';
import type { RouteGroup } from './route';

export const accountRoutes = {
  requestSignInCode: {
    summary: 'Email a sign-in code',
    method: 'post',
    path: '/auth/code',
    access: 'anyone',
    body: emailForm,
  },
  signIn: {
    summary: 'Exchange a sign-in code for tokens; `user` is null for a new user',
    method: 'post',
    path: '/auth/session',
    access: 'anyone',
    body: z.object({ email: field.email, code: field.signInCode }),
    reply: tokens.extend({ user: user.nullable() }),
  },
  refreshTokens: {
    summary: 'Exchange a refresh token for new tokens',
    method: 'post',
    path: '/auth/refresh',
    access: 'anyone',
    body: tokens.pick({ refreshToken: true }),
    reply: tokens,
  },
  signOut: {
    summary: 'Sign this device out',
    method: 'delete',
    path: '/auth/session',
    access: ['new', ...ROLES],
  },
  createProfile: {
    summary: 'Choose a role, once, and save the first profile',
    method: 'post',
    path: '/me',
    // A user with a role is admitted so that a retry can be answered. Anything else is refused.
    access: ['new', ...ROLES],
    body: firstProfile,
    reply: profile,
    creates: true,
  },
  getProfile: {
    summary: 'The signed-in user and their business',
    method: 'get',
    path: '/me',
    access: ROLES,
    reply: profile,
  },
  updateProfile: {
    summary: "Change the user's name, phone or language",
    method: 'patch',
    path: '/me',
    access: ROLES,
    body: userChanges,
    reply: profile,
  },
  deleteAccount: {
    summary: 'Delete the account; the reply is the anonymised profile',
    method: 'delete',
    path: '/me',
    access: ROLES,
    reply: profile,
  },
  getHome: {
    summary: "All that the role's Home shows",
    method: 'get',
    path: '/home',
    access: ROLES,
    reply: home,
  },
} as const satisfies RouteGroup;
