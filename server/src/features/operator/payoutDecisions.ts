import { Currencies } from '../../db/currencies';
import type { ServerSettings } from '../../settings';
import { defineResolvePayout, type Resolution, type Resolved } from '../payouts/operator';
import { type Desk, logInBooks, withMoneyPath } from './actions';

const OUTCOMES: Record<Resolved['effect'], string> = {
  completed: 'is now completed',
  refunded: 'is now refunded, and its owner is told by mail',
  written_off: 'was both refunded and paid, so its owner keeps the refund and the operator bears the cost',
  recovered: 'was given back by its network, which undoes its write-off',
  unchanged: 'was booked that way already, so no money moved',
};

const describe = ({ payoutId, effect }: Resolved): string => `Payout ${payoutId} ${OUTCOMES[effect]}`;

/** `signature` signs the mail that tells of a refund. */
export async function decidePayout(
  desk: Desk,
  decision: Pick<Resolution, 'payoutId' | 'outcome'>,
  signature: ServerSettings['operator'],
): Promise<string> {
  const { db, reason } = desk;
  const resolved = await withMoneyPath(desk, (money) =>
    defineResolvePayout({ db, money, currencies: new Currencies(db), settings: { operator: signature } })({
      ...decision,
      reason: reason ?? '',
      onResolved: (books, result) =>
        void logInBooks(desk, books, { subjectId: result.payoutId, description: describe(result) }),
    }),
  );
  return describe(resolved);
}
