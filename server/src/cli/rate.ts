import { formatCents, readAmount } from '@ospiva/contract';
import type { Command } from 'commander';

import { currencyArgument } from './arguments';
import { run } from './run';
import type { AdminContext } from '../context';
import { unwrap } from '../errors';
import { setCommissionRate, setCurrency } from '../features/settings/service';

async function showRate({ db }: AdminContext): Promise<void> {
  const { commissionCents, currency } = await db.settings.get();
  console.log(`Commission per voucher: ${formatCents(commissionCents)} ${currency}`);
}

export function addRateCommands(program: Command): void {
  const commission = program.command('commission').description('the commission per voucher');
  commission
    .command('show')
    .description('print the rate')
    .action(() => run(showRate));
  commission
    .command('set')
    .description('set the rate for vouchers registered from now on')
    // Without quotes, "0,50 EUR" arrives as two words.
    .argument('<amount...>', 'such as 0.50 or 0,50')
    .action((words: string[]) =>
      run(async (context) => {
        const { currency } = await context.db.settings.get();
        await setCommissionRate(context, unwrap(readAmount(words.join(' '), currency)));
        await showRate(context);
      }),
    );

  program
    .command('currency')
    .description('the currency of all amounts')
    .command('set')
    .description('set the currency, before any voucher is registered')
    .argument('<code>', 'such as EUR', currencyArgument)
    .action((currency: string) =>
      run(async (context) => {
        await setCurrency(context, currency);
        await showRate(context);
      }),
    );
}
