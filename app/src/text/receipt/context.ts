import type { Account, AppConfig, Transaction } from '@wallet/core/contract';
import { summarize } from '../transactionSummary';
import type { Wording } from '../wording';

export interface ReceiptContext extends Wording {
  accounts: Account[] | undefined;
  config: AppConfig;
}

/** Deleted sub-accounts are not listed, so only a move, which records the name, can still give it. */
export function nameOfAccount(
  id: string | undefined,
  { counterpartyId, counterpartyName }: Transaction,
  { accounts, accountName, t }: ReceiptContext,
): string {
  const account = accounts?.find((each) => each.id === id);
  if (account) return accountName(account);
  return (id === counterpartyId && counterpartyName) || t('receipt.yourWallet');
}

/** What most sentences about a transaction name: the other party, the total, and the account that it left. */
export function blanksOf(
  transaction: Transaction,
  context: ReceiptContext,
): { name: string; amount: string; account: string } {
  const { total, kind } = summarize(transaction, context);
  return {
    name: transaction.counterpartyName ?? kind,
    amount: total,
    account: nameOfAccount(transaction.debitAccountId, transaction, context),
  };
}
