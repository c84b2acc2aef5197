import { MAX_SUB_ACCOUNTS } from '@wallet/core/limits';
import { tidyPasted } from '@wallet/core/pasted';
import { type AccountRow, toAccount } from '../../ledger/accounts';
import type { Books } from '../../ledger/books';
import { toTransaction } from '../../ledger/transactions';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Call, HandlersUnder } from '../handler';
import { move, subAccount } from './steps';

const goalOf = (goalMinor: number | null | undefined): bigint | null =>
  goalMinor ? BigInt(goalMinor) : null;

const nameKey = (name: string): string => tidyPasted(name).normalize().replace(/\s+/g, ' ').toLowerCase();

function requireFreeName(books: Books, userId: string, name: string): void {
  if (books.accountsOf(userId).some((account) => nameKey(account.name) === nameKey(name)))
    throw Refusal.withDetails('NAME_TAKEN', { field: 'name' });
}

/** Ends whatever uses the account, in the commit that deletes it. */
export type OnDeleted = (books: Books, account: AccountRow) => void;

export function subAccountRoutes(
  { money, currencies }: Context,
  onDeleted: OnDeleted,
): HandlersUnder<'/sub-accounts'> {
  return {
    'POST /sub-accounts': money.define({
      decide({ actorId, body }: Call<'POST /sub-accounts'>, books) {
        const currency = currencies.get(body.currency).code;
        if (books.accountsOf(actorId).filter(({ kind }) => kind === 'sub').length >= MAX_SUB_ACCOUNTS) {
          throw new Refusal('LIMIT', `You can have up to ${MAX_SUB_ACCOUNTS} sub-accounts.`, {
            reason: 'subAccounts',
          });
        }
        requireFreeName(books, actorId, body.name);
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
        const account = subAccount(books, call.actorId, call.params.id);
        const { name = account.name, goalMinor } = call.body;
        // An account keeps its own name, even one that it shares.
        if (nameKey(name) !== nameKey(account.name)) requireFreeName(books, call.actorId, name);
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
           where user_id = any ($1::uuid[]) and type in ('bill', 'xborder') and status = 'pending'`,
          [calls.map(({ actorId }) => actorId)],
        ),
      decide(call, books, payingAccounts) {
        const account = subAccount(books, call.actorId, call.params.id);
        if (account.balanceMinor !== 0n) throw new Refusal('BALANCE_NOT_ZERO');
        if (payingAccounts.some(({ id }) => id === account.id)) throw new Refusal('PAYMENTS_PENDING');
        onDeleted(books, account);
        return toAccount(books.change(account, { archived: true }));
      },
    }),

    'POST /sub-accounts/{id}/move': money.define({
      decide: ({ actorId, params, body, idempotency }: Call<'POST /sub-accounts/{id}/move'>, books) =>
        toTransaction(
          move(books, {
            userId: actorId,
            subAccountId: params.id,
            direction: body.direction,
            amountMinor: BigInt(body.amountMinor),
            origin: { idempotencyKey: idempotency.key },
          }),
        ),
    }),
  };
}
