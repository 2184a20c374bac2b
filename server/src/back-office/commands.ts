import { writeFile } from 'node:fs/promises';

import { formatCents } from '@ospiva/contract';
import { Command } from 'commander';

import { commissionArgument, currencyArgument, idArgument, monthArgument } from './arguments';
import type { BackOfficeQueries } from './queries';
import { statementCsv, type StatementOptions } from './statement';

/** Opens the database for one piece of work. */
type WithQueries = (work: (queries: BackOfficeQueries) => Promise<void>) => Promise<void>;

async function showCommission(queries: BackOfficeQueries): Promise<void> {
  const { commissionCents, currency } = await queries.settings();
  console.log(`Commission per voucher: ${formatCents(commissionCents)} ${currency}`);
}

function addMoneyCommands(program: Command, withQueries: WithQueries): void {
  const commission = program.command('commission').description('the commission per voucher');
  commission
    .command('show')
    .description('print the rate')
    .action(() => withQueries(showCommission));
  commission
    .command('set')
    .description('set the rate for vouchers registered from now on')
    .argument('<amount>', 'such as 0.50 or 0,50', commissionArgument)
    .action((cents: number) =>
      withQueries(async (queries) => {
        await queries.setCommission(cents);
        await showCommission(queries);
      }),
    );

  program
    .command('currency')
    .description('the currency of all amounts')
    .command('set')
    .description('set the currency, before any voucher is registered')
    .argument('<code>', 'such as EUR', currencyArgument)
    .action((currency: string) =>
      withQueries(async (queries) => {
        if (!(await queries.setCurrency(currency))) {
          throw new Error('The currency cannot change, because a voucher has been registered.');
        }
        await showCommission(queries);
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
      withQueries(async (queries) => {
        const csv = await statementCsv(queries, options);
        if (options.output) await writeFile(options.output, csv, { flag: 'wx' });
        else process.stdout.write(csv);
      }),
    );
}

function addBusinessCommands(program: Command, withQueries: WithQueries): void {
  const business = program.command('business').description('accommodations and merchants');
  business
    .command('list')
    .description('print the id, type, state, name, city and email of each')
    .action(() =>
      withQueries(async (queries) => {
        for (const { id, type, active, name, city, email } of await queries.businesses()) {
          const state = active ? 'active' : 'suspended';
          console.log(`${id}  ${type.padEnd(13)}  ${state.padEnd(9)}  ${name}, ${city} <${email}>`);
        }
      }),
    );

  const setActive = (active: boolean) => (id: string) =>
    withQueries(async (queries) => {
      const name = await queries.setActive(id, active);
      if (name === undefined) throw new Error(`No business has the id ${id}.`);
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

export function backOffice(withQueries: WithQueries): Command {
  const program = new Command('npm run admin --').description("Ospiva's back office");
  addMoneyCommands(program, withQueries);
  addBusinessCommands(program, withQueries);
  return program;
}
