import type { AgreementStatus, Language, ErrorDetails } from '@ospiva/contract';

import { ApiError, CONNECTION_CODES } from '@/services/api/failure';

import { i18n } from '.';
import { FORMATS } from './format';

// The formats that the contract's sentences name.
i18n.services.formatter?.add('day', (day: string, language) =>
  FORMATS[language as Language].day(day),
);
i18n.services.formatter?.add('agreementStatus', (status: AgreementStatus) =>
  i18n.t(`agreements.status.${status}`).toLowerCase(),
);

/** An error in the user's language. One from a newer server keeps that server's own words. */
export function errorText(info: {
  code: string;
  details?: ErrorDetails;
  message?: string;
}): string {
  const { code, details = {}, message = code } = info;
  const ofConnection = CONNECTION_CODES.find((each) => each === code);
  if (ofConnection) return i18n.t(`failure.${ofConnection}`);
  return i18n.t(code, { ns: 'errors', replace: details, defaultValue: message });
}

export function failureText(error: Error): string {
  if (!(error instanceof ApiError)) return i18n.t('failure.unexpected');
  const [atField] = Object.values(error.info.fieldProblems ?? {});
  return errorText(atField ?? error.info);
}
