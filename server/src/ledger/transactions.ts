import type {
  Adjustment,
  TimelineStep,
  Transaction,
  TransactionStatus,
  TransactionType,
} from '@wallet/core/contract';
import { shortReference } from '@wallet/core/identifiers';
import type { Queryable } from '../db/database';
import { defineTable } from '../db/table';

/** What a receipt shows and no query filters on, kept in its wire form. */
export type TransactionDetails = Partial<Omit<Transaction, keyof TransactionRow | 'reference'>>;

export interface TransactionRow {
  id: string;
  userId: string;
  type: TransactionType;
  status: TransactionStatus;
  debitAccountId: string | null;
  /** After a refund, the account that the money went back to. */
  creditAccountId: string | null;
  amountMinor: bigint;
  currency: string;
  counterAmountMinor: bigint | null;
  counterCurrency: string | null;
  rate: string | null;
  feeMinor: bigint;
  note: string | null;
  counterpartyId: string | null;
  externalRef: string | null;
  idempotencyKey: string;
  quoteId: string | null;
  planId: string | null;
  adjustment: Adjustment | null;
  details: TransactionDetails;
  createdAt: Date;
}

/** What caused a transaction. A step stamps it on what it records, and never looks inside. */
export type Origin = Pick<TransactionRow, 'idempotencyKey'> &
  Partial<Pick<TransactionRow, 'quoteId' | 'planId'>>;

export const transactions = defineTable<TransactionRow>('transactions', {
  id: 'uuid',
  userId: 'uuid',
  type: 'text',
  status: 'text',
  debitAccountId: 'uuid',
  creditAccountId: 'uuid',
  amountMinor: 'bigint',
  currency: 'text',
  counterAmountMinor: 'bigint',
  counterCurrency: 'text',
  rate: 'numeric',
  feeMinor: 'bigint',
  note: 'text',
  counterpartyId: 'uuid',
  externalRef: 'text',
  idempotencyKey: 'text',
  quoteId: 'uuid',
  planId: 'uuid',
  adjustment: 'text',
  details: 'json',
  createdAt: 'timestamptz',
});

export function transactionsById(db: Queryable, ids: readonly string[]): Promise<TransactionRow[]> {
  return db.query(`${transactions.select} where id = any ($1::uuid[])`, [ids]);
}

/** A timeline is stored only once a transaction has changed. */
function timelineOf({ details, status, createdAt }: TransactionRow): TimelineStep[] {
  if (details.timeline) return details.timeline;
  const at = createdAt.toISOString();
  return status === 'pending'
    ? [{ step: 'created', at }]
    : [
        { step: 'created', at },
        { step: status, at },
      ];
}

/** A copy with one more step in its timeline, and the status that the step brings. */
export function advanced(row: TransactionRow, step: TimelineStep['step'], at: Date): TransactionRow {
  const status = step === 'completed' || step === 'failed' || step === 'reversed' ? step : row.status;
  const timeline = [...timelineOf(row), { step, at: at.toISOString() }];
  return { ...row, status, details: { ...row.details, timeline } };
}

export function toTransaction(row: TransactionRow): Transaction {
  return {
    id: row.id,
    userId: row.userId,
    type: row.type,
    status: row.status,
    debitAccountId: row.debitAccountId ?? undefined,
    creditAccountId: row.details.refund ? undefined : (row.creditAccountId ?? undefined),
    amountMinor: Number(row.amountMinor),
    currency: row.currency,
    counterAmountMinor: row.counterAmountMinor === null ? undefined : Number(row.counterAmountMinor),
    counterCurrency: row.counterCurrency ?? undefined,
    rate: row.rate ?? undefined,
    feeMinor: Number(row.feeMinor),
    note: row.note ?? undefined,
    counterpartyId: row.counterpartyId ?? undefined,
    externalRef: row.externalRef ?? undefined,
    reference: shortReference(row.id),
    idempotencyKey: row.idempotencyKey,
    planId: row.planId ?? undefined,
    adjustment: row.adjustment ?? undefined,
    createdAt: row.createdAt.toISOString(),
    timeline: timelineOf(row),
    ...row.details,
  };
}
