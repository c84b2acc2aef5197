import { HOUR_MS, later } from '../../clock';
import { type ThrottleRule, tooManyUntil } from '../../db/throttles';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Holder } from '../users/users';

const MISSES: ThrottleRule = { name: 'recipient misses', limit: 30, windowMs: HOUR_MS };

interface Line {
  last: Promise<unknown>;
  pausedUntil: Date | null;
}

/**
 * Limits searches for people. After too many misses it refuses hits too, or they would still tell who has a wallet.
 * The pause is kept on the user's row, which every call reads anyway.
 */
export class GuessGuard {
  /** One user's searches take turns, so that a burst cannot outrun the count. */
  private readonly lines = new Map<string, Line>();

  constructor(private readonly context: Context) {}

  async search<Person>(searcher: Holder, find: () => Promise<Person | undefined>): Promise<Person> {
    const line = this.lines.get(searcher.id) ?? { last: Promise.resolve(), pausedUntil: null };
    line.pausedUntil ??= searcher.noSearchesUntil;
    const takeTurn = (): Promise<Person> => this.searchInTurn(searcher.id, line, find);
    const turn = line.last.then(takeTurn, takeTurn);
    line.last = turn;
    this.lines.set(searcher.id, line);
    try {
      return await turn;
    } finally {
      if (line.last === turn) this.lines.delete(searcher.id);
    }
  }

  private async searchInTurn<Person>(
    userId: string,
    line: Line,
    find: () => Promise<Person | undefined>,
  ): Promise<Person> {
    const { db, clock, throttles } = this.context;
    const now = clock.now();
    if (line.pausedUntil && now < line.pausedUntil) throw tooManyUntil(line.pausedUntil, now);
    const person = await find();
    if (person) return person;

    await throttles.take(MISSES, userId).catch(async (error: unknown) => {
      if (error instanceof Refusal) {
        line.pausedUntil = later(now, (error.details?.retryAfterSeconds ?? 0) * 1000);
        await db.query('update users set no_searches_until = $2 where id = $1', [userId, line.pausedUntil]);
      }
      throw error;
    });
    throw new Refusal('RECIPIENT_NOT_FOUND');
  }
}
