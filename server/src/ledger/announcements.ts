import type { ChangedPart } from '@wallet/core/contract';
import { batched, UNHURRIED } from '../db/batcher';
import type { Database, Queryable } from '../db/database';

/** Names a change and its owner. The server that holds the owner's socket reads the record itself. */
export type Announcement =
  | [userId: string, event: 'transaction.updated' | 'request.created' | 'request.updated', recordId: string]
  | [userId: string, event: 'wallet.changed', part: ChangedPart];

const CHANNEL = 'wallet_events';
/** PostgreSQL takes payloads below 8,000 bytes, and an announcement has at most 102. */
const PER_MESSAGE = 75;

export function announcer(db: Queryable): (announcements: Announcement[]) => Promise<void> {
  return batched(async (lists: Announcement[][]) => {
    const all = lists.flat();
    const payloads = Array.from({ length: Math.ceil(all.length / PER_MESSAGE) }, (_, index) =>
      JSON.stringify(all.slice(index * PER_MESSAGE, (index + 1) * PER_MESSAGE)),
    );
    await db.query(`select count(pg_notify('${CHANNEL}', payload)) from unnest($1::text[]) as payload`, [
      payloads,
    ]);
    return [];
  }, UNHURRIED);
}

export function hearAnnouncements(
  db: Database,
  onAnnouncements: (announcements: Announcement[]) => void,
  onGap: () => void,
): Promise<void> {
  return db.listen(CHANNEL, {
    onMessage: (payload) => onAnnouncements(JSON.parse(payload) as Announcement[]),
    onGap,
  });
}
