import type { Command } from 'commander';

import { emailArgument } from './arguments';
import { run } from './run';
import { addAdministrator, removeAdministrator } from '../features/administrators/service';

export function addAccountCommands(program: Command): void {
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
