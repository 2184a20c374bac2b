import type { NewStaffInvitation, StaffInvitationRecord, StaffMemberRecord } from './records';
import { Queries, toInstant } from '../../db/queries';
import type { StaffMemberRow } from '../../db/tables/accounts';
import type { BusinessRow } from '../../db/tables/businesses';
import type { MailOutcome } from '../../mail/mailer';
import { toBusiness } from '../businesses/queries';

function toStaffMember(row: StaffMemberRow): StaffMemberRecord {
  return {
    id: row.id,
    businessId: row.business_id,
    userId: row.user_id,
    email: row.email,
    name: row.name,
    emailStatus: row.email_status,
    invitedAt: toInstant(row.invited_at),
  };
}

/** Whoever changes a business's staff holds its owner's lock, but for a member who is leaving. */
export class StaffQueries extends Queries {
  /** Members and invitations, the newest first. */
  async list(businessId: string): Promise<StaffMemberRecord[]> {
    const rows = await this.knex('staff_members')
      .where({ business_id: businessId })
      .orderBy('id', 'desc');
    return rows.map(toStaffMember);
  }

  async find(id: string, businessId: string): Promise<StaffMemberRecord | undefined> {
    const row = await this.knex('staff_members').where({ id, business_id: businessId }).first();
    return row && toStaffMember(row);
  }

  /** The unanswered invitations to an address, the newest first. */
  async listInvitationsTo(email: string): Promise<StaffInvitationRecord[]> {
    const rows = await this.knex('staff_members as member')
      .join('businesses as business', 'business.id', 'member.business_id')
      .where({ 'member.email': email, 'member.user_id': null })
      .orderBy('member.id', 'desc')
      .select<{ member: StaffMemberRow; business: BusinessRow }[]>(
        this.nested('member', 'business'),
      );
    return rows.map((row) => ({
      business: toBusiness(row.business),
      ...toStaffMember(row.member),
    }));
  }

  /** Stores a new invitation, or starts an earlier one's time again. */
  async saveInvitation(invitation: NewStaffInvitation): Promise<void> {
    await this.knex('staff_members')
      .insert({
        id: invitation.id,
        business_id: invitation.businessId,
        email: invitation.email,
        name: invitation.name,
        invited_at: invitation.invitedAt,
        expires_at: invitation.keptUntil,
        email_status: 'sending',
      })
      .onConflict('id')
      .merge();
  }

  async setEmailStatus(id: string, outcome: MailOutcome): Promise<void> {
    await this.knex('staff_members').where({ id }).update({ email_status: outcome });
  }

  async markJoined(id: string, userId: string): Promise<void> {
    await this.knex('staff_members').where({ id }).update({ user_id: userId, expires_at: null });
  }

  async delete(id: string): Promise<void> {
    await this.knex('staff_members').where({ id }).delete();
  }

  async deleteOfUser(userId: string): Promise<void> {
    await this.knex('staff_members').where({ user_id: userId }).delete();
  }

  async deleteOfBusiness(businessId: string): Promise<void> {
    await this.knex('staff_members').where({ business_id: businessId }).delete();
  }
}
