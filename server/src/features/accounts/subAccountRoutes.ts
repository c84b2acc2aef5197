import { MAX_SUB_ACCOUNTS } from '@wallet/core/limits';
import { type AccountRow, toAccount } from '../../ledger/accounts';
import type { Books } from '../../ledger/books';
import { toTransaction } from '../../ledger/transactions';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Call, HandlersUnder } from '../handler';

function subAccount(
  books: Books,
  { actorId, params }: { actorId: string; params: { id: string } },
): AccountRow {
  const account = books.account(actorId, params.id);
  if (account.kind !== 'sub') throw new Refusal('NOT_FOUND', 'That is not a sub-account.');
  return account;
}

const goalOf = (goalMinor: number | null | undefined): bigint | null =>
  goalMinor ? BigInt(goalMinor) : null;

export function subAccountRoutes({ money, currencies }: Context): HandlersUnder<'/sub-accounts'> {
  return {
    'POST /sub-accounts': money.define({
      decide({ actorId, body }: Call<'POST /sub-accounts'>, books) {
        const currency = currencies.get(body.currency).code;
        if (books.accountsOf(actorId).filter(({ kind }) => kind === 'sub').length >= MAX_SUB_ACCOUNTS) {
          throw new Refusal('LIMIT', `You can have up to ${MAX_SUB_ACCOUNTS} sub-accounts.`, {
            reason: 'subAccounts',
          });
        }
        const account = books.newAccount({
          userId: actorId,
          kind: 'sub',
          name: body.name,
          currency,
          goalMinor: goalOf(body.goalMinor),
        });
        return toAccount(books.open(account));
      },
    }),

    'PATCH /sub-accounts/{id}': money.define({
      decide(call: Call<'PATCH /sub-accounts/{id}'>, books) {
        const account = subAccount(books, call);
        const { name = account.name, goalMinor } = call.body;
        return toAccount(
          books.change(account, {
            name,
            goalMinor: goalMinor === undefined ? account.goalMinor : goalOf(goalMinor),
          }),
        );
      },
    }),

    'DELETE /sub-accounts/{id}': money.define({
      load: (tx, calls: Call<'DELETE /sub-accounts/{id}'>[]) =>
        tx.query<{ id: string }>(
          `select distinct debit_account_id as id from transactions
           where user_id = any ($1::uuid[]) and type = 'bill' and status = 'pending'`,
          [calls.map(({ actorId }) => actorId)],
        ),
      decide(call, books, payingAccounts) {
        const account = subAccount(books, call);
        if (account.balanceMinor !== 0n) throw new Refusal('BALANCE_NOT_ZERO');
        if (payingAccounts.some(({ id }) => id === account.id)) throw new Refusal('PAYMENTS_PENDING');
        return toAccount(books.change(account, { archived: true }));
      },
    }),

    'POST /sub-accounts/{id}/move': money.define({
      decide(call: Call<'POST /sub-accounts/{id}/move'>, books) {
        const sub = subAccount(books, call);
        const balance = books.balanceIn(call.actorId, sub.currency);
        const [from, to] = call.body.direction === 'in' ? [balance, sub] : [sub, balance];
        const amountMinor = BigInt(call.body.amountMinor);
        const move = books.draft({
          userId: call.actorId,
          type: 'internal',
          debitAccountId: from.id,
          creditAccountId: to.id,
          amountMinor,
          currency: sub.currency,
          counterpartyId: sub.id,
          idempotencyKey: call.idempotency.key,
          details: { counterpartyName: sub.name },
        });
        books.post(
          [
            { account: from, transactionId: move.id, amountMinor: -amountMinor },
            { account: to, transactionId: move.id, amountMinor },
          ],
          [move],
        );
        return toTransaction(move);
      },
    }),
  };
}
