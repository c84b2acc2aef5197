import type { PlannedPayment } from '@wallet/core/contract';
import type { Queryable } from '../../db/database';
import type { Books } from '../../ledger/books';
import type { TransactionRow } from '../../ledger/transactions';
import type { SavedPayee } from './payees';
import type { Position } from './position';

/** What will be paid to this payee unasked in the next 30 days, soonest first. Nothing that is paused or blocked. */
export type Planned = (position: Position, now: Date) => PlannedPayment[];

/** Each is called under the wallet's lock, and may write to the books. */
export interface BillEvents {
  /** Just after a look-up changed anything, after a payment to the biller account ended, and at least daily. */
  reviewed(books: Books, position: Position): void;
  /** In the commit that changes its number or removes it. `payee` is as it was. */
  payeeEnded(books: Books, payee: SavedPayee, how: 'renumbered' | 'removed'): void;
  /** In the commit that refunds a bill payment on the network's word; see `details.failureReason`. */
  refunded(books: Books, payment: TransactionRow): void;
}

/** Filled by whatever pays bills on a user's behalf. Each reads its state for a list of users at once. */
export interface BillHooks {
  planned(db: Queryable, userIds: string[]): Promise<Planned>;
  events(tx: Queryable, userIds: string[]): Promise<Partial<BillEvents>>;
}

export const NO_HOOKS: BillHooks = {
  planned: () => Promise.resolve(() => []),
  events: () => Promise.resolve({}),
};
