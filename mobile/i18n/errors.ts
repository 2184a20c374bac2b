import type { AgreementStatus, Language, ErrorDetails } from '@ospiva/contract';

import { ApiFailure } from '@/services/api/failure';

import { i18n } from '.';
import { FORMATS } from './format';

// The formats that the contract's sentences name.
i18n.services.formatter?.add('day', (day: string, language) =>
  FORMATS[language as Language].day(day),
);
i18n.services.formatter?.add('agreementStatus', (status: AgreementStatus) =>
  i18n.t(`agreements.status.${status}`).toLowerCase(),
);

/** A problem in the user's language. One from a newer server keeps that server's own words. */
export function errorText(problem: {
  code: string;
  details?: ErrorDetails;
  message?: string;
}): string {
  if (problem.code === 'offline' || problem.code === 'timeout') {
    return i18n.t(`failure.${problem.code}`);
  }
  const { code, details = {}, message = code } = problem;
  return i18n.t(code, { ns: 'errors', replace: details, defaultValue: message });
}

export function failureText(error: Error): string {
  if (!(error instanceof ApiFailure)) return i18n.t('failure.unexpected');
  const [atField] = Object.values(error.refusal.fieldProblems ?? {});
  return errorText(atField ?? error.refusal);
}
