import type { Account, AppConfig, Transaction } from '@wallet/core/contract';
import { summarize } from '../transactionSummary';
import type { Wording } from '../wording';

export interface ReceiptContext extends Wording {
  accounts: Account[] | undefined;
  config: AppConfig;
}

/** An account's name as it was at the time. Older records lack it, and deleted sub-accounts are not listed. */
export function nameOfAccount(
  side: 'debit' | 'credit' | 'refund',
  transaction: Transaction,
  { accounts, accountName, t }: ReceiptContext,
): string {
  const { refund, counterpartyId, counterpartyName } = transaction;
  const [id, nameThen] =
    side === 'refund'
      ? [refund?.accountId, refund?.accountName]
      : [transaction[`${side}AccountId`], transaction[`${side}AccountName`]];
  if (nameThen !== undefined) return nameThen;
  const account = accounts?.find((each) => each.id === id);
  if (account) return accountName(account);
  return (id === counterpartyId && counterpartyName) || t('receipt.yourWallet');
}

/** What most sentences about a transaction name: the other party, the total, and the account that it left or reached. */
export function blanksOf(
  transaction: Transaction,
  context: ReceiptContext,
): { name: string; amount: string; account: string } {
  const { total, kind } = summarize(transaction, context);
  return {
    name: transaction.counterpartyName ?? kind,
    amount: total,
    account: nameOfAccount(transaction.debitAccountId ? 'debit' : 'credit', transaction, context),
  };
}
