import { type Clock, later } from '../clock';
import { Refusal } from '../refusal';
import { batched } from './batcher';
import { DatabaseUnavailable, type Queryable } from './database';
import { within } from './deadline';
import { deleteInBatches } from './oldRows';
import { groupBy, indexBy } from './table';

/** At most `limit` hits per subject in a window that opens with the first. */
export interface ThrottleRule {
  name: string;
  limit: number;
  windowMs: number;
}

interface Hits {
  key: string;
  hits: number;
  windowMs: number;
}

interface Count {
  key: string;
  hits: number;
  resetsAt: Date;
}

const HITS_AHEAD = 20;
const COUNT_WITHIN_MS = 2000;
const keyOf = (rule: ThrottleRule, subject: string): string => `${rule.name}:${subject}`;

export function tooManyUntil(until: Date, now: Date): Refusal {
  const retryAfterSeconds = Math.ceil((until.getTime() - now.getTime()) / 1000);
  return Refusal.withDetails('RATE_LIMITED', { retryAfterSeconds });
}

/** Counts in the database, so that a limit holds across servers. */
export class Throttles {
  private readonly count = batched((hits: Hits[]) => this.countAll(hits));
  /** Hits that this server has counted ahead and not yet used. */
  private readonly countedAhead = new Map<string, Count & { left: number }>();
  private readonly counting = new Map<string, Promise<void>>();

  constructor(
    private readonly db: Queryable,
    private readonly clock: Clock,
  ) {}

  /** Counts a hit, and refuses it if it is one too many. */
  async take(rule: ThrottleRule, subject: string): Promise<void> {
    const count = await this.count({ key: keyOf(rule, subject), hits: 1, windowMs: rule.windowMs });
    if (count.hits > rule.limit) throw tooManyUntil(count.resetsAt, this.clock.now());
  }

  /**
   * Like `take`, for a limit that every call meets: it counts several hits at once, so most need no query.
   * What one server has counted ahead, another cannot use.
   */
  async takeOften(rule: ThrottleRule, subject: string): Promise<void> {
    const key = keyOf(rule, subject);
    for (;;) {
      const ahead = this.countedAhead.get(key);
      if (ahead && ahead.left > 0 && ahead.resetsAt > this.clock.now()) return void (ahead.left -= 1);
      const counting = this.counting.get(key) ?? this.countAhead(rule, key);
      this.counting.set(key, counting);
      await counting;
    }
  }

  /** Undoes `take` for a try that turned out right. */
  async giveBack(rule: ThrottleRule, subject: string): Promise<void> {
    await this.db.query('update throttles set hits = hits - 1 where key = $1 and hits > 0', [
      keyOf(rule, subject),
    ]);
  }

  async forgetOld(): Promise<void> {
    const now = this.clock.now();
    for (const [key, { resetsAt }] of this.countedAhead) if (resetsAt <= now) this.countedAhead.delete(key);
    await deleteInBatches(this.db, 'throttles', 'resets_at <= $1', [now]);
  }

  private async countAhead({ limit, windowMs }: ThrottleRule, key: string): Promise<void> {
    const count = await within(COUNT_WITHIN_MS, this.count({ key, hits: HITS_AHEAD, windowMs }))
      .catch((error: unknown) => {
        if (error instanceof DatabaseUnavailable) return this.countHere(key, windowMs);
        throw error;
      })
      .finally(() => this.counting.delete(key));
    const left = Math.min(HITS_AHEAD, limit - (count.hits - HITS_AHEAD));
    if (left <= 0) throw tooManyUntil(count.resetsAt, this.clock.now());
    this.countedAhead.set(key, { ...count, left });
  }

  /** While the database takes no writes, each server counts alone, so that reads are still answered. */
  private countHere(key: string, windowMs: number): Count {
    const [last, now] = [this.countedAhead.get(key), this.clock.now()];
    return last && last.resetsAt > now
      ? { ...last, hits: last.hits + HITS_AHEAD }
      : { key, hits: HITS_AHEAD, resetsAt: later(now, windowMs) };
  }

  private async countAll(hits: Hits[]): Promise<Count[]> {
    const now = this.clock.now();
    const groups = [...groupBy(hits, ({ key }) => key)];
    const rows = await this.db.query<Count>(
      `insert into throttles (key, hits, resets_at)
       select * from unnest($1::text[], $2::integer[], $3::timestamptz[]) order by 1
       on conflict (key) do update set
         hits = case when throttles.resets_at > $4 then throttles.hits else 0 end + excluded.hits,
         resets_at = case when throttles.resets_at > $4 then throttles.resets_at else excluded.resets_at end
       returning key, hits, resets_at as "resetsAt"`,
      [
        groups.map(([key]) => key),
        groups.map(([, group]) => group.reduce((sum, each) => sum + each.hits, 0)),
        groups.map(([, group]) => later(now, group[0]?.windowMs ?? 0)),
        now,
      ],
    );
    // Hits on one key are numbered back from its total, so that those within the limit still pass.
    const totals = indexBy(rows, ({ key }) => key);
    return hits
      .toReversed()
      .map((each) => {
        const total = totals.get(each.key) as Count;
        totals.set(each.key, { ...total, hits: total.hits - each.hits });
        return total;
      })
      .reverse();
  }
}
