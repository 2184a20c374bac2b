import type { MonthStatus } from '@ospiva/contract';
import type { ReactElement } from 'react';

import { Billing, BillingHistory } from './billing';
import { BusinessFrame, findSubject } from './frame';
import { Entries, PaymentCard } from './ledger';
import { orNotFound } from '../../../errors';
import type { MerchantAccount } from '../../../features/balances/records';
import { recordPayment, reverseEntry } from '../../../features/ledger/service';
import { Card } from '../../parts/card';
import { balanceText } from '../balances/balance-table';
import { RequestStatus } from '../balances/recipients';
import { Badge, Figures, type Tone } from '../parts/facts';
import { Link } from '../parts/navigation';
import { Table } from '../parts/table';
import { confirm, idInPath, useOffice, type OfficePage } from '../visit';

const TONES: Record<MonthStatus, Tone> = { open: 'info', partPaid: 'warning', paid: 'success' };

function Months({ merchantId, months }: MerchantAccount): ReactElement {
  const { t, format } = useOffice();
  return (
    <Card title={t('office.year.table')}>
      <Table
        rows={months}
        empty={t('office.vouchers.empty')}
        columns={[
          {
            heading: t('office.month'),
            cell: ({ month }) => (
              <Link to={`/office/businesses/${merchantId}/vouchers`} query={{ month }}>
                {format.monthTitle(month)}
              </Link>
            ),
          },
          {
            heading: t('office.state'),
            cell: ({ status }) => (
              <Badge tone={TONES[status]}>{t(`office.account.status.${status}`)}</Badge>
            ),
          },
          {
            heading: t('office.measures.salesCents'),
            kind: 'number',
            cell: ({ salesCents }) => format.money(salesCents),
          },
          {
            heading: t('office.measures.voucherCount'),
            kind: 'number',
            cell: ({ lines }) =>
              lines.map(({ voucherCount, rateCents }) => (
                <p
                  key={rateCents}
                >{`${format.count(voucherCount)} × ${format.money(rateCents)}`}</p>
              )),
          },
          {
            heading: t('office.measures.commissionCents'),
            kind: 'number',
            cell: ({ totalCents }) => format.money(totalCents),
          },
          {
            heading: t('office.account.leftToPay'),
            kind: 'number',
            cell: ({ openCents }) => <strong>{format.money(openCents)}</strong>,
          },
        ]}
      />
    </Card>
  );
}

function Requests({ requests }: MerchantAccount): ReactElement {
  const { t, format } = useOffice();
  return (
    <Card title={t('office.request.list')}>
      <Table
        rows={requests}
        empty={t('office.account.neverAsked')}
        columns={[
          { heading: t('office.state'), cell: (request) => <RequestStatus request={request} /> },
          {
            heading: t('office.amount'),
            kind: 'number',
            cell: ({ batchId, amountCents }) => (
              <Link to={`/office/requests/${batchId}`}>{format.money(amountCents)}</Link>
            ),
          },
        ]}
      />
    </Card>
  );
}

export const accountPage: OfficePage = {
  path: '/office/businesses/:id/account',
  async view(visit) {
    const { t, format } = visit;
    const subject = await findSubject(visit);
    const account = orNotFound(subject.account);
    const query = { merchant: account.merchantId };
    return (
      <BusinessFrame {...subject}>
        <Figures
          figures={[
            [t('office.balances.balance'), balanceText(visit, account.balanceCents)],
            [t('office.balances.due'), format.money(account.dueCents)],
          ]}
        />
        <div className="row">
          {account.canBeAsked && (
            <Link to="/office/requests/new" query={query} className="button">
              {t('office.request.title')}
            </Link>
          )}
          <Link to="/office/statements" query={query} className="button">
            {t('office.account.statement')}
          </Link>
        </div>
        <div className="columns">
          <PaymentCard {...account} />
          <Billing {...account} />
        </div>
        <Months {...account} />
        <Entries {...account} />
        <Requests {...account} />
        {account.history.length > 0 && <BillingHistory {...account} />}
      </BusinessFrame>
    );
  },
  forms: {
    async recordPayment(visit) {
      const typed = { ...visit.request.body, merchantId: idInPath(visit) };
      const { amountCents } = await recordPayment(visit, typed);
      confirm(visit, visit.t('office.payment.done', { amount: visit.format.money(amountCents) }));
    },
    async reverse(visit) {
      const { id, subject: entryId, note } = visit.request.body;
      const { amountCents } = await reverseEntry(visit, { id, entryId, note });
      confirm(visit, visit.t('office.reverse.done', { amount: visit.format.money(-amountCents) }));
    },
  },
};
