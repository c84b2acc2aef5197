import { type Clock, later } from '../clock';
import { Refusal } from '../refusal';
import { batched, batchedLookup } from './batcher';
import type { Queryable } from './database';
import { groupBy, indexBy } from './table';

/** At most `limit` hits per subject in a window that opens with the first. */
export interface ThrottleRule {
  name: string;
  limit: number;
  windowMs: number;
}

interface Count {
  key: string;
  hits: number;
  resetsAt: Date;
}

const COUNT_COLUMNS = 'key, hits, resets_at as "resetsAt"';
const keyOf = (rule: ThrottleRule, subject: string): string => `${rule.name}:${subject}`;

/** Counts in the database, so that a limit holds across servers. */
export class Throttles {
  private readonly count = batched((hits: { key: string; windowMs: number }[]) => this.countAll(hits), {
    lanes: 1,
  });
  private readonly read = batchedLookup(
    (keys) =>
      this.db.query<Count>(`select ${COUNT_COLUMNS} from throttles where key = any ($1::text[])`, [keys]),
    ({ key }) => key,
  );

  constructor(
    private readonly db: Queryable,
    private readonly clock: Clock,
  ) {}

  /** Counts a hit, and refuses it if it is one too many. */
  async take(rule: ThrottleRule, subject: string): Promise<void> {
    const count = await this.count({ key: keyOf(rule, subject), windowMs: rule.windowMs });
    if (count.hits > rule.limit) throw this.refusal(count);
  }

  /** Refuses once the limit is used up, without counting. */
  async check(rule: ThrottleRule, subject: string): Promise<void> {
    const count = await this.read(keyOf(rule, subject));
    if (count && count.hits >= rule.limit && count.resetsAt > this.clock.now()) throw this.refusal(count);
  }

  /** Undoes `take` for a try that turned out right. */
  async giveBack(rule: ThrottleRule, subject: string): Promise<void> {
    await this.db.query('update throttles set hits = hits - 1 where key = $1 and hits > 0', [
      keyOf(rule, subject),
    ]);
  }

  async forgetOld(): Promise<void> {
    await this.db.query(
      'delete from throttles where key in (select key from throttles where resets_at <= $1 for update skip locked)',
      [this.clock.now()],
    );
  }

  private refusal({ resetsAt }: Count): Refusal {
    const retryAfterSeconds = Math.ceil((resetsAt.getTime() - this.clock.now().getTime()) / 1000);
    return Refusal.withDetails('RATE_LIMITED', { retryAfterSeconds });
  }

  private async countAll(hits: { key: string; windowMs: number }[]): Promise<Count[]> {
    const now = this.clock.now();
    const groups = [...groupBy(hits, ({ key }) => key)];
    const rows = await this.db.query<Count>(
      `insert into throttles (key, hits, resets_at)
       select * from unnest($1::text[], $2::integer[], $3::timestamptz[]) order by 1
       on conflict (key) do update set
         hits = case when throttles.resets_at > $4 then throttles.hits else 0 end + excluded.hits,
         resets_at = case when throttles.resets_at > $4 then throttles.resets_at else excluded.resets_at end
       returning ${COUNT_COLUMNS}`,
      [
        groups.map(([key]) => key),
        groups.map(([, group]) => group.length),
        groups.map(([, group]) => later(now, group[0]?.windowMs ?? 0)),
        now,
      ],
    );
    // Hits on one key are numbered back from its total, so that those within the limit still pass.
    const totals = indexBy(rows, ({ key }) => key);
    return hits
      .toReversed()
      .map(({ key }) => {
        const total = totals.get(key) as Count;
        return { ...total, hits: total.hits-- };
      })
      .reverse();
  }
}
