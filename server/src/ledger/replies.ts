import type { ErrorBody } from '@wallet/core/contract';
import type { Queryable } from '../db/database';
import { defineTable } from '../db/table';
import { Refusal } from '../refusal';

export interface Idempotency {
  key: string;
  /** A hash of the route and its input. */
  fingerprint: string;
}

/** The fingerprint of a key that was discarded before its request came. */
export const ANY_REQUEST = '*';

/** A command's answer exactly as it is stored and sent. `Result` is what the body holds on success. */
export class Reply<Result> {
  constructor(
    readonly status: number,
    readonly body: string,
  ) {}

  static of<Result>(outcome: Result | Refusal): Reply<Result> {
    return outcome instanceof Refusal
      ? new Reply(outcome.status, JSON.stringify(outcome.body))
      : new Reply(200, JSON.stringify(outcome ?? {}));
  }

  /** The result; a refusal is thrown. */
  unwrap(): Result {
    if (this.status === 200) return JSON.parse(this.body) as Result;
    const { code, message, details } = JSON.parse(this.body) as ErrorBody;
    throw new Refusal(code, message, details);
  }
}

export interface StoredReplyRow extends Idempotency {
  actorId: string;
  status: number;
  body: string;
  createdAt: Date;
}

export const storedReplies = defineTable<StoredReplyRow>('operations', {
  actorId: 'uuid',
  key: 'text',
  fingerprint: 'text',
  status: 'integer',
  body: 'text',
  createdAt: 'timestamptz',
});

export function repliesByKey(
  db: Queryable,
  keys: { actorId: string; key: string }[],
): Promise<StoredReplyRow[]> {
  // `limit` keeps the planner to one index probe per key, however small the table was when it planned.
  return db.query(
    `select stored.* from unnest($1::uuid[], $2::text[]) as asked (actor_id, key),
     lateral (${storedReplies.select} where actor_id = asked.actor_id and key = asked.key limit 1) as stored`,
    [keys.map(({ actorId }) => actorId), keys.map(({ key }) => key)],
  );
}

export function replayOf<Result>(stored: StoredReplyRow, { fingerprint }: Idempotency): Reply<Result> {
  if (stored.fingerprint !== fingerprint && stored.fingerprint !== ANY_REQUEST)
    return Reply.of<Result>(new Refusal('IDEMPOTENCY_MISMATCH'));
  return new Reply(stored.status, stored.body);
}
