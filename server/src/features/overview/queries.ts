import type { Day } from '@ospiva/contract';

import { Queries } from '../../db/queries';

export interface MonthSales {
  month: string;
  voucherCount: number;
  salesCents: number;
  commissionCents: number;
}

/** The whole network's figures. */
export class OverviewQueries extends Queries {
  /** The zone that most businesses are in, if there are any. */
  async commonestZone(): Promise<string | undefined> {
    const row = await this.knex('businesses')
      .groupBy('time_zone')
      .orderByRaw('count(*) desc, time_zone')
      .first('time_zone');
    return row?.time_zone;
  }

  /** The months of the first stay and of the first registration, where there are any. */
  async firstMonths(): Promise<string[]> {
    const arrivals = await this.knex('stays')
      .where({ voided: false })
      .orderBy('arrival')
      .limit(1)
      .pluck('arrival');
    const sales = await this.knex('commission_totals').orderBy('month').limit(1).pluck('month');
    return [...arrivals.map((day) => day.slice(0, 7)), ...sales];
  }

  salesIn(months: string[]): Promise<MonthSales[]> {
    return this.knex('commission_totals')
      .whereIn('month', months)
      .groupBy('month')
      .sum({ voucherCount: 'voucher_count', salesCents: 'sales_cents' })
      .sum({ commissionCents: this.knex.raw('voucher_count * cast(rate_cents as bigint)') })
      .select<MonthSales[]>('month');
  }

  /** How many stays begin on each day from `first` up to, but not including, `end`. */
  arrivalsBetween(first: Day, end: Day): Promise<{ arrival: Day; count: number }[]> {
    return this.knex('stays')
      .where({ voided: false })
      .where('arrival', '>=', first)
      .where('arrival', '<', end)
      .groupBy('arrival')
      .count({ count: '*' })
      .select<{ arrival: Day; count: number }[]>('arrival');
  }
}
