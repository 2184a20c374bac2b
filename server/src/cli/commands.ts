import { writeFile } from 'node:fs/promises';

import { formatCents } from '@ospiva/contract';
import { Command } from 'commander';

import { commissionArgument, currencyArgument, idArgument, monthArgument } from './arguments';
import type { AdminContext } from '../context';
import { setBusinessActive } from '../features/moderation/service';
import { setCommissionRate, setCurrency } from '../features/settings/service';
import { statementCsv, type StatementOptions } from '../features/statements/service';
import { findWrongTotals, rebuildTotals } from '../features/totals/service';

/** Opens the database for one action. */
type Run = (action: (context: AdminContext) => Promise<void>) => Promise<void>;

async function showCommission(context: AdminContext): Promise<void> {
  const { commissionCents, currency } = await context.db.settings.get();
  console.log(`Commission per voucher: ${formatCents(commissionCents)} ${currency}`);
}

function addMoneyCommands(program: Command, run: Run): void {
  const commission = program.command('commission').description('the commission per voucher');
  commission
    .command('show')
    .description('print the rate')
    .action(() => run(showCommission));
  commission
    .command('set')
    .description('set the rate for vouchers registered from now on')
    .argument('<amount>', 'such as 0.50 or 0,50', commissionArgument)
    .action((cents: number) =>
      run(async (context) => {
        await setCommissionRate(context, cents);
        await showCommission(context);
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
        await showCommission(context);
      }),
    );

  program
    .command('statement')
    .description('what each merchant owes for a month, as CSV')
    .requiredOption('--month <month>', 'such as 2027-01 or "January 2027"', monthArgument)
    .option('--vouchers', 'a line for each voucher')
    .option('--semicolons', 'semicolons and decimal commas, for a spreadsheet in Italian')
    .option('--output <file>', 'write a new file in place of standard output')
    .action((options: StatementOptions & { output?: string }) =>
      run(async (context) => {
        const csv = await statementCsv(context, options);
        if (options.output) await writeFile(options.output, csv, { flag: 'wx' });
        else process.stdout.write(csv);
      }),
    );
}

function addBusinessCommands(program: Command, run: Run): void {
  const business = program.command('business').description('accommodations and merchants');
  business
    .command('list')
    .description('print the id, type, state, name, city and email of each')
    .action(() =>
      run(async (context) => {
        for (const {
          id,
          type,
          active,
          name,
          city,
          email,
        } of await context.db.moderation.listBusinesses()) {
          const state = active ? 'active' : 'suspended';
          console.log(`${id}  ${type.padEnd(13)}  ${state.padEnd(9)}  ${name}, ${city} <${email}>`);
        }
      }),
    );

  const setActive = (active: boolean) => (id: string) =>
    run(async (context) => {
      const { name } = await setBusinessActive(context, id, active);
      console.log(`${name} is ${active ? 'active' : 'suspended'}.`);
    });
  business
    .command('suspend')
    .description('unlist it and stop new check-ins, invitations and activations')
    .argument('<id>', 'from "business list"', idArgument)
    .action(setActive(false));
  business
    .command('restore')
    .description('lift a suspension')
    .argument('<id>', 'from "business list"', idArgument)
    .action(setActive(true));
}

function addTotalsCommands(program: Command, run: Run): void {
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

export function adminCommand(run: Run): Command {
  const program = new Command('npm run admin --').description("Ospiva's back office");
  addMoneyCommands(program, run);
  addBusinessCommands(program, run);
  addTotalsCommands(program, run);
  return program;
}
