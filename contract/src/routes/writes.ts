import { z } from 'zod';

import type { RouteGroup } from './route';
import { failure } from '../errors';
import { LIMITS } from '../limits';
import { id } from '../records/values';

const PRINTABLE = new RegExp(`^[ -~]{1,${LIMITS.idempotencyKeyLength}}$`);

export const idempotencyKey = z.string().refine((key) => PRINTABLE.test(key), {
  params: failure('invalid_idempotency_key', { limit: LIMITS.idempotencyKeyLength }).error,
});

export const writeRoutes = {
  getWriteStatus: {
    summary: "Whether the caller's write with this Idempotency-Key has gone through",
    method: 'get',
    path: '/writes/:id',
    access: 'useSession',
    params: z.object({ id: idempotencyKey }),
    reply: z.object({ recordId: id.nullable().describe('What it wrote; null if nothing so far') }),
  },
} as const satisfies RouteGroup;
