import type { Language } from '@ospiva/contract';

import type { Operator, PlatformSettings, Terms } from './records';
import { Queries } from '../../db/queries';
import type { OperatorRow, SettingsRow } from '../../db/tables/office';

export class SettingsQueries extends Queries {
  async get(): Promise<PlatformSettings> {
    const row = (await this.knex('settings').first()) as SettingsRow;
    return {
      commissionCents: row.commission_cents,
      currency: row.currency,
      howToPay: row.how_to_pay,
      taxNote: row.tax_note,
    };
  }

  async getOperator(): Promise<Operator> {
    const row = (await this.knex('operator').first()) as OperatorRow;
    return {
      name: row.name,
      address: row.address,
      email: row.email,
      phone: row.phone,
      appStoreUrl: row.app_store_url,
      playStoreUrl: row.play_store_url,
    };
  }

  async getTerms(): Promise<Terms> {
    const rows = await this.knex('terms');
    return Object.fromEntries(rows.map(({ language, text }) => [language, text]));
  }
}

export class SettingsAdminQueries extends Queries {
  /** Lets one change through at a time, so that each logs the value that it really replaced. */
  async lock(): Promise<void> {
    await this.knex('operator').forUpdate();
  }

  async update(changes: Partial<PlatformSettings>): Promise<void> {
    await this.knex('settings').update({
      commission_cents: changes.commissionCents,
      currency: changes.currency,
      how_to_pay: changes.howToPay,
      tax_note: changes.taxNote,
    });
  }

  async updateOperator(changes: Partial<Operator>): Promise<void> {
    const { appStoreUrl, playStoreUrl, ...contact } = changes;
    await this.knex('operator').update({
      ...contact,
      app_store_url: appStoreUrl,
      play_store_url: playStoreUrl,
    });
  }

  async replaceTerms(terms: Terms): Promise<void> {
    await this.knex('terms').delete();
    for (const [language, text] of Object.entries(terms)) {
      if (text) await this.knex('terms').insert({ language: language as Language, text });
    }
  }

  /** Waits for registrations under way, and holds new ones back until the transaction ends. */
  async lockRegistrations(): Promise<void> {
    await this.knex.raw('lock table commission_totals in share mode');
  }

  async hasRegistrations(): Promise<boolean> {
    return (await this.knex('commission_totals').first('month')) !== undefined;
  }
}
