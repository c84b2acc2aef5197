import type { Command } from 'commander';

export const USER = ['<user>', "the wallet's id, e-mail address or phone number"] as const;

export function change(parent: Command, name: string, description: string): Command {
  return parent
    .command(name)
    .description(description)
    .option('--by <name>', 'who is doing this, for the log (default: the system user)');
}

export function changeWithReason(parent: Command, name: string, description: string): Command {
  return change(parent, name, description).requiredOption('--reason <text>', 'why, for the log');
}
