import type { WalletStatus } from '@wallet/core/contract';
import type { Books } from '../../ledger/books';
import { tell } from '../messages/tell';
import { walletChanged } from './messages';
import { users } from './users';

const saveStatus = users.update('id', ['walletStatus']);

export function setWalletStatus(books: Books, userId: string, walletStatus: WalletStatus): void {
  books.write(saveStatus, { id: userId, walletStatus });
  books.announce([userId, 'wallet.changed', 'profile']);
  tell(books, walletChanged, {
    userId,
    facts: { change: walletStatus === 'open' ? 'released' : walletStatus },
  });
}
