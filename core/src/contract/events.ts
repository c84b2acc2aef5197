import type { Transaction } from './transactions';
import type { MoneyRequest } from './transfers';

/** What a client should read again. */
export type ChangedPart = 'messages' | 'payees' | 'plans' | 'card' | 'cases' | 'profile' | 'sessions';

/** What the server sends over Socket.IO, to the owner alone. */
export interface WalletEvents {
  'transaction.updated': (transaction: Transaction) => void;
  'request.created': (request: MoneyRequest) => void;
  'request.updated': (request: MoneyRequest) => void;
  'wallet.changed': (part: ChangedPart) => void;
}
