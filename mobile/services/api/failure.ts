import type { ErrorCode, ErrorResponse } from '@ospiva/contract';

/** Why a call did not succeed. */
export class ApiError extends Error {
  constructor(
    readonly info: ErrorResponse,
    /**
     * `refused`: the server said no and changed nothing. `unsent`: it never reached the server.
     * `unconfirmed`: no usable reply came, so the server may have acted on it.
     */
    readonly outcome: 'refused' | 'unsent' | 'unconfirmed',
  ) {
    super(info.code);
  }
}

/** The failures that the phone finds for itself. */
export const CONNECTION_CODES = ['offline', 'timeout', 'notReceived'] as const;

type FailureCode = ErrorCode | (typeof CONNECTION_CODES)[number];

export function localFailure(code: FailureCode, outcome: ApiError['outcome']): ApiError {
  return new ApiError({ code, message: code }, outcome);
}

export function failedWith(error: unknown, code: FailureCode): error is ApiError {
  return error instanceof ApiError && error.info.code === code;
}

/** Whether the server itself said no, so that sending the same again is of no use. */
export function wasRefused(error: unknown): boolean {
  return error instanceof ApiError && error.outcome === 'refused';
}
