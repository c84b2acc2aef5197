import type { MoneyRequest } from '@wallet/core/contract';
import type { Books } from '../../ledger/books';
import { settle } from '../messages/tell';
import { requestTopic } from './messages';
import { type RequestRow, requests, toMoneyRequest } from './requests';

const saveAnswer = requests.update('id', ['status', 'transactionId']);

/** Changes the loaded row too, since the other party's answer may be next in the same list. */
export function closeRequest(
  books: Books,
  request: RequestRow,
  status: RequestRow['status'],
  transactionId: string | null = null,
): MoneyRequest {
  books.write(saveAnswer, Object.assign(request, { status, transactionId }));
  for (const userId of [request.fromUserId, request.toUserId])
    books.announce([userId, 'request.updated', request.id]);
  settle(books, request.toUserId, requestTopic(request.id));
  return toMoneyRequest(request, books.now);
}
