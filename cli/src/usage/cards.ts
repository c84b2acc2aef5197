import type { Command } from 'commander';
import { changeWithReason, USER } from './parts';

const cards = (): Promise<typeof import('../commands/cards')> => import('../commands/cards');

export function addCardCommands(program: Command): void {
  const card = program.command('card').description('Payroll cards.');
  changeWithReason(card, 'close', 'Close a card for good.')
    .argument(...USER)
    .action(async (who, options) => (await cards()).closeTheirCard(who, options));
  changeWithReason(card, 'replace', 'Close a card, if it is open, and order a new one.')
    .argument(...USER)
    .action(async (who, options) => (await cards()).replaceTheirCard(who, options));
  changeWithReason(
    card,
    'book',
    "Book what is missing of a purchase's listed events, and take them off the list.",
  )
    .argument('<reference>', "the issuer's reference, or the id or short reference of the transaction")
    .action(async (reference, options) => (await cards()).bookListedEvents(reference, options));
  card
    .command('conflicts')
    .description("List the issuer's events that were not booked in full, or were booked to the operator.")
    .option('--last <count>', 'how many', '50')
    .action(async (options) => (await cards()).showCardConflicts(options));
}
