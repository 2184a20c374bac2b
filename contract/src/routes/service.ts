import { z } from 'zod';

import { byId, type RouteGroup } from './route';
import * as field from '../inputs/fields';
import { reportForm } from '../inputs/office';
import { id } from '../records/values';

/** The server's public pages. Each is HTML, and takes `?language=`. */
export const PAGE_PATHS = {
  get: '/get',
  support: '/support',
  terms: '/terms',
  privacy: '/privacy',
  deleteAccount: '/delete-account',
} as const;

export type PageName = keyof typeof PAGE_PATHS;

export const serviceRoutes = {
  checkHealth: {
    summary: 'Succeeds while the database answers',
    method: 'get',
    path: '/health',
    access: 'anyone',
  },
  reportBusiness: {
    summary: "Report a business's listing, or an invitation from it, to the administrator",
    method: 'post',
    path: '/businesses/:id/reports',
    access: 'browseDirectory',
    params: byId,
    body: reportForm.extend({
      agreementId: field.id.optional().describe('An invitation that it sent to the caller'),
    }),
    reply: z.object({ id }),
    creates: true,
  },
} as const satisfies RouteGroup;
