import type { Command } from 'commander';
import { change } from './parts';

const cases = (): Promise<typeof import('../commands/cases')> => import('../commands/cases');

const CASE = ['<ref>', "the case's id or short reference"] as const;

export function addCaseCommands(program: Command): void {
  const group = program.command('case').description('Problems that users have reported.');
  group
    .command('list')
    .description('List the open cases, the most urgent first.')
    .action(async () => (await cases()).list());
  group
    .command('show')
    .description('Show a case with its transaction, and the most that can be credited.')
    .argument(...CASE)
    .action(async (reference) => (await cases()).show(reference));
  change(group, 'close', 'Answer a case. The user is told.')
    .argument(...CASE)
    .requiredOption('--reply <text>', 'what the user reads, in their language')
    .option(
      '--credit <amount>',
      "give this much at the operator's cost, in the currency that left the wallet",
    )
    .option('--write-off', "cancel what is owed on the purchase, at the operator's cost")
    .option('--reason <text>', 'why, for the log (default: the reply)')
    .action(async (reference, options) => (await cases()).close(reference, options));

  program
    .command('transaction')
    .description('Any movement of money.')
    .command('show')
    .description('Show a transaction with its timeline.')
    .argument('<ref>', 'its id, or the short reference on its receipt')
    .action(async (reference) => (await import('../commands/transactions')).show(reference));
}
