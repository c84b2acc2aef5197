import type { Group } from './group';

/** Follows what the server does by itself after an operation. */
export async function followBackground({ stage, wallets }: Group): Promise<void> {
  if (wallets.every(({ debts }) => debts.size === 0)) return;
  await stage.deedsOnceQuiet(wallets.map(({ id }) => id));
  for (const wallet of wallets) if (wallet.collectDebts() > 0) stage.tally.add('debt collected');
}
