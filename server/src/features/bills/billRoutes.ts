import type { AmountDue } from '@wallet/core/contract';
import { DAY_MS, later } from '../../clock';
import type { Books } from '../../ledger/books';
import { toTransaction } from '../../ledger/transactions';
import { Refusal } from '../../refusal';
import type { AccountReader } from '../accounts/accountReader';
import type { Context } from '../context';
import { type LoadedQuotes, loadQuotes, type Quoter, type Terms, termsOf, usableQuote } from '../fx/quotes';
import type { Call, HandlersUnder } from '../handler';
import type { PayoutLifecycle } from '../payouts/lifecycle';
import { type PayoutRow, payouts, startPayout } from '../payouts/payouts';
import { arrivalDate, requireBillerTakes } from './billRules';
import { amountDueOf, ownPayee, payeesOf, type SavedPayee } from './payees';

type Paying = Call<'POST /bills/pay'> & { due: AmountDue | null };

const RECENT_BILLS = `${payouts.select} join transactions using (id)
  where payouts.user_id = any ($1::uuid[]) and payouts.created_at > $2 and status in ('pending', 'completed')`;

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

function refuseRepeat(recent: PayoutRow[], payee: SavedPayee, amountMinor: number): void {
  const earlier = recent.find(
    ({ userId, destination, amountMinor: paidMinor }) =>
      userId === payee.userId &&
      paidMinor === BigInt(amountMinor) &&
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

  const pay = money.define({
    load: (tx, calls: Paying[]) =>
      Promise.all([
        payeesOf(tx, calls),
        loadQuotes(tx, calls),
        tx.query<PayoutRow>(RECENT_BILLS, [calls.map(({ actorId }) => actorId), later(clock.now(), -DAY_MS)]),
      ]),
    decide(call, books, [saved, quotes, recent]) {
      const payee = ownPayee(saved, call.actorId, call.body.payeeId);
      const { biller, billerId, accountNumber } = payee;
      requireBillerTakes(biller, call.body.amountMinor, call.due);
      const terms = billTerms(call, biller.currency, books, quotes);
      if (!call.body.allowDuplicate) refuseRepeat(recent, payee, call.body.amountMinor);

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
      const { biller } = ownPayee(await payeesOf(db, [call]), call.actorId, payeeId);
      requireBillerTakes(biller, amountMinor, null);
      const from = await accounts.one(call.actorId, accountId);
      return quoter.issue({
        purpose: 'bill',
        from,
        targetId: payeeId,
        toCurrency: biller.currency,
        side: 'exactTo',
        amountMinor,
      });
    },

    'POST /bills/pay': async (call) => {
      const payee = (await payeesOf(db, [call])).find(({ id }) => id === call.body.payeeId);
      const reply = await pay({
        ...call,
        due: payee && !payee.biller.partial ? await amountDueOf(context, payee) : null,
      });
      lifecycle.worker.wake();
      return reply;
    },

    'POST /bills/{id}/cancel': ({ actorId, params, idempotency }) =>
      lifecycle.cancel({ actorId, payoutId: params.id, idempotency }),
  };
}
