import type { ReplyOf } from '@ospiva/contract';
import type { UseQueryResult } from '@tanstack/react-query';

import { STORED_OFFLINE } from './offline-cache';
import { useRead } from './reads';

export function useWelcomePage(): UseQueryResult<ReplyOf<'getWelcomePage'>> {
  return useRead('getWelcomePage', {}, STORED_OFFLINE);
}
