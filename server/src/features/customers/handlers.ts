import { listCustomers, readHistory } from './service';
import type { Handlers } from '../../http/handler';
import { mapPage } from '../../paging';
import { presentCustomer } from '../profile/present';
import { presentStay } from '../stays/present';
import { presentBusinessVoucher } from '../vouchers/present';

export const customerHandlers = {
  listCustomers: async (context, { query }) =>
    mapPage(await listCustomers(context, query), (link) => ({ ...link, ...presentCustomer(link) })),

  async getCustomer(context, { params, query }) {
    const { link, stays, vouchers } = await readHistory(context, params.id, query);
    return {
      ...link,
      ...presentCustomer(link),
      stays: stays.map((stay) => presentStay(context, stay)),
      vouchers: vouchers.items.map((voucher) => presentBusinessVoucher(context, voucher)),
      nextCursor: vouchers.nextCursor,
    };
  },
} satisfies Partial<Handlers>;
