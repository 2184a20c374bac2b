import type { ReactElement } from 'react';

import { Recipients } from './recipients';
import { orNotFound } from '../../../errors';
import type { RequestBatch } from '../../../features/payment-requests/records';
import { getRequestBatch, retryFailedRequests } from '../../../features/payment-requests/service';
import { Card } from '../../parts/card';
import { Form } from '../../parts/form';
import { OfficeLayout } from '../layout';
import { Badge, Time } from '../parts/facts';
import { Link } from '../parts/navigation';
import { Table } from '../parts/table';
import { confirm, idInPath, useOffice, type OfficePage } from '../visit';

const RELOAD_SECONDS = 3;

function Progress({ batch }: { batch: RequestBatch }): ReactElement {
  const { t } = useOffice();
  const { sent, total, waiting, failed, skipped } = batch;
  return (
    <span className="row">
      <strong>{t('office.request.progress', { sent, total })}</strong>
      {waiting > 0 && <Badge tone="info">{t('office.request.waiting', { waiting })}</Badge>}
      {failed > 0 && <Badge tone="danger">{t('office.request.failed', { failed })}</Badge>}
      {skipped > 0 && <Badge tone="neutral">{t('office.request.skipped', { skipped })}</Badge>}
    </span>
  );
}

export function LatestRequests({ batches }: { batches: RequestBatch[] }): ReactElement {
  const { t } = useOffice();
  return (
    <Card title={t('office.request.list')}>
      <Table
        rows={batches}
        columns={[
          {
            heading: t('office.when'),
            cell: ({ id, requestedAt }) => (
              <Link to={`/office/requests/${id}`}>
                <Time instant={requestedAt} />
              </Link>
            ),
          },
          { heading: t('office.state'), cell: (batch) => <Progress batch={batch} /> },
        ]}
      />
    </Card>
  );
}

export const requestPage: OfficePage = {
  path: '/office/requests/:id',
  async view(visit) {
    const { t } = visit;
    const batch = orNotFound(await getRequestBatch(visit, idInPath(visit)));
    const { total, waiting, failed } = batch;
    const failedFirst = batch.requests.toSorted(
      (a, b) => Number(b.status === 'failed') - Number(a.status === 'failed'),
    );
    if (waiting > 0) visit.response.set('Refresh', String(RELOAD_SECONDS));

    return (
      <OfficeLayout section="balances" title={t('office.request.list')}>
        <Card>
          <Progress batch={batch} />
          {waiting > 0 && (
            <>
              <progress aria-label={t('office.request.list')} value={total - waiting} max={total} />
              <p className="soft">{t('office.request.underWay')}</p>
            </>
          )}
          {failed > 0 && (
            <Form name="retry" submit={t('office.request.retry', { count: failed })}>
              <p>{t('office.request.retryConsequence')}</p>
            </Form>
          )}
        </Card>
        <Recipients
          requestHeading={t('office.state')}
          recipients={failedFirst.map((request) => ({ request, ...request }))}
        />
      </OfficeLayout>
    );
  },
  forms: {
    async retry(visit) {
      await retryFailedRequests(visit, idInPath(visit));
      confirm(visit, visit.t('office.request.retried'));
    },
  },
};
