import { HOUR_MS, later } from '../../clock';
import { type ThrottleRule, tooManyUntil } from '../../db/throttles';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Holder } from '../users/users';

const MISSES: ThrottleRule = { name: 'recipient misses', limit: 30, windowMs: HOUR_MS };

interface SearchQueue {
  last: Promise<unknown>;
  pausedUntil: Date | null;
}

/**
 * Limits searches for people. After too many misses it refuses hits too, or they would still tell who has a wallet.
 * The pause is kept on the user's row, which every call reads anyway.
 */
export class GuessGuard {
  /** One user's searches take turns, so that a burst cannot outrun the count. */
  private readonly queues = new Map<string, SearchQueue>();

  constructor(private readonly context: Context) {}

  async search<Person>(searcher: Holder, find: () => Promise<Person | undefined>): Promise<Person> {
    const queue = this.queues.get(searcher.id) ?? { last: Promise.resolve(), pausedUntil: null };
    queue.pausedUntil ??= searcher.noSearchesUntil;
    const takeTurn = (): Promise<Person> => this.searchInTurn(searcher.id, queue, find);
    const turn = queue.last.then(takeTurn, takeTurn);
    queue.last = turn;
    this.queues.set(searcher.id, queue);
    try {
      return await turn;
    } finally {
      if (queue.last === turn) this.queues.delete(searcher.id);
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
