import { HOUR_MS } from '../../clock';
import type { ThrottleRule, Throttles } from '../../db/throttles';
import { Refusal } from '../../refusal';

const MISSES: ThrottleRule = { name: 'recipient misses', limit: 30, windowMs: HOUR_MS };

/** Runs a search for a person. After too many misses it refuses hits too, or they would still tell who has a wallet. */
export async function searchWithoutGuessing<Person>(
  throttles: Throttles,
  searcherId: string,
  search: Promise<Person | undefined>,
): Promise<Person> {
  const [, person] = await Promise.all([throttles.check(MISSES, searcherId), search]);
  if (person) return person;
  await throttles.take(MISSES, searcherId);
  throw new Refusal('RECIPIENT_NOT_FOUND');
}
