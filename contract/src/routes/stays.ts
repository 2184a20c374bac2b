import { z } from 'zod';

import { byId, type RouteGroup } from './route';
import * as field from '../inputs/fields';
import { stay } from '../records/stay';

export const stayRoutes = {
  checkIn: {
    summary: 'Check a guest in by their customer code',
    method: 'post',
    path: '/stays',
    access: 'manageStays',
    body: z.object({ customerCode: z.string(), arrival: field.day, departure: field.day }),
    reply: stay,
    creates: true,
  },
  getStay: {
    summary: "One of the accommodation's stays",
    method: 'get',
    path: '/stays/:id',
    access: 'manageStays',
    params: byId,
    reply: stay,
  },
  changeStayDates: {
    summary: "Change a stay's dates; its active voucher's expiry follows",
    method: 'patch',
    path: '/stays/:id',
    access: 'manageStays',
    params: byId,
    body: z.object({ arrival: field.day.optional(), departure: field.day.optional() }),
    reply: stay,
  },
  voidStay: {
    summary: 'Void a stay that no voucher has used',
    method: 'post',
    path: '/stays/:id/void',
    access: 'manageStays',
    params: byId,
    reply: stay,
  },
} as const satisfies RouteGroup;
