import { z } from 'zod';

import { LIMITS } from '../limits';
import * as field from './fields';

export const invitationForm = z.object({
  merchantId: field.id,
  message: field.paragraph(LIMITS.invitationLength).nullish(),
});
