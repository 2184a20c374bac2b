import type { Handlers } from '../http/handler';
import { agreementHandlers } from './agreements/handlers';
import { authHandlers } from './auth/handlers';
import { businessHandlers } from './businesses/handlers';
import { commissionHandlers } from './commission/handlers';
import { customerHandlers } from './customers/handlers';
import { directoryHandlers } from './directory/handlers';
import { homeHandlers } from './home/handlers';
import { idempotencyHandlers } from './idempotency/handlers';
import { pictureHandlers } from './pictures/handlers';
import { profileHandlers } from './profile/handlers';
import { reportHandlers } from './reports/handlers';
import { staffHandlers } from './staff/handlers';
import { stayHandlers } from './stays/handlers';
import { tillHandlers } from './till/handlers';
import { voucherHandlers } from './vouchers/handlers';

/** Does not compile until every route in the table has a handler. */
export const handlers: Handlers = {
  checkHealth: ({ db }) => db.ping(),
  ...agreementHandlers,
  ...authHandlers,
  ...businessHandlers,
  ...commissionHandlers,
  ...customerHandlers,
  ...directoryHandlers,
  ...homeHandlers,
  ...idempotencyHandlers,
  ...pictureHandlers,
  ...profileHandlers,
  ...reportHandlers,
  ...staffHandlers,
  ...stayHandlers,
  ...tillHandlers,
  ...voucherHandlers,
};
