import { expect, test } from 'vitest';

import { postgresDatabase } from '../../server/src/features/queries';
import { startApi } from '../support/api';

const { api, town } = await startApi();

test('with statistics from the off-season, registering a voucher does not read all the active ones', async () => {
  const { guest, shop, voucher: used } = await town.sceneWithVoucher();
  await town.register(shop, used);
  const columns = `customer_id, merchant_id, accommodation_id, stay_id, agreement_id,
    discount_percent, created_at, created_on, expires_at, expires_on`;
  await api.knex.raw(`insert into vouchers (id, code, status, ${columns})
    select gen_random_uuid(), n, 'expired', ${columns} from vouchers, generate_series(1, 1000) n`);
  await api.knex.raw('vacuum analyze vouchers');
  const { id, code } = await town.activate(guest, shop);

  await api.knex.transaction(async (transaction) => {
    const sql = "select pg_stat_get_xact_numscans(to_regclass('one_active_voucher_per_customer'))";
    const before = await transaction.raw(sql);
    const sale = await postgresDatabase(transaction).till.register({
      ...{ id, code, merchantId: shop.id, cashierId: shop.user.id, idempotencyKey: null },
      ...{ now: api.now(), local: '2027-08-12T12:00', purchaseCents: 100 },
      discountsByPercent: Array(50).fill(10),
    });
    expect(sale.status).toBe('registered');
    expect((await transaction.raw(sql)).rows).toEqual(before.rows);
  });
});
