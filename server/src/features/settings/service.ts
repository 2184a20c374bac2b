import { formatCents } from '@ospiva/contract';

import type { Operator, PlatformSettings, Terms } from './records';
import type { AdminContext } from '../../context';
import { ApiError } from '../../errors';
import type { AuditAction } from '../audit/records';
import { recordAction } from '../audit/service';
import type { AdminStores } from '../queries';

interface SettingsGroup<Values> {
  name: 'settings' | 'operator' | 'terms';
  read(stores: AdminStores): Promise<Values>;
  write(stores: AdminStores, values: Values, previous: Values): Promise<void>;
}

/** The only number among the settings is the rate, in cents. */
function forLog(value: string | number | null = null): string | null {
  return typeof value === 'number' ? formatCents(value) : value;
}

/** Saves the changes, and logs each value that differs with the one that it replaces. */
function change<Values extends Partial<Record<keyof Values, string | number | null>>>(
  context: AdminContext,
  changes: NoInfer<Partial<Values>>,
  group: SettingsGroup<Values>,
): Promise<void> {
  return context.db.transaction(async (stores) => {
    await stores.settingsAdmin.lock();
    const previous = await group.read(stores);
    const entries = (Object.keys(changes) as (keyof Values & string)[])
      .map((key) => ({
        action: `${group.name}.${key}` as AuditAction,
        before: forLog(previous[key]),
        after: forLog(changes[key]),
      }))
      .filter(({ before, after }) => before !== after);
    await group.write(stores, { ...previous, ...changes }, previous);
    await recordAction(stores, context, entries);
  });
}

export function updateSettings(
  context: AdminContext,
  changes: Partial<PlatformSettings>,
): Promise<void> {
  return change(context, changes, {
    name: 'settings',
    read: ({ settings }) => settings.get(),
    async write({ settingsAdmin }, values, previous) {
      if (values.currency !== previous.currency) {
        await settingsAdmin.lockRegistrations();
        if (await settingsAdmin.hasRegistrations()) {
          throw ApiError.from({ code: 'currency_in_use', field: 'currency' });
        }
      }
      await settingsAdmin.update(values);
    },
  });
}

export function setCommissionRate(context: AdminContext, commissionCents: number): Promise<void> {
  return updateSettings(context, { commissionCents });
}

export function setCurrency(context: AdminContext, currency: string): Promise<void> {
  return updateSettings(context, { currency });
}

export function updateOperator(context: AdminContext, changes: Partial<Operator>): Promise<void> {
  return change(context, changes, {
    name: 'operator',
    read: ({ settings }) => settings.getOperator(),
    write: ({ settingsAdmin }, operator) => settingsAdmin.updateOperator(operator),
  });
}

export function updateTerms(context: AdminContext, changes: Terms): Promise<void> {
  return change(context, changes, {
    name: 'terms',
    read: ({ settings }) => settings.getTerms(),
    write: ({ settingsAdmin }, terms) => settingsAdmin.replaceTerms(terms),
  });
}
