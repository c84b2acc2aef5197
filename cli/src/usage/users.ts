import { Argument, type Command } from 'commander';
import { changeWithReason, USER } from './parts';

const users = (): Promise<typeof import('../commands/users')> => import('../commands/users');

export function addUserCommands(program: Command): void {
  const user = program.command('user').description("A wallet holder's details and sessions.");
  user
    .command('show')
    .description("Show a wallet holder's details.")
    .argument(...USER)
    .action(async (who) => (await users()).show(who));
  user
    .command('shared-addresses')
    .description(
      'List wallets whose e-mail addresses differ only in invisible characters. Use set-email with an id.',
    )
    .action(async () => (await users()).listSharedAddresses());
  user
    .command('find')
    .description('Find wallets by name, address, phone, employee ID or the reference on a receipt.')
    .argument('<text...>')
    .action(async (words) => (await users()).find(words.join(' ')));
  user
    .command('activity')
    .description("Show a wallet's balances and latest transactions.")
    .argument(...USER)
    .option('--last <count>', 'how many', '20')
    .action(async (who, options) => (await import('../commands/transactions')).activity(who, options));
  changeWithReason(user, 'hold', 'Stop payments out of a wallet, and its card. Money still comes in.')
    .argument(...USER)
    .action(async (who, options) => (await users()).hold(who, true, options));
  changeWithReason(user, 'release', 'End a hold.')
    .argument(...USER)
    .action(async (who, options) => (await users()).hold(who, false, options));
  changeWithReason(user, 'close', 'Close a wallet, and record what it holds as paid out by the operator.')
    .argument(...USER)
    .option('--reference <text>', 'of the check or bank payment (default: a new one, to put on it)')
    .action(async (who, options) => (await users()).close(who, options));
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
