import { shortReference } from '@wallet/core/identifiers';
import { moneyText } from '@wallet/core/money';
import { Currencies, type Queryable } from '@wallet/server/database';
import {
  holderActivity,
  toTransaction,
  transactionByReference,
  type TransactionRow,
} from '@wallet/server/operator';
import { withDatabase } from '../database';
import { printRecords, typed } from '../desk';
import { wholeNumber } from '../environment';

export type MoneyText = (amountMinor: bigint | number, currency: string) => string;

export async function moneyTextFor(db: Queryable): Promise<MoneyText> {
  const currencies = new Currencies(db);
  await currencies.reload();
  return (amountMinor, currency) => moneyText(amountMinor, currencies.get(currency));
}

function summaryOf(row: TransactionRow, money: MoneyText): Record<string, string> {
  const { counterAmountMinor, counterCurrency, details } = row;
  const exchanged =
    counterCurrency && ` for ${money(counterAmountMinor ?? 0, counterCurrency)} at ${row.rate}`;
  return {
    Receipt: shortReference(row.id),
    Made: row.createdAt.toISOString(),
    Type: [row.type, row.adjustment, row.planId && 'by a plan'].filter(Boolean).join(', '),
    Status: [row.status, details.failureReason].filter(Boolean).join(', '),
    [row.debitAccountId ? 'Paid' : 'Received']: `${money(row.amountMinor, row.currency)}${exchanged ?? ''}`,
    Fee: row.feeMinor > 0n ? money(row.feeMinor, row.currency) : '',
    With: details.counterpartyName ?? '',
    Refunded: details.refund ? money(details.refund.amountMinor, details.refund.currency) : '',
    Credited: details.creditedMinor ? money(details.creditedMinor, row.currency) : '',
  };
}

export function detailsOf(row: TransactionRow, money: MoneyText): Record<string, string> {
  const { bill, recipientPhone = '', confirmation = '', correctsId = '', timeline } = toTransaction(row);
  return {
    Transaction: row.id,
    User: row.userId,
    ...summaryOf(row, money),
    Account: bill
      ? `${bill.accountNumber ?? `ending ${bill.accountLast4}`} at ${bill.billerId}`
      : recipientPhone,
    'Outside reference': row.externalRef ?? '',
    Confirmation: confirmation,
    Corrects: correctsId,
    Note: row.note ?? '',
    Timeline: timeline.map(({ step, at }) => `${step} ${at}`).join(', '),
  };
}

export async function show(reference: string): Promise<void> {
  printRecords([
    await withDatabase(async (db) =>
      detailsOf(await transactionByReference(db, reference), await moneyTextFor(db)),
    ),
  ]);
}

export async function activity(who: string, { last }: { last: string }): Promise<void> {
  const count = typed('--last', wholeNumber(1, 10_000), last);
  const records = await withDatabase(async (db) => {
    const [{ holder, accounts, transactions }, money] = [
      await holderActivity(db, who, count),
      await moneyTextFor(db),
    ];
    const balances = accounts.map(
      ({ name, balanceMinor, currency }) => `${name}: ${money(balanceMinor, currency)}`,
    );
    return [
      { User: `${holder.email} (${holder.walletStatus})`, Balances: balances.join('; ') },
      ...transactions.map((row) => summaryOf(row, money)),
    ];
  });
  printRecords(records);
}
