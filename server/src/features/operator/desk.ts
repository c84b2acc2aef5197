import type { Clock } from '../../clock';
import type { Database, Queryable } from '../../db/database';
import { defineTable } from '../../db/table';
import { type Announcement, announcer } from '../../ledger/announcements';
import type { Books } from '../../ledger/books';
import { MoneyPath } from '../../ledger/moneyPath';

/** Who acts, why, and on which database. */
export interface Desk {
  db: Database;
  clock: Clock;
  operator: string;
  reason: string | null;
}

interface Action {
  /** The employer, user or payout. */
  subjectId: string;
  description: string;
}

type ActionRow = Action & Pick<Desk, 'operator' | 'reason'> & { createdAt: Date };

const operatorActions = defineTable<ActionRow>('operator_actions', {
  operator: 'text',
  subjectId: 'uuid',
  description: 'text',
  reason: 'text',
  createdAt: 'timestamptz',
});

function rowOf({ operator, reason, clock }: Desk, action: Action): ActionRow {
  return { ...action, operator, reason, createdAt: clock.now() };
}

/** Makes a change and logs it in one transaction. Gives its description. */
export function act(desk: Desk, change: (tx: Queryable) => Promise<Action>): Promise<string> {
  return desk.db.transaction(async (tx) => {
    const action = await change(tx);
    await operatorActions.insert(tx, [rowOf(desk, action)]);
    return action.description;
  });
}

/** The same for a change that goes through the money path. */
export function logInBooks(desk: Desk, books: Books, action: Action): string {
  books.write(operatorActions.insert, rowOf(desk, action));
  return action.description;
}

/** A money path outside any server. Running servers hear of its changes before this returns. */
export async function withMoneyPath<Result>(
  { db, clock }: Desk,
  work: (money: MoneyPath) => Promise<Result>,
): Promise<Result> {
  const announcements: Announcement[] = [];
  const result = await work(new MoneyPath(db, clock, (made) => announcements.push(...made)));
  await announcer(db)(announcements);
  return result;
}

export function latestActions(db: Queryable, count: number): Promise<ActionRow[]> {
  return db.query(`${operatorActions.select} order by seq desc limit $1`, [count]);
}
