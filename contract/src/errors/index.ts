import { accountErrors } from './accounts';
import { agreementErrors } from './agreements';
import { businessErrors } from './businesses';
import { commissionErrors } from './commission';
import { inputErrors } from './inputs';
import { officeErrors } from './office';
import { voucherErrors } from './vouchers';

/** Every error that the server can answer with. */
export const ERRORS = {
  ...inputErrors,
  ...accountErrors,
  ...businessErrors,
  ...voucherErrors,
  ...agreementErrors,
  ...commissionErrors,
  ...officeErrors,
} as const;

export type ErrorCode = keyof typeof ERRORS;
export type ErrorDetails = Record<string, string | number>;

/** Why something cannot be done. `field` is set when one input is to blame. */
export interface ErrorInfo {
  code: ErrorCode;
  details?: ErrorDetails;
  field?: string;
}

/** What a rule returns when it either produces a value or fails. */
export type Result<T> = { value: T; error?: undefined } | { value?: undefined; error: ErrorInfo };

export function failure(code: ErrorCode, details?: ErrorDetails): { error: ErrorInfo } {
  return { error: { code, details } };
}

export function errorStatus(code: ErrorCode): number {
  return ERRORS[code][0];
}

/** The error's English message, with its details filled in. */
export function errorMessage({ code, details = {} }: ErrorInfo): string {
  return ERRORS[code][1].replace(/{{(\w+)[^}]*}}/g, (_placeholder, name: string) =>
    (details[name] ?? '').toLocaleString('en'),
  );
}
