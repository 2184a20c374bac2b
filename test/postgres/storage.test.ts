import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { ok, outcome } from '../support/client';
import { runBuilt } from '../support/processes';

const { api, town } = await startApi();

const totals = (action) => runBuilt('admin', { DATABASE_URL: api.databaseUrl }, 'totals', action);

test("Knex's guards cover the hand-written statements too", async () => {
  await expect(api.database.till.findByCode(undefined)).rejects.toThrow('Undefined binding');
  const { till } = await api.database.transaction(async (stores) => stores);
  await expect(till.findByCode('0')).rejects.toThrow('Transaction query already complete');
});

test('a wrong total shows nobody a customer', async () => {
  const [guest, ...strangers] = await Promise.all([town.customer(), town.host(), town.merchant()]);
  for (const stranger of strangers) {
    const link = { customer_id: guest.id, business_id: stranger.id };
    await api.knex('customer_totals').insert({ ...link, last_date: town.day(), search_text: '' });
    expect((await stranger.read('/customers')).items).toEqual([]);
    expect(await outcome(stranger.get(`/customers/${guest.id}`))).toBe('404 not_found');
    await api.knex('customer_totals').where(link).delete();
  }
});

test('the command finds wrong totals, and rebuilds them', async () => {
  const { guest, host, shop, voucher } = await town.sceneWithVoucher();
  await api.travel('2027-08-13T10:00:00Z', guest, host, shop);
  await town.register(shop, voucher);
  await ok(shop.patch(`/vouchers/${voucher.id}`, { purchaseAmount: 54 }));
  await ok(guest.patch('/me', { name: 'Anna Neumann' }));
  const mistake = await town.checkIn(host, await town.customer());
  await ok(host.post(`/stays/${mistake.id}/void`));

  const screens = () =>
    Promise.all([
      shop.read('/commission'),
      host.read('/agreements'),
      host.read('/customers?q=neumann'),
    ]);
  const before = await screens();
  expect(totals('check')).toMatchObject({ status: 0, stdout: 'The totals are correct.\n' });

  await api.knex('commission_totals').increment('voucher_count');
  await api.knex('agreement_totals').delete();
  await api.knex('customer_totals').update({ search_text: '' });
  expect(totals('check')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('commission_totals, agreement_totals, customer_totals'),
  });
  const statement = runBuilt(
    'admin',
    { DATABASE_URL: api.databaseUrl },
    'statement',
    '--month',
    '2027-08',
  );
  expect(statement.stdout).toContain(',1,1.00,EUR');

  expect(totals('rebuild').status).toBe(0);
  expect(totals('check').status).toBe(0);
  expect(await screens()).toEqual(before);
});
