import { shortReference } from '@wallet/core/identifiers';
import type { Follower } from '../../ledger/followers';
import type { Context } from '../context';
import type { Feature } from '../handler';
import { tell } from '../messages/tell';
import { creditReturned } from './credits';
import { caseAnswered, moneyAfterClosing } from './messages';
import { caseRoutes } from './routes';
import { openCase } from './steps';
import { openCasesOf } from './tables';

const noticeLateMoney: Follower = async (tx, userIds) => {
  const open = await openCasesOf(tx, userIds);
  return (books, userId) => {
    const reason = 'moneyAfterClosing';
    const holdsMoney =
      books.statusOf(userId) === 'closed' &&
      books.accountsOf(userId).some(({ balanceMinor }) => balanceMinor > 0n);
    if (holdsMoney && !open.get(userId)?.some((other) => other.reason === reason)) {
      const { id, answerBy } = openCase(books, { userId, transactionId: null, reason, note: null });
      tell(books, moneyAfterClosing, {
        userId,
        about: { caseId: id },
        facts: { reference: shortReference(id), answerBy },
      });
    }
    return [];
  };
};

export function createCases(context: Context): Feature<'/cases'> {
  return {
    handlers: caseRoutes(context),
    messageKinds: [caseAnswered, creditReturned, moneyAfterClosing],
    follower: noticeLateMoney,
  };
}
