import type { Statement, StatementLine } from '@wallet/core/contract';
import { shortReference } from '@wallet/core/identifiers';
import { addDays, atHour } from '../../calendar';
import { operatorDay } from '../../clock';
import type { Queryable } from '../../db/database';
import { groupBy } from '../../db/table';
import { type AccountRow, accounts } from '../../ledger/accounts';
import type { TransactionRow } from '../../ledger/transactions';
import { Refusal } from '../../refusal';

const MAX_LINES = 50_000;

type PostedLine = Pick<TransactionRow, 'type' | 'adjustment' | 'details' | 'debitAccountId'> & {
  accountId: string;
  transactionId: string;
  amountMinor: bigint;
  at: Date;
  /** The operator's income from the line's entry, on the first wallet line of that entry only. */
  income: { house: 'fees' | 'spread'; currency: string; amountMinor: number }[] | null;
};

const ACCOUNTS = `
  select ${accounts.columns}, coalesce((
    select opened.balance_minor + (
      select coalesce(sum(amount_minor), 0)::bigint from postings
      where account_id = accounts.id and created_at >= opened.month and created_at < $2)
    from opening_balances as opened where account_id = accounts.id and month < $2 order by month desc limit 1
  ), 0) as "openingMinor"
  from accounts where user_id = $1 and created_at < $3 order by kind, created_at, id`;

// Lines of one moment go by the time in their entries' ids, and credits first, so no balance seems to dip below zero.
const LINES = `
  select account_id as "accountId", transaction_id as "transactionId", posted.amount_minor as "amountMinor",
    posted.created_at as at, type, adjustment, details, debit_account_id as "debitAccountId",
    (select json_agg(json_build_object('house', house, 'currency', currency, 'amountMinor', amount_minor))
     from postings where posted.line = 0 and (paid.counter_currency is not null or paid.fee_minor > 0)
       and entry_id = posted.entry_id and house in ('fees', 'spread')) as income
  from unnest($1::uuid[]) as held (id),
    lateral (select * from postings where account_id = held.id and created_at >= $2 and created_at < $3 limit $4) as posted,
    lateral (select * from transactions where id = transaction_id limit 1) as paid
  order by at, substring(uuid_send(entry_id) for 6), posted.amount_minor desc, entry_id, line limit $4`;

/** It leaves out a transaction's status and present amount, which can change after the month has ended. */
function toLine(posted: PostedLine, balanceMinor: bigint): StatementLine {
  const { type, transactionId, at, amountMinor, details } = posted;
  return {
    at: at.toISOString(),
    date: operatorDay(at),
    transactionId,
    reference: shortReference(transactionId),
    type,
    adjustment: posted.adjustment ?? undefined,
    counterpartyName: details.counterpartyName,
    payDate: details.payDate,
    amountMinor: Number(amountMinor),
    balanceMinor: Number(balanceMinor),
    givenBack: amountMinor > 0n && posted.debitAccountId !== null && type !== 'fx' && type !== 'internal',
  };
}

function totalsOf(lines: PostedLine[], house: 'fees' | 'spread'): Statement['fees'] {
  const earned = lines.flatMap(({ income }) => income ?? []).filter((each) => each.house === house);
  return [...groupBy(earned, ({ currency }) => currency)].map(([currency, amounts]) => ({
    currency,
    amountMinor: Number(amounts.reduce((sum, { amountMinor }) => sum + BigInt(amountMinor), 0n)),
  }));
}

/** Made from postings alone, so a past span never changes. Its time depends on the span only. */
export async function statementOf(
  db: Queryable,
  userId: string,
  from: string,
  to: string,
): Promise<Statement> {
  const span = [atHour(from, 0), atHour(addDays(to, 1), 0)];
  const held = await db.query<AccountRow & { openingMinor: bigint }>(ACCOUNTS, [userId, ...span]);
  const posted = await db.query<PostedLine>(LINES, [held.map(({ id }) => id), ...span, MAX_LINES + 1]);
  if (posted.length > MAX_LINES)
    throw Refusal.ofField('to', `A statement holds up to ${MAX_LINES} lines. Ask for a shorter span`);

  const byAccount = groupBy(posted, ({ accountId }) => accountId);
  const wages = posted.filter(({ type }) => type === 'payroll');
  return {
    from,
    to,
    accounts: held
      .filter(({ id, kind, openingMinor }) => kind === 'main' || openingMinor !== 0n || byAccount.has(id))
      .map(({ id, kind, name, currency, openingMinor }) => {
        let balanceMinor = openingMinor;
        const lines = (byAccount.get(id) ?? []).map((line) =>
          toLine(line, (balanceMinor += line.amountMinor)),
        );
        return {
          accountId: id,
          kind,
          name,
          currency,
          openingMinor: Number(openingMinor),
          closingMinor: Number(balanceMinor),
          lines,
        };
      }),
    fees: totalsOf(posted, 'fees'),
    spreads: totalsOf(posted, 'spread'),
    wagesMinor: Number(wages.reduce((sum, { amountMinor }) => sum + amountMinor, 0n)),
  };
}
