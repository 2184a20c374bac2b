import { dailyInvitationLimit } from '@ospiva/contract';

import { MINUTES_PER_DAY, type RateLimit, type Usage } from '../../rate-limits';
import type { BusinessRecord } from '../businesses/records';

const PER_PAIR: RateLimit = {
  name: 'invitationsPerPair',
  limit: 3,
  minutes: MINUTES_PER_DAY,
  code: 'too_many_invitations_to_merchant',
};

export function pairUsage(host: BusinessRecord, merchantId: string): Usage {
  return [PER_PAIR, `${host.id} ${merchantId}`];
}

export function hostUsage(host: BusinessRecord): Usage {
  const perHost: RateLimit = {
    name: 'invitationsPerHost',
    limit: dailyInvitationLimit(host),
    minutes: MINUTES_PER_DAY,
    code: 'too_many_invitations',
  };
  return [perHost, host.id];
}
