import type { PlatformSettings } from './records';
import { Queries } from '../../db/queries';
import type { SettingsRow } from '../../db/tables/office';

export class SettingsQueries extends Queries {
  async get(): Promise<PlatformSettings> {
    const row = (await this.knex('settings').first()) as SettingsRow;
    return { commissionCents: row.commission_cents, currency: row.currency };
  }
}

export class SettingsAdminQueries extends Queries {
  async update({ commissionCents, currency }: Partial<PlatformSettings>): Promise<void> {
    await this.knex('settings').update({ commission_cents: commissionCents, currency });
  }

  /** Waits for registrations under way, and holds new ones back until the transaction ends. */
  async lockRegistrations(): Promise<void> {
    await this.knex.raw('lock table commission_totals in share mode');
  }

  async hasRegistrations(): Promise<boolean> {
    return (await this.knex('commission_totals').first('month')) !== undefined;
  }
}
