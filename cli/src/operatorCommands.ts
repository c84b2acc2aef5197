import type { Command } from 'commander';
import { addCardCommands } from './usage/cards';
import { addCaseCommands } from './usage/cases';
import { addEmployerCommands } from './usage/employers';
import { addPayoutCommands } from './usage/payouts';
import { addRateCommands } from './usage/rates';
import { addUserCommands } from './usage/users';
import { addWageCommands } from './usage/wages';

export function addOperatorCommands(program: Command): void {
  addEmployerCommands(program);
  addWageCommands(program);
  addUserCommands(program);
  addCardCommands(program);
  addPayoutCommands(program);
  addRateCommands(program);
  addCaseCommands(program);
  program
    .command('log')
    .description("Show the operators' latest changes.")
    .option('--last <count>', 'how many', '50')
    .action(async (options) => (await import('./commands/log')).showLog(options));
}
