import { expect, test } from 'vitest';

import { listActions } from '../../server/src/features/audit/service';
import { getAccount, listBalances } from '../../server/src/features/balances/service';
import { settleThrough } from '../../server/src/features/ledger/service';
import { startApi } from '../support/api';
import { backOffice, saveBilling, sellOn, threeMonths } from '../support/commission';

const { api } = await startApi();
const office = backOffice(api);

async function standing(shop) {
  const { balance, items } = await shop.read('/commission');
  expect((await shop.read('/home')).balance).toBe(balance);
  expect((await getAccount(office.context(), shop.id)).balanceCents).toBe(
    Math.round(balance * 100),
  );
  return [balance, ...items.map(({ status, open }) => `${status} ${open}`).reverse()];
}

const refusal = (action) =>
  action.then(
    () => 'done',
    ({ code }) => code,
  );
const together = (length, act) => Promise.all(Array.from({ length }, () => refusal(act())));

test('payments and credits cover the oldest month first, and later vouchers use up what is over', async () => {
  const { voucher, ...scene } = await threeMonths(api);
  const { shop } = scene;
  expect(await standing(shop)).toEqual(['21.20', 'open 6.00', 'open 14.00', 'open 1.20']);
  const payment = await office.pay(shop, '10,00', { paidOn: '2027-01-31', note: 'Bonifico 17' });
  expect(await standing(shop)).toEqual(['11.20', 'paid 0.00', 'partPaid 10.00', 'open 1.20']);
  await office.credit(voucher);
  expect(await standing(shop)).toEqual(['10.45', 'paid 0.00', 'partPaid 9.25', 'open 1.20']);
  await office.reverse(payment);
  expect(await standing(shop)).toEqual(['20.45', 'partPaid 5.25', 'open 14.00', 'open 1.20']);
  await office.pay(shop, '€ 25', { paidOn: '', note: '' });
  expect(await standing(shop)).toEqual(['-4.55', 'paid 0.00', 'paid 0.00', 'paid 0.00']);
  await sellOn(api, '2027-02-02', scene, [500]);
  expect(await standing(shop)).toEqual(['0.45', 'paid 0.00', 'paid 0.00', 'partPaid 0.45']);

  expect(await shop.readAll('/commission/entries?limit=3')).toMatchObject([
    { kind: 'payment', amount: '25.00', day: '2027-02-01', note: null, reversed: false },
    { kind: 'reversal', amount: '-10.00', reversesId: payment.id },
    { kind: 'credit', amount: '0.75', note: 'Sale refunded', voucherId: voucher.id },
    { kind: 'payment', amount: '10.00', day: '2027-01-31', note: 'Bonifico 17', reversed: true },
  ]);
  expect((await shop.read('/commission?month=2027-01')).items).toMatchObject([
    { voucherCount: 3, total: '14.00' },
  ]);
  expect((await shop.read('/commission/vouchers?month=2027-01')).items).toMatchObject([
    { creditReason: null },
    { creditReason: null },
    { id: voucher.id, status: 'registered', creditReason: 'Sale refunded' },
  ]);
  expect(
    (await listActions(office.context(), { businessId: shop.id }, { limit: 9 })).items,
  ).toMatchObject([
    { action: 'payment_recorded', after: '25.00', administrator: 'ada@office.example' },
    { action: 'entry_reversed', before: '10.00' },
    { action: 'voucher_credited', after: '0.75' },
    { action: 'payment_recorded', after: '10.00' },
  ]);
});

test('a form sent many times records one payment, and sent changed records nothing', async () => {
  const { shop } = await threeMonths(api);
  const form = { id: crypto.randomUUID() };
  expect(new Set(await together(8, () => office.pay(shop, '10', form)))).toEqual(new Set(['done']));
  expect(await refusal(office.pay(shop, '11', form))).toBe('entry_id_reused');
  expect((await standing(shop))[0]).toBe('11.20');
});

test('a voucher is credited once and an entry reversed once, however many try together', async () => {
  const { shop, voucher } = await threeMonths(api);
  const once = (code) => [...Array(5).fill(code), 'done'];
  expect((await together(6, () => office.credit(voucher))).sort()).toEqual(
    once('already_credited'),
  );
  const [credit] = (await shop.read('/commission/entries')).items;
  expect((await together(6, () => office.reverse(credit))).sort()).toEqual(
    once('already_reversed'),
  );
  expect((await standing(shop))[0]).toBe('21.20');

  await office.credit(voucher, 'The right reason');
  expect((await standing(shop))[0]).toBe('20.45');
});

