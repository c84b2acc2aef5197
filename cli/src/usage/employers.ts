import type { Command } from 'commander';
import { change, changeWithReason } from './parts';

const employers = (): Promise<typeof import('../commands/employers')> => import('../commands/employers');

const CODE = ['<code>', "the employer's code"] as const;
const REFERENCE = ['--reference <text>', "the bank's reference for the payment"] as const;

export function addEmployerCommands(program: Command): void {
  const employer = program.command('employer').description('Employers, their administrators and funding.');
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
