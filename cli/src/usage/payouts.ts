import type { Command } from 'commander';
import { changeWithReason } from './parts';

const payouts = (): Promise<typeof import('../commands/payouts')> => import('../commands/payouts');

const PAYOUT = ['<id>', "the payout's id, or the short reference on its receipt"] as const;

export function addPayoutCommands(program: Command): void {
  const payout = program.command('payout').description('Bills and transfers to Mexico that need a decision.');
  payout
    .command('list')
    .description('List payouts that are stuck, or that their network has contradicted.')
    .option('--older-than <hours>', 'how long one must have been pending', '24')
    .action(async (options) => (await payouts()).list(options));
  changeWithReason(payout, 'complete', 'Record that the network did pay it.')
    .argument(...PAYOUT)
    .action(async (id, options) => (await payouts()).decide(id, 'complete', options));
  changeWithReason(payout, 'refund', 'Record that the network did not pay it, and refund its owner.')
    .argument(...PAYOUT)
    .action(async (id, options) => (await payouts()).decide(id, 'refund', options));
}
