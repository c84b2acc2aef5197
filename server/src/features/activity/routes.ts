import { indexBy } from '../../db/table';
import {
  toTransaction,
  type TransactionRow,
  transactions,
  transactionsById,
} from '../../ledger/transactions';
import { ownedBy } from '../../refusal';
import type { Context } from '../context';
import type { Call, HandlersUnder } from '../handler';
import { pageOf } from '../paging';
import { listTransactions } from './listTransactions';

const MAX_ALERTS = 50;
const saveSeen = transactions.update('id', ['unseen']);

export function activityRoutes({ db, money }: Context): HandlersUnder<'/transactions' | '/alerts'> {
  return {
    'GET /transactions': async ({ actorId, query }) =>
      pageOf((await listTransactions(db, actorId, query)).map(toTransaction), query.limit),

    'GET /transactions/{id}': async ({ actorId, params }) =>
      toTransaction(ownedBy(actorId, (await transactionsById(db, [params.id]))[0])),

    'GET /alerts': async ({ actorId }) => {
      const rows = await db.query<TransactionRow>(
        `${transactions.select} where user_id = $1 and unseen order by seq desc limit ${MAX_ALERTS}`,
        [actorId],
      );
      return { items: rows.map(toTransaction) };
    },

    'DELETE /alerts/{id}': money.define({
      load: async (tx, calls: Call<'DELETE /alerts/{id}'>[]) =>
        indexBy(
          await transactionsById(
            tx,
            calls.map(({ params }) => params.id),
          ),
          ({ id }) => id,
        ),
      decide({ actorId, params }, books, rows) {
        books.write(saveSeen, { id: ownedBy(actorId, rows.get(params.id)).id, unseen: false });
        return {};
      },
    }),
  };
}
