import type { Billing, Commission, ReplyOf, Statement } from '@ospiva/contract';
import type { UseQueryResult } from '@tanstack/react-query';

import { useLanguage } from '@/i18n';

import { defineWrite } from './define-write';
import { readKey, usePages, useRead, type Pages } from './reads';
import { useWrite, type OnDone, type Write } from './use-write';

const emailStatement = defineWrite({
  route: 'emailStatement',
  changes: [],
  readResult: async () => undefined,
});

const saveBilling = defineWrite({
  route: 'saveBilling',
  changes: ['getHome'],
  readResult: (api, id) => api.call('getBilling', { params: { id } }),
  onSuccess: (billing, { queryClient }, { params }) =>
    queryClient.setQueryData(readKey('getBilling', { params }), billing),
});

export function useCommission(): UseQueryResult<Commission> {
  return useRead('getCommission', { query: {} });
}

export function useLedgerEntries(): Pages<ReplyOf<'listLedgerEntries'>> {
  return usePages('listLedgerEntries', { query: {} });
}

export function useStatement(month: string): UseQueryResult<Statement> {
  return useRead('getStatement', { query: { month } });
}

export function useCommissionVouchers(month: string): Pages<ReplyOf<'listCommissionVouchers'>> {
  return usePages('listCommissionVouchers', { query: { month } });
}

export function useEmailStatement(
  month: string,
  onDone: OnDone<'emailStatement'>,
): Write<'emailStatement'> {
  return useWrite(emailStatement, { subject: month, onDone });
}

/** Not cached between visits: the form replaces every field, so it must start from fresh values. */
export function useBilling(id: string): UseQueryResult<Billing> {
  return useRead('getBilling', { params: { id } }, { gcTime: 0 });
}

export function useSaveBilling(): Write<'saveBilling'> {
  return useWrite(saveBilling);
}

export function useCountries(): UseQueryResult<ReplyOf<'listCountries'>> {
  return useRead('listCountries', { query: { language: useLanguage() } }, { staleTime: Infinity });
}
