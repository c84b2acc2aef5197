import { operatorDay } from '../../clock';
import { groupBy, indexBy } from '../../db/table';
import type { Arrival } from '../../ledger/arrivals';
import type { Books } from '../../ledger/books';
import type { Follower } from '../../ledger/followers';
import { isShort, wake } from './steps';
import { livePlansOf, paydays, type PlanRow } from './tables';

interface ArrivedWage {
  id: string;
  accountId: string;
  payDate: string | null;
  /** Before anything in this commit was taken from the account. */
  balanceMinor: bigint;
}

const ARRIVED_WAGES = `
  select transaction_id as id, account_id as "accountId", details ->> 'payDate' as "payDate", balance_minor as "balanceMinor"
  from arrivals join transactions on transactions.id = transaction_id join accounts on accounts.id = account_id
  where arrivals.user_id = any ($1::uuid[]) and type = 'payroll' and adjustment is null`;

/** Records each wage for the plans that were active when it came, and gives those plans. */
function openPaydays(
  books: Books,
  plans: PlanRow[],
  arrived: Arrival[],
  wages: Map<string, ArrivedWage>,
): PlanRow[] {
  const [anyWage] = arrived.flatMap(({ transactionId }) => wages.get(transactionId) ?? []);
  const [first] = plans;
  if (!anyWage || !first) return [];
  // The followers before this one have collected what was owed on the card, out of the oldest arrivals first.
  let collectedMinor = anyWage.balanceMinor - books.account(first.userId, anyWage.accountId).balanceMinor;

  return arrived
    .filter(({ accountId }) => accountId === anyWage.accountId)
    .flatMap(({ userId, transactionId, amountMinor, createdAt }) => {
      const takenMinor = collectedMinor < amountMinor ? collectedMinor : amountMinor;
      collectedMinor -= takenMinor;
      const wage = wages.get(transactionId);
      const sharing = plans.filter(({ activeSince }) => activeSince <= createdAt);
      if (!wage || sharing.length === 0) return [];
      books.write(paydays.insert, {
        id: wage.id,
        userId,
        payDate: wage.payDate ?? operatorDay(createdAt),
        wageMinor: amountMinor,
        takenMinor,
        billsServed: false,
        planIds: sharing.map(({ id }) => id),
        createdAt,
      });
      return sharing;
    });
}

/** Pays nothing itself, since a plan may need a look-up or a rate first. What it wakes commits with the arrival. */
export const wakeForMoney: Follower = async (tx, userIds) => {
  const [plans, wages] = await Promise.all([
    livePlansOf(tx, userIds),
    tx.query<ArrivedWage>(ARRIVED_WAGES, [userIds]),
  ]);
  const byUser = groupBy(plans, ({ userId }) => userId);
  const wagesById = indexBy(wages, ({ id }) => id);

  return (books, userId, arrived) => {
    const active = (byUser.get(userId) ?? []).filter(({ status }) => status === 'active');
    const onPayday = active.filter(({ kind }) => kind === 'payday');
    const short = active.filter(isShort);
    const funded = short.filter((plan) => arrived.some(({ accountId }) => accountId === plan.accountId));
    for (const plan of new Set([...funded, ...openPaydays(books, onPayday, arrived, wagesById)]))
      wake(books, plan);
    return [...onPayday, ...short].map(({ accountId }) => accountId);
  };
};
