import type { Page } from '@ospiva/contract';
import { z } from 'zod';

import type { AuditEntry, AuditFilter, NewAuditEntry } from './records';
import type { AdminContext } from '../../context';
import { fetchPage, type Ordering, type PageRequest } from '../../paging';
import type { AdminStores } from '../queries';

const NEWEST_FIRST: Ordering<AuditEntry, number> = { key: z.int(), keyOf: ({ id }) => id };

/** Call it inside the action's transaction, so that the log and the action stand or fall together. */
export function recordAction(
  { audit }: AdminStores,
  { administrator, now }: AdminContext,
  entries: NewAuditEntry | NewAuditEntry[],
): Promise<void> {
  return audit.insert([entries].flat(), administrator, now);
}

export function listActions(
  { db }: AdminContext,
  filter: AuditFilter,
  page: PageRequest,
): Promise<Page<AuditEntry>> {
  return fetchPage(page, NEWEST_FIRST, (slice) => db.audit.list(filter, slice));
}
