import type { Command } from 'commander';

import { run } from './run';
import { findWrongTotals, rebuildTotals } from '../features/totals/service';

export function addTotalsCommands(program: Command): void {
  const totals = program.command('totals').description('the running totals that screens read');
  totals
    .command('check')
    .description('compare them with the stays and vouchers; fail if they differ')
    .action(() =>
      run(async ({ db }) => {
        const wrong = await findWrongTotals(db);
        if (wrong.length > 0) throw new Error(`Wrong: ${wrong.join(', ')}. Run "totals rebuild".`);
        console.log('The totals are correct.');
      }),
    );
  totals
    .command('rebuild')
    .description('work out the wrong ones again; writes wait meanwhile')
    .action(() =>
      run(async (context) => {
        const rebuilt = await rebuildTotals(context);
        console.log(rebuilt.length > 0 ? `Rebuilt: ${rebuilt.join(', ')}.` : 'Nothing to rebuild.');
      }),
    );
}
