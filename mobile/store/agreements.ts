import {
  LIMITS,
  type AgreementCounts,
  type AgreementDetail,
  type BusinessRole,
  type ReplyOf,
  type RequestOf,
} from '@ospiva/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { shallow } from 'zustand/shallow';

import { defineWrite, type WriteDefinition } from './define-write';
import { updateHome, useKnownHome } from './home';
import { HOME_KEY } from './offline-cache';
import { itemsOf, readKey, usePages, useRead, type Pages } from './reads';
import { useRuntime } from './runtime';
import { useWrite, useWrites, type OnDone, type Write, type Writes } from './use-write';

/** How often a screen asks about an email that another request is sending. */
const SENDING_POLL_MS = 2000;

type AgreementPage = ReplyOf<'listAgreements'>;
type AgreementWrite = 'inviteMerchant' | 'moveAgreement' | 'resendInvitation';

/** The tab's badge is drawn from Home. Whichever of the two was read last corrects the other. */
function useBadgeInStep(list: Pages<AgreementPage>, listed: AgreementCounts | undefined): void {
  const { queryClient } = useRuntime();
  const onHome = useKnownHome<BusinessRole>()?.agreements;
  const reconcile = useEffectEvent(() => {
    if (shallow(onHome, listed)) return;
    const homeReadAt = queryClient.getQueryState(HOME_KEY)?.dataUpdatedAt ?? 0;
    if (homeReadAt > list.dataUpdatedAt) void list.refetch({ cancelRefetch: false });
    else if (listed) updateHome<BusinessRole>(queryClient, { agreements: listed });
  });
  useEffect(() => reconcile(), [onHome, listed, list.dataUpdatedAt]);
}

export function useAgreements(query: RequestOf<'listAgreements'>['query']): Pages<AgreementPage> {
  const list = usePages('listAgreements', { query });
  const countsAll = !query.q && !list.isPlaceholderData;
  useBadgeInStep(list, countsAll ? list.data?.pages[0]?.counts : undefined);

  const { refetch } = list;
  const sending = itemsOf(list)?.some((agreement) => agreement.emailSending);
  useEffect(() => {
    if (!sending) return undefined;
    const timer = setInterval(() => refetch({ cancelRefetch: false }), SENDING_POLL_MS);
    return () => clearInterval(timer);
  }, [sending, refetch]);
  return list;
}

/** Every invitation that awaits an answer. */
export function usePendingAgreements(enabled = true): UseQueryResult<AgreementPage> {
  const query = { status: 'pending', limit: LIMITS.maxPageSize } as const;
  return useRead('listAgreements', { query }, { enabled, gcTime: 0 });
}

export function useAgreement(id = ''): UseQueryResult<AgreementDetail> {
  return useRead(
    'getAgreement',
    { params: { id } },
    {
      enabled: id !== '',
      refetchInterval: ({ state }) => (state.data?.emailSending ? SENDING_POLL_MS : false),
    },
  );
}

/** Each of these replies with the agreement as it now stands. */
export function agreementWrite<Name extends AgreementWrite>(route: Name): WriteDefinition<Name> {
  const definition = defineWrite<AgreementWrite>({
    route,
    changes: [
      'getAgreement',
      'listAgreements',
      'listInvitableMerchants',
      'getHome',
      'getBusiness',
      'listBusinesses',
    ],
    readResult: (api, id) => api.call('getAgreement', { params: { id } }),
    onSuccess: (agreement, { queryClient }) =>
      queryClient.setQueryData(
        readKey('getAgreement', { params: { id: agreement.id } }),
        agreement,
      ),
  });
  return definition as WriteDefinition<Name>;
}

const moveAgreement = agreementWrite('moveAgreement');

export function useMoveAgreement(
  id: string,
  onDone: OnDone<'moveAgreement'>,
): Write<'moveAgreement'> {
  return useWrite(moveAgreement, { subject: id, onDone });
}

/** By agreement id. */
export function useAgreementMoves(): Writes<'moveAgreement'> {
  return useWrites(moveAgreement);
}
