import type { ReactElement } from 'react';

import type { PaymentRequestRecord } from '../../../features/payment-requests/records';
import { Card } from '../../parts/card';
import { Badge, Time, type Tone } from '../parts/facts';
import { Link, Pager, readListQuery, slicePage } from '../parts/navigation';
import { Table } from '../parts/table';
import { useOffice } from '../visit';

const TONES: Record<PaymentRequestRecord['status'], Tone> = {
  queued: 'info',
  sending: 'info',
  sent: 'success',
  failed: 'danger',
  skipped: 'neutral',
};

export function RequestStatus({ request }: { request: PaymentRequestRecord }): ReactElement {
  const { t } = useOffice();
  return (
    <>
      <Badge tone={TONES[request.status]}>{t(`office.request.status.${request.status}`)}</Badge>
      <small>
        <Time instant={request.sentAt ?? request.requestedAt} />
      </small>
    </>
  );
}

interface Recipient {
  merchantId: string;
  name: string;
  email?: string;
  amountCents: number;
  request: PaymentRequestRecord | null;
}

interface Props {
  recipients: Recipient[];
  requestHeading: string;
}

export function Recipients({ recipients, requestHeading }: Props): ReactElement {
  const visit = useOffice();
  const { t, format } = visit;
  const page = slicePage(recipients, readListQuery(visit));
  return (
    <Card title={t('office.request.recipients')}>
      <Table
        rows={page.items}
        columns={[
          {
            heading: t('office.roles.merchant'),
            cell: ({ merchantId, name, email }) => (
              <>
                <Link to={`/office/businesses/${merchantId}/account`}>{name}</Link>
                <small>{email}</small>
              </>
            ),
          },
          {
            heading: requestHeading,
            cell: ({ request }) => request && <RequestStatus request={request} />,
          },
          {
            heading: t('office.amount'),
            kind: 'number',
            cell: ({ amountCents }) => format.money(amountCents),
          },
        ]}
      />
      <Pager nextCursor={page.nextCursor} />
    </Card>
  );
}
