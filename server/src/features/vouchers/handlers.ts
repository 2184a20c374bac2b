import { activateVoucher } from './activation';
import { newestFirst } from './ordering';
import { presentOwnVoucher } from './present';
import type { OwnVoucherRecord } from './records';
import { cancelVoucher } from './service';
import { orNotFound } from '../../errors';
import type { Handlers } from '../../http/handler';
import { fetchPage, mapPage } from '../../paging';

export const voucherHandlers = {
  async listVouchers(context, { query }) {
    const page = await fetchPage(query, newestFirst<OwnVoucherRecord>(), (slice) =>
      context.db.vouchers.list(context.user.id, slice),
    );
    return mapPage(page, (voucher) => presentOwnVoucher(context, voucher));
  },

  getVoucher: async (context, { params }) =>
    presentOwnVoucher(
      context,
      orNotFound(await context.db.vouchers.find(params.id, context.user.id)),
    ),

  activateVoucher: async (context, { body }) =>
    presentOwnVoucher(context, await activateVoucher(context, body)),

  cancelVoucher: async (context, { params }) =>
    presentOwnVoucher(context, await cancelVoucher(context, params.id)),
} satisfies Partial<Handlers>;
