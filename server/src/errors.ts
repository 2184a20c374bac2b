import {
  errorMessage,
  type ErrorCode,
  type ErrorDetails,
  type ErrorInfo,
  type ErrorResponse,
  type Result,
} from '@ospiva/contract';

/** An error that the caller is told about. Thrown inside a transaction, it also undoes the work. */
export class ApiError extends Error implements ErrorInfo {
  constructor(
    readonly code: ErrorCode,
    readonly details?: ErrorDetails,
    readonly fieldErrors: ErrorInfo[] = [],
  ) {
    super(errorMessage({ code, details }));
  }

  static from(error: ErrorInfo): ApiError {
    return new ApiError(error.code, error.details, error.field ? [error] : []);
  }
}

export function throwIfError(error: ErrorInfo | null): void {
  if (error) throw ApiError.from(error);
}

export function unwrap<T>(result: Result<T>): T {
  if (result.error) throw ApiError.from(result.error);
  return result.value;
}

export function orNotFound<T>(record: T | undefined): T {
  if (record === undefined) throw new ApiError('not_found');
  return record;
}

export function toErrorResponse(error: ErrorInfo, fieldErrors: ErrorInfo[] = []): ErrorResponse {
  const response = { code: error.code, message: errorMessage(error), details: error.details };
  if (fieldErrors.length === 0) return response;

  const byField = <T>(present: (fieldError: ErrorInfo) => T): Record<string, T> =>
    Object.fromEntries(fieldErrors.map((each) => [each.field, present(each)]));
  return {
    ...response,
    fields: byField(errorMessage),
    fieldProblems: byField(({ code, details }) => ({ code, details })),
  };
}
