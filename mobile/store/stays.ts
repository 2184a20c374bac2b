import type { RouteName, Stay } from '@ospiva/contract';

import type { ApiClient } from '@/services/api/client';

import { defineWrite } from './define-write';
import { updateRecord } from './reads';
import type { Runtime } from './runtime';
import { useWrite, useWrites, type OnDone, type Write, type Writes } from './use-write';

const STAY_READS: RouteName[] = ['getHome', 'listCustomers', 'getCustomer'];

const stayWrite = {
  changes: STAY_READS,
  stored: 'whileUnconfirmed' as const,
  readResult: (api: ApiClient, id: string) => api.call('getStay', { params: { id } }),
  onSuccess: (stay: Stay, { queryClient }: Runtime) => updateRecord(queryClient, STAY_READS, stay),
};

const checkIn = defineWrite({ ...stayWrite, route: 'checkIn', stored: 'untilDismissed' });
const changeStayDates = defineWrite({ ...stayWrite, route: 'changeStayDates' });
const voidStay = defineWrite({ ...stayWrite, route: 'voidStay' });

/** This phone's check-ins that are not yet finished and seen. Their subject is the guest's code. */
export function useCheckIns(): Writes<'checkIn'> {
  return useWrites(checkIn);
}

export function useChangeStayDates(
  id: string | undefined,
  onDone?: OnDone<'changeStayDates'>,
): Write<'changeStayDates'> {
  return useWrite(changeStayDates, { subject: id, onDone });
}

export function useVoidStay(id: string, onDone?: OnDone<'voidStay'>): Write<'voidStay'> {
  return useWrite(voidStay, { subject: id, onDone });
}
