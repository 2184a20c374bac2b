import { z } from 'zod';

import { business } from './business';
import { day, id, instant } from './values';

/** Someone who works for a business or is invited to, as its owner sees them. */
export const staffMember = z
  .object({
    id,
    name: z.string(),
    email: z.string().describe('As the owner typed it, whatever the account changed it to'),
    status: z.enum(['invited', 'expired', 'joined']),
    emailStatus: z
      .enum(['sending', 'sent', 'failed', 'rejected'])
      .describe('Of the latest invitation. `rejected`: the mail server refused the address.'),
    invitedAt: instant,
    expiresOn: day.nullable().describe('The day on which the invitation ends; null once joined'),
  })
  .meta({ id: 'StaffMember' });
export type StaffMember = z.infer<typeof staffMember>;

/** An open invitation, as the invited person sees it. */
export const staffInvitation = z
  .object({
    id,
    name: z.string().describe('The name that the owner gave them'),
    business,
  })
  .meta({ id: 'StaffInvitation' });
export type StaffInvitation = z.infer<typeof staffInvitation>;
