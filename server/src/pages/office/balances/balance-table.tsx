import type { ReactElement } from 'react';

import { RequestStatus } from './recipients';
import type { MerchantBalance } from '../../../features/balances/records';
import { hrefTo } from '../../links';
import { Standing } from '../businesses/frame';
import { Badge } from '../parts/facts';
import { Link } from '../parts/navigation';
import { Table } from '../parts/table';
import { useOffice, type OfficeVisit } from '../visit';

export function balanceText({ t, format }: OfficeVisit, cents: number): string {
  const amount = format.money(Math.abs(cents));
  return cents < 0 ? t('office.balances.inCredit', { amount }) : amount;
}

function Merchant({ merchant }: { merchant: MerchantBalance }): ReactElement {
  const { t } = useOffice();
  const { merchantId, name, address, billing, active, closed, canBeAsked, balanceCents } = merchant;
  return (
    <div className="picked">
      <div>
        {canBeAsked && (
          <label className="check">
            <input type="checkbox" name="merchant" value={merchantId} aria-label={name} />
          </label>
        )}
      </div>
      <div>
        <Link to={`/office/businesses/${merchantId}/account`}>{name}</Link>{' '}
        {!active && <Standing active={active} closed={closed} />}{' '}
        {!billing && balanceCents > 0 && (
          <Badge tone="warning">{t('office.balances.lists.noBilling')}</Badge>
        )}
        <small>{billing?.legalName ?? address}</small>
      </div>
    </div>
  );
}

export function BalanceTable({ balances }: { balances: MerchantBalance[] }): ReactElement {
  const visit = useOffice();
  const { t, format } = visit;
  return (
    <form action={hrefTo(visit, '/office/requests/new')}>
      <Table
        rows={balances}
        empty={t('office.balances.empty')}
        columns={[
          { heading: t('office.roles.merchant'), cell: (each) => <Merchant merchant={each} /> },
          {
            heading: t('office.balances.openSince'),
            cell: ({ openSince }) => openSince && format.monthTitle(openSince),
          },
          {
            heading: t('office.balances.lastAsked'),
            cell: ({ lastRequest }) => lastRequest && <RequestStatus request={lastRequest} />,
          },
          {
            heading: t('office.balances.pastMonths'),
            kind: 'number',
            cell: ({ dueCents }) => format.money(dueCents),
          },
          {
            heading: t('office.balances.balance'),
            kind: 'number',
            cell: ({ balanceCents }) => <strong>{balanceText(visit, balanceCents)}</strong>,
          },
        ]}
      />
      {balances.some(({ canBeAsked }) => canBeAsked) && (
        <button className="button for-picked">{t('office.balances.askTicked')}</button>
      )}
    </form>
  );
}
