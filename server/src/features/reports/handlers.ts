import { reportBusiness } from './service';
import type { Handlers } from '../../http/handler';

export const reportHandlers = {
  reportBusiness: (context, { params, body }) => reportBusiness(context, params.id, body),
} satisfies Partial<Handlers>;
