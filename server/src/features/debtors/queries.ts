import { fullAddress, lastTradingIdentity } from './identity';
import type { Debtor, FormerIdentity } from './records';
import { Queries, toInstant } from '../../db/queries';
import type { UserRow } from '../../db/tables/accounts';
import type { BusinessRow } from '../../db/tables/businesses';
import type { BillingRow, FormerIdentityRow } from '../../db/tables/commission';
import { toBilling } from '../billing/queries';
import type { BusinessRecord } from '../businesses/records';

/** Between two vouchers, so that endless renaming cannot slow the administrator's pages. */
const MOST_CHANGES_KEPT = 20;

export class DebtorQueries extends Queries {
  /** Saves the merchant's name, address and billing details, if it has ever registered a voucher. */
  async keepIdentity(merchant: BusinessRecord, now: Date): Promise<void> {
    const own = { merchant_id: merchant.id };
    const [total] = await this.knex('commission_totals').where(own).sum({ count: 'voucher_count' });
    if (!total?.count) return;
    const sinceLastVoucher = { ...own, vouchers_so_far: total.count };
    const kept = await this.knex('former_identities').where(sinceLastVoucher).pluck('position');
    if (kept.length >= MOST_CHANGES_KEPT) return;

    await this.knex('former_identities').insert({
      ...sinceLastVoucher,
      name: merchant.name,
      address: fullAddress(merchant),
      billing: await this.knex('billing_details').where(own).first(),
      replaced_at: now,
    });
  }

  async eraseFormerEmails(merchantId: string): Promise<void> {
    const erased: Partial<BillingRow> = { email: null, e_invoice_address: null };
    await this.knex('former_identities')
      .where({ merchant_id: merchantId })
      .update({ billing: this.knex.raw('billing || ?', [JSON.stringify(erased)]) });
  }

  async keepContact(merchantId: string, email: string): Promise<void> {
    await this.knex('debtor_contacts').insert({ merchant_id: merchantId, email });
  }

  async hasContact(merchantId: string): Promise<boolean> {
    return Boolean(await this.knex('debtor_contacts').where({ merchant_id: merchantId }).first());
  }

  async deleteContact(merchantId: string): Promise<void> {
    await this.knex('debtor_contacts').where({ merchant_id: merchantId }).delete();
  }
}

interface DebtorRow
  extends
    Pick<BusinessRow, 'id' | 'name' | 'address' | 'city' | 'time_zone' | 'active' | 'closed'>,
    Pick<UserRow, 'email' | 'language'> {
  kept_email: string | null;
  billing: BillingRow | null;
  history: FormerIdentityRow[] | null;
}

function toHistory(newestFirst: FormerIdentityRow[]): FormerIdentity[] {
  return newestFirst.map((row, index) => ({
    name: row.name,
    address: row.address,
    billing: row.billing && toBilling(row.billing),
    replacedAt: row.replaced_at && toInstant(row.replaced_at),
    voucherCount: row.vouchers_so_far - (newestFirst[index + 1]?.vouchers_so_far ?? 0),
  }));
}

function toDebtor(row: DebtorRow): Debtor {
  const history = toHistory(row.history ?? []);
  const identity = row.closed
    ? lastTradingIdentity(history)
    : { name: row.name, address: fullAddress(row), billing: row.billing && toBilling(row.billing) };
  return {
    merchantId: row.id,
    email: row.email ?? row.kept_email,
    language: row.language,
    timeZone: row.time_zone,
    active: row.active,
    closed: row.closed,
    history,
    ...identity,
  };
}

export class DebtorAdminQueries extends Queries {
  /** These merchants, or all: the open ones by name, then the deleted. */
  async list(merchantIds?: string[]): Promise<Debtor[]> {
    const histories = this.knex('former_identities as identity')
      .groupBy('merchant_id')
      .select('merchant_id', this.knex.raw('json_agg(identity order by position desc) as history'));
    const query = this.knex('businesses as merchant')
      .join('users as owner', 'owner.id', 'merchant.owner_id')
      .leftJoin('billing_details as billing', 'billing.merchant_id', 'merchant.id')
      .leftJoin('debtor_contacts as contact', 'contact.merchant_id', 'merchant.id')
      .leftJoin(histories.as('former'), 'former.merchant_id', 'merchant.id')
      .where('merchant.type', 'merchant')
      .orderBy(['merchant.closed', 'merchant.sort_name', 'merchant.id'])
      .select('merchant.id', 'merchant.name', 'merchant.address', 'merchant.city')
      .select('merchant.time_zone', 'merchant.active', 'merchant.closed', 'former.history')
      .select('owner.email', 'owner.language', 'contact.email as kept_email');
    if (merchantIds) {
      histories.whereIn('merchant_id', merchantIds);
      query.whereIn('merchant.id', merchantIds);
    }
    return (await query.select<DebtorRow[]>(this.nested('billing'))).map(toDebtor);
  }
}
