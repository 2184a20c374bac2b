import { namedCurrency, readPurchase } from '@ospiva/contract';

import type { Context } from '../../context';
import { ApiError } from '../../errors';
import type { Handlers } from '../../http/handler';
import { mapPage } from '../../paging';
import { limitGuessing } from '../scanning';
import { correctAmount, findSale, listSales } from './sales';
import { lookUpVoucher, registerVoucher } from './service';
import { presentBusinessVoucher } from '../vouchers/present';

/** The route's schema reads `$45` as an amount, but cannot know which currency is in force. */
async function assertCurrency({ db }: Context, typed: string | number): Promise<void> {
  if (!namedCurrency(typed)) return;
  const { error } = readPurchase(typed, (await db.settings.get()).currency);
  if (error) throw ApiError.from({ ...error, field: 'purchaseAmount' });
}

export const tillHandlers = {
  async lookUpVoucher(context, { body }) {
    const voucher = await limitGuessing(context, lookUpVoucher(context, body.code));
    return presentBusinessVoucher(context, voucher);
  },

  async registerVoucher(context, { params, body }, request) {
    await assertCurrency(context, request.body.purchaseAmount);
    const voucher = await limitGuessing(context, registerVoucher(context, params.id, body));
    return presentBusinessVoucher(context, voucher);
  },

  async correctAmount(context, { params, body }, request) {
    await assertCurrency(context, request.body.purchaseAmount);
    const sale = await correctAmount(context, params.id, body.purchaseAmount);
    return presentBusinessVoucher(context, sale);
  },

  listSales: async (context, { query }) =>
    mapPage(await listSales(context, query), (sale) => presentBusinessVoucher(context, sale)),

  getSale: async (context, { params }) =>
    presentBusinessVoucher(context, await findSale(context.db, context, params.id)),
} satisfies Partial<Handlers>;
