import { HOUR_MS, later } from '../../clock';
import { type ThrottleRule, tooManyUntil } from '../../db/throttles';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Holder } from '../users/users';

const MISSES: ThrottleRule = { name: 'recipient misses', limit: 30, windowMs: HOUR_MS };

const LONGEST_WAIT_MS = 10_000;

const tooBusy = (): Refusal => Refusal.withDetails('RATE_LIMITED', { retryAfterSeconds: 1 });

interface SearchQueue {
  last: Promise<unknown>;
  length: number;
  pausedUntil: Date | null;
}

/**
 * Limits searches for people in one directory. After too many misses, in all directories together, it refuses hits
 * too, or they would still tell who has a wallet. The pause is kept on the user's row, which every call reads anyway.
 */
export class GuessGuard {
  /** One user's searches take turns, so that a burst cannot outrun the count. */
  private readonly queues = new Map<string, SearchQueue>();

  /** A user's search past `longestQueue` is refused at once, so that theirs cannot fill the server. */
  constructor(
    private readonly context: Context,
    private readonly longestQueue: number,
  ) {}

  async search<Person>(searcher: Holder, find: () => Promise<Person | undefined>): Promise<Person> {
    const queue = this.queues.get(searcher.id) ?? { last: Promise.resolve(), length: 0, pausedUntil: null };
    if (queue.length >= this.longestQueue) throw tooBusy();
    queue.pausedUntil ??= searcher.noSearchesUntil;
    const queuedAtMs = performance.now();
    const takeTurn = (): Promise<Person> =>
      performance.now() - queuedAtMs > LONGEST_WAIT_MS
        ? Promise.reject(tooBusy())
        : this.searchInTurn(searcher.id, queue, find);
    const turn = queue.last.then(takeTurn, takeTurn);
    queue.last = turn;
    queue.length += 1;
    this.queues.set(searcher.id, queue);
    try {
      return await turn;
    } finally {
      queue.length -= 1;
      if (queue.length === 0) this.queues.delete(searcher.id);
    }
  }

  private async searchInTurn<Person>(
    userId: string,
    queue: SearchQueue,
    find: () => Promise<Person | undefined>,
  ): Promise<Person> {
    const { db, clock, throttles } = this.context;
    const now = clock.now();
    if (queue.pausedUntil && now < queue.pausedUntil) throw tooManyUntil(queue.pausedUntil, now);
    const person = await find();
    if (person) return person;

    await throttles.take(MISSES, userId).catch(async (error: unknown) => {
      if (error instanceof Refusal) {
        queue.pausedUntil = later(now, (error.details?.retryAfterSeconds ?? 0) * 1000);
        await db.query('update users set no_searches_until = $2 where id = $1', [userId, queue.pausedUntil]);
      }
      throw error;
    });
    throw new Refusal('RECIPIENT_NOT_FOUND');
  }
}
