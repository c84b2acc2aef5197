import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, later, MINUTE_MS } from '../../clock';
import { batchedLookup } from '../../db/batcher';
import type { Queryable } from '../../db/database';
import { deleteInBatches } from '../../db/oldRows';
import { anyOf } from '../../db/table';
import type { ThrottleRule } from '../../db/throttles';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import { type AdministratorRow, administrators } from '../employers/employers';
import type { Callers } from '../handler';
import { type UserRow, users } from '../users/users';

export type Audience = 'user' | 'administrator';

const SESSION_MS = 30 * DAY_MS;
const CALLS: ThrottleRule = { name: 'calls', limit: 600, windowMs: MINUTE_MS };

const hashOf = (token: string): string => hash('sha256', token, 'base64url');

export interface SessionRow {
  id: string;
  userId: string;
  tokenHash: string;
  device: string | null;
  createdAt: Date;
}

type WithSession<Row> = Row & { tokenHash: string };
type FindOwner<Row> = (tokenHash: string) => Promise<WithSession<Row> | undefined>;

export class Sessions {
  private readonly findUser: FindOwner<UserRow>;
  private readonly findAdministrator: FindOwner<AdministratorRow>;

  constructor(private readonly context: Context) {
    this.findUser = this.ownerLookup(users.columns, 'users on users.id = user_id');
    this.findAdministrator = this.ownerLookup(
      administrators.columns,
      'administrators on administrators.id = administrator_id',
    );
  }

  /** Gives the token. Only its hash is stored. */
  async start(
    db: Queryable,
    audience: Audience,
    ownerId: string,
    device: string | null = null,
  ): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const now = this.context.clock.now();
    await db.query(
      `insert into sessions (token_hash, ${audience}_id, device, created_at, expires_at) values ($1, $2, $3, $4, $5)`,
      [hashOf(token), ownerId, device, now, later(now, SESSION_MS)],
    );
    return token;
  }

  /** The users' live sessions, newest first. */
  liveOf(db: Queryable, userIds: string[]): Promise<SessionRow[]> {
    return db.query(
      `select id, user_id as "userId", token_hash as "tokenHash", device, created_at as "createdAt" from sessions
       where user_id = any ($1::uuid[]) and expires_at > $2 order by created_at desc`,
      [userIds, this.context.clock.now()],
    );
  }

  /** The token's user, counted against their calls per minute. */
  async user(token: string | undefined): Promise<Callers['signedIn']> {
    const user = await this.admit(this.findUser, token);
    return { user, actorId: user.id, tokenHash: user.tokenHash };
  }

  async administrator(token: string | undefined): Promise<Callers['administrator']> {
    const administrator = await this.admit(this.findAdministrator, token);
    return { administrator, actorId: administrator.id, tokenHash: administrator.tokenHash };
  }

  async isLive(tokenHash: string): Promise<boolean> {
    return (await this.findUser(tokenHash)) !== undefined;
  }

  async end({ actorId, tokenHash }: { actorId: string; tokenHash: string }): Promise<void> {
    await this.context.db.query('delete from sessions where token_hash = $1', [tokenHash]);
    this.context.announce([[actorId, 'wallet.changed', 'sessions']]);
  }

  async forgetOld(): Promise<void> {
    await deleteInBatches(this.context.db, 'sessions', 'expires_at <= $1', [this.context.clock.now()]);
  }

  private async admit<Row extends { id: string }>(
    find: FindOwner<Row>,
    token: string | undefined,
  ): Promise<WithSession<Row>> {
    const owner = token ? await find(hashOf(token)) : undefined;
    if (!owner) throw new Refusal('UNAUTHORIZED');
    await this.context.throttles.takeOften(CALLS, owner.id);
    return owner;
  }

  private ownerLookup<Row>(columns: string, join: string): FindOwner<Row> {
    const sql = `select ${columns}, token_hash as "tokenHash" from sessions join ${join}
                 where token_hash = ${anyOf(1, 'text')} and expires_at > $2`;
    return batchedLookup(
      (hashes) => this.context.db.query<WithSession<Row>>(sql, [hashes, this.context.clock.now()]),
      ({ tokenHash }) => tokenHash,
    );
  }
}
