import { inviteStaff, resendStaffInvitation } from './invitations';
import { presentStaffInvitation, presentStaffMember } from './present';
import { joinStaff, listOpenInvitations, removeStaff } from './service';
import { orNotFound } from '../../errors';
import type { Handlers } from '../../http/handler';
import { presentProfile } from '../profile/present';

export const staffHandlers = {
  async listStaff(context) {
    const staff = await context.db.staff.list(context.business.id);
    return { items: staff.map((member) => presentStaffMember(context, member)), nextCursor: null };
  },

  async getStaffMember(context, { params }) {
    const member = await context.db.staff.find(params.id, context.business.id);
    return presentStaffMember(context, orNotFound(member));
  },

  inviteStaff: async (context, { body }) =>
    presentStaffMember(context, await inviteStaff(context, body)),

  resendStaffInvitation: async (context, { params }) =>
    presentStaffMember(context, await resendStaffInvitation(context, params.id)),

  removeStaff: (context, { params }) => removeStaff(context, params.id),

  async listStaffInvitations(context) {
    const open = await listOpenInvitations(context);
    return { items: open.map((each) => presentStaffInvitation(context, each)), nextCursor: null };
  },

  joinStaff: async (context, { params }) =>
    presentProfile(context, await joinStaff(context, params.id)),
} satisfies Partial<Handlers>;
