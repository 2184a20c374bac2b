import type { ErrorCode } from '@ospiva/contract';

import { MINUTES_PER_DAY, networkOf, type RateLimit, type Usage } from '../../rate-limits';
import { digest } from '../../secrets';

type Period = Pick<RateLimit, 'minutes' | 'code'>;

const quarterHour = (code: ErrorCode): Period => ({ minutes: 15, code });
const day = (code: ErrorCode): Period => ({ minutes: MINUTES_PER_DAY, code });

const CODES = quarterHour('too_many_sign_in_codes');
const CODES_DAILY = day('too_many_sign_in_codes_today');
const TRIES = quarterHour('too_many_wrong_tries');
const TRIES_DAILY = day('too_many_wrong_tries_today');

function keysFor(email: string, ipAddress: string): Record<'address' | 'network' | 'both', string> {
  const network = networkOf(ipAddress);
  return { address: digest(email), network: digest(network), both: digest(`${email} ${network}`) };
}

// In both lists the address's overall limit comes last. Only what a network's own limits let
// through reaches it, so one network can never use it up and lock the address's owner out.

export function codeRequestUsages(email: string, ipAddress: string): Usage[] {
  const { address, network, both } = keysFor(email, ipAddress);
  return [
    [{ name: 'codes', limit: 5, ...CODES }, both],
    [{ name: 'codesDaily', limit: 20, ...CODES_DAILY }, both],
    // High, because a coach party shares one Wi-Fi.
    [{ name: 'codesPerNetwork', limit: 300, ...CODES }, network],
    [{ name: 'codesPerAddressDaily', limit: 100, ...CODES_DAILY }, address],
  ];
}

export function wrongTryUsages(email: string, ipAddress: string): Usage[] {
  const { address, both } = keysFor(email, ipAddress);
  return [
    [{ name: 'wrongTries', limit: 10, ...TRIES }, both],
    [{ name: 'wrongTriesDaily', limit: 25, ...TRIES_DAILY }, both],
    [{ name: 'wrongTriesPerAddressDaily', limit: 100, ...TRIES_DAILY }, address],
  ];
}
