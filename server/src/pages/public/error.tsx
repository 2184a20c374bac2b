import type { ErrorInfo } from '@ospiva/contract';
import type { ReactElement } from 'react';

import { errorText } from '../error-text';
import { useVisit } from '../page';
import { PublicLayout } from './layout';

export function ErrorPage({ error }: { error: ErrorInfo }): ReactElement {
  const { t } = useVisit();
  return error.code === 'not_found' ? (
    <PublicLayout title={t('site.notFound')} lead={t('site.notFoundAdvice')} />
  ) : (
    <PublicLayout title={t('site.failed')} lead={errorText(t, error)} />
  );
}
