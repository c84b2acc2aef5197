import type { Command } from 'commander';
import { changeWithReason } from './parts';

const rates = (): Promise<typeof import('../commands/rates')> => import('../commands/rates');

export function addRateCommands(program: Command): void {
  const parent = program.command('rates').description('Exchange rates and their guard.');
  parent
    .command('list')
    .description('Show the feed, as a server last saw it, beside the references.')
    .action(async () => (await rates()).list());
  changeWithReason(parent, 'accept', "Accept a currency's new level, which starts its reference afresh.")
    .argument('<code>', 'the currency, such as MXN')
    .option('--rate <rate>', "the level per USD (default: the feed's latest)")
    .action(async (code, options) => (await rates()).accept(code, options));
}
