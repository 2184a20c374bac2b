import type { Role } from '@ospiva/contract';

import type { NewReport, ReportFilter, ReportRecord } from './records';
import { Queries, toInstant } from '../../db/queries';
import type { AgreementRow } from '../../db/tables/agreements';
import type { BusinessLabelRow } from '../../db/tables/businesses';
import type { ReportRow } from '../../db/tables/office';
import type { Slice } from '../../paging';
import { toBusinessLabel } from '../businesses/queries';

interface JoinedReportRow {
  report: ReportRow;
  business: BusinessLabelRow;
  agreement: AgreementRow | null;
  role: Role;
}

function toReport({ report, business, agreement, role }: JoinedReportRow): ReportRecord {
  return {
    id: report.id,
    reason: report.reason,
    createdAt: toInstant(report.created_at),
    closed: report.closed_at !== null,
    reporterRole: role,
    business: toBusinessLabel(business),
    invitation: agreement && { id: agreement.id, message: agreement.message },
  };
}

export class ReportQueries extends Queries {
  async insert(report: NewReport): Promise<void> {
    await this.knex('reports').insert({
      id: report.id,
      reporter_id: report.reporterId,
      business_id: report.businessId,
      agreement_id: report.agreementId,
      reason: report.reason,
      created_at: report.createdAt,
    });
  }

  /** Deletes the reports by a user and about their business, whose free text may name them. */
  async deleteOfUser(userId: string): Promise<void> {
    const ownBusiness = this.knex('businesses').select('id').where({ owner_id: userId });
    await this.knex('reports')
      .where({ reporter_id: userId })
      .orWhere('business_id', ownBusiness)
      .delete();
  }

  async isInvitation(id: string, accommodationId: string, merchantId: string): Promise<boolean> {
    const agreement = await this.knex('agreements')
      .where({ id, accommodation_id: accommodationId, merchant_id: merchantId })
      .first('id');
    return agreement !== undefined;
  }
}

export class ReportAdminQueries extends Queries {
  /** Newest first. */
  async list(filter: ReportFilter, { after, limit }: Slice<string>): Promise<ReportRecord[]> {
    const query = this.knex('reports as report')
      .join('business_labels as business', 'business.id', 'report.business_id')
      .join('users as reporter', 'reporter.id', 'report.reporter_id')
      .leftJoin('agreements as agreement', 'agreement.id', 'report.agreement_id')
      .where('report.closed_at', filter.closed ? 'is not' : 'is', null)
      .orderBy('report.id', 'desc')
      .limit(limit)
      .select('reporter.role');
    if (filter.businessId) query.where('report.business_id', filter.businessId);
    if (after) query.where('report.id', '<', after);
    const rows = await query.select<JoinedReportRow[]>(
      this.nested('report', 'business', 'agreement'),
    );
    return rows.map(toReport);
  }

  async countOpen(): Promise<number> {
    const [row] = await this.knex('reports').whereNull('closed_at').count({ count: '*' });
    return Number(row?.count);
  }

  /** Gives the id of the business reported, unless the report was closed already or has gone. */
  async close(id: string, now: Date): Promise<string | undefined> {
    const [row] = await this.knex('reports')
      .where({ id, closed_at: null })
      .update({ closed_at: now })
      .returning('business_id');
    return row?.business_id;
  }
}
