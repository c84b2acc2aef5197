import type { TransactionStatus } from '@wallet/core/contract';
import { DAY_MS, later } from '../../clock';
import type { Queryable } from '../../db/database';
import { newId } from '../../db/ids';
import { defineTable, indexBy } from '../../db/table';
import type { Books } from '../../ledger/books';
import type { PayoutState } from '../../providers/protocol';
import { found, Refusal } from '../../refusal';
import { type Desk, logInBooks, withMoneyPath } from '../operator/desk';
import { transactionByReference } from '../operator/references';
import { loadPayouts, type LoadedPayout, type PayoutCommand } from './loadedPayouts';
import { moveToStage, type PayoutRow, payouts } from './payouts';
import { complete, giveBack, moveDelivered } from './settlement';

export interface PayoutForOperator extends PayoutRow {
  status: TransactionStatus;
  /** What the network has reported against `status`, oldest first. Empty for a payout that is only overdue. */
  conflicts: PayoutState['status'][];
}

interface Resolution {
  payoutId: string;
  /** What the operator has learnt from the network: `complete` that it was paid, `refund` that it was not. */
  outcome: 'complete' | 'refund';
}

/**
 * What a resolution did. `written_off`: it was both refunded and paid, so the owner keeps the refund at the
 * operator's cost. `recovered`: the network gave such money back. `unchanged`: the books were right already.
 */
type Effect = 'completed' | 'refunded' | 'written_off' | 'recovered' | 'unchanged';

const EFFECTS: Record<Effect, string> = {
  completed: 'is now completed',
  refunded: 'is now refunded, and its owner is told',
  written_off: 'was both refunded and paid, so its owner keeps the refund and the operator bears the cost',
  recovered: 'was given back by its network, which undoes its write-off',
  unchanged: 'was booked that way already, so no money moved',
};

/** Whether the network says that a refunded payout was paid, and whether the operator has borne that. */
interface Standing {
  id: string;
  reportedPaid: boolean;
  writtenOff: boolean;
}

const resolutions = defineTable<
  Resolution & { id: string; reason: string; effect: Effect; resolvedAt: Date }
>('payout_resolutions', {
  id: 'uuid',
  payoutId: 'uuid',
  outcome: 'text',
  effect: 'text',
  reason: 'text',
  resolvedAt: 'timestamptz',
});

const closeConflicts = defineTable<{ payoutId: string; resolved: boolean }>('payout_conflicts', {
  payoutId: 'uuid',
  resolved: 'boolean',
}).update('payoutId', ['resolved']);

/** Those pending for over 24 hours or contradicted by the network, oldest first. */
export function payoutsNeedingOperator(db: Queryable, now: Date): Promise<PayoutForOperator[]> {
  return db.query(
    `select ${payouts.columns}, status,
       array(select reported_status from payout_conflicts
             where payout_id = payouts.id and not resolved order by received_at) as conflicts
     from payouts join transactions using (id)
     where id in (
       select id from payouts join transactions using (id)
       where stage <> 'ended' and status = 'pending' and payouts.created_at < $1
       union select payout_id from payout_conflicts where not resolved)
     order by payouts.created_at, id`,
    [later(now, -DAY_MS)],
  );
}

async function loadStandings(tx: Queryable, commands: PayoutCommand[]): Promise<Map<string, Standing>> {
  const rows = await tx.query<Standing>(
    `select id,
       exists (select from payout_conflicts where payout_id = payouts.id and reported_status = 'completed')
         as "reportedPaid",
       (select count(*) filter (where effect = 'written_off') > count(*) filter (where effect = 'recovered')
        from payout_resolutions where payout_id = payouts.id) as "writtenOff"
     from payouts where id = any ($1::uuid[])`,
    [commands.map(({ payoutId }) => payoutId)],
  );
  return indexBy(rows, ({ id }) => id);
}

function settleAsPaid(books: Books, { payout, payment }: LoadedPayout, standing: Standing): Effect {
  if (payment.status === 'pending') {
    complete(books, { payout, payment });
    return 'completed';
  }
  if (payment.status === 'completed' || standing.writtenOff) return 'unchanged';
  if (!standing.reportedPaid) {
    throw new Refusal(
      'VALIDATION',
      'The payment has been refunded, and the network has not reported it as paid.',
    );
  }
  moveDelivered(books, payment, 'write_offs', 'paid_out');
  return 'written_off';
}

function settleAsUnpaid(books: Books, stored: LoadedPayout, standing: Standing): Effect {
  const { payout, payment } = stored;
  if (payment.status === 'pending' || payment.status === 'completed') {
    // The worker goes on to cancel the reference, so the network either never pays it or says that it has.
    if (payment.status === 'pending') moveToStage(books, payout, 'cancelling');
    giveBack(books, stored, 'OPERATOR');
    return 'refunded';
  }
  if (!standing.writtenOff) return 'unchanged';
  moveDelivered(books, payment, 'paid_out', 'write_offs');
  return 'recovered';
}

/** Safe to repeat. A refund is never made twice and never taken back from its owner. */
export async function decidePayout(
  desk: Desk,
  reference: string,
  outcome: Resolution['outcome'],
): Promise<{ effect: Effect; description: string }> {
  const reason = desk.reason?.trim();
  if (!reason) throw Refusal.ofField('reason', 'Is needed');
  const { id: payoutId, userId, type, adjustment } = await transactionByReference(desk.db, reference);
  if ((type !== 'bill' && type !== 'xborder') || adjustment)
    throw new Refusal('NOT_FOUND', 'That is not a bill or a transfer to Mexico.');

  const reply = await withMoneyPath(desk, (money) =>
    money.define({
      load: (tx, commands: PayoutCommand[]) =>
        Promise.all([loadPayouts(tx, commands), loadStandings(tx, commands)]),
      decide(command, books, [loaded, standings]) {
        const settleAs = outcome === 'complete' ? settleAsPaid : settleAsUnpaid;
        const effect = settleAs(books, loaded(command), found(standings.get(payoutId)));
        books.write(closeConflicts, { payoutId, resolved: true });
        books.write(resolutions.insert, {
          id: newId(),
          payoutId,
          outcome,
          effect,
          reason,
          resolvedAt: books.now,
        });
        const description = `Payout ${payoutId} ${EFFECTS[effect]}`;
        logInBooks(desk, books, { subjectId: payoutId, description });
        return { effect, description };
      },
    })({ actorId: userId, payoutId }),
  );
  return reply.unwrap();
}
