import type { AmountDue } from '@wallet/core/contract';
import { DAY_MS, later } from '../../clock';
import type { Queryable } from '../../db/database';
import { indexBy } from '../../db/table';
import type { Books } from '../../ledger/books';
import type { Origin, TransactionRow } from '../../ledger/transactions';
import { ownedBy, Refusal } from '../../refusal';
import { type Exchange, figuresOf } from '../fx/pricing';
import { type PayoutRow, payouts, startPayout } from '../payouts/payouts';
import { arrivalDate, requireBillerTakes } from './billRules';
import { payeesById, type SavedPayee } from './payees';

export interface BillTerms {
  userId: string;
  payeeId: string;
  accountId: string;
  /** In the biller's currency. */
  amountMinor: bigint;
  /** Needed from an account in another currency. */
  exchange?: Exchange | undefined;
  allowDuplicate?: boolean | undefined;
  /** What a look-up has just said of this account number. */
  lookedUp?: { accountNumber: string; due: AmountDue | null } | undefined;
  origin: Origin;
}

export interface BillState {
  payees: Map<string, SavedPayee>;
  recent: PayoutRow[];
}

/** Reads what `payBill` decides on. The wallets must be locked. */
export async function loadBillState(
  tx: Queryable,
  wanted: Pick<BillTerms, 'userId' | 'payeeId' | 'amountMinor'>[],
  now: Date,
): Promise<BillState> {
  const [payees, recent] = await Promise.all([
    payeesById(
      tx,
      wanted.map(({ payeeId }) => payeeId),
    ),
    tx.query<PayoutRow>(
      `select earlier.* from unnest($1::uuid[], $2::bigint[]) as asked (user_id, amount_minor),
       lateral (${payouts.select}
         where user_id = asked.user_id and amount_minor = asked.amount_minor and created_at > $3
           and (select status from transactions where id = payouts.id) in ('pending', 'completed')
         order by created_at desc) as earlier`,
      [wanted.map(({ userId }) => userId), wanted.map(({ amountMinor }) => amountMinor), later(now, -DAY_MS)],
    ),
  ]);
  return { payees: indexBy(payees, ({ id }) => id), recent };
}

function refuseRepeat(recent: PayoutRow[], payee: SavedPayee): void {
  const earlier = recent.find(
    ({ userId, destination }) =>
      userId === payee.userId &&
      'billerId' in destination &&
      destination.billerId === payee.billerId &&
      destination.accountNumber === payee.accountNumber,
  );
  if (earlier)
    throw Refusal.withDetails('DUPLICATE_PAYMENT', {
      existingId: earlier.id,
      at: earlier.createdAt.toISOString(),
    });
}

export function payBill(books: Books, terms: BillTerms, state: BillState): TransactionRow {
  const { userId, amountMinor, exchange, lookedUp } = terms;
  const payee = ownedBy(userId, state.payees.get(terms.payeeId));
  const { biller, billerId, accountNumber } = payee;
  requireBillerTakes(
    payee,
    Number(amountMinor),
    lookedUp?.accountNumber === accountNumber ? lookedUp.due : null,
  );
  const account = books.account(userId, terms.accountId);
  if (!exchange && account.currency !== biller.currency)
    throw Refusal.ofField('quoteId', 'Is needed to pay from another currency');
  if (!terms.allowDuplicate) refuseRepeat(state.recent, payee);

  const figures = exchange ? figuresOf(exchange) : { amountMinor, currency: biller.currency };
  return startPayout(
    books,
    {
      ...terms.origin,
      ...figures,
      userId,
      type: 'bill',
      debitAccountId: account.id,
      counterpartyId: payee.id,
      details: {
        ...figures.details,
        counterpartyName: biller.name,
        dateAvailable: arrivalDate(books.now, biller.deliveryBusinessDays),
        bill: {
          billerId,
          country: biller.country,
          category: biller.category,
          accountLast4: accountNumber.slice(-4),
          beneficiaryName: payee.beneficiaryName ?? undefined,
        },
      },
    },
    { network: 'billers', destination: { billerId, accountNumber } },
  );
}
