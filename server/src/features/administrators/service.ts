import type { AdminContext } from '../../context';
import { ApiError } from '../../errors';
import { recordAction } from '../audit/service';

export function addAdministrator(context: AdminContext, email: string): Promise<void> {
  return context.db.transaction(async (stores) => {
    if (await stores.administrators.insert(email, context.now)) {
      await recordAction(stores, context, { action: 'administrator_added', after: email });
    }
  });
}

/** Also signs them out of every browser. */
export function removeAdministrator(context: AdminContext, email: string): Promise<void> {
  return context.db.transaction(async (stores) => {
    if (!(await stores.administrators.delete(email))) throw new ApiError('unknown_administrator');
    await recordAction(stores, context, { action: 'administrator_removed', before: email });
  });
}
