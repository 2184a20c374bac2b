import { z } from 'zod';

import { byId, type RouteGroup } from './route';
import { billingForm } from '../inputs/billing';
import * as field from '../inputs/fields';
import {
  billing,
  commission,
  commissionVoucher,
  ledgerEntry,
  statement,
} from '../records/commission';
import { pageOf } from '../records/values';
import { LANGUAGES } from '../vocabulary';

const byMonth = z.object({ month: field.month });

export const commissionRoutes = {
  getCommission: {
    summary: 'The balance, and the commission of each month that has registrations, newest first',
    method: 'get',
    path: '/commission',
    access: 'viewCommission',
    query: byMonth.partial(),
    reply: commission,
  },
  listCommissionVouchers: {
    summary: "The vouchers behind a month's commission, last registered first",
    method: 'get',
    path: '/commission/vouchers',
    access: 'viewCommission',
    query: byMonth.extend(field.paging),
    reply: pageOf(commissionVoucher),
  },
  listLedgerEntries: {
    summary: 'Payments, credits and reversals, last recorded first',
    method: 'get',
    path: '/commission/entries',
    access: 'viewCommission',
    query: z.object(field.paging),
    reply: pageOf(ledgerEntry),
  },
  getStatement: {
    summary: "A month's totals, and the accommodations that its guests came from",
    method: 'get',
    path: '/commission/statement',
    access: 'viewCommission',
    query: byMonth,
    reply: statement,
  },
  emailStatement: {
    summary: "Email a month's totals and a CSV of its vouchers to the caller",
    method: 'post',
    path: '/commission/statement/email',
    access: 'viewCommission',
    body: byMonth,
  },
  getBilling: {
    summary: 'Your billing details',
    method: 'get',
    path: '/businesses/:id/billing',
    access: 'manageBilling',
    params: byId,
    reply: billing,
  },
  saveBilling: {
    summary: 'Replace your billing details',
    method: 'put',
    path: '/businesses/:id/billing',
    access: 'manageBilling',
    params: byId,
    body: billingForm,
    reply: billing,
  },
  listCountries: {
    summary: 'Countries, by name',
    method: 'get',
    path: '/countries',
    access: 'useSession',
    query: z.object({ language: z.enum(LANGUAGES).default('en') }),
    reply: pageOf(z.object({ code: z.string(), name: z.string() })),
  },
} as const satisfies RouteGroup;
