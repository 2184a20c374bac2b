import type { LinkedCustomer } from '@ospiva/contract';

import type { CustomerRecord } from './records';
import { listCustomers, readHistory } from './service';
import type { Handlers } from '../../http/handler';
import { mapPage } from '../../paging';
import { presentCustomer } from '../profile/present';
import { presentStay } from '../stays/present';
import { presentBusinessVoucher } from '../vouchers/present';

function presentLinkedCustomer(customer: CustomerRecord): LinkedCustomer {
  const { lastDate, voucherCount } = customer;
  return { lastDate, voucherCount, ...presentCustomer(customer) };
}

export const customerHandlers = {
  listCustomers: async (context, { query }) =>
    mapPage(await listCustomers(context, query), presentLinkedCustomer),

  async getCustomer(context, { params, query }) {
    const { customer, stays, vouchers } = await readHistory(context, params.id, query);
    return {
      ...presentLinkedCustomer(customer),
      phone: customer.phone,
      stays: stays.map((stay) => presentStay(context, stay)),
      vouchers: vouchers.items.map((voucher) => presentBusinessVoucher(context, voucher)),
      nextCursor: vouchers.nextCursor,
    };
  },
} satisfies Partial<Handlers>;
