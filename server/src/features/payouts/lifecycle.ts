import type { Transaction } from '@wallet/core/contract';
import { id as idField } from '@wallet/core/contract';
import { batchedLookup } from '../../db/batcher';
import type { Queryable } from '../../db/database';
import { claimDueRows } from '../../db/dueRows';
import { indexBy } from '../../db/table';
import type { Job } from '../../jobs';
import type { Command, Execute } from '../../ledger/moneyPath';
import type { Reply } from '../../ledger/replies';
import { toTransaction, type TransactionRow, transactionsById } from '../../ledger/transactions';
import type { PayoutState } from '../../providers/protocol';
import { found, ownedBy, Refusal } from '../../refusal';
import type { Context } from '../context';
import { type NetworkName, type PayoutRow, payouts } from './payouts';
import { applyReport, askToCancel } from './settlement';

const CHECK_EVERY_MS = 1000;
const MAX_CALLS_AT_ONCE = 256;
const UNFINISHED = { name: 'payouts', columns: payouts.columns, unfinished: `stage <> 'ended'` };

type PayoutCommand = Command & { payoutId: string };

function payoutsById(db: Queryable, ids: string[]): Promise<PayoutRow[]> {
  return db.query(`${payouts.select} where id = any ($1::uuid[])`, [ids]);
}

async function loadPayouts(
  tx: Queryable,
  commands: PayoutCommand[],
): Promise<(command: PayoutCommand) => [PayoutRow, TransactionRow]> {
  const ids = commands.map(({ payoutId }) => payoutId);
  const [payoutRows, paymentRows] = await Promise.all([payoutsById(tx, ids), transactionsById(tx, ids)]);
  const [byId, payments] = [indexBy(payoutRows, ({ id }) => id), indexBy(paymentRows, ({ id }) => id)];
  return ({ actorId, payoutId }) => [ownedBy(actorId, byId.get(payoutId)), found(payments.get(payoutId))];
}

/** Drives each payout to its end. A timeout or an error is never an outcome: the payout is simply tried again. */
export class PayoutLifecycle {
  readonly worker: Job;
  private callsUnderWay = 0;
  private readonly find = batchedLookup(
    (ids) => payoutsById(this.context.db, ids),
    ({ id }) => id,
  );
  private readonly record: Execute<PayoutCommand & { report: PayoutState }, void>;
  private readonly markCancelling: Execute<PayoutCommand, void>;
  private readonly answerCancel: Execute<PayoutCommand, Transaction>;

  constructor(private readonly context: Context) {
    const { money, jobs } = context;
    this.worker = jobs.every(CHECK_EVERY_MS, 'claim payouts', () => this.attemptDue());
    this.record = money.define({
      load: (tx, commands: (PayoutCommand & { report: PayoutState })[]) => loadPayouts(tx, commands),
      decide: (command, books, rowsOf) => applyReport(books, ...rowsOf(command), command.report),
    });
    this.markCancelling = money.define({
      load: loadPayouts,
      decide: (command, books, rowsOf) => askToCancel(books, ...rowsOf(command)),
    });
    this.answerCancel = money.define({
      load: loadPayouts,
      decide(command, _books, rowsOf) {
        const [, payment] = rowsOf(command);
        if (payment.status !== 'pending' && payment.details.failureReason !== 'CANCELLED')
          throw new Refusal('NOT_CANCELLABLE');
        return toTransaction(payment);
      },
    });
  }

  async takeNotice(network: NetworkName, report: PayoutState): Promise<void> {
    const { data: payoutId } = idField.safeParse(report.reference);
    const payout = payoutId === undefined ? undefined : await this.find(payoutId);
    await this.apply(found(payout?.network === network ? payout : undefined), report);
  }

  /** If the network does not answer now, the payment stays pending and the worker goes on cancelling. */
  async cancel(command: Required<PayoutCommand>): Promise<Reply<Transaction>> {
    const repeat = await this.context.money.replay<Transaction>(command);
    if (repeat) return repeat;
    const { actorId, payoutId } = command;
    await this.markCancelling({ actorId, payoutId });
    const payout = await this.find(payoutId);
    if (payout?.userId === actorId && payout.stage === 'cancelling') {
      await this.attempt(payout).catch((err: unknown) =>
        this.context.log.warn({ err, payoutId }, 'cancel not confirmed yet'),
      );
    }
    return this.answerCancel(command);
  }

  private async attemptDue(): Promise<void> {
    const room = MAX_CALLS_AT_ONCE - this.callsUnderWay;
    if (room === 0) return;
    const due = await claimDueRows<PayoutRow>(this.context.db, UNFINISHED, room);
    this.callsUnderWay += due.length;
    for (const payout of due) {
      const attempt = this.attempt(payout).finally(() => {
        this.callsUnderWay -= 1;
        if (due.length === room) this.worker.wake();
      });
      this.context.jobs.inBackground('payout', attempt);
    }
  }

  private async attempt(payout: PayoutRow): Promise<void> {
    const { id: reference, stage, amountMinor, currency, destination } = payout;
    const network = this.context.providers[payout.network];
    if (stage === 'cancelling') return this.apply(payout, await network.cancel(reference));
    const known = stage === 'submitted' ? await network.poll(reference) : undefined;
    if (known?.status === 'pending') return;
    await this.apply(
      payout,
      known ?? (await network.submit({ reference, amountMinor: Number(amountMinor), currency, destination })),
    );
  }

  private async apply({ id, userId }: PayoutRow, report: PayoutState): Promise<void> {
    (await this.record({ actorId: userId, payoutId: id, report })).unwrap();
  }
}
