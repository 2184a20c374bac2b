import { z } from 'zod';

import { LANGUAGES, ROLES } from '../vocabulary';
import { business } from './business';
import { id, instant } from './values';

/** Sent only to the user it describes. */
export const user = z
  .object({
    id,
    authProviderId: z.string().describe('Ospiva is its own sign-in service, so this equals `id`'),
    role: z.enum(ROLES),
    isStaff: z.boolean().describe('Works for a business that someone else owns'),
    email: z.string(),
    name: z.string(),
    phone: z.string().nullable(),
    customerCode: z.string().nullable(),
    language: z.enum(LANGUAGES).describe('The language of the emails they get'),
    createdAt: instant,
    deleted: z.boolean(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof user>;

export const profile = z.object({ user, business: business.nullable() }).meta({ id: 'Profile' });
export type Profile = z.infer<typeof profile>;

export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

/** One signed-in phone. */
export const session = z
  .object({
    id,
    deviceModel: z.string().nullable(),
    lastUsedAt: instant.describe('To within the 15 minutes that an access token lasts'),
    current: z.boolean().describe('The phone that is asking'),
  })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof session>;

/** Why a phone was signed out from elsewhere: `details.reason` of a refused refresh. */
export type SignOutReason =
  | 'signed_out_elsewhere'
  | 'token_replayed'
  | 'email_changed'
  | 'removed_from_staff'
  | 'business_closed'
  | 'account_deleted';

/** A customer as another record names them. */
export const customerLabel = z
  .object({ id, name: z.string(), deleted: z.boolean().describe('Named "Deleted user" if so') })
  .meta({ id: 'CustomerLabel' });
export type CustomerLabel = z.infer<typeof customerLabel>;

/** The owner or member of staff who recorded a stay or a sale. */
export const memberLabel = z
  .object({ name: z.string(), position: z.enum(['owner', 'staff', 'formerStaff']) })
  .meta({ id: 'MemberLabel' });
export type MemberLabel = z.infer<typeof memberLabel>;
