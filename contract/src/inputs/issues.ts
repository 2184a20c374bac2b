import { z } from 'zod';

import type { Result, ErrorInfo } from '../errors';

/** Turns a rule into a zod transform whose issue carries the rule's error. */
export function byRule<In, Out>(
  rule: (input: In) => Result<Out>,
): (input: In, context: z.RefinementCtx) => Out {
  return (input, context) => {
    const result = rule(input);
    if (!result.error) return result.value;
    context.addIssue({ code: 'custom', params: result.error });
    return z.NEVER;
  };
}

/** The error behind a zod issue, so that forms and the server word it alike. */
export function errorFromIssue(issue: z.core.$ZodRawIssue | z.core.$ZodIssue): ErrorInfo {
  if (issue.code === 'custom') return issue.params as ErrorInfo;
  if (issue.input === undefined || issue.input === null) return { code: 'required' };
  switch (issue.code) {
    case 'invalid_type':
      return { code: 'wrong_type', details: { expected: issue.expected } };
    case 'invalid_value':
      return { code: 'invalid_choice' };
    case 'invalid_union':
      return issue.discriminator
        ? { code: 'invalid_choice' }
        : { code: 'wrong_type', details: { expected: 'string or number' } };
    default:
      return { code: 'invalid_value' };
  }
}
