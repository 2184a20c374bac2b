import { z } from 'zod';

import { byId, type RouteGroup } from './route';
import {
  codeRequest,
  deviceDetails,
  emailChange,
  firstProfile,
  userChanges,
} from '../inputs/accounts';
import * as field from '../inputs/fields';
import { home } from '../records/home';
import { profile, session, tokens, user } from '../records/user';
import { pageOf } from '../records/values';

export const accountRoutes = {
  requestSignInCode: {
    summary: 'Email a sign-in code',
    method: 'post',
    path: '/auth/code',
    access: 'anyone',
    body: codeRequest,
  },
  signIn: {
    summary: 'Exchange a sign-in code for tokens; `user` is null for a new user',
    method: 'post',
    path: '/auth/session',
    access: 'anyone',
    body: z.object({ email: field.email, code: field.signInCode, ...deviceDetails.shape }),
    reply: tokens.extend({ user: user.nullable() }),
  },
  refreshTokens: {
    summary: 'Exchange a refresh token for new tokens; a refusal may say why in `details.reason`',
    method: 'post',
    path: '/auth/refresh',
    access: 'anyone',
    body: tokens.pick({ refreshToken: true }).extend(deviceDetails.shape),
    reply: tokens,
  },
  signOut: {
    summary: 'Sign this device out',
    method: 'delete',
    path: '/auth/session',
    access: 'useSession',
  },
  listSessions: {
    summary: 'The phones on which the account is signed in, this one first',
    method: 'get',
    path: '/auth/sessions',
    access: 'manageAccount',
    reply: pageOf(session),
  },
  endSession: {
    summary: 'Sign one of those phones out',
    method: 'delete',
    path: '/auth/sessions/:id',
    access: 'manageAccount',
    params: byId,
  },
  endOtherSessions: {
    summary: 'Sign out every phone but this one',
    method: 'delete',
    path: '/auth/sessions',
    access: 'manageAccount',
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
  changeEmail: {
    summary: "Change the account's address, given a code sent to the old one and one to the new",
    method: 'put',
    path: '/me/email',
    access: 'manageAccount',
    body: emailChange,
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
