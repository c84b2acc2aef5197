import type { AmountDue } from '@wallet/core/contract';
import { DAY_MS, later } from '../../clock';
import { batchedLookup } from '../../db/batcher';
import type { Queryable } from '../../db/database';
import type { Books } from '../../ledger/books';
import { toTransaction } from '../../ledger/transactions';
import { ownedBy, Refusal } from '../../refusal';
import type { AccountReader } from '../accounts/accountReader';
import type { Context } from '../context';
import { type LoadedQuotes, loadQuotes, type Quoter, type Terms, termsOf, usableQuote } from '../fx/quotes';
import type { Call, HandlersUnder } from '../handler';
import type { PayoutLifecycle } from '../payouts/lifecycle';
import { type PayoutRow, payouts, startPayout } from '../payouts/payouts';
import { arrivalDate, requireBillerTakes } from './billRules';
import { amountDueOf, payeesById, type SavedPayee } from './payees';

/** `payee` is as it was when the call came, so that the amount due and the payment name one account. */
type Paying = Call<'POST /bills/pay'> & { payee: SavedPayee | undefined; due: AmountDue | null };

/** The pending or completed payouts of the last 24 hours that have a caller's amount, newest first. */
function sameAmountLately(db: Queryable, calls: Paying[], now: Date): Promise<PayoutRow[]> {
  return db.query(
    `select earlier.* from unnest($1::uuid[], $2::bigint[]) as asked (user_id, amount_minor),
     lateral (${payouts.select}
       where user_id = asked.user_id and amount_minor = asked.amount_minor and created_at > $3
         and (select status from transactions where id = payouts.id) in ('pending', 'completed')
       order by created_at desc) as earlier`,
    [calls.map(({ actorId }) => actorId), calls.map(({ body }) => body.amountMinor), later(now, -DAY_MS)],
  );
}

function billTerms({ actorId, body }: Paying, currency: string, books: Books, quotes: LoadedQuotes): Terms {
  const account = books.account(actorId, body.accountId);
  const amountMinor = BigInt(body.amountMinor);
  if (!body.quoteId) {
    if (account.currency !== currency)
      throw Refusal.ofField('quoteId', 'Is needed to pay from another currency');
    return { userId: actorId, debitAccountId: account.id, amountMinor, currency };
  }
  const quote = usableQuote(quotes, { id: body.quoteId, userId: actorId, purpose: 'bill' }, books.now);
  if (
    quote.targetId !== body.payeeId ||
    quote.fromAccountId !== account.id ||
    quote.creditMinor !== amountMinor
  ) {
    throw Refusal.ofField('quoteId', 'Is for another payee, account or amount');
  }
  return termsOf(quote);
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

export function billRoutes(
  context: Context,
  quoter: Quoter,
  accounts: AccountReader,
  lifecycle: PayoutLifecycle,
): HandlersUnder<'/bills'> {
  const { db, clock, money } = context;

  const findPayee = batchedLookup(
    (ids) => payeesById(db, ids),
    ({ id }) => id,
  );

  const pay = money.define({
    load: (tx, calls: Paying[]) =>
      Promise.all([
        loadQuotes(tx, calls),
        sameAmountLately(
          tx,
          calls.filter(({ body }) => !body.allowDuplicate),
          clock.now(),
        ),
      ]),
    decide(call, books, [quotes, recent]) {
      const payee = ownedBy(call.actorId, call.payee);
      const { biller, billerId, accountNumber } = payee;
      requireBillerTakes(payee, call.body.amountMinor, call.due);
      const terms = billTerms(call, biller.currency, books, quotes);
      if (!call.body.allowDuplicate) refuseRepeat(recent, payee);

      const details = {
        ...terms.details,
        counterpartyName: biller.name,
        dateAvailable: arrivalDate(books.now, biller.deliveryBusinessDays),
        bill: {
          billerId,
          country: biller.country,
          category: biller.category,
          accountLast4: accountNumber.slice(-4),
          beneficiaryName: payee.beneficiaryName ?? undefined,
        },
      };
      const bill = {
        ...terms,
        type: 'bill',
        counterpartyId: payee.id,
        idempotencyKey: call.idempotency.key,
        details,
      } as const;
      return toTransaction(
        startPayout(books, bill, { network: 'billers', destination: { billerId, accountNumber } }),
      );
    },
  });

  return {
    'POST /bills/quote': async (call) => {
      const { payeeId, accountId, amountMinor } = call.body;
      const payee = ownedBy(call.actorId, await findPayee(payeeId));
      requireBillerTakes(payee, amountMinor, null);
      const from = await accounts.one(call.actorId, accountId);
      return quoter.issue({
        purpose: 'bill',
        from,
        targetId: payeeId,
        toCurrency: payee.biller.currency,
        side: 'exactTo',
        amountMinor,
      });
    },

    'POST /bills/pay': async (call) => {
      const payee = await findPayee(call.body.payeeId);
      const needsDue = payee?.userId === call.actorId && !payee.biller.partial;
      const reply = await pay({ ...call, payee, due: needsDue ? await amountDueOf(context, payee) : null });
      lifecycle.worker.wake();
      return reply;
    },

    'POST /bills/{id}/cancel': ({ actorId, params, idempotency }) =>
      lifecycle.cancel({ actorId, payoutId: params.id, idempotency }),
  };
}
