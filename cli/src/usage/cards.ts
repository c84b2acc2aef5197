import type { Command } from 'commander';
import { changeWithReason, USER } from './parts';

const cards = (): Promise<typeof import('../commands/cards')> => import('../commands/cards');

export function addCardCommands(program: Command): void {
  const card = program.command('card').description('Payroll cards.');
  changeWithReason(card, 'close', 'Close a card for good.')
    .argument(...USER)
    .action(async (who, options) => (await cards()).closeTheirCard(who, options));
  card
    .command('conflicts')
    .description("List the issuer's events that could not be booked in full.")
    .option('--last <count>', 'how many', '50')
    .action(async (options) => (await cards()).showCardConflicts(options));
}
