export interface SettingsRow {
  commission_cents: number;
  currency: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    settings: SettingsRow;
  }
}
