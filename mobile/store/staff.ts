import type { Page, StaffInvitation, StaffMember } from '@ospiva/contract';
import type { QueryClient, UseQueryResult } from '@tanstack/react-query';

import { readProfile } from './account';
import { defineWrite } from './define-write';
import { readKey, useRead } from './reads';
import { useWrite, useWrites, type OnDone, type Write, type Writes } from './use-write';

/** Owner and newcomer often stand side by side, each waiting to see the other's step. */
const WHILE_HIRING = { refetchInterval: 5000 };

export function useStaff(): UseQueryResult<Page<StaffMember>> {
  return useRead('listStaff', {}, WHILE_HIRING);
}

function updateList(client: QueryClient, change: (staff: StaffMember[]) => StaffMember[]): void {
  client.setQueryData(
    readKey('listStaff', {}),
    (page) => page && { ...page, items: change(page.items) },
  );
}

const inviteStaff = defineWrite({
  route: 'inviteStaff',
  changes: ['listStaff'],
  readResult: (api, id) => api.call('getStaffMember', { params: { id } }),
  onSuccess: (member, { queryClient }) =>
    updateList(queryClient, (staff) => [member, ...staff.filter(({ id }) => id !== member.id)]),
});

export function useInviteStaff(): Write<'inviteStaff'> {
  return useWrite(inviteStaff);
}

const resendInvitation = defineWrite({
  route: 'resendStaffInvitation',
  changes: ['listStaff'],
  readResult: (api, id) => api.call('getStaffMember', { params: { id } }),
  onSuccess: (member, { queryClient }) =>
    updateList(queryClient, (staff) =>
      staff.map((each) => (each.id === member.id ? member : each)),
    ),
});

export function useResendStaffInvitation(
  id: string,
  onDone: OnDone<'resendStaffInvitation'>,
): Write<'resendStaffInvitation'> {
  return useWrite(resendInvitation, { subject: id, onDone });
}

const removeStaff = defineWrite({
  route: 'removeStaff',
  changes: ['listStaff', 'getHome', 'getCustomer', 'listSales'],
  readResult: async () => undefined,
  onSuccess: (_reply, { queryClient }, { params }) =>
    updateList(queryClient, (staff) => staff.filter(({ id }) => id !== params.id)),
});

export function useRemoveStaff(id: string, onDone: OnDone<'removeStaff'>): Write<'removeStaff'> {
  return useWrite(removeStaff, { subject: id, onDone });
}

export function useStaffInvitations(): UseQueryResult<Page<StaffInvitation>> {
  return useRead('listStaffInvitations', {}, WHILE_HIRING);
}

const joinStaff = defineWrite({
  route: 'joinStaff',
  changes: ['listStaffInvitations', 'getProfile'],
  readResult: readProfile,
  onSuccess: ({ user }, { session }) => session.update(user),
});

export function useJoinStaff(): Writes<'joinStaff'> {
  return useWrites(joinStaff);
}
