import type { Command } from 'commander';

import { emailArgument } from './arguments';
import { run } from './run';
import type { AdminContext } from '../context';
import { addAdministrator, removeAdministrator } from '../features/administrators/service';
import { changeEmailAsAdministrator } from '../features/profile/email-change';
import { createLog } from '../log';
import { smtpMailer } from '../mail/smtp';
import { readSettings, serverSettings } from '../settings';

async function changeEmail(context: AdminContext, from: string, to: string): Promise<void> {
  const settings = readSettings(serverSettings.pick({ SMTP_URL: true, MAIL_FROM: true }));
  const mailer = smtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const { oldAddressTold } = await changeEmailAsAdministrator(
    { ...context, mailer, log: createLog() },
    { from, to },
  ).finally(() => mailer.close());
  console.log(`The account's address is now ${to}, and its phones are signed out.`);
  console.log(oldAddressTold ? `${from} has been told.` : `The email to ${from} was not sent.`);
}

export function addAccountCommands(program: Command): void {
  program
    .command('account')
    .description("users' accounts")
    .command('change-email')
    .description('give an account a new address, for a lost mailbox; needs SMTP_URL and MAIL_FROM')
    .argument('<old>', 'its present address', emailArgument)
    .argument('<new>', 'an address that has no account', emailArgument)
    .action((from: string, to: string) => run((context) => changeEmail(context, from, to)));

  const administrator = program.command('administrator').description('who may sign in at /office');
  administrator
    .command('list')
    .description('print their addresses')
    .action(() =>
      run(async ({ db }) => {
        for (const email of await db.administrators.list()) console.log(email);
      }),
    );
  administrator
    .command('add')
    .description('let an address sign in')
    .argument('<email>', 'their address', emailArgument)
    .action((email: string) =>
      run(async (context) => {
        await addAdministrator(context, email);
        console.log(`${email} is an administrator.`);
      }),
    );
  administrator
    .command('remove')
    .description('stop an address from signing in, and sign it out')
    .argument('<email>', 'from "administrator list"', emailArgument)
    .action((email: string) =>
      run(async (context) => {
        await removeAdministrator(context, email);
        console.log(`${email} is no longer an administrator.`);
      }),
    );
}
