import type { ErrorCode, ErrorResponse } from '@ospiva/contract';

/** Why a call did not succeed. */
export class ApiFailure extends Error {
  constructor(
    readonly refusal: ErrorResponse,
    /**
     * `unsent`: it never left the phone. `refused`: the server said no and changed nothing.
     * `unknown`: no usable reply came, so the server may have acted on it.
     */
    readonly fate: 'unsent' | 'refused' | 'unknown',
  ) {
    super(refusal.code);
  }
}

export type FailureCode = ErrorCode | 'offline' | 'timeout';

export function localFailure(code: FailureCode, fate: ApiFailure['fate']): ApiFailure {
  return new ApiFailure({ code, message: code }, fate);
}

export function failedWith(error: unknown, code: FailureCode): error is ApiFailure {
  return error instanceof ApiFailure && error.refusal.code === code;
}

/** Whether the server itself said no, so that sending the same again is of no use. */
export function wasRefused(error: unknown): boolean {
  return error instanceof ApiFailure && error.fate === 'refused';
}
