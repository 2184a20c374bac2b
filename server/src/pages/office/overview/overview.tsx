import { fields, sumBy } from '@ospiva/contract';

import { Attention } from './attention';
import { YearCards } from './year';
import { listBalances } from '../../../features/balances/service';
import { listBusinessIds } from '../../../features/moderation/lists';
import { sortIntoLists } from '../../../features/overview/balance-lists';
import { listMissingSettings, listMonthsSoFar, listYear } from '../../../features/overview/service';
import { OfficeLayout } from '../layout';
import type { OfficePage } from '../visit';

export const overviewPage: OfficePage = {
  path: '/office',
  async view(visit) {
    const { db, request, thisMonth } = visit;
    const lastMonth = fields.month.safeParse(request.query.through).data ?? thisMonth;
    const [balances, year, months, unverified, duplicates, reports, missingSettings] =
      await Promise.all([
        listBalances(visit),
        listYear(visit, lastMonth),
        listMonthsSoFar(visit, thisMonth),
        listBusinessIds(visit, 'unverified'),
        listBusinessIds(visit, 'duplicates'),
        db.reportsAdmin.countOpen(),
        listMissingSettings(visit),
      ]);
    const { due, old, noBilling } = sortIntoLists(balances, thisMonth);

    return (
      <OfficeLayout section="overview">
        <YearCards year={year} monthsSoFar={months}>
          <Attention
            counts={{
              reports,
              due: due.length,
              old: old.length,
              noBilling: noBilling.length,
              unverified: unverified.length,
              duplicates: duplicates.length,
            }}
            dueCents={sumBy(due, ({ dueCents }) => dueCents)}
            missingSettings={missingSettings}
          />
        </YearCards>
      </OfficeLayout>
    );
  },
};
