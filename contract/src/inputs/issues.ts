import { z } from 'zod';

import type { Outcome, Problem } from '../problems';

/** Turns a rule into a zod transform whose issue carries the rule's problem. */
export function byRule<In, Out>(
  rule: (input: In) => Outcome<Out>,
): (input: In, context: z.RefinementCtx) => Out {
  return (input, context) => {
    const outcome = rule(input);
    if (!outcome.problem) return outcome.value;
    context.addIssue({ code: 'custom', params: outcome.problem });
    return z.NEVER;
  };
}

/** The problem behind a zod issue, so that forms and the server word it alike. */
export function problemOfIssue(issue: z.core.$ZodRawIssue | z.core.$ZodIssue): Problem {
  if (issue.code === 'custom') return issue.params as Problem;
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
