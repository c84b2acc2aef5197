import { HOUR_MS, later } from '../../clock';
import { type ThrottleRule, tooManyUntil } from '../../db/throttles';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Holder } from '../users/users';

const MISSES: ThrottleRule = { name: 'recipient misses', limit: 30, windowMs: HOUR_MS };

/**
 * Runs a search for a person. After too many misses it refuses hits too, or they would still tell who has a wallet.
 * The pause is kept on the user's row, which every call reads anyway.
 */
export async function searchWithoutGuessing<Person>(
  { db, clock, throttles }: Context,
  searcher: Holder,
  search: () => Promise<Person | undefined>,
): Promise<Person> {
  const now = clock.now();
  if (searcher.noSearchesUntil && now < searcher.noSearchesUntil)
    throw tooManyUntil(searcher.noSearchesUntil, now);
  const person = await search();
  if (person) return person;

  await throttles.take(MISSES, searcher.id).catch(async (error: unknown) => {
    if (error instanceof Refusal) {
      const until = later(now, (error.details?.retryAfterSeconds ?? 0) * 1000);
      await db.query('update users set no_searches_until = $2 where id = $1', [searcher.id, until]);
    }
    throw error;
  });
  throw new Refusal('RECIPIENT_NOT_FOUND');
}
