import { z } from 'zod';

import * as field from './fields';
import { failure } from '../errors';

const REPORT_LENGTH = 500;

export const reportForm = z.object({
  reason: field.paragraph(REPORT_LENGTH).refine(Boolean, { params: failure('required').error }),
});
