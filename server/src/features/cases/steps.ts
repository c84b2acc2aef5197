import { CASE_ANSWER_BUSINESS_DAYS } from '@wallet/core/limits';
import { addBusinessDays } from '../../calendar';
import { operatorDay } from '../../clock';
import { newId } from '../../db/ids';
import type { Books } from '../../ledger/books';
import { type CaseRow, cases } from './tables';

export function openCase(
  books: Books,
  terms: Pick<CaseRow, 'userId' | 'transactionId' | 'reason' | 'note'>,
): CaseRow {
  const opened: CaseRow = {
    ...terms,
    id: newId(),
    status: 'open',
    answerBy: addBusinessDays(operatorDay(books.now), CASE_ANSWER_BUSINESS_DAYS),
    reply: null,
    creditedMinor: 0n,
    createdAt: books.now,
    closedAt: null,
  };
  books.write(cases.insert, opened);
  books.announce([terms.userId, 'wallet.changed', 'cases']);
  return opened;
}
