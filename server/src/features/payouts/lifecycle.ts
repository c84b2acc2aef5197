import type { Transaction } from '@wallet/core/contract';
import { id as idField } from '@wallet/core/contract';
import { batchedLookup, UNHURRIED } from '../../db/batcher';
import type { Queryable } from '../../db/database';
import type { Job } from '../../jobs';
import type { Books } from '../../ledger/books';
import type { Execute } from '../../ledger/moneyPath';
import type { Reply } from '../../ledger/replies';
import { toTransaction, type TransactionRow } from '../../ledger/transactions';
import type { PayoutState } from '../../providers/protocol';
import { found, Refusal } from '../../refusal';
import type { Context } from '../context';
import { type EndedPayout, PayoutCalls } from './calls';
import { loadPayouts, type PayoutCommand } from './loadedPayouts';
import { type NetworkName, nextRecheck, type PayoutRow, payouts } from './payouts';
import { applyReport, askToCancel } from './settlement';
import { workWithinShare } from './share';

const NETWORKS: NetworkName[] = ['partner', 'billers'];
/** For each network, so that one that hangs holds up no other. */
export const CALLS_AT_ONCE = { unfinished: 512, rechecks: 32 };

type Reporting = PayoutCommand & { report: PayoutState };

/** Reads its state for these users under their locks, and gives what to do in the commit of each refund. */
type RefundWatcher = (
  tx: Queryable,
  userIds: string[],
) => Promise<((books: Books, payment: TransactionRow) => void) | undefined>;

/** Drives each payout to its end. A timeout or an error is never an outcome: the payout is simply tried again. */
export class PayoutLifecycle {
  readonly worker: Job;
  private readonly calls: PayoutCalls;
  private refundWatcher: RefundWatcher | undefined;
  private readonly findOwner = batchedLookup(
    (ids) =>
      this.context.db.query<Pick<PayoutRow, 'id' | 'userId' | 'network'>>(
        'select id, user_id as "userId", network from payouts where id = any ($1::uuid[])',
        [ids],
      ),
    ({ id }) => id,
    UNHURRIED,
  );
  private readonly record: Execute<Reporting, void>;
  private readonly markCancelling: Execute<PayoutCommand, boolean>;
  private readonly answerCancel: Execute<PayoutCommand, Transaction>;

  constructor(private readonly context: Context) {
    const { money } = context;
    this.calls = new PayoutCalls(context);
    const workers = NETWORKS.map((network) => this.workOn(network));
    this.worker = { wake: () => workers.forEach((worker) => worker.wake()) };
    money.wakeAfter(payouts.insert, this.worker);

    this.record = money.define({
      unhurried: true,
      load: (tx, commands: Reporting[]) => {
        const refunded = commands.filter(({ report }) => !['pending', 'completed'].includes(report.status));
        const userIds = refunded.map(({ actorId }) => actorId);
        return Promise.all([
          loadPayouts(tx, commands),
          userIds.length > 0 ? this.refundWatcher?.(tx, userIds) : undefined,
        ]);
      },
      decide(command, books, [loaded, onRefund]) {
        const refunded = applyReport(books, loaded(command), command.report);
        if (refunded) onRefund?.(books, refunded);
      },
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

  watchRefunds(watcher: RefundWatcher): void {
    this.refundWatcher = watcher;
  }

  async takeNotice(network: NetworkName, report: PayoutState): Promise<void> {
    const { data: payoutId } = idField.safeParse(report.reference);
    const payout = payoutId === undefined ? undefined : await this.findOwner(payoutId);
    await this.apply(found(payout?.network === network ? payout : undefined), report);
  }

  /**
   * The first request to cancel does not wait for a submission under way, which is its best chance to be in time.
   * If the network does not answer now, the payment stays pending and the worker goes on cancelling.
   */
  async cancel(command: Required<PayoutCommand>): Promise<Reply<Transaction>> {
    const repeat = await this.context.money.replay<Transaction>(command);
    if (repeat) return repeat;
    const { actorId, payoutId } = command;
    const marked = await this.markCancelling({ actorId, payoutId });
    const payout = marked.status === 200 && (await this.calls.take(payoutId, 'cancelling', marked.unwrap()));
    if (payout) {
      await this.attempt(payout).catch((err: unknown) =>
        this.context.log.warn({ err, payoutId }, 'cancel not confirmed yet'),
      );
    }
    return this.answerCancel(command);
  }

  private workOn(network: NetworkName): Job {
    const { jobs } = this.context;
    workWithinShare(jobs, {
      names: ['claim completed payouts', 'payout'],
      callsAtOnce: CALLS_AT_ONCE.rechecks,
      restAfterFailureMs: 500,
      claim: (limit) => this.calls.claimRechecks(network, limit),
      work: (payout) => this.recheck(payout),
    });
    return workWithinShare(jobs, {
      names: ['claim payouts', 'payout'],
      callsAtOnce: CALLS_AT_ONCE.unfinished,
      claim: (limit) => this.calls.claimUnfinished(network, limit),
      work: (payout) => this.attempt(payout),
    });
  }

  private async attempt(payout: PayoutRow): Promise<void> {
    const report = await this.ask(payout).catch(async (error: unknown) => {
      await this.calls.release(payout.id);
      throw error;
    });
    if (report && report.status !== 'pending') return this.apply(payout, report);
    if (report && payout.stage === 'submitting') {
      if (!report.confirmation && (await this.calls.markSubmitted(payout))) return;
      await this.apply(payout, report);
    }
    await this.calls.release(payout.id);
  }

  private async ask(payout: PayoutRow): Promise<PayoutState | undefined> {
    const { id: reference, stage, amountMinor, currency, destination } = payout;
    const network = this.context.providers[payout.network];
    if (stage === 'cancelling') return network.cancel(reference);
    if (stage === 'submitted') {
      const known = await network.poll(reference);
      // The network has lost it. Sending it again is a second call, which needs its own time.
      if (known || !(await this.calls.take(reference, stage, true))) return known;
    }
    return network.submit({ reference, amountMinor: Number(amountMinor), currency, destination });
  }

  private async recheck(payout: EndedPayout): Promise<void> {
    const { id, status, details } = payout;
    const askedAt = this.context.clock.now();
    const report = await this.context.providers[payout.network].poll(id).catch(async (error: unknown) => {
      await this.calls.release(id);
      throw error;
    });
    const asBooked = report?.status === status && (details.confirmation ?? !report.confirmation);
    if (report && !asBooked) await this.apply(payout, report);
    const completedAt = status === 'completed' && details.timeline?.find(({ step }) => step === status)?.at;
    await this.calls.finishRecheck({
      id,
      askedAt,
      next: completedAt ? nextRecheck(new Date(completedAt), askedAt) : null,
    });
  }

  private async apply({ id, userId }: Pick<PayoutRow, 'id' | 'userId'>, report: PayoutState): Promise<void> {
    (await this.record({ actorId: userId, payoutId: id, report })).unwrap();
  }
}
