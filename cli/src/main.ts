#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../package.json';
import { addOperatorCommands } from './operatorCommands';

// Each command is loaded when it is run, so that help and small commands start quickly.
const program = new Command('payroll-wallet')
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError('Add --help for usage.');

program
  .command('sandbox')
  .description('Run the server against stand-in providers, with sample data.')
  .option('--lan', 'let phones on the local network reach the wallet server')
  .addHelpText(
    'after',
    '\nSettings: PORT (4000), STANDIN_PORT (4001), DATA_DIR (.data), DATABASE_URL (embedded if unset)',
  )
  .action(async (options) => (await import('./commands/sandbox')).runSandbox(options));

program
  .command('serve')
  .description('Run a real server, on PostgreSQL and real providers.')
  .addHelpText(
    'after',
    '\nSettings come from the environment. Run it with none to list those required, or see docs/operations/deploy.md.',
  )
  .action(async () => (await import('./commands/serve')).serve());

program
  .command('migrate')
  .description("Bring the database's tables up to this release.")
  .action(async () => (await import('./commands/books')).runMigrations());

program
  .command('audit')
  .description('Recompute the books from the postings. Exits with 2 on any difference.')
  .action(async () => (await import('./commands/books')).audit());

addOperatorCommands(program);
program.addHelpText(
  'after',
  '\nAll but sandbox and serve work on DATABASE_URL, or else on the stopped sandbox in DATA_DIR (.data).',
);

await program.parseAsync().catch((error: unknown) => {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
});
