import { CASE_WINDOW_DAYS, MAX_OPEN_CASES } from '@wallet/core/limits';
import { DAY_MS, later } from '../../clock';
import { indexBy } from '../../db/table';
import { type TransactionRow, transactionsById } from '../../ledger/transactions';
import { ownedBy, Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Call, HandlersUnder } from '../handler';
import { cursorPage, seqBefore } from '../paging';
import { askNetworkAgain } from '../payouts/payouts';
import { openCase } from './steps';
import { type CaseRow, cases, openCasesOf, toSupportCase } from './tables';

type Reporting = Call<'POST /cases'>;

function reportedTransaction(
  { actorId, body: { transactionId, reason } }: Reporting,
  loaded: Map<string, TransactionRow>,
  now: Date,
): TransactionRow | undefined {
  if (reason === 'closeWallet' || (reason === 'other' && !transactionId)) return undefined;
  if (!transactionId) throw Refusal.ofField('transactionId', 'Is needed for this reason');
  const reported = ownedBy(actorId, loaded.get(transactionId));
  if (reported.createdAt < later(now, -CASE_WINDOW_DAYS * DAY_MS))
    throw new Refusal('LIMIT', `A problem can be reported for ${CASE_WINDOW_DAYS} days.`, {
      reason: 'tooOld',
    });
  return reported;
}

/** What was collected for a purchase is disputed, paused and credited with that purchase. */
function subjectOf({ id, adjustment, details }: TransactionRow): string {
  return (adjustment === 'collection' && details.correctsId) || id;
}

export function caseRoutes({ db, money }: Context): HandlersUnder<'/cases'> {
  return {
    'GET /cases': async ({ actorId, query: { transactionId, cursor, limit } }) => {
      const rows = await db.query<CaseRow>(
        `${cases.select} where user_id = $1 and ($2::uuid is null or transaction_id = $2)
           and seq < ${seqBefore('$3', 'select seq from cases where id = $3 and user_id = $1')}
         order by seq desc limit $4`,
        [actorId, transactionId ?? null, cursor ?? null, limit + 1],
      );
      return cursorPage(rows.map(toSupportCase), limit);
    },

    'POST /cases': money.define({
      load: (tx, calls: Reporting[]) =>
        Promise.all([
          openCasesOf(
            tx,
            calls.map(({ actorId }) => actorId),
          ),
          transactionsById(
            tx,
            calls.flatMap(({ body }) => body.transactionId ?? []),
          ).then((rows) => indexBy(rows, ({ id }) => id)),
        ]),
      decide(call, books, [openByUser, transactions]) {
        const { actorId: userId, body } = call;
        const reported = reportedTransaction(call, transactions, books.now);
        const transactionId = reported ? subjectOf(reported) : null;
        const open = openByUser.get(userId) ?? [];
        const same = open.find((other) =>
          transactionId
            ? other.transactionId === transactionId
            : body.reason === 'closeWallet' && other.reason === body.reason,
        );
        if (same) throw Refusal.withDetails('CASE_OPEN', { existingId: same.id });
        if (open.length >= MAX_OPEN_CASES)
          throw new Refusal('LIMIT', `You can have up to ${MAX_OPEN_CASES} open cases.`, {
            reason: 'openCases',
          });
        if (transactionId) askNetworkAgain(books, transactionId);
        return toSupportCase(
          openCase(books, { userId, transactionId, reason: body.reason, note: body.note || null }),
        );
      },
    }),
  };
}
