import { Argument, type Command } from 'commander';

const employers = (): Promise<typeof import('./commands/employers')> => import('./commands/employers');
const users = (): Promise<typeof import('./commands/users')> => import('./commands/users');
const payouts = (): Promise<typeof import('./commands/payouts')> => import('./commands/payouts');

const CODE = ['<code>', "the employer's code"] as const;
const USER = ['<user>', "the wallet's id, e-mail address or phone number"] as const;
const PAYOUT = ['<id>', "the payout's id, from `payout list`"] as const;
const REFERENCE = ['--reference <text>', "the bank's reference for the payment"] as const;

function change(parent: Command, name: string, description: string): Command {
  return parent
    .command(name)
    .description(description)
    .option('--by <name>', 'who is doing this, for the log (default: the system user)');
}

function changeWithReason(parent: Command, name: string, description: string): Command {
  return change(parent, name, description).requiredOption('--reason <text>', 'why, for the log');
}

function addEmployerCommands(employer: Command): void {
  employer
    .command('list')
    .description('List employers with their funding and administrators.')
    .action(async () => (await employers()).list());
  change(employer, 'add', 'Add an employer.')
    .argument('<code>', 'what its employees type to enroll: letters, digits and dashes')
    .argument('<name>', 'its name, as employees see it')
    .option('--admin <email...>', 'its administrators')
    .action(async (code, name, options) => (await employers()).add(code, name, options));
  change(employer, 'add-admin', 'Let an e-mail address sign in to the employer pages.')
    .argument(...CODE)
    .argument('<email>')
    .action(async (code, email, options) => (await employers()).addAdmin(code, email, options));
  changeWithReason(employer, 'remove-admin', 'Remove an administrator and end their sessions.')
    .argument(...CODE)
    .argument('<email>')
    .action(async (code, email, options) => (await employers()).removeAdmin(code, email, options));
  change(employer, 'fund', 'Record money that an employer has paid in. A reference counts only once.')
    .argument(...CODE)
    .argument('<amount>', 'in US dollars, such as 25,000.00')
    .requiredOption(...REFERENCE)
    .action(async (code, amount, options) => (await employers()).fund(code, amount, options));
  changeWithReason(employer, 'pay-back', 'Record unspent funding that has been paid back to an employer.')
    .argument(...CODE)
    .argument('<amount>', 'in US dollars')
    .requiredOption(...REFERENCE)
    .action(async (code, amount, options) => (await employers()).fund(code, amount, options, -1n));
  changeWithReason(employer, 'reverse-funding', 'Take back a funding record, if it has not been spent.')
    .argument(...CODE)
    .requiredOption(...REFERENCE)
    .action(async (code, options) => (await employers()).unfund(code, options));
  changeWithReason(employer, 'end-contract', 'Stop enrollment and payroll. Wallets stay usable.')
    .argument(...CODE)
    .action(async (code, options) => (await employers()).contract(code, false, options));
  changeWithReason(employer, 'resume-contract', 'Allow enrollment and payroll again.')
    .argument(...CODE)
    .action(async (code, options) => (await employers()).contract(code, true, options));
}

function addUserCommands(user: Command): void {
  user
    .command('show')
    .description("Show a wallet holder's details.")
    .argument(...USER)
    .action(async (who) => (await users()).show(who));
  changeWithReason(user, 'set-email', 'Change the e-mail address, and end every session.')
    .argument(...USER)
    .argument('<email>')
    .action(async (who, email, options) => (await users()).setEmail(who, email, options));
  changeWithReason(user, 'set-phone', 'Change the phone number.')
    .argument(...USER)
    .argument('<phone>', 'with + and the country code, unless it is of the country of residence')
    .action(async (who, phone, options) => (await users()).setPhone(who, phone, options));
  changeWithReason(user, 'set-residence', 'Change the residence, which decides who may send money.')
    .argument(...USER)
    .argument('<country>', 'two letters, such as US or MX')
    .argument('[state]', 'two letters, for the US only')
    .action(async (who, country, state, options) =>
      (await users()).setResidence(who, country, state, options),
    );
  changeWithReason(user, 'set-kyc', 'Change the KYC status. Only the verified may send money.')
    .argument(...USER)
    .addArgument(new Argument('<status>').choices(['pending', 'verified', 'rejected']))
    .action(async (who, status, options) => (await users()).setKyc(who, status, options));
  changeWithReason(user, 'end-sessions', 'Sign a user out everywhere.')
    .argument(...USER)
    .action(async (who, options) => (await users()).signOut(who, options));
}

function addPayoutCommands(payout: Command): void {
  payout
    .command('list')
    .description('List payouts that are stuck, or that their network has contradicted.')
    .option('--older-than <hours>', 'how long one must have been pending', '24')
    .action(async (options) => (await payouts()).list(options));
  changeWithReason(payout, 'complete', 'Record that the network did pay it.')
    .argument(...PAYOUT)
    .action(async (id, options) => (await payouts()).complete(id, options));
  changeWithReason(payout, 'refund', 'Record that the network did not pay it, and refund its owner.')
    .argument(...PAYOUT)
    .addHelpText('after', '\nOPERATOR_NAME and OPERATOR_CONTACT sign the mail to the owner.')
    .action(async (id, options) => (await payouts()).refund(id, options));
}

export function addOperatorCommands(program: Command): void {
  addEmployerCommands(
    program.command('employer').description('Employers, their administrators and funding.'),
  );
  addUserCommands(program.command('user').description("A wallet holder's details and sessions."));
  const card = program.command('card').description('Payroll cards.');
  changeWithReason(card, 'close', 'Close a card for good.')
    .argument(...USER)
    .action(async (who, options) => (await users()).closeTheirCard(who, options));
  card
    .command('conflicts')
    .description("List the issuer's events that could not be booked in full.")
    .option('--last <count>', 'how many', '50')
    .action(async (options) => (await import('./commands/cardConflicts')).showCardConflicts(options));
  addPayoutCommands(
    program.command('payout').description('Bills and transfers to Mexico that need a decision.'),
  );
  program
    .command('log')
    .description("Show the operators' latest changes.")
    .option('--last <count>', 'how many', '50')
    .action(async (options) => (await import('./commands/log')).showLog(options));
}
