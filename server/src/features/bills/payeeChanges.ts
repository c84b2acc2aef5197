import type { Biller, Payee } from '@wallet/core/contract';
import { cleanAccountNumber, fitsAccountPattern } from '@wallet/core/identifiers';
import { MAX_PAYEES } from '@wallet/core/limits';
import type { Queryable } from '../../db/database';
import { newId } from '../../db/ids';
import { groupBy, indexBy } from '../../db/table';
import type { Books } from '../../ledger/books';
import { Refusal } from '../../refusal';
import { lookUpAt, reviewPayee } from '../payouts/aftermath';
import { billerAccountOf } from '../payouts/payouts';
import type { BillEvents, BillHooks, Planned } from './hooks';
import { nextLookUp, sightingsOf } from './lookUpRecords';
import { PayeeBook } from './payeeBook';
import { ownPayee, payees, payeesOf, type SavedPayee } from './payees';
import { type Payer, paymentsBy } from './payments';
import { settleBills } from './reminders';
import { NEVER_SEEN, type Sightings } from './sightings';
import { toPayee } from './standing';

const savePayee = payees.update('id', ['accountNumber', 'beneficiaryName', 'removed']);

type Typed = { accountNumber?: string | undefined; beneficiaryName?: string | null | undefined };

interface PayeeState {
  saved: Map<string, SavedPayee[]>;
  sightings: Map<string, Sightings>;
  payeeBook: PayeeBook;
  planned: Planned;
  events: Partial<BillEvents>;
}

/** Undefined if the number does not fit the biller's format. */
export function billerAccountAt(biller: Biller, typed: string): string | undefined {
  const accountNumber = cleanAccountNumber(typed);
  const fits = fitsAccountPattern(accountNumber, biller.accountPattern) && !accountNumber.includes(':');
  return fits ? billerAccountOf({ billerId: biller.id, accountNumber }) : undefined;
}

/** `billerAccount` is the one that a command gives its payee, if it gives one. The wallets must be locked. */
export async function loadPayeeState(
  tx: Queryable,
  commands: { actorId: string; billerAccount?: string | undefined }[],
  hooks: BillHooks,
  now: Date,
): Promise<PayeeState> {
  const userIds = commands.map(({ actorId }) => actorId);
  const payers = commands.flatMap(({ actorId, billerAccount }): Payer[] =>
    billerAccount ? [{ userId: actorId, billerAccount }] : [],
  );
  const [saved, sightings, payments, planned, events] = await Promise.all([
    payeesOf(tx, userIds),
    sightingsOf(
      tx,
      payers.map(({ billerAccount }) => billerAccount),
    ),
    paymentsBy(tx, payers, now),
    hooks.planned(tx, userIds),
    hooks.events(tx, userIds),
  ]);
  return {
    saved: groupBy(saved, ({ userId }) => userId),
    sightings: indexBy(sightings, ({ id }) => id),
    payeeBook: new PayeeBook([], payments),
    planned,
    events,
  };
}

type Account = Pick<SavedPayee, 'accountNumber' | 'billerAccount' | keyof Sightings>;

function accountAt(biller: Biller, typed: string, { sightings }: PayeeState): Account {
  const billerAccount = billerAccountAt(biller, typed);
  if (!billerAccount) {
    const message = `${biller.name} account numbers look like ${biller.accountExample}.`;
    throw new Refusal('ACCOUNT_NUMBER_INVALID', message, { field: 'accountNumber' });
  }
  const { lookup, lookedUpAt, unclearSince, seen } = sightings.get(billerAccount) ?? NEVER_SEEN;
  return { accountNumber: cleanAccountNumber(typed), billerAccount, lookup, lookedUpAt, unclearSince, seen };
}

function shown(books: Books, payee: SavedPayee, { payeeBook, planned }: PayeeState): Payee {
  books.announce([payee.userId, 'wallet.changed', 'payees']);
  return toPayee(payeeBook.positionOf(payee, books.now), planned, books.now);
}

function startWatching(books: Books, payee: SavedPayee): void {
  const { billerAccount, lookup, lookedUpAt } = payee;
  lookUpAt(books, billerAccount, lookedUpAt ? nextLookUp(billerAccount, lookup, lookedUpAt) : books.now);
  reviewPayee(books, payee);
}

function stopWatching(
  books: Books,
  payee: SavedPayee,
  how: 'renumbered' | 'removed',
  state: PayeeState,
): void {
  settleBills(books, payee.userId, payee.seen?.bills ?? []);
  state.events.payeeEnded?.(books, payee, how);
}

export function addPayee(
  books: Books,
  terms: Typed & { userId: string; biller: Biller; accountNumber: string },
  state: PayeeState,
): Payee {
  const { userId, biller } = terms;
  const account = accountAt(biller, terms.accountNumber, state);
  const saved = state.saved.get(userId) ?? [];
  const twin = saved.find(({ billerAccount }) => billerAccount === account.billerAccount);
  if (twin) return { ...shown(books, twin, state), alreadySaved: true };
  if (saved.length >= MAX_PAYEES)
    throw new Refusal('LIMIT', `You can save up to ${MAX_PAYEES} payees.`, { reason: 'payees' });
  const payee: SavedPayee = {
    ...account,
    id: newId(),
    userId,
    billerId: biller.id,
    beneficiaryName: terms.beneficiaryName || null,
    removed: false,
    createdAt: books.now,
    biller,
    listed: true,
    payerName: null,
  };
  books.write(payees.insert, payee);
  startWatching(books, payee);
  return shown(books, payee, state);
}

export function changePayee(
  books: Books,
  terms: Typed & { userId: string; id: string },
  state: PayeeState,
): Payee {
  const { userId, id, accountNumber, beneficiaryName } = terms;
  const saved = state.saved.get(userId) ?? [];
  const before = ownPayee(saved, userId, id);
  const payee = {
    ...before,
    ...(accountNumber !== undefined && accountAt(before.biller, accountNumber, state)),
    ...(beneficiaryName !== undefined && { beneficiaryName: beneficiaryName || null }),
  };
  const twin = saved.find((other) => other.id !== id && other.billerAccount === payee.billerAccount);
  if (twin) throw Refusal.withDetails('DUPLICATE_PAYEE', { existingId: twin.id });
  books.write(savePayee, payee);
  if (payee.billerAccount === before.billerAccount) return shown(books, payee, state);
  stopWatching(books, before, 'renumbered', state);
  startWatching(books, payee);
  // The plans that were read have just ended.
  return shown(books, payee, { ...state, planned: () => [] });
}

export function removePayee(books: Books, userId: string, id: string, state: PayeeState): void {
  const payee = ownPayee(state.saved.get(userId) ?? [], userId, id);
  books.write(savePayee, { ...payee, removed: true });
  stopWatching(books, payee, 'removed', state);
  books.announce([userId, 'wallet.changed', 'payees']);
}
