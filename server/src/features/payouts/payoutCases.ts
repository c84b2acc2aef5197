import type { Queryable } from '../../db/database';
import { indexBy } from '../../db/table';
import type { Command } from '../../ledger/moneyPath';
import { type TransactionRow, transactionsById } from '../../ledger/transactions';
import { found, ownedBy } from '../../refusal';
import type { Addressee } from './failureMail';
import type { PayoutStage } from './payouts';

/** The actor is the payout's owner, whoever gives the command. */
export type PayoutCommand = Command & { payoutId: string };

/** All that a decision on one payout needs. */
export interface PayoutCase {
  payout: PayoutStage;
  payment: TransactionRow;
  owner: Addressee;
}

export async function loadCases(
  tx: Queryable,
  commands: PayoutCommand[],
): Promise<(command: PayoutCommand) => PayoutCase> {
  const ids = commands.map(({ payoutId }) => payoutId);
  const [payoutRows, paymentRows] = await Promise.all([
    tx.query<PayoutStage & Addressee>(
      `select id, stage, email, language from payouts,
       lateral (select email, language from users where id = user_id limit 1) as owner
       where payouts.id = any ($1::uuid[])`,
      [ids],
    ),
    transactionsById(tx, ids),
  ]);
  const [byId, payments] = [indexBy(payoutRows, ({ id }) => id), indexBy(paymentRows, ({ id }) => id)];
  return ({ actorId, payoutId }) => {
    const { id, stage, email, language } = found(byId.get(payoutId));
    return { payout: { id, stage }, payment: ownedBy(actorId, payments.get(id)), owner: { email, language } };
  };
}
