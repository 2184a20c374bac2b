import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { Command } from 'commander';

import { monthArgument } from './arguments';
import { run } from './run';
import { balancesCsv, statementCsv } from '../features/statements/service';

interface CsvOptions {
  semicolons?: boolean;
  output?: string;
}

interface StatementOptions extends CsvOptions {
  month: string;
  through?: string;
  vouchers?: boolean;
}

function csvCommand(program: Command, name: string): Command {
  return program
    .command(name)
    .option('--semicolons', 'semicolons and decimal commas, for a spreadsheet in Italian')
    .option('--output <file>', 'write a new file in place of standard output');
}

function save(csv: Readable, { output }: CsvOptions): Promise<void> {
  return pipeline(csv, output ? createWriteStream(output, { flags: 'wx' }) : process.stdout);
}

export function addStatementCommands(program: Command): void {
  csvCommand(program, 'statement')
    .description('what each merchant owes for a month, as CSV')
    .requiredOption('--month <month>', 'such as 2027-01 or "January 2027"', monthArgument)
    .option('--through <month>', 'the last month of a range', monthArgument)
    .option('--vouchers', 'a line for each voucher')
    .action((options: StatementOptions) =>
      run(async (context) => save(await statementCsv(context, options), options)),
    );

  csvCommand(program, 'balances')
    .description("each merchant's balance and since when it is open, as CSV")
    .action((options: CsvOptions) =>
      run(async (context) => save(await balancesCsv(context, options), options)),
    );
}
