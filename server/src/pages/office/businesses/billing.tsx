import { displayEmail } from '@ospiva/contract';
import type { ReactElement } from 'react';

import type { BillingRecord } from '../../../features/billing/records';
import type { Debtor } from '../../../features/debtors/records';
import { Card } from '../../parts/card';
import { Facts, Time } from '../parts/facts';
import { Table } from '../parts/table';
import { useOffice } from '../visit';

function postalAddress({ address, postcode, city, country }: BillingRecord): string {
  return `${address}\n${postcode} ${city}, ${country}`;
}

export function Billing({ billing, email, closed }: Debtor): ReactElement {
  const { t } = useOffice();
  return (
    <Card title={t('office.billing.title')}>
      {!billing && (
        <p className="notice warning">
          {t(closed ? 'office.billing.neverGiven' : 'office.billing.missing')}
        </p>
      )}
      <Facts
        facts={[
          [t('office.billing.legalName'), billing?.legalName],
          [t('office.billing.taxNumber'), billing?.taxNumber],
          [t('office.address'), billing && postalAddress(billing)],
          [t('office.billing.email'), displayEmail(billing?.email ?? '')],
          [t('office.billing.eInvoiceAddress'), billing?.eInvoiceAddress],
          [t('office.listing.owner'), displayEmail(email ?? '')],
        ]}
      />
    </Card>
  );
}

export function BillingHistory({ history }: Debtor): ReactElement {
  const { t, format } = useOffice();
  return (
    <Card title={t('office.billing.history')}>
      <Table
        rows={history}
        columns={[
          {
            heading: t('office.roles.merchant'),
            cell: ({ name, address }) => (
              <span className="typed">
                {name}
                <small>{address}</small>
              </span>
            ),
          },
          {
            heading: t('office.billing.title'),
            cell: ({ billing }) =>
              billing ? (
                <span className="typed">
                  {`${billing.legalName}, ${billing.taxNumber}`}
                  <small>{postalAddress(billing)}</small>
                  <small>{billing.eInvoiceAddress}</small>
                </span>
              ) : (
                t('office.billing.notGiven')
              ),
          },
          {
            heading: t('office.billing.until'),
            cell: ({ replacedAt }) => replacedAt && <Time instant={replacedAt} />,
          },
          {
            heading: t('office.measures.voucherCount'),
            kind: 'number',
            cell: ({ voucherCount }) => format.count(voucherCount),
          },
        ]}
      />
    </Card>
  );
}
