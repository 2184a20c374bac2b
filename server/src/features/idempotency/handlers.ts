import type { Handlers } from '../../http/handler';

export const idempotencyHandlers = {
  getWriteStatus: async ({ db, user }, { params }) => ({
    recordId: (await db.idempotency.find(user.id, params.id))?.recordId ?? null,
  }),
} satisfies Partial<Handlers>;
