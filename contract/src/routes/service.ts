import { z } from 'zod';

import { pageOf } from '../records/values';
import { LANGUAGES } from '../vocabulary';
import type { RouteGroup } from './route';

export const serviceRoutes = {
  checkHealth: {
    summary: 'Succeeds while the database answers',
    method: 'get',
    path: '/health',
    access: 'anyone',
  },
  getPrivacyPage: {
    summary: 'What is stored, who sees it and how to delete it',
    method: 'get',
    path: '/privacy',
    access: 'anyone',
    query: z.object({ language: z.enum(LANGUAGES).optional() }),
    serves: 'text/html',
  },
  listTimeZones: {
    summary: 'The IANA time zones that a business can choose from',
    method: 'get',
    path: '/time-zones',
    access: 'anyone',
    reply: pageOf(z.string()),
  },
} as const satisfies RouteGroup;
