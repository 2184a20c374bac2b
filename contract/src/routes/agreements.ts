import { z } from 'zod';

import { invitationForm } from '../inputs/agreements';
import * as field from '../inputs/fields';
import { agreement, agreementCounts, agreementDetail } from '../records/agreement';
import { pageOf } from '../records/values';
import { AGREEMENT_STATUSES } from '../vocabulary';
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
      q: field.search.optional().describe("Words to find in the other party's name or city"),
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
    summary: 'Accept, decline, withdraw or end an agreement',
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
    }),
    reply: agreementDetail,
  },
  resendInvitation: {
    summary: "Send a pending agreement's email again",
    method: 'post',
    path: '/agreements/:id/resend',
    access: 'inviteMerchants',
    params: byId,
    reply: agreementDetail,
  },
} as const satisfies RouteGroup;
