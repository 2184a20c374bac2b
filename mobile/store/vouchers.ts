import { voucherStatus, type CustomerHome, type OwnVoucher } from '@ospiva/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useNow } from '@/hooks/use-now';

import { updateHome } from './home';
import { HOME_KEY } from './offline-cache';
import { SCAN_POLL_MS, useRead } from './reads';
import { useRuntime } from './runtime';
import { useWrite, type Write } from './writes';

/** One of the guest's vouchers, watched while it is active. It opens at once from the stored Home. */
export function useVoucher(id: string): UseQueryResult<OwnVoucher> {
  const { queryClient } = useRuntime();
  const home = queryClient.getQueryState<CustomerHome>(HOME_KEY);
  const stored = home?.data?.activeVoucher?.id === id ? home.data.activeVoucher : undefined;
  const voucher = useRead(
    'getVoucher',
    { params: { id } },
    {
      initialData: stored,
      initialDataUpdatedAt: home?.dataUpdatedAt,
      gcTime: 0,
      refetchInterval: ({ state }) => state.data?.status === 'active' && SCAN_POLL_MS,
    },
  );

  const homeIsBehind = stored !== undefined && voucher.data?.status !== 'active';
  useEffect(() => {
    if (homeIsBehind) updateHome<'customer'>(queryClient, { activeVoucher: null });
  }, [homeIsBehind, queryClient]);
  return voucher;
}

/** A voucher as it stands now, though it was read at `readAt`, perhaps days ago. */
export function useAgedVoucher(voucher: OwnVoucher, readAt: number): OwnVoucher {
  const now = useNow(5000);
  // If the server called it active at a time when the phone would not have, the phone's clock is wrong.
  const clockAgrees = voucherStatus(voucher, new Date(readAt)) === voucher.status;
  return clockAgrees ? { ...voucher, status: voucherStatus(voucher, now) } : voucher;
}

export function useActivateVoucher(
  onActive: (voucher: OwnVoucher) => void,
): Write<'activateVoucher'> {
  const { queryClient } = useRuntime();
  return useWrite('activateVoucher', (activeVoucher) => {
    updateHome<'customer'>(queryClient, { activeVoucher });
    onActive(activeVoucher);
  });
}

export function useCancelVoucher(): Write<'cancelVoucher'> {
  const { queryClient } = useRuntime();
  return useWrite('cancelVoucher', () =>
    updateHome<'customer'>(queryClient, { activeVoucher: null }),
  );
}
