import { expect } from 'vitest';

import { runSql } from '../../dev/server/database';

const differing = (a, b) => `((${a}) except (${b})) union all ((${b}) except (${a}))`;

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
  'commission that differs from the vouchers': differing(
    `select merchant_id, month, rate_cents, sum(voucher_count) from commission_totals group by 1, 2, 3`,
    `select merchant_id, commission_month, commission_cents, count(*) from vouchers
     where status = 'registered' group by 1, 2, 3`,
  ),
  'savings that differ from the vouchers': differing(
    `select agreement_id, sum(voucher_count), sum(saved_cents) from agreement_totals group by 1`,
    `select agreement_id, count(*), sum(discount_cents) from vouchers
     where status = 'registered' group by 1`,
  ),
  'customer lists that differ from the records': differing(
    `select customer_id, business_id, voucher_count from customer_links`,
    `select customer_id, id, sum(vouchers) from (
       select customer_id, unnest(array[merchant_id, accommodation_id]) id, 1 vouchers from vouchers
       union all select customer_id, accommodation_id, 0 from stays where not voided
     ) links group by 1, 2`,
  ),
};

const ALL = Object.entries(BREACHES)
  .map(([name, rows]) => `select '${name}' breach where exists (${rows})`)
  .join(' union all ');

export async function expectInvariants(databaseUrl) {
  expect(await runSql(databaseUrl, ALL)).toEqual([]);
}
