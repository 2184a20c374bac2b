import type { Handlers } from '../../http/handler';

export const staffHandlers = {} satisfies Partial<Handlers>;
