import { expect, test } from 'vitest';

import { postgresDatabase } from '../../server/src/db/postgres';
import { startApi } from '../support/api';

const { api, town } = await startApi();

test('with statistics from the off-season, closing a voucher does not read all the active ones', async () => {
  const { guest, shop, voucher: used } = await town.sceneWithVoucher();
  await town.register(shop, used);
  const columns = `customer_id, merchant_id, accommodation_id, stay_id, agreement_id,
    discount_percent, created_at, created_on, expires_at, expires_on`;
  await api.knex.raw(`insert into vouchers (id, code, status, ${columns})
    select gen_random_uuid(), n, 'expired', ${columns} from vouchers, generate_series(1, 1000) n`);
  await api.knex.raw('vacuum analyze vouchers');
  const { id } = await town.activate(guest, shop);

  await api.knex.transaction(async (transaction) => {
    const sql = "select pg_stat_get_xact_numscans(to_regclass('one_active_voucher_per_customer'))";
    const before = await transaction.raw(sql);
    expect(
      await postgresDatabase(transaction).vouchers.cancel(id, guest.id, api.now()),
    ).toBeDefined();
    expect((await transaction.raw(sql)).rows).toEqual(before.rows);
  });
});
