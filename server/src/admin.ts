import { Command } from 'commander';

import { addAccountCommands } from './cli/accounts';
import { addBusinessCommands } from './cli/businesses';
import { addLedgerCommands } from './cli/ledger';
import { addRateCommands } from './cli/rate';
import { addStatementCommands } from './cli/statements';
import { addTotalsCommands } from './cli/totals';
import { fail } from './fail';

const program = new Command('npm run admin --').description("Ospiva's back office");
addRateCommands(program);
addStatementCommands(program);
addLedgerCommands(program);
addBusinessCommands(program);
addAccountCommands(program);
addTotalsCommands(program);
program.parseAsync().catch(fail);
