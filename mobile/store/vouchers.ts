import { validateCorrection, type CustomerHome, type OwnVoucher } from '@ospiva/contract';
import type { QueryClient, UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServerNow } from '@/hooks/use-now';
import type { ApiClient } from '@/services/api/client';
import { agedVoucher } from '@/utils/ageing';

import { isUnconfirmed } from './attempts';
import { defineWrite } from './define-write';
import { updateHome, useKnownHome } from './home';
import { HOME_KEY } from './offline-cache';
import { itemsOf, SCAN_POLL_MS, updateRecord, usePages, useRead, type Pages } from './reads';
import { useRuntime } from './runtime';
import { useWrite, type OnDone, type Write } from './use-write';

const EXPIRY_CHECK_MS = 5000;

/** A guest has one voucher, so every screen follows the same activation and cancellation. */
const subject = 'voucher';

/** Home is what the phone stores, so it takes any later word on the active voucher. */
function tellHome(client: QueryClient, voucher: OwnVoucher, readAt: number): void {
  const home = client.getQueryState<CustomerHome>(HOME_KEY);
  const known = home?.data?.activeVoucher;
  if (!home || readAt <= home.dataUpdatedAt) return;
  if (voucher.status === 'active') updateHome<'customer'>(client, { activeVoucher: voucher });
  else if (known && known.id <= voucher.id) updateHome<'customer'>(client, { activeVoucher: null });
}

function useTellHome(voucher: OwnVoucher | undefined, readAt: number): void {
  const { queryClient } = useRuntime();
  const tell = useEffectEvent(() => voucher && tellHome(queryClient, voucher, readAt));
  useEffect(() => tell(), [voucher]);
}

/**
 * One of the guest's vouchers. It opens at once from the stored Home, and is watched for as long
 * as the till can register it or correct its amount.
 */
export function useVoucher(id: string): {
  voucher: OwnVoucher | undefined;
  source: UseQueryResult;
} {
  const { queryClient, clock } = useRuntime();
  const now = useServerNow(EXPIRY_CHECK_MS);
  const home = queryClient.getQueryState<CustomerHome>(HOME_KEY);
  const mayChange = ({ status, registeredAt }: OwnVoucher): boolean =>
    registeredAt ? !validateCorrection(new Date(registeredAt), clock.now()) : status === 'active';
  const source = useRead(
    'getVoucher',
    { params: { id } },
    {
      initialData: home?.data?.activeVoucher?.id === id ? home.data.activeVoucher : undefined,
      initialDataUpdatedAt: home?.dataUpdatedAt,
      gcTime: 0,
      refetchInterval: ({ state }) =>
        state.data !== undefined && mayChange(state.data) && SCAN_POLL_MS,
    },
  );
  useTellHome(source.data, source.dataUpdatedAt);
  return { voucher: source.data && agedVoucher(source.data, now), source };
}

/** The guest's vouchers, newest first. The one that Home has stored is there offline too. */
export function useVouchers(): { vouchers: OwnVoucher[] | undefined; source: Pages<unknown> } {
  const now = useServerNow(EXPIRY_CHECK_MS);
  const source = usePages('listVouchers', { query: {} });
  const listed = itemsOf(source);
  const stored = useKnownHome<'customer'>()?.activeVoucher;
  useTellHome(listed?.[0], source.dataUpdatedAt);

  // Only Home's can be active. Any other that the list calls so has ended since the list was read.
  const earlier = listed?.filter(
    ({ id, status }) => id !== stored?.id && (status !== 'active' || stored === undefined),
  );
  const vouchers = stored ? [stored, ...(earlier ?? [])] : earlier;
  return { vouchers: vouchers?.map((voucher) => agedVoucher(voucher, now)), source };
}

const readVoucher = (api: ApiClient, id: string): Promise<OwnVoucher> =>
  api.call('getVoucher', { params: { id } });

const activateVoucher = defineWrite({
  route: 'activateVoucher',
  changes: ['getHome', 'listVouchers', 'getVoucher', 'getBusiness'],
  stored: 'whileUnconfirmed',
  readResult: readVoucher,
  onSuccess: (voucher, { queryClient }) => tellHome(queryClient, voucher, Infinity),
});

const cancelVoucher = defineWrite({
  route: 'cancelVoucher',
  changes: ['getHome', 'listVouchers', 'getVoucher'],
  stored: 'whileUnconfirmed',
  readResult: readVoucher,
  onSuccess(voucher, { queryClient }) {
    tellHome(queryClient, voucher, Infinity);
    updateRecord(queryClient, ['listVouchers', 'getVoucher'], voucher);
  },
});

type Activation = Write<'activateVoucher', { merchantName: string }>;

export function useActivateVoucher(onDone?: OnDone<'activateVoucher'>): Activation {
  return useWrite(activateVoucher, { subject, onDone });
}

export function useCancelVoucher(onDone?: OnDone<'cancelVoucher'>): Write<'cancelVoucher'> {
  return useWrite(cancelVoucher, { subject, onDone });
}

export interface VoucherChange {
  kind: 'cancel' | 'switch' | 'activate';
  write: Activation | Write<'cancelVoucher'>;
  /** The voucher that may have been cancelled. */
  cancelledId?: string | null;
  /** Where one may have been activated. */
  merchantName?: string;
}

/** The cancellation, switch or activation that may or may not have happened. */
export function useUnconfirmedChange(): VoucherChange | null {
  const activation = useActivateVoucher();
  const cancellation = useCancelVoucher();
  if (isUnconfirmed(cancellation)) {
    return { kind: 'cancel', write: cancellation, cancelledId: cancellation.request?.params.id };
  }
  if (!isUnconfirmed(activation)) return null;
  const cancelledId = activation.request?.body.replacesVoucherId;
  return {
    kind: cancelledId ? 'switch' : 'activate',
    write: activation,
    cancelledId,
    ...activation.context,
  };
}
