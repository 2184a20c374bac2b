import type { ErrorInfo } from '@ospiva/contract';
import type { ReactElement } from 'react';

import { errorText } from '../error-text';
import { hrefTo } from '../links';
import { useVisit } from '../page';
import { PublicLayout } from './layout';

export function ErrorPage({ error }: { error: ErrorInfo }): ReactElement {
  const visit = useVisit();
  const { t, request } = visit;
  const [title, lead] =
    error.code === 'not_found'
      ? [t('site.notFound'), t('site.notFoundAdvice')]
      : [t('site.failed'), errorText(t, error)];
  return (
    <PublicLayout title={title} lead={lead}>
      {request.path.startsWith('/office') && (
        <a className="button" href={hrefTo(visit, '/office')}>
          {t('office.name')}
        </a>
      )}
    </PublicLayout>
  );
}
