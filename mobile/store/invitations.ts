import {
  LIMITS,
  type BusinessSummary,
  type Page,
  type ReplyOf,
  type RequestOf,
} from '@ospiva/contract';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { agreementWrite } from './agreements';
import { usePages, useRead, type Pages } from './reads';
import { useRuntime } from './runtime';
import { useWrite, useWrites, type OnDone, type Write, type Writes } from './use-write';

export type InvitableFilter = Pick<
  RequestOf<'listInvitableMerchants'>['query'],
  'q' | 'town' | 'category'
>;

export function useInvitableMerchants(query: InvitableFilter): Pages<Page<BusinessSummary>> {
  // Not kept, so that those just invited do not show for a moment at the next visit.
  return usePages('listInvitableMerchants', { query }, { gcTime: 0 });
}

/** Reads, at a tap, all that a filter matches, of which the list may hold only the first page. */
export function useAllInvitable(): UseMutationResult<
  Page<BusinessSummary>,
  Error,
  InvitableFilter
> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: (filter) =>
      api.call('listInvitableMerchants', { query: { ...filter, limit: LIMITS.maxPageSize } }),
  });
}

export function useMerchantTowns(): UseQueryResult<ReplyOf<'listMerchantTowns'>> {
  return useRead('listMerchantTowns', {});
}

const inviteMerchant = agreementWrite('inviteMerchant');
const resendInvitation = agreementWrite('resendInvitation');

export function useInviteMerchant(
  merchantId: string,
  onDone: OnDone<'inviteMerchant'>,
): Write<'inviteMerchant'> {
  return useWrite(inviteMerchant, { subject: merchantId, onDone });
}

/** By merchant id. */
export function useInvitations(): Writes<'inviteMerchant'> {
  return useWrites(inviteMerchant);
}

export function useResendInvitation(
  id: string,
  onDone: OnDone<'resendInvitation'>,
): Write<'resendInvitation'> {
  return useWrite(resendInvitation, { subject: id, onDone });
}

/** By agreement id. */
export function useResends(): Writes<'resendInvitation'> {
  return useWrites(resendInvitation);
}
