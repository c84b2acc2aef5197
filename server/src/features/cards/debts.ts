import { USD } from '@wallet/core/money';
import type { Queryable } from '../../db/database';
import { groupBy, indexBy } from '../../db/table';
import { adjust } from '../../ledger/adjustments';
import type { Books } from '../../ledger/books';
import type { Follower } from '../../ledger/followers';
import { type TransactionRow, transactionsById } from '../../ledger/transactions';
import { found } from '../../refusal';
import { settle, tell } from '../messages/tell';
import { cardCollected, cardOwed, inUsd } from './messages';
import { type PurchaseRow, purchases, savePurchase } from './tables';

/** A purchase and the holder's row for it. */
export interface Charge {
  purchase: PurchaseRow;
  payment: TransactionRow;
}

export interface Debt extends Charge {
  /** The transactions of this purchase that have an open case. Nothing is collected while there is one. */
  disputedIds: string[];
}

export const smallest = (one: bigint, other: bigint): bigint => (one < other ? one : other);

const topicOf = ({ payment }: Charge): string => `owed:${payment.id}`;

/** A case on a released hold, a collection or a refund is a case on their purchase. */
const DISPUTED_IDS = `array(
  select disputed.id::text from cases join transactions as disputed on disputed.id = cases.transaction_id
  where cases.user_id = card_purchases.user_id and cases.status = 'open' and disputed.type = 'card'
    and (disputed.external_ref = card_purchases.reference
      or disputed.details ->> 'correctsId' = card_purchases.transaction_id::text))`;

/** Each user's purchases that owe something, oldest first. Read them under the wallets' locks. */
export async function debtsByUser(tx: Queryable, userIds: readonly string[]): Promise<Map<string, Debt[]>> {
  const rows = await tx.query<PurchaseRow & Pick<Debt, 'disputedIds'>>(
    `select ${purchases.columns}, ${DISPUTED_IDS} as "disputedIds" from card_purchases
     where user_id = any ($1::uuid[]) and owed_minor > 0 order by transaction_id`,
    [userIds],
  );
  if (rows.length === 0) return new Map();
  const payments = await paymentsOf(tx, rows);
  const debts = rows.map(({ disputedIds, ...purchase }) => ({
    purchase,
    payment: found(payments.get(found(purchase.transactionId))),
    disputedIds,
  }));
  return groupBy(debts, ({ payment }) => payment.userId);
}

export async function paymentsOf(tx: Queryable, rows: PurchaseRow[]): Promise<Map<string, TransactionRow>> {
  const ids = rows.flatMap(({ transactionId }) => transactionId ?? []);
  return indexBy(await transactionsById(tx, ids), ({ id }) => id);
}

/** What a purchase has taken from the wallet, collections included, less its merchant's refunds. */
export async function paidForPurchaseMinor(tx: Queryable, transactionId: string): Promise<bigint> {
  const [paid] = await tx.query<{ minor: bigint }>(
    `select greatest(hold_minor + charged_minor - owed_minor - refunded_minor, 0) as minor
     from card_purchases where transaction_id = $1`,
    [transactionId],
  );
  return paid?.minor ?? 0n;
}

function changeOwed(books: Books, charge: Charge, byMinor: bigint): void {
  const { purchase, payment } = charge;
  purchase.owedMinor += byMinor;
  books.write(savePurchase, purchase);
  books.announce([payment.userId, 'wallet.changed', 'card']);
  if (purchase.owedMinor === 0n) settle(books, payment.userId, topicOf(charge));
}

/** For a settlement that has posted this amount to `card_owed`. */
export function owe(books: Books, charge: Charge, amountMinor: bigint): void {
  const { userId, id: transactionId } = charge.payment;
  changeOwed(books, charge, amountMinor);
  books.change(books.balanceIn(userId, USD.code), { watched: true });
  tell(books, cardOwed, {
    userId,
    about: { transactionId },
    facts: { amount: inUsd(amountMinor), merchant: charge.purchase.merchant },
    topics: [topicOf(charge)],
  });
}

/** Takes what is owed from the main account, up to `availableMinor`. Gives what it took. */
export function collect(books: Books, charge: Charge, availableMinor: bigint): bigint {
  const { purchase, payment } = charge;
  const amountMinor = smallest(purchase.owedMinor, availableMinor);
  if (amountMinor === 0n) return 0n;
  const collection = adjust(books, {
    adjustment: 'collection',
    corrects: payment,
    account: books.balanceIn(payment.userId, USD.code),
    amountMinor: -amountMinor,
    house: { house: 'card_owed' },
  });
  changeOwed(books, charge, -amountMinor);
  tell(books, cardCollected, {
    userId: payment.userId,
    about: { transactionId: collection.id },
    facts: { amount: inUsd(amountMinor), merchant: purchase.merchant, paidOff: purchase.owedMinor === 0n },
  });
  return amountMinor;
}

/** Collects from one wallet as far as its main account goes. `afterCaseOn` names a case that this commit closes. */
export function collectDebts(books: Books, debts: Debt[], afterCaseOn?: string): void {
  for (const debt of debts) {
    if (debt.disputedIds.some((id) => id !== afterCaseOn)) continue;
    collect(books, debt, books.balanceIn(debt.payment.userId, USD.code).balanceMinor);
  }
}

/** The operator bears all that the purchase owes. Gives that amount. */
export function writeOffDebt(books: Books, charge: Charge): bigint {
  const { purchase } = charge;
  const amountMinor = purchase.owedMinor;
  books.post([
    { house: 'card_losses', currency: USD.code, amountMinor: -amountMinor },
    { house: 'card_owed', currency: USD.code, amountMinor },
  ]);
  purchase.chargedMinor -= amountMinor;
  purchase.lossMinor += amountMinor;
  changeOwed(books, charge, -amountMinor);
  return amountMinor;
}

export const debtCollector: Follower = async (tx, userIds) => {
  const byUser = await debtsByUser(tx, userIds);
  return (books, userId) => {
    const debts = byUser.get(userId) ?? [];
    collectDebts(books, debts);
    return debts.some(({ purchase }) => purchase.owedMinor > 0n)
      ? [books.balanceIn(userId, USD.code).id]
      : [];
  };
};
