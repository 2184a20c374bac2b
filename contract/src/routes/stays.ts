import { z } from 'zod';

import { byId, type RouteGroup } from './route';
import * as field from '../inputs/fields';
import { stay } from '../records/stay';

export const stayRoutes = {
  checkIn: {
    summary: 'Check a guest in by their customer code',
    method: 'post',
    path: '/stays',
    access: ['accommodation'],
    body: z.object({ customerCode: z.string(), arrival: field.day, departure: field.day }),
    reply: stay,
    creates: true,
  },
  changeStayDates: {
    summary: "Change a stay's departure; its active voucher's expiry follows",
    method: 'patch',
    path: '/stays/:id',
    access: ['accommodation'],
    params: byId,
    body: z.object({ departure: field.day }),
    reply: stay,
  },
  voidStay: {
    summary: 'Void a stay that no voucher has used',
    method: 'post',
    path: '/stays/:id/void',
    access: ['accommodation'],
    params: byId,
    reply: stay,
  },
} as const satisfies RouteGroup;
