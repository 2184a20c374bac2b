import { can, type InputOf, type Page } from '@ospiva/contract';
import { v7 as newId } from 'uuid';

import type { NewReport, ReportFilter, ReportRecord } from './records';
import type { AdminContext, UserContext } from '../../context';
import { ApiError, orNotFound, throwIfError } from '../../errors';
import { fetchPage, keyPart, type Ordering, type PageRequest } from '../../paging';
import { MINUTES_PER_DAY, type RateLimit, type Usage } from '../../rate-limits';
import { recordAction } from '../audit/service';
import { findEarlierWrite, writeOnce } from '../idempotency/service';
import type { Stores } from '../queries';

const REPORTS_PER_USER: RateLimit = {
  name: 'reportsPerUser',
  limit: 20,
  minutes: MINUTES_PER_DAY,
  code: 'too_many_reports',
};

const NEWEST_FIRST: Ordering<ReportRecord, string> = { key: keyPart.id, keyOf: ({ id }) => id };

async function saveReport(stores: Stores, context: UserContext, report: NewReport): Promise<void> {
  const { user, business: own } = context;
  if (!(await stores.users.lockForUpdate(user.id))) throw new ApiError('not_signed_in');
  orNotFound(await stores.businesses.lockForShare(report.businessId));
  if (report.agreementId) {
    const wasInvited =
      own &&
      can(user, 'manageAgreements') &&
      (await stores.reports.isInvitation(report.agreementId, report.businessId, own.id));
    if (!wasInvited) throw new ApiError('not_found');
  }
  await stores.reports.insert(report);
}

export async function reportBusiness(
  context: UserContext,
  businessId: string,
  form: InputOf<'reportBusiness'>['body'],
): Promise<{ id: string }> {
  const { db, idempotencyKey, rateLimiter, user, now } = context;
  // A retry of the day's last report must not meet the limit.
  const earlierId = idempotencyKey && (await findEarlierWrite(db, idempotencyKey));
  if (earlierId) return { id: earlierId };

  const usages: Usage[] = [[REPORTS_PER_USER, user.id]];
  throwIfError(await rateLimiter.consume(usages));
  const report = { ...form, id: newId(), reporterId: user.id, businessId, createdAt: now };
  try {
    return await writeOnce(context, {
      recordId: report.id,
      write: (stores) => saveReport(stores, context, report),
      read: async (_stores, id) => ({ id }),
    });
  } catch (error) {
    await rateLimiter.refund(usages);
    throw error;
  }
}

export function listReports(
  { db }: AdminContext,
  filter: ReportFilter,
  page: PageRequest,
): Promise<Page<ReportRecord>> {
  return fetchPage(page, NEWEST_FIRST, (slice) => db.reportsAdmin.list(filter, slice));
}

export function closeReport(context: AdminContext, id: string): Promise<void> {
  return context.db.transaction(async (stores) => {
    const businessId = await stores.reportsAdmin.close(id, context.now);
    if (!businessId) return;
    await recordAction(stores, context, { action: 'report_closed', businessId, subjectId: id });
  });
}
