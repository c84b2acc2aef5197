// Holding and closing a wallet reach into most features, so they stand above them all.
import { shortReference } from '@wallet/core/identifiers';
import { moneyText } from '@wallet/core/money';
import { Currencies } from '../../db/currencies';
import type { Queryable } from '../../db/database';
import { newId } from '../../db/ids';
import { adjust } from '../../ledger/adjustments';
import type { Books } from '../../ledger/books';
import { Refusal } from '../../refusal';
import { type CurrentCard, currentCards } from '../cards/cards';
import { closeCardForGood } from '../cards/closing';
import { endClaims } from '../employers/claims';
import { type Desk, logInBooks, withMoneyPath } from '../operator/desk';
import { hasWagesDue } from '../payroll/slices';
import { endPlansOfWallet, wakePlansOfWallet } from '../plans/steps';
import { type RequestRow, requests, statusAt } from '../requests/requests';
import { closeRequest } from '../requests/steps';
import { lockHolder } from '../users/operator';
import { setWalletStatus } from '../users/steps';
import type { Holder } from '../users/users';

interface Loose {
  card: CurrentCard | undefined;
  pending: { id: string }[];
  wagesDue: boolean;
  /** Made or received. An answer locks both wallets, so this one's lock keeps them as they are. */
  unanswered: RequestRow[];
}

async function changeWallet<State>(
  desk: Desk,
  who: string,
  load: (tx: Queryable, userId: string) => Promise<State>,
  decide: (books: Books, holder: Holder, state: State) => string,
): Promise<string> {
  const holder = await lockHolder(desk.db, who);
  const reply = await withMoneyPath(desk, (money) =>
    money.define({
      load: (tx) => load(tx, holder.id),
      decide: (_command, books, state) =>
        logInBooks(desk, books, { subjectId: holder.id, description: decide(books, holder, state) }),
    })({ actorId: holder.id }),
  );
  return reply.unwrap();
}

export function setHold(desk: Desk, who: string, held: boolean): Promise<string> {
  return changeWallet(
    desk,
    who,
    () => Promise.resolve(),
    (books, { id, email }) => {
      const status = books.statusOf(id);
      if (status !== (held ? 'open' : 'held'))
        throw new Refusal(
          'VALIDATION',
          `The wallet of ${email} is ${status === 'open' ? 'not held' : `already ${status}`}.`,
        );
      setWalletStatus(books, id, held ? 'held' : 'open');
      if (!held) wakePlansOfWallet(books, id);
      return `${held ? 'Held' : 'Released'} the wallet of ${email}`;
    },
  );
}

async function looseEndsOf(tx: Queryable, userId: string): Promise<Loose> {
  const [cards, pending, wagesDue, unanswered] = await Promise.all([
    currentCards(tx, [userId]),
    tx.query<{ id: string }>(
      `select id from transactions where user_id = $1 and status = 'pending' limit 10`,
      [userId],
    ),
    hasWagesDue(tx, userId),
    tx.query<RequestRow>(
      `${requests.select} where (from_user_id = $1 or to_user_id = $1) and status = 'open'`,
      [userId],
    ),
  ]);
  return { card: cards.get(userId), pending, wagesDue, unanswered };
}

function requireNothingLoose({ card, pending, wagesDue }: Loose): void {
  const loose = [
    pending.length > 0 && `pending payments (${pending.map(({ id }) => shortReference(id)).join(', ')})`,
    Number(card?.owedMinor) > 0 && 'money owed on its card',
    wagesDue && 'wages that are scheduled',
  ].filter(Boolean);
  if (loose.length > 0)
    throw new Refusal('PAYMENTS_PENDING', `The wallet cannot be closed yet: it has ${loose.join(', and ')}.`);
}

/** Run again, it pays out whatever has reached the closed wallet since. */
export async function closeWallet(
  desk: Desk,
  who: string,
  reference = shortReference(newId()),
): Promise<string> {
  const currencies = new Currencies(desk.db);
  await currencies.reload();
  return changeWallet(desk, who, looseEndsOf, (books, { id, email }, loose) => {
    requireNothingLoose(loose);
    const paidOut = books
      .accountsOf(id)
      .filter(({ balanceMinor }) => balanceMinor > 0n)
      .map((account) =>
        adjust(books, {
          adjustment: 'closure',
          account,
          amountMinor: -account.balanceMinor,
          house: { house: 'closed_wallets' },
          externalRef: reference,
        }),
      )
      .map(({ amountMinor, currency }) => moneyText(amountMinor, currencies.get(currency)));
    const payment =
      paidOut.length > 0 ? `recorded ${paidOut.join(' and ')} as paid out under ${reference}` : undefined;

    if (books.statusOf(id) === 'closed') {
      if (!payment) throw new Refusal('VALIDATION', `The wallet of ${email} is already closed, and empty.`);
      return `For the closed wallet of ${email}, ${payment}`;
    }
    setWalletStatus(books, id, 'closed');
    endPlansOfWallet(books, id);
    if (loose.card) closeCardForGood(books, loose.card);
    for (const request of loose.unanswered.filter((each) => statusAt(each, books.now) === 'open'))
      closeRequest(books, request, request.fromUserId === id ? 'cancelled' : 'declined');
    books.write(endClaims, { userId: id });
    return `Closed the wallet of ${email}, ${payment ? `and ${payment}` : 'which was empty'}`;
  });
}
