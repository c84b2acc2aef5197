import type { Command } from 'commander';
import { change } from './parts';

export function addWageCommands(program: Command): void {
  const wage = program.command('wage').description('Wages that have reached a wallet.');
  change(wage, 'reverse', "Take a wage back to its employer's funding, within five business days.")
    .argument('<ref>', "the wage's id, or the short reference on its receipt")
    .option('--amount <amount>', 'in US dollars (default: all of it)')
    .requiredOption('--reason <text>', 'why; the worker is told this')
    .action(async (reference, options) => (await import('../commands/wages')).reverse(reference, options));
}
