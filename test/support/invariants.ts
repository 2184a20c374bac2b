import { expect } from 'vitest';

import { runSql } from '../../dev/server/database';
import { withMigratedDatabase } from '../../server/src/db/connection';
import { postgresDatabase } from '../../server/src/features/queries';
import { findWrongTotals } from '../../server/src/features/totals/service';

/** Each selects the rows that break a rule. */
const BREACHES = {
  'two active vouchers': `select customer_id from vouchers where status = 'active'
    group by 1 having count(*) > 1`,
  'overlapping stays': `select a.id from stays a join stays b using (customer_id, accommodation_id)
    where a.id < b.id and not a.voided and not b.voided
      and a.arrival <= b.departure and b.arrival <= a.departure`,
  'two open agreements': `select merchant_id from agreements where status in ('pending', 'active')
    group by accommodation_id, merchant_id having count(*) > 1`,
  'a voucher on a voided stay': `select v.id from vouchers v join stays s on s.id = v.stay_id
    where s.voided`,
  'an active voucher of a deleted customer or merchant': `select v.id from vouchers v
    join users u on u.id = v.customer_id join businesses b on b.id = v.merchant_id
    where v.status = 'active' and (u.deleted or b.closed)`,
  'a voucher credited twice': `select voucher_id from voucher_credits group by 1 having count(*) > 1`,
  'a credit or a reversal of the wrong amount': `select e.id from ledger_entries e
    left join vouchers v on v.id = e.voucher_id left join ledger_entries r on r.id = e.reverses_id
    where e.amount_cents <> coalesce(v.commission_cents, -r.amount_cents)`,
  'a deleted merchant with vouchers and no name': `select b.id from businesses b
    join commission_totals t on t.merchant_id = b.id
    where b.closed and not exists (select from former_identities where merchant_id = b.id)`,
};

const ALL = Object.entries(BREACHES)
  .map(([name, rows]) => `select '${name}' breach where exists (${rows})`)
  .join(' union all ');

export async function expectInvariants(databaseUrl) {
  expect(await runSql(databaseUrl, ALL)).toEqual([]);
  await withMigratedDatabase(databaseUrl, async (knex) => {
    expect(await findWrongTotals(postgresDatabase(knex))).toEqual([]);
  });
}
