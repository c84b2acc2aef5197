import { id as idField } from '@wallet/core/contract';
import { idEndingOf } from '@wallet/core/identifiers';
import type { Queryable } from '../../db/database';
import { type TransactionRow, transactions } from '../../ledger/transactions';
import { Refusal } from '../../refusal';

/**
 * The one row that an id or a short reference names. A short reference has no index, which every payment would pay
 * for; finding one reads the table's key.
 */
export async function rowByReference<Row extends { id: string }>(
  db: Queryable,
  { table, select, noun }: { table: string; select: string; noun: string },
  reference: string,
): Promise<Row> {
  const id = idField.safeParse(reference.trim()).data;
  const ending = idEndingOf(reference);
  const rows = id
    ? await db.query<Row>(`${select} where id = $1`, [id])
    : await db.query<Row>(
        `${select} where id = any (array(
           select id from ${table} where substring(uuid_send(id) from 12) = decode($1, 'hex')))`,
        [ending ?? null],
      );
  const [row] = rows;
  if (!row) throw new Refusal('NOT_FOUND', `No ${noun} has the id or reference ${reference}.`);
  if (rows.length > 1)
    throw new Refusal(
      'VALIDATION',
      `Several have that reference. Give an id: ${rows.map(({ id }) => id).join(', ')}.`,
    );
  return row;
}

export function transactionByReference(db: Queryable, reference: string): Promise<TransactionRow> {
  return rowByReference(
    db,
    { table: 'transactions', select: transactions.select, noun: 'transaction' },
    reference,
  );
}
