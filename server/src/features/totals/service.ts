import { TOTALS_TABLES, type TotalsTable } from './queries';
import type { AdminContext } from '../../context';
import { recordAction } from '../audit/service';
import type { AdminStores } from '../queries';

/** The tables of running totals that disagree with the stays and vouchers. */
export async function findWrongTotals({ totals }: AdminStores): Promise<TotalsTable[]> {
  const wrong: TotalsTable[] = [];
  for (const table of TOTALS_TABLES) if (!(await totals.isCorrect(table))) wrong.push(table);
  return wrong;
}

/** Rebuilds only the wrong ones, because writes wait meanwhile. Returns their names. */
export async function rebuildTotals(context: AdminContext): Promise<TotalsTable[]> {
  const wrong = await findWrongTotals(context.db);
  for (const table of wrong) {
    await context.db.transaction(async (stores) => {
      await stores.totals.lockSources();
      await stores.totals.rebuild(table);
      await recordAction(stores, context, { action: 'totals_rebuilt', after: table });
    });
  }
  return wrong;
}
