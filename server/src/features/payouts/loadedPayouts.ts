import type { Queryable } from '../../db/database';
import { indexBy } from '../../db/table';
import type { Command } from '../../ledger/moneyPath';
import { type TransactionRow, transactionsById } from '../../ledger/transactions';
import { found, ownedBy } from '../../refusal';
import { type PayoutRow, payoutsById } from './payouts';

/** The actor is the payout's owner, whoever gives the command. */
export type PayoutCommand = Command & { payoutId: string };

/** All that a decision on one payout needs. */
export interface LoadedPayout {
  payout: PayoutRow;
  payment: TransactionRow;
}

export async function loadPayouts(
  tx: Queryable,
  commands: PayoutCommand[],
): Promise<(command: PayoutCommand) => LoadedPayout> {
  const ids = commands.map(({ payoutId }) => payoutId);
  const [payoutRows, paymentRows] = await Promise.all([payoutsById(tx, ids), transactionsById(tx, ids)]);
  const [byId, payments] = [indexBy(payoutRows, ({ id }) => id), indexBy(paymentRows, ({ id }) => id)];
  return ({ actorId, payoutId }) => ({
    payout: found(byId.get(payoutId)),
    payment: ownedBy(actorId, payments.get(payoutId)),
  });
}
