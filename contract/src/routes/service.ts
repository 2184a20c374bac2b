import { z } from 'zod';

import { LANGUAGES } from '../vocabulary';
import type { RouteGroup } from './route';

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
  getPrivacyPage: {
    summary: 'What is stored, who sees it and how to delete it',
    method: 'get',
    path: '/privacy',
    access: 'anyone',
    query: z.object({ language: z.enum(LANGUAGES).optional() }),
    serves: 'text/html',
  },
} as const satisfies RouteGroup;
