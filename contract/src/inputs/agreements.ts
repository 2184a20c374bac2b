import { z } from 'zod';

import { LIMITS } from '../limits';
import * as field from './fields';

export const invitationMessage = z.object({
  message: field.paragraph(LIMITS.invitationLength).nullish(),
});
export type InvitationMessage = z.infer<typeof invitationMessage>;

export const invitationForm = z.object({ merchantId: field.id, ...invitationMessage.shape });
