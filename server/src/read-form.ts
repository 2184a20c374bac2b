import { errorFromIssue } from '@ospiva/contract';
import type { z } from 'zod';

import { ApiError } from './errors';

/** Reads what was typed on a page or after the command, or says which fields are wrong. */
export function readForm<Schema extends z.ZodType>(
  schema: Schema,
  typed: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(typed, { reportInput: true });
  if (result.success) return result.data;
  const errors = result.error.issues.map((issue) => ({
    ...errorFromIssue(issue),
    field: String(issue.path[0]),
  }));
  throw new ApiError(errors[0]?.code ?? 'invalid_value', errors[0]?.details, errors);
}
