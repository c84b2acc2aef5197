import { found } from '../../../refusal';
import { move } from '../../accounts/steps';
import { convert } from '../../fx/steps';
import type { Obstacle } from '../tables';
import type { Turn } from '../turn';

/** Converts the amount, or within one currency sets it aside. */
export function convertOrMove(turn: Turn, occurrence: string, amountMinor: bigint): Obstacle | undefined {
  const { books } = turn.pass;
  const { userId, accountId, toAccountId } = turn.plan;
  return turn.pay(occurrence, amountMinor, ({ exchange, origin }) =>
    exchange
      ? convert(books, { userId, fromAccountId: accountId, toAccountId, exchange, origin })
      : move(books, { userId, subAccountId: found(toAccountId), direction: 'in', amountMinor, origin }),
  );
}
