import type { BusinessRole } from '@ospiva/contract';

import { jsonOf, Queries } from '../db/queries';
import { OWED } from '../features/commission/queries';

export interface PlatformSettings {
  commissionCents: number;
  currency: string;
}

export interface BusinessEntry {
  id: string;
  type: BusinessRole;
  name: string;
  city: string;
  email: string;
  active: boolean;
}

export interface Debtor {
  merchantId: string;
  name: string;
  address: string;
  /** Null once the merchant has deleted its account. */
  email: string | null;
}

export interface MerchantLine extends Debtor {
  voucherCount: number;
  totalCents: number;
}

export interface VoucherLine extends Debtor {
  voucherId: string;
  registeredLocal: string;
  purchaseCents: number;
  discountCents: number;
  commissionCents: number;
}

const SETTINGS = jsonOf<PlatformSettings>({
  commissionCents: 'commission_cents',
  currency: 'currency',
});

const BUSINESS_ENTRY = jsonOf<BusinessEntry>({
  id: 'b.id',
  type: 'b.type',
  name: 'b.name',
  city: 'b.city',
  email: 'u.email',
  active: 'b.active',
});

const DEBTOR: Record<keyof Debtor, string> = {
  merchantId: 'b.id',
  name: 'coalesce(b.statement_name, b.name)',
  address: "coalesce(b.statement_address, b.address || ', ' || b.city)",
  email: 'u.email',
};

const VOUCHER_LINE = jsonOf<VoucherLine>({
  ...DEBTOR,
  voucherId: 'v.id',
  registeredLocal: 'v.registered_local',
  purchaseCents: 'v.purchase_cents',
  discountCents: 'v.discount_cents',
  commissionCents: 'v.commission_cents',
});

const OWNERS = 'businesses b join users u on u.id = b.owner_id';

export class BackOfficeQueries extends Queries {
  settings(): Promise<PlatformSettings> {
    return this.one(`select ${SETTINGS} from settings`, {});
  }

  async setCommission(cents: number): Promise<void> {
    await this.knex('settings').update({ commission_cents: cents });
  }

  /** False, with nothing changed, once a voucher has been registered in another currency. */
  setCurrency(currency: string): Promise<boolean> {
    return this.knex.transaction(async (transaction) => {
      // Waits for registrations under way, and holds new ones back.
      await transaction.raw('lock table commission_totals in share mode');
      const changed = await transaction('settings')
        .where({ currency })
        .orWhereNotExists(transaction('commission_totals'))
        .update({ currency });
      return changed > 0;
    });
  }

  businesses(): Promise<BusinessEntry[]> {
    return this.all(
      `select ${BUSINESS_ENTRY} from ${OWNERS} where not b.closed order by b.sort_name, b.id`,
      {},
    );
  }

  /** Returns the business's name, or nothing if there is no such open business. */
  setActive(id: string, active: boolean): Promise<string | undefined> {
    return this.first(
      'update businesses set active = :active where id = :id and not closed returning name',
      { id, active },
    );
  }

  merchantLines(month: string): Promise<MerchantLine[]> {
    return this.all(
      `select ${jsonOf<MerchantLine>({ ...DEBTOR, ...OWED })}
       from ${OWNERS} join commission_totals t on t.merchant_id = b.id and t.month = :month
       group by b.id, u.id order by b.closed, b.sort_name, b.id`,
      { month },
    );
  }

  voucherLines(month: string): Promise<VoucherLine[]> {
    return this.all(
      `select ${VOUCHER_LINE} from ${OWNERS}, lateral (
         select * from vouchers
         where merchant_id = b.id and commission_month = :month and status = 'registered'
         order by registered_at, id
       ) v
       order by b.closed, b.sort_name, b.id, v.registered_at, v.id`,
      { month },
    );
  }
}
