import { setTimeout as sleep } from 'node:timers/promises';
import type { Transaction } from '@wallet/core/contract';
import { id as idField } from '@wallet/core/contract';
import { batchedLookup } from '../../db/batcher';
import { claimDueRows } from '../../db/dueRows';
import type { Job } from '../../jobs';
import type { Execute } from '../../ledger/moneyPath';
import type { Reply } from '../../ledger/replies';
import { toTransaction } from '../../ledger/transactions';
import type { PayoutState } from '../../providers/protocol';
import { found, Refusal } from '../../refusal';
import type { Context } from '../context';
import { loadPayouts, type PayoutCommand } from './loadedPayouts';
import { type NetworkName, type PayoutRow, payouts, payoutsById, UNFINISHED_PAYOUTS } from './payouts';
import { applyReport, askToCancel } from './settlement';

const CHECK_EVERY_MS = 1000;
const MAX_CALLS_AT_ONCE = 512;
/** Lets payouts gather after a claim, so that under load they share their database round trips. */
const PAUSE_AFTER_CLAIM_MS = 50;

/** Drives each payout to its end. A timeout or an error is never an outcome: the payout is simply tried again. */
export class PayoutLifecycle {
  readonly worker: Job;
  private callsUnderWay = 0;
  private readonly findOwner = batchedLookup(
    (ids) =>
      this.context.db.query<Pick<PayoutRow, 'id' | 'userId' | 'network'>>(
        'select id, user_id as "userId", network from payouts where id = any ($1::uuid[])',
        [ids],
      ),
    ({ id }) => id,
  );
  private readonly record: Execute<PayoutCommand & { report: PayoutState }, void>;
  private readonly markCancelling: Execute<PayoutCommand, void>;
  private readonly answerCancel: Execute<PayoutCommand, Transaction>;

  constructor(private readonly context: Context) {
    const { money, jobs } = context;
    this.worker = jobs.every(CHECK_EVERY_MS, 'claim payouts', () => this.attemptDue());
    money.wakeAfter(payouts.insert, this.worker);
    this.record = money.define({
      load: (tx, commands: (PayoutCommand & { report: PayoutState })[]) => loadPayouts(tx, commands),
      decide: (command, books, loaded) => applyReport(books, loaded(command), command.report),
    });
    this.markCancelling = money.define({
      load: loadPayouts,
      decide: (command, books, loaded) => askToCancel(books, loaded(command)),
    });
    this.answerCancel = money.define({
      load: loadPayouts,
      decide(command, _books, loaded) {
        const { payment } = loaded(command);
        if (payment.status !== 'pending' && payment.details.failureReason !== 'CANCELLED')
          throw new Refusal('NOT_CANCELLABLE');
        return toTransaction(payment);
      },
    });
  }

  async takeNotice(network: NetworkName, report: PayoutState): Promise<void> {
    const { data: payoutId } = idField.safeParse(report.reference);
    const payout = payoutId === undefined ? undefined : await this.findOwner(payoutId);
    await this.apply(found(payout?.network === network ? payout : undefined), report);
  }

  /** If the network does not answer now, the payment stays pending and the worker goes on cancelling. */
  async cancel(command: Required<PayoutCommand>): Promise<Reply<Transaction>> {
    const repeat = await this.context.money.replay<Transaction>(command);
    if (repeat) return repeat;
    const { actorId, payoutId } = command;
    await this.markCancelling({ actorId, payoutId });
    const [payout] = await payoutsById(this.context.db, [payoutId]);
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
    const due = await claimDueRows<PayoutRow>(this.context.db, UNFINISHED_PAYOUTS, room);
    this.callsUnderWay += due.length;
    for (const payout of due) {
      const attempt = this.attempt(payout).finally(() => {
        this.callsUnderWay -= 1;
        if (due.length === room) this.worker.wake();
      });
      this.context.jobs.inBackground('payout', attempt);
    }
    if (due.length > 1) await sleep(PAUSE_AFTER_CLAIM_MS);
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

  private async apply({ id, userId }: Pick<PayoutRow, 'id' | 'userId'>, report: PayoutState): Promise<void> {
    (await this.record({ actorId: userId, payoutId: id, report })).unwrap();
  }
}
