import { z } from 'zod';

import { invitationForm } from '../inputs/agreements';
import * as field from '../inputs/fields';
import { agreement, agreementCounts, agreementDetail } from '../records/agreement';
import { businessSummary } from '../records/business';
import { pageOf } from '../records/values';
import { AGREEMENT_STATUSES, CATEGORIES } from '../vocabulary';
import { byId, type RouteGroup } from './route';

export const agreementRoutes = {
  listAgreements: {
    summary:
      'Agreements by state (pending, active, declined, ended), unsent emails then newest first',
    method: 'get',
    path: '/agreements',
    access: 'manageAgreements',
    query: z.object({
      status: z.enum(AGREEMENT_STATUSES).optional(),
      q: field.search.optional().describe("Words to find in the other party's listing"),
      order: z
        .enum(['state', 'use'])
        .default('state')
        .describe('By `use`: active, ended, pending, declined, each by `partnerVouchers`'),
      ...field.paging,
    }),
    reply: pageOf(agreement).extend({
      counts: agreementCounts.describe('Of all that match `q`, whatever `status` is'),
    }),
  },
  getAgreement: {
    summary: 'One agreement',
    method: 'get',
    path: '/agreements/:id',
    access: 'manageAgreements',
    params: byId,
    reply: agreementDetail,
  },
  inviteMerchant: {
    summary: 'Create a pending agreement and email the merchant',
    method: 'post',
    path: '/agreements',
    access: 'inviteMerchants',
    body: invitationForm,
    reply: agreementDetail,
    creates: true,
  },
  moveAgreement: {
    summary: 'Accept, decline, withdraw or end an agreement, or block or unblock its host',
    method: 'patch',
    path: '/agreements/:id',
    access: 'manageAgreements',
    params: byId,
    body: z.object({
      status: z.enum(AGREEMENT_STATUSES).exclude(['pending']),
      from: z
        .enum(AGREEMENT_STATUSES)
        .optional()
        .describe('The state that the caller saw; the move is refused if it has changed since'),
      block: z
        .boolean()
        .optional()
        .describe("With `declined`, now or later: whether to refuse this host's invitations"),
    }),
    reply: agreementDetail,
  },
  resendInvitation: {
    summary: "Try a pending agreement's email again, unless it has gone or is going",
    method: 'post',
    path: '/agreements/:id/resend',
    access: 'inviteMerchants',
    params: byId,
    reply: agreementDetail,
  },
  listInvitableMerchants: {
    summary: 'The merchants that the host can invite, in alphabetical order',
    method: 'get',
    path: '/invitable-merchants',
    access: 'inviteMerchants',
    query: z.object({
      q: field.search.optional().describe('Words to find in the listing'),
      category: z.enum(CATEGORIES).optional(),
      town: field.search.optional().describe('Only those whose city this is'),
      ...field.paging,
    }),
    reply: pageOf(businessSummary),
  },
  listMerchantTowns: {
    summary: "The towns that have merchants: the host's own, then those with the most",
    method: 'get',
    path: '/merchant-towns',
    access: 'inviteMerchants',
    reply: pageOf(z.object({ name: z.string(), own: z.boolean() })),
  },
  getWelcomePage: {
    summary: "Where the host's public page for its guests is",
    method: 'get',
    path: '/welcome-page',
    access: 'welcomeGuests',
    reply: z.object({
      url: z.string().describe('Unguessable, and open to whoever has it'),
      printUrl: z.string().describe('An A4 sheet with a QR of `url`'),
    }),
  },
} as const satisfies RouteGroup;
