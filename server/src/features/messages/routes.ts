import type { Language, Message } from '@wallet/core/contract';
import { tableWriter } from '../../db/table';
import {
  toTransaction,
  type TransactionRow,
  transactions,
  transactionsById,
} from '../../ledger/transactions';
import { ownedBy } from '../../refusal';
import type { Context } from '../context';
import type { Call, HandlersUnder } from '../handler';
import { cursorPage, seqBefore } from '../paging';
import { type MessageRow, messages } from './tables';
import type { MessageWording } from './wording';

const MOST_AT_ONCE = 50;
/** Home asks for the unread count, so it must not grow with a long history. */
const COUNTED = 1000;
const OWN = 'user_id = $1 and kind = any ($2::text[])';
const UNREAD_FAILURE = `kind = 'paymentFailed' and not read`;

const markRead = tableWriter<{ userId: string; id: string; andEarlier: boolean }>(
  'messages',
  `update messages set read = true
   from unnest($1::uuid[], $2::uuid[], $3::boolean[]) as seen (user_id, id, and_earlier), messages as named
   where named.id = seen.id and named.user_id = seen.user_id and messages.user_id = seen.user_id and not messages.read
     and messages.seq between case when and_earlier then 0 else named.seq end and named.seq`,
  (rows) => [
    rows.map(({ userId }) => userId),
    rows.map(({ id }) => id),
    rows.map(({ andEarlier }) => andEarlier),
  ],
);

const markFailureRead = tableWriter<{ userId: string; id: string }>(
  'messages',
  `update messages set read = true from unnest($1::uuid[], $2::text[]) as seen (user_id, id)
   where messages.user_id = seen.user_id and ${UNREAD_FAILURE} and about ->> 'transactionId' = seen.id`,
  (rows) => [rows.map(({ userId }) => userId), rows.map(({ id }) => id)],
);

export function messageRoutes(
  { db, clock, money }: Context,
  wording: MessageWording,
): HandlersUnder<'/messages' | '/alerts'> {
  function toMessage(row: MessageRow, language: Language, now: Date): Message {
    const { title, body } = wording.wordsOf(row, language);
    return {
      ...row.about,
      id: row.id,
      kind: row.kind,
      title,
      body,
      read: row.read,
      needsAction: row.topics !== null && row.needsActionUntil !== null && now < row.needsActionUntil,
      createdAt: row.createdAt.toISOString(),
    };
  }

  return {
    'GET /messages': async ({ user, query: { cursor, limit, language = user.language } }) => {
      const own = [user.id, wording.knownKinds];
      const now = clock.now();
      const [rows, needingAction, [counted]] = await Promise.all([
        db.query<MessageRow>(
          `${messages.select} where ${OWN}
             and seq < ${seqBefore('$3', 'select seq from messages where id = $3 and user_id = $1')}
           order by seq desc limit $4`,
          [...own, cursor ?? null, limit + 1],
        ),
        db.query<MessageRow>(
          `${messages.select} where ${OWN} and topics is not null and needs_action_until > $3
           order by seq desc limit ${MOST_AT_ONCE}`,
          [...own, now],
        ),
        db.query<{ unread: number }>(
          `select count(*)::integer as unread
           from (select read from messages where ${OWN} order by seq desc limit ${COUNTED}) as newest where not read`,
          own,
        ),
      ]);
      const inWords = (list: MessageRow[]): Message[] => list.map((row) => toMessage(row, language, now));
      return {
        ...cursorPage(inWords(rows), limit),
        needingAction: inWords(needingAction),
        unread: counted?.unread ?? 0,
      };
    },

    'POST /messages/read': money.define({
      decide({ actorId: userId, body: { ids, throughId } }: Call<'POST /messages/read'>, books) {
        for (const id of ids) books.write(markRead, { userId, id, andEarlier: false });
        if (throughId) books.write(markRead, { userId, id: throughId, andEarlier: true });
        books.announce([userId, 'wallet.changed', 'messages']);
        return {};
      },
    }),

    'GET /alerts': async ({ actorId }) => {
      const rows = await db.query<TransactionRow>(
        `${transactions.select} where id = any (array(
           select (about ->> 'transactionId')::uuid from messages where user_id = $1 and ${UNREAD_FAILURE}))
         order by seq desc limit ${MOST_AT_ONCE}`,
        [actorId],
      );
      return { items: rows.map(toTransaction) };
    },

    'DELETE /alerts/{id}': money.define({
      load: (tx, calls: Call<'DELETE /alerts/{id}'>[]) =>
        transactionsById(
          tx,
          calls.map(({ params }) => params.id),
        ),
      decide({ actorId, params }, books, rows) {
        const { userId, id } = ownedBy(
          actorId,
          rows.find(({ id }) => id === params.id),
        );
        books.write(markFailureRead, { userId, id });
        books.announce([userId, 'wallet.changed', 'messages']);
        return {};
      },
    }),
  };
}
