import { formatCents } from '@ospiva/contract';
import type { Command } from 'commander';
import { v7 as newId } from 'uuid';

import { idArgument, monthArgument } from './arguments';
import { run } from './run';
import type { AdminContext } from '../context';
import { ApiError } from '../errors';
import { getAccount } from '../features/balances/service';
import type { LedgerEntryRecord } from '../features/ledger/records';
import {
  creditVoucher,
  recordPayment,
  reverseEntry,
  settleThrough,
} from '../features/ledger/service';

/** Prints the new entry's id and nothing else, so that a script can keep it. */
function post(
  write: (context: AdminContext, id: string) => Promise<LedgerEntryRecord>,
): Promise<void> {
  return run(async (context) => console.log((await write(context, newId())).id));
}

function entryLine({ id, day, kind, amountCents, reversed, note }: LedgerEntryRecord): string {
  const amount = formatCents(amountCents).padStart(9);
  return [id, day, kind.padEnd(8), amount, reversed && '(reversed)', note]
    .filter(Boolean)
    .join('  ');
}

export function addLedgerCommands(program: Command): void {
  const payment = program.command('payment').description('what merchants have paid');
  payment
    .command('record')
    .description("record a payment, and print the entry's id")
    .addArgument(idArgument('"balances"'))
    .argument('<amount...>', 'such as 14.00 or 14,00')
    .option('--paid-on <day>', 'such as 2027-02-05, if not today')
    .option('--note <text>', 'a reference, which the merchant sees')
    .action((merchantId: string, words: string[], options: { paidOn?: string; note?: string }) =>
      post((context, id) =>
        recordPayment(context, { id, merchantId, amount: words.join(' '), ...options }),
      ),
    );
  payment
    .command('reverse')
    .description("undo a payment or a credit, and print the reversal's id")
    .addArgument(idArgument('"payment list"'))
    .option('--note <text>', 'why, which the merchant sees')
    .action((entryId: string, { note }: { note?: string }) =>
      post((context, id) => reverseEntry(context, { id, entryId, note })),
    );
  payment
    .command('list')
    .description("print a merchant's payments, credits and reversals, the latest first")
    .addArgument(idArgument('"balances"'))
    .action((id: string) =>
      run(async (context) => {
        const account = await getAccount(context, id);
        if (!account) throw new ApiError('unknown_merchant', { id });
        for (const entry of account.entries) console.log(entryLine(entry));
        console.log(`Balance of ${account.name}: ${formatCents(account.balanceCents)}`);
      }),
    );
  payment
    .command('settle')
    .description('record, for every merchant, a payment of all that is open up to a month')
    .requiredOption('--through <month>', 'the last month that is paid', monthArgument)
    .action(({ through }: { through: string }) =>
      run(async (context) => {
        const { merchantCount, totalCents } = await settleThrough(context, through);
        const { currency } = await context.db.settings.get();
        console.log(
          `Payments recorded: ${merchantCount}, for ${formatCents(totalCents)} ${currency}`,
        );
      }),
    );

  program
    .command('voucher')
    .description('registered vouchers')
    .command('credit')
    .description("forgive a voucher's commission, and print the entry's id")
    .addArgument(idArgument('"statement --vouchers"'))
    .requiredOption('--reason <text>', 'why, which the merchant sees')
    .action((voucherId: string, { reason }: { reason: string }) =>
      post((context, id) => creditVoucher(context, { id, voucherId, reason })),
    );
}
