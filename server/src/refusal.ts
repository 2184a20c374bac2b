import {
  sentenceOf,
  type Outcome,
  type Problem,
  type ProblemCode,
  type ProblemDetails,
  type Refusal,
} from '@ospiva/contract';

/** Thrown to answer a request with a problem. Inside a transaction it also undoes the work. */
export class Refused extends Error {
  constructor(
    readonly problem: Problem,
    readonly fieldProblems: Problem[] = problem.field ? [problem] : [],
  ) {
    super(sentenceOf(problem));
  }
}

export function refused(code: ProblemCode, details?: ProblemDetails): Refused {
  return new Refused({ code, details });
}

export function refuseIf(problem: Problem | null): void {
  if (problem) throw new Refused(problem);
}

export function accepted<T>(outcome: Outcome<T>): T {
  if (outcome.problem) throw new Refused(outcome.problem);
  return outcome.value;
}

export function found<T>(record: T | undefined): T {
  if (record === undefined) throw refused('not_found');
  return record;
}

export function presentRefusal(problem: Problem, fieldProblems: Problem[] = []): Refusal {
  const refusal = { code: problem.code, message: sentenceOf(problem), details: problem.details };
  if (fieldProblems.length === 0) return refusal;

  const byField = <T>(present: (problem: Problem) => T): Record<string, T> =>
    Object.fromEntries(fieldProblems.map((each) => [each.field, present(each)]));
  return {
    ...refusal,
    fields: byField(sentenceOf),
    fieldProblems: byField(({ code, details }) => ({ code, details })),
  };
}
