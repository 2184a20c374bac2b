import type { Handlers } from '../../http/handler';
import { limitGuessing } from '../scanning';
import { correctAmount, lookUpVoucher, registerVoucher } from './service';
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
} satisfies Partial<Handlers>;
