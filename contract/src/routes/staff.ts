import { byId, type RouteGroup } from './route';
import { staffForm } from '../inputs/accounts';
import { staffInvitation, staffMember } from '../records/staff';
import { profile } from '../records/user';
import { pageOf } from '../records/values';

export const staffRoutes = {
  listStaff: {
    summary: "The business's staff and unanswered invitations, the newest first",
    method: 'get',
    path: '/staff',
    access: 'manageStaff',
    reply: pageOf(staffMember),
  },
  getStaffMember: {
    summary: 'One member of staff or invitation',
    method: 'get',
    path: '/staff/:id',
    access: 'manageStaff',
    params: byId,
    reply: staffMember,
  },
  inviteStaff: {
    summary: 'Invite an address to join the staff, and email it',
    method: 'post',
    path: '/staff',
    access: 'manageStaff',
    body: staffForm,
    reply: staffMember,
    creates: true,
  },
  resendStaffInvitation: {
    summary: 'Email an invitation again, which starts its seven days afresh',
    method: 'post',
    path: '/staff/:id/resend',
    access: 'manageStaff',
    params: byId,
    reply: staffMember,
  },
  removeStaff: {
    summary: 'Withdraw an invitation, or remove a member of staff and erase their account',
    method: 'delete',
    path: '/staff/:id',
    access: 'manageStaff',
    params: byId,
  },
  listStaffInvitations: {
    summary: "The open invitations to a new user's address",
    method: 'get',
    path: '/me/invitations',
    access: 'joinStaff',
    reply: pageOf(staffInvitation),
  },
  joinStaff: {
    summary: 'Accept an invitation, in place of choosing a role',
    method: 'post',
    path: '/staff/:id/accept',
    // A user with a role is admitted so that a retry can be answered. Anything else is refused.
    access: 'useSession',
    params: byId,
    reply: profile,
  },
} as const satisfies RouteGroup;
