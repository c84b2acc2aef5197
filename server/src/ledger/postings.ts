import type { Queryable } from '../db/database';
import { defineTable } from '../db/table';
import type { AccountRow } from './accounts';
import type { TransactionRow } from './transactions';

/** The operator's own accounts. docs/platform/architecture.md says what each holds. */
export type House =
  | 'bank'
  | 'employer_funding'
  | 'exchange'
  | 'spread'
  | 'fees'
  | 'in_flight'
  | 'paid_out'
  | 'write_offs'
  | 'card_holds'
  | 'card_settled'
  | 'card_owed'
  | 'card_losses'
  | 'wages_due'
  | 'credits'
  | 'closed_wallets';

/** A positive amount adds to the account. */
export interface WalletLine {
  account: AccountRow;
  transactionId: string;
  amountMinor: bigint;
}

export interface HouseLine {
  house: House;
  currency: string;
  amountMinor: bigint;
  /** Whose funding it is. */
  employerId?: string;
}

export type EntryLine = WalletLine | HouseLine;

export interface PostingRow {
  entryId: string;
  line: number;
  accountId: string | null;
  transactionId: string | null;
  house: House | null;
  employerId: string | null;
  currency: string;
  amountMinor: bigint;
  createdAt: Date;
}

export const postings = defineTable<PostingRow>('postings', {
  entryId: 'uuid',
  line: 'integer',
  accountId: 'uuid',
  transactionId: 'uuid',
  house: 'text',
  employerId: 'uuid',
  currency: 'text',
  amountMinor: 'bigint',
  createdAt: 'timestamptz',
});

/** What reaches the far side of a transaction: its counter amount if it was exchanged. */
export function deliveredBy(row: TransactionRow): { currency: string; amountMinor: bigint } {
  return {
    currency: row.counterCurrency ?? row.currency,
    amountMinor: row.counterAmountMinor ?? row.amountMinor,
  };
}

/** The house lines between a transaction's debit and what it delivers: the fee, both legs of an exchange, the spread. */
export function linesBetween(row: TransactionRow): HouseLine[] {
  const fee: HouseLine = { house: 'fees', currency: row.currency, amountMinor: row.feeMinor };
  if (row.counterCurrency === null) return [fee];
  const { currency, amountMinor } = deliveredBy(row);
  const spreadMinor = BigInt(row.details.spreadMinor ?? 0);
  return [
    fee,
    { house: 'exchange', currency: row.currency, amountMinor: row.amountMinor },
    { house: 'exchange', currency, amountMinor: -(amountMinor + spreadMinor) },
    { house: 'spread', currency, amountMinor: spreadMinor },
  ];
}

/** What is left of each employer's funding, in USD. Employers with none are left out. */
export async function fundingOf(db: Queryable, employerIds: readonly string[]): Promise<Map<string, bigint>> {
  const rows = await db.query<{ id: string; leftMinor: bigint }>(
    `select employer_id as id, sum(amount_minor)::bigint as "leftMinor" from postings
     where employer_id = any ($1::uuid[]) group by employer_id`,
    [employerIds],
  );
  return new Map(rows.map(({ id, leftMinor }) => [id, leftMinor]));
}
