import { z } from 'zod';

import type { RouteGroup } from './route';
import { emailForm, firstProfile, userChanges } from '../inputs/accounts';
import * as field from '../inputs/fields';
import { home } from '../records/home';
import { profile, tokens, user } from '../records/user';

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
    access: 'useSession',
  },
  createProfile: {
    summary: 'Choose a role, once, and save the first profile',
    method: 'post',
    path: '/me',
    // A user with a role is admitted so that a retry can be answered. Anything else is refused.
    access: 'useSession',
    body: firstProfile,
    reply: profile,
    creates: true,
  },
  getProfile: {
    summary: 'The signed-in user and their business',
    method: 'get',
    path: '/me',
    access: 'manageAccount',
    reply: profile,
  },
  updateProfile: {
    summary: "Change the user's name, phone or language",
    method: 'patch',
    path: '/me',
    access: 'manageAccount',
    body: userChanges,
    reply: profile,
  },
  deleteAccount: {
    summary: 'Delete the account; the reply is the anonymised profile',
    method: 'delete',
    path: '/me',
    access: 'manageAccount',
    reply: profile,
  },
  getHome: {
    summary: "All that the role's Home shows",
    method: 'get',
    path: '/home',
    access: 'viewHome',
    reply: home,
  },
} as const satisfies RouteGroup;
