import type { Handlers } from '../../http/handler';
import { mapPage } from '../../paging';
import { limitGuessing } from '../scanning';
import { correctAmount, findSale, listSales } from './sales';
import { lookUpVoucher, registerVoucher } from './service';
import { presentBusinessVoucher } from '../vouchers/present';

export const tillHandlers = {
  async lookUpVoucher(context, { body }) {
    const voucher = await limitGuessing(context, lookUpVoucher(context, body.code));
    return presentBusinessVoucher(context, voucher);
  },

  async registerVoucher(context, { params, body }) {
    const voucher = await limitGuessing(context, registerVoucher(context, params.id, body));
    return presentBusinessVoucher(context, voucher);
  },

  correctAmount: async (context, { params, body }) =>
    presentBusinessVoucher(context, await correctAmount(context, params.id, body.purchaseAmount)),

  listSales: async (context, { query }) =>
    mapPage(await listSales(context, query), (sale) => presentBusinessVoucher(context, sale)),

  getSale: async (context, { params }) =>
    presentBusinessVoucher(context, await findSale(context.db, context, params.id)),
} satisfies Partial<Handlers>;
