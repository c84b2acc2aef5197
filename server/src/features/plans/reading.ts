import type { Plan, PlanRun } from '@wallet/core/contract';
import type { Queryable } from '../../db/database';
import { indexBy } from '../../db/table';
import { transactionsById, type TransactionRow } from '../../ledger/transactions';
import { loadPayeeBook, type PayeeBook } from '../bills/payeeBook';
import { seqBefore } from '../paging';
import { type Outlook, outlooksOf } from './outlook';
import { type PlanRow, planRuns, type RunRow } from './tables';
import { toPlanPayee } from './terms';
import { toPlan, toRun } from './views';
import { LoadedPlans, positionOf, type WalletPlans } from './walletPlans';

async function paidBy(db: Queryable, runs: RunRow[]): Promise<Map<string, TransactionRow>> {
  const ids = runs.flatMap(({ transactionId }) => transactionId ?? []);
  return indexBy(ids.length > 0 ? await transactionsById(db, ids) : [], ({ id }) => id);
}

/** Newest first. */
export async function runsBefore(
  db: Queryable,
  planId: string,
  cursor: string | undefined,
  limit: number,
): Promise<PlanRun[]> {
  const runs = await db.query<RunRow>(
    `${planRuns.select} where plan_id = $1 and seq < ${seqBefore('$2', 'select seq from plan_runs where id = $2 and plan_id = $1')}
     order by seq desc limit $3`,
    [planId, cursor ?? null, limit],
  );
  const transactions = await paidBy(db, runs);
  return runs.map((run) => toRun(run, transactions));
}

/** What the routes show of a list of users' plans. */
export class ShownPlans {
  private constructor(
    readonly loaded: LoadedPlans,
    readonly payees: PayeeBook,
    private readonly lastPaid: Map<string, TransactionRow>,
    private readonly lastWages: Map<string, { amountMinor: bigint }>,
  ) {}

  /** `newPayeeIds` are those of plans that do not exist yet. */
  static async read(db: Queryable, userIds: string[], newPayeeIds: string[], now: Date): Promise<ShownPlans> {
    const [loaded, wages] = await Promise.all([
      LoadedPlans.read(db, userIds),
      db.query<{ userId: string; amountMinor: bigint }>(
        `select wage.* from unnest($1::uuid[]) as wanted (id), lateral (
           select user_id as "userId", amount_minor as "amountMinor" from transactions
           where user_id = wanted.id and type = 'payroll' and adjustment is null order by seq desc limit 1) as wage`,
        [userIds],
      ),
    ]);
    const payeeIds = [...new Set([...loaded.payeeIds, ...newPayeeIds])];
    const [payees, lastPaid] = await Promise.all([
      loadPayeeBook(
        db,
        payeeIds.map((payeeId) => ({ payeeId })),
        now,
      ),
      paidBy(
        db,
        loaded.all.flatMap((plan) => loaded.runsOf(plan).slice(0, 1)),
      ),
    ]);
    return new ShownPlans(
      loaded,
      payees,
      lastPaid,
      indexBy(wages, ({ userId }) => userId),
    );
  }

  outlooks(wallet: WalletPlans, userId: string): Map<string, Outlook> {
    return outlooksOf(wallet, this.lastWages.get(userId)?.amountMinor);
  }

  show(wallet: WalletPlans, plan: PlanRow, outlook: Outlook | undefined): Plan {
    const [run] = this.loaded.runsOf(plan);
    const payee =
      plan.payeeId && plan.status !== 'ended' ? toPlanPayee(positionOf(wallet, plan).payee) : plan.payee;
    return toPlan({ ...plan, payee }, outlook, run && toRun(run, this.lastPaid));
  }
}
