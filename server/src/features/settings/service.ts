import type { AdminContext } from '../../context';
import { ApiError } from '../../errors';

export function setCommissionRate({ db }: AdminContext, commissionCents: number): Promise<void> {
  return db.settingsAdmin.update({ commissionCents });
}

export function setCurrency({ db }: AdminContext, currency: string): Promise<void> {
  return db.transaction(async ({ settings, settingsAdmin }) => {
    await settingsAdmin.lockRegistrations();
    if ((await settings.get()).currency === currency) return;
    if (await settingsAdmin.hasRegistrations()) throw new ApiError('currency_in_use');
    await settingsAdmin.update({ currency });
  });
}
