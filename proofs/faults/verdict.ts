import assert from 'node:assert/strict';
import type { Transaction } from '@wallet/core/contract';
import type { ListedPayment } from '@wallet/sandbox/standIn';
import { balancesByName, bodyOf, until } from '@wallet/testkit';
import { wholeHistory } from '../support/history';
import type { Acknowledged, Customer } from './customer';
import type { HttpLink } from './httpLink';

type AtNetwork = Map<string, ListedPayment>;

const STATUS_FOR = {
  pending: 'pending',
  completed: 'completed',
  rejected: 'failed',
  cancelled: 'failed',
  returned: 'reversed',
} as const;

const isPayout = ({ type }: Pick<Transaction, 'type'>): boolean => type === 'bill' || type === 'xborder';

export async function networkPayments(link: HttpLink): Promise<AtNetwork> {
  const { items } = bodyOf<{ items: ListedPayment[] }>(await link.control('GET /control/payments'));
  return new Map(items.map((payment) => [payment.reference, payment]));
}

function historyOf(customer: Customer): Promise<Transaction[]> {
  return wholeHistory((query) => customer.must('GET /transactions', { query }));
}

/** The network lists no payment whose cancel got there first. */
function hasEndedInAgreement(payout: Transaction, atNetwork: AtNetwork): boolean {
  return (
    payout.status !== 'pending' &&
    payout.status === STATUS_FOR[atNetwork.get(payout.id)?.status ?? 'cancelled']
  );
}

function expectedBalances(acknowledged: Acknowledged[], atNetwork: AtNetwork): Record<string, number> {
  const balances: Record<string, number> = { Jar: 0 };
  for (const movement of acknowledged) {
    if (isPayout(movement) && atNetwork.get(String(movement.id))?.status !== 'completed') continue;
    for (const [name, change] of Object.entries(movement.changes))
      balances[name] = (balances[name] ?? 0) + change;
  }
  return balances;
}

function assertSameMovements(history: Transaction[], acknowledged: Acknowledged[]): void {
  const stored = new Set(history.map(({ id }) => id));
  assert.deepEqual(
    acknowledged.filter(({ id }) => id && !stored.has(id)),
    [],
    'Acknowledged movements were lost',
  );
  const types = (movements: { type: string }[]): string[] => movements.map(({ type }) => type).sort();
  assert.deepEqual(types(history), types(acknowledged));
}

/** Waits for every payout to end as the network says it did, then holds each wallet to what was acknowledged. */
export async function judge(customers: Customer[], link: HttpLink, earlier?: AtNetwork): Promise<void> {
  const payouts: Transaction[] = [];
  for (const customer of customers) {
    const { acknowledged, user } = customer;
    const ended = async (): Promise<[Transaction[], AtNetwork] | false> => {
      const [history, atNetwork] = [await historyOf(customer), await networkPayments(link)];
      return (
        history.length >= acknowledged.length &&
        history.filter(isPayout).every((payout) => hasEndedInAgreement(payout, atNetwork)) && [
          history,
          atNetwork,
        ]
      );
    };
    const [history, atNetwork] = await until(
      `nothing of ${user.email} is missing, and the payouts end as the network's did`,
      ended,
      {
        everyMs: 1000,
        withinMs: 360_000,
      },
    );
    assertSameMovements(history, acknowledged);
    assert.deepEqual(
      balancesByName(await customer.must('GET /accounts')),
      expectedBalances(acknowledged, atNetwork),
    );

    payouts.push(...history.filter(isPayout));
    for (const row of history)
      link.tally.add(
        `${row.planId ? 'by a plan:' : 'acknowledged'} ${row.type}${isPayout(row) ? `, ${row.status}` : ''}`,
      );
  }

  const atNetwork = await networkPayments(link);
  for (const { id, amountMinor, counterAmountMinor: deliveredMinor = amountMinor } of payouts) {
    assert.equal(atNetwork.get(id)?.amountMinor ?? deliveredMinor, deliveredMinor);
    atNetwork.delete(id);
  }
  const unexplained = [...atNetwork.keys()].filter((reference) => !earlier?.has(reference));
  assert.deepEqual(unexplained, [], 'The network took payments that no wallet shows');
}
