import type { Command } from 'commander';

import { idArgument } from './arguments';
import { run } from './run';
import { setBusinessActive, setBusinessVerified } from '../features/moderation/service';

export function addBusinessCommands(program: Command): void {
  const business = program.command('business').description('accommodations and merchants');
  business
    .command('list')
    .description('print the id, type, state, name, city and email of each')
    .action(() =>
      run(async ({ db }) => {
        const businesses = await db.moderation.listBusinesses();
        for (const { id, type, active, name, city, email } of businesses) {
          const state = active ? 'active' : 'suspended';
          console.log(`${id}  ${type.padEnd(13)}  ${state.padEnd(9)}  ${name}, ${city} <${email}>`);
        }
      }),
    );

  const onBusiness = (name: string): Command =>
    business.command(name).addArgument(idArgument('"business list"'));
  const setActive = (active: boolean) => (id: string) =>
    run(async (context) => {
      const { name } = await setBusinessActive(context, id, active);
      console.log(`${name} is ${active ? 'active' : 'suspended'}.`);
    });
  onBusiness('suspend')
    .description('unlist it and stop new check-ins, invitations and activations')
    .action(setActive(false));
  onBusiness('restore').description('lift a suspension').action(setActive(true));
  onBusiness('verify')
    .description('mark it as checked, until it changes its name or address')
    .action((id: string) =>
      run(async (context) => {
        const { name } = await setBusinessVerified(context, id, true);
        console.log(`${name} is verified.`);
      }),
    );
}
