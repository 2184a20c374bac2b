import type { AuditAction, AuditEntry, AuditFilter, NewAuditEntry } from './records';
import { Queries, toInstant } from '../../db/queries';
import type { BusinessLabelRow } from '../../db/tables/businesses';
import type { AuditRow } from '../../db/tables/office';
import type { Slice } from '../../paging';
import { toBusinessLabel } from '../businesses/queries';

interface JoinedAuditRow {
  entry: AuditRow;
  business: BusinessLabelRow | null;
}

function toAuditEntry({ entry, business }: JoinedAuditRow): AuditEntry {
  return {
    id: entry.id,
    createdAt: toInstant(entry.created_at),
    administrator: entry.administrator,
    action: entry.action as AuditAction,
    business: business && toBusinessLabel(business),
    before: entry.old_value,
    after: entry.new_value,
  };
}

export class AuditQueries extends Queries {
  async insert(entries: NewAuditEntry[], administrator: string | null, now: Date): Promise<void> {
    const rows = entries.map((entry) => ({
      created_at: now,
      administrator,
      action: entry.action,
      business_id: entry.businessId,
      user_id: entry.userId,
      subject_id: entry.subjectId,
      old_value: entry.before,
      new_value: entry.after,
    }));
    await this.knex.batchInsert('audit_log', rows);
  }

  /** Newest first. */
  async list(filter: AuditFilter, { after, limit }: Slice<number>): Promise<AuditEntry[]> {
    const query = this.knex('audit_log as entry')
      .leftJoin('business_labels as business', 'business.id', 'entry.business_id')
      .orderBy('entry.id', 'desc')
      .limit(limit);
    if (filter.administrator !== undefined) query.where({ administrator: filter.administrator });
    if (filter.businessId) query.where('entry.business_id', filter.businessId);
    if (after) query.where('entry.id', '<', after);
    const rows = await query.select<JoinedAuditRow[]>(this.nested('entry', 'business'));
    return rows.map(toAuditEntry);
  }
}
