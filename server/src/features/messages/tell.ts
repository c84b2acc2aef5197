import { DAY_MS, later } from '../../clock';
import type { Queryable } from '../../db/database';
import { newId } from '../../db/ids';
import { tableWriter } from '../../db/table';
import { announcer } from '../../ledger/announcements';
import type { Books } from '../../ledger/books';
import type { MessageKind } from './kinds';
import { type About, keepMessages, type MessageRow } from './tables';

/** By then a monthly bill has been followed by the next. */
const NEEDS_ACTION_FOR_MS = 45 * DAY_MS;

export interface Telling<Facts> {
  userId: string;
  about?: About;
  facts: Facts;
  /** A message with a key that this user has been told of already is dropped. */
  once?: string;
  /** It needs action until `settle` names any one of these. */
  topics?: string[];
  needsActionUntil?: Date;
  /** For the copy of something that the user did themselves. */
  read?: boolean;
}

function rowOf<Facts>(kind: MessageKind<Facts>, telling: Telling<Facts>, now: Date): MessageRow {
  const { userId, about = {}, facts, once, topics = null } = telling;
  return {
    id: newId(),
    userId,
    kind: kind.name,
    about,
    facts,
    once: once === undefined ? null : `${kind.name}:${once}`,
    topics,
    needsActionUntil: topics && (telling.needsActionUntil ?? later(now, NEEDS_ACTION_FOR_MS)),
    read: telling.read ?? false,
    mail: kind.mail === 'moneyIn' ? 'waiting' : 'urgent',
    createdAt: now,
  };
}

/** The message commits with the books, so it is told exactly when what it tells of has happened. */
export function tell<Facts>(books: Books, kind: MessageKind<Facts>, telling: Telling<NoInfer<Facts>>): void {
  books.write(keepMessages, rowOf(kind, telling, books.now));
  books.announce([telling.userId, 'wallet.changed', 'messages']);
}

/** The same within a transaction that does not take the money path. */
export async function tellIn<Facts>(
  tx: Queryable,
  now: Date,
  kind: MessageKind<Facts>,
  tellings: Telling<NoInfer<Facts>>[],
): Promise<void> {
  await keepMessages(
    tx,
    tellings.map((telling) => rowOf(kind, telling, now)),
  );
  await announcer(tx)(tellings.map(({ userId }) => [userId, 'wallet.changed', 'messages']));
}

const markSettled = tableWriter<{ userId: string; topic: string }>(
  'messages',
  `update messages set topics = null, read = true
   from unnest($1::uuid[], $2::text[]) as done (user_id, topic)
   where messages.user_id = done.user_id and topics is not null and topics ? done.topic`,
  (rows) => [rows.map(({ userId }) => userId), rows.map(({ topic }) => topic)],
);

/** What was asked for has been done, by whatever route. It leaves alone messages told in the same commit. */
export function settle(books: Books, userId: string, topic: string): void {
  books.writeEarly(markSettled, { userId, topic });
}