test('a wrong entry is refused by name, and changes nothing', async () => {
  const { voucher, ...scene } = await threeMonths(api);
  const { guest, host, shop } = scene;
  const [free] = await sellOn(api, '2027-02-01', scene, [0]);
  const unused = await api.town.activate(guest, shop);
  const reversal = await office.reverse(await office.pay(shop, '1'));

  for (const [code, act] of [
    ['amount_not_positive', () => office.pay(shop, '0')],
    ['negative_amount', () => office.pay(shop, '-5')],
    ['ambiguous_amount', () => office.pay(shop, '1.234')],
    ['wrong_currency', () => office.pay(shop, '14 CHF')],
    ['future_payment', () => office.pay(shop, '5', { paidOn: '2027-02-02' })],
    ['unknown_merchant', () => office.pay(host, '5')],
    ['required', () => office.credit(voucher, ' ')],
    ['nothing_to_credit', () => office.credit(free)],
    ['unknown_registration', () => office.credit(unused)],
    ['unknown_entry', () => office.reverse(reversal)],
    ['future_month', () => settleThrough(office.context(), '2072-01')],
    ['invalid_month_range', () => office.statement({ month: '2027-01', through: '2026-12' })],
  ]) {
    expect(await refusal(act())).toBe(code);
  }
  expect((await standing(shop))[0]).toBe('21.20');
});

test('settling through a month pays what is left of it and of those before, once', async () => {
  const { shop } = await threeMonths(api);
  await office.pay(shop, '5');
  await together(3, () => settleThrough(office.context(), '2027-01'));
  expect((await shop.read('/commission/entries')).items).toMatchObject([
    { amount: '15.00', note: '2026-12 – 2027-01' },
    { amount: '5.00' },
  ]);
  expect(await standing(shop)).toEqual(['1.20', 'paid 0.00', 'paid 0.00', 'open 1.20']);
  expect(await settleThrough(office.context(), '2027-01')).toEqual({
    merchantCount: 0,
    totalCents: 0,
  });
});

test('balances come oldest debt first, and say since when', async () => {
  const shops = [];
  for (const paid of ['25', '10', '1']) {
    const { shop } = await threeMonths(api);
    await office.pay(shop, paid);
    shops.push(shop.id);
  }
  const balances = await listBalances(office.context());
  expect(balances.filter(({ merchantId }) => shops.includes(merchantId))).toMatchObject([
    { balanceCents: 2020, dueCents: 1900, openSince: '2026-12', canBeAsked: true },
    { balanceCents: 1120, dueCents: 1000, openSince: '2027-01', canBeAsked: true },
    { balanceCents: -380, dueCents: 0, openSince: null, canBeAsked: false },
  ]);
});

test('a statement for a range has what an invoice needs, summed from the vouchers themselves', async () => {
  const { shop, voucher } = await threeMonths(api);
  await saveBilling(shop);
  await Promise.all([office.credit(voucher), office.pay(shop, '10')]);
  const range = { month: '2026-11', through: '2027-01', merchantId: shop.id };

  const invoice = { legal_name: 'Ponte S.r.l.', tax_number: '12345670017', postcode: '05018' };
  expect(await office.statement(range)).toMatchObject([
    { month: '2026-12', total: '6.00', rates: '2 × 3.00', open: '0.00', ...invoice },
    {
      month: '2027-01',
      total: '14.00',
      rates: '2 × 0.75 + 1 × 12.50',
      credited: '0.75',
      net: '13.25',
      open: '9.25',
      balance: '10.45',
    },
  ]);
  expect((await office.statement({ ...range, vouchers: true }))[2]).toMatchObject({
    voucher_id: voucher.id,
    credited: '0.75',
    credit_reason: 'Sale refunded',
    ...invoice,
  });

  await api.knex('commission_totals').where({ merchant_id: shop.id }).delete();
  expect((await office.statement(range)).map(({ total }) => total)).toEqual(['6.00', '14.00']);
});
