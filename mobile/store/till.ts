import type { BusinessVoucher, ReplyOf, RouteName } from '@ospiva/contract';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { ApiClient } from '@/services/api/client';
import { wasRefused } from '@/services/api/failure';

import { defineWrite } from './define-write';
import { updateRecord, usePages, useRead, type Pages } from './reads';
import { useRuntime } from './runtime';
import { useWrite, useWrites, type Write, type Writes, type WriteState } from './use-write';

/** How often a sale on show asks whether another phone has corrected it. */
const CORRECTION_POLL_MS = 10_000;

const SALE_READS: RouteName[] = [
  'getHome',
  'getSale',
  'listSales',
  'listCustomers',
  'getCustomer',
  'getCommission',
  'getStatement',
  'listCommissionVouchers',
];

const readSale = (api: ApiClient, id: string): Promise<BusinessVoucher> =>
  api.call('getSale', { params: { id } });

const registerVoucher = defineWrite({
  route: 'registerVoucher',
  changes: SALE_READS,
  stored: 'untilDismissed',
  readResult: readSale,
});

const correctAmount = defineWrite({
  route: 'correctAmount',
  changes: SALE_READS,
  stored: 'whileUnconfirmed',
  readResult: readSale,
  onSuccess: (sale, { queryClient }) => updateRecord(queryClient, SALE_READS, sale),
});

export function isCorrectable({ correctableUntil }: BusinessVoucher, now: Date): boolean {
  return correctableUntil !== null && now < new Date(correctableUntil);
}

/** A sale that has just been registered, kept up to date while it can be corrected. */
export function useSale(registered: BusinessVoucher): BusinessVoucher {
  const { clock } = useRuntime();
  const { data = registered } = useRead(
    'getSale',
    { params: { id: registered.id } },
    {
      initialData: registered,
      refetchInterval: () => isCorrectable(registered, clock.now()) && CORRECTION_POLL_MS,
    },
  );
  return data;
}

export function useTodaysSales(): Pages<ReplyOf<'listSales'>> {
  return usePages('listSales', { query: {} });
}

/** The sales on this phone that are unsent or unconfirmed, or whose result nobody has seen yet. */
export function useWaitingSales(): Writes<'registerVoucher', BusinessVoucher> {
  return useWrites(registerVoucher);
}

/** Finds a voucher by its code. One whose sale waits on this phone needs no connection. */
export function useLookUpVoucher(
  onFound: (voucher: BusinessVoucher, code: string) => void,
): WriteState & { find(code: string): Promise<unknown> } {
  const { api } = useRuntime();
  const { attempts } = useWaitingSales();
  const {
    mutateAsync,
    reset,
    variables = '',
    isPending,
    error,
  } = useMutation({
    mutationFn: async (code: string) =>
      attempts.find(({ request, status }) => request.body.code === code && status !== 'refused')
        ?.context ?? api.call('lookUpVoucher', { body: { code } }),
  });
  const find = (code: string): Promise<unknown> =>
    mutateAsync(code, { onSuccess: onFound }).catch(() => undefined);

  // "You're offline" goes when the connection is back, and "Try again" stays.
  const [outdated, setOutdated] = useState<Error | null>(null);
  useEffect(() => onlineManager.subscribe((online) => online && setOutdated(error)), [error]);

  // It changes nothing, so a lost reply leaves nothing in doubt.
  const failed = wasRefused(error) ? 'refused' : 'unsent';
  return {
    status: isPending ? 'sending' : error ? failed : 'idle',
    error: error && (failed === 'refused' || error !== outdated) ? error : undefined,
    find,
    retry: () => void find(variables),
    dismiss: reset,
  };
}

export function useRegisterVoucher(id: string): Write<'registerVoucher', BusinessVoucher> {
  return useWrite(registerVoucher, { subject: id });
}

export function useCorrectAmount(id: string): Write<'correctAmount'> {
  return useWrite(correctAmount, { subject: id });
}
