import type { Page, Session } from '@ospiva/contract';
import type { QueryClient, UseQueryResult } from '@tanstack/react-query';

import { defineWrite } from './define-write';
import { readKey, useRead } from './reads';
import { useWrite, type OnDone, type Write } from './use-write';

export function usePhones(): UseQueryResult<Page<Session>> {
  return useRead('listSessions', {});
}

function keepPhones(client: QueryClient, isKept: (phone: Session) => boolean): void {
  client.setQueryData(
    readKey('listSessions', {}),
    (page) => page && { ...page, items: page.items.filter(isKept) },
  );
}

const signOutPhone = defineWrite({
  route: 'endSession',
  changes: ['listSessions'],
  readResult: async () => undefined,
  onSuccess: (_reply, { queryClient }, { params }) =>
    keepPhones(queryClient, ({ id }) => id !== params.id),
});

export function useSignOutPhone(id: string, onDone: OnDone<'endSession'>): Write<'endSession'> {
  return useWrite(signOutPhone, { subject: id, onDone });
}

const signOutOtherPhones = defineWrite({
  route: 'endOtherSessions',
  changes: ['listSessions'],
  readResult: async () => undefined,
  onSuccess: (_reply, { queryClient }) => keepPhones(queryClient, ({ current }) => current),
});

export function useSignOutOtherPhones(
  onDone: OnDone<'endOtherSessions'>,
): Write<'endOtherSessions'> {
  return useWrite(signOutOtherPhones, { subject: 'others', onDone });
}
