#!/usr/bin/env node
import { Command } from 'commander';
import { runSandbox } from './sandboxCommand';

const program = new Command('payroll-wallet').description(
  'A multi-currency wallet for people paid on a payroll card.',
);

program
  .command('sandbox')
  .description('Run the server against stand-in providers, with sample data.')
  .option('--lan', 'let phones on the local network reach the wallet server')
  .addHelpText(
    'after',
    '\nSettings: PORT (4000), STANDIN_PORT (4001), DATA_DIR (.data), DATABASE_URL (embedded if unset)',
  )
  .action(runSandbox);

await program
  .parseAsync()
  .catch((error: unknown) => program.error(error instanceof Error ? error.message : String(error)));
