import { toTransaction, transactionsById } from '../../ledger/transactions';
import { ownedBy } from '../../refusal';
import type { Context } from '../context';
import type { HandlersUnder } from '../handler';
import { cursorPage } from '../paging';
import { listTransactions } from './listTransactions';

export function activityRoutes({ db }: Context): HandlersUnder<'/transactions'> {
  return {
    'GET /transactions': async ({ actorId, query }) =>
      cursorPage((await listTransactions(db, actorId, query)).map(toTransaction), query.limit),

    'GET /transactions/{id}': async ({ actorId, params }) =>
      toTransaction(ownedBy(actorId, (await transactionsById(db, [params.id]))[0])),
  };
}
