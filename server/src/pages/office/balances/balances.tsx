import { fields, sumBy } from '@ospiva/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { BalanceTable } from './balance-table';
import { LatestRequests } from './request';
import { listBalances } from '../../../features/balances/service';
import { settleThrough } from '../../../features/ledger/service';
import {
  BALANCE_LISTS,
  searchBalances,
  sortIntoLists,
} from '../../../features/overview/balance-lists';
import { listMonthsSoFar } from '../../../features/overview/service';
import { listRequestBatches } from '../../../features/payment-requests/service';
import { readForm } from '../../../read-form';
import { Card } from '../../parts/card';
import { ConfirmedForm, Field } from '../../parts/form';
import { OfficeLayout } from '../layout';
import { Figures } from '../parts/facts';
import {
  Choices,
  Link,
  Pager,
  readChoice,
  readListQuery,
  SearchForm,
  slicePage,
} from '../parts/navigation';
import { confirm, useOffice, type OfficePage } from '../visit';

const settleForm = z.object({ through: fields.month });

function SettleCard({ pastMonths }: { pastMonths: string[] }): ReactElement {
  const { t, format } = useOffice();
  return (
    <Card title={t('office.settle.title')}>
      <p>{t('office.settle.lead')}</p>
      <ConfirmedForm
        name="settle"
        look="destructive"
        label={t('office.settle.open')}
        consequence={t('office.settle.consequence')}
        submit={t('office.settle.submit')}
      >
        <Field
          name="through"
          label={t('office.settle.through')}
          options={['', ...pastMonths].map((month) => [month, month && format.monthTitle(month)])}
          required
        />
      </ConfirmedForm>
    </Card>
  );
}

export const balancesPage: OfficePage = {
  path: '/office/balances',
  async view(visit) {
    const { t, format, thisMonth } = visit;
    const query = readListQuery(visit);
    const show = readChoice(visit, BALANCE_LISTS);
    const [balances, batches, [, ...pastMonths]] = await Promise.all([
      listBalances(visit),
      listRequestBatches(visit),
      listMonthsSoFar(visit, thisMonth),
    ]);
    const lists = sortIntoLists(searchBalances(balances, query.q), thisMonth);
    const page = slicePage(lists[show], query);
    const dueCents = sumBy(balances, (each) => each.dueCents);
    const openCents = sumBy(balances, (each) => Math.max(each.balanceCents, 0));
    const toAsk = balances.filter((each) => each.canBeAsked).length;

    return (
      <OfficeLayout section="balances">
        <Figures
          figures={[
            [t('office.balances.due'), format.money(dueCents)],
            [t('office.balances.open'), format.money(openCents)],
          ]}
        />
        {toAsk > 0 && (
          <Link to="/office/requests/new" query={{ all: true }} className="button ticket">
            {t('office.balances.askAll', { count: toAsk })}
          </Link>
        )}
        <Card title={t('office.balances.merchants')}>
          <SearchForm label={t('office.balances.search')} show={show} />
          <Choices
            choices={BALANCE_LISTS}
            labelOf={(name) =>
              `${t(`office.balances.lists.${name}`)} (${format.count(lists[name].length)})`
            }
          />
          <BalanceTable balances={page.items} />
          <Pager nextCursor={page.nextCursor} />
        </Card>
        {batches.length > 0 && <LatestRequests batches={batches} />}
        {dueCents > 0 && <SettleCard pastMonths={pastMonths} />}
      </OfficeLayout>
    );
  },
  forms: {
    async settle(visit) {
      const { through } = readForm(settleForm, visit.request.body);
      const { merchantCount: count, totalCents } = await settleThrough(visit, through);
      const amount = visit.format.money(totalCents);
      confirm(visit, visit.t('office.settle.done', { count, amount }));
    },
  },
};
