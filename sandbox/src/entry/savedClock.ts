import type { Clock } from '@wallet/server/basics';
import { movableClock } from '../standin/movableClock';
import { Store } from '../standin/store';

/** The time in a sandbox that is not running. */
export function savedClock(dataDir: string): Clock {
  const state = new Store(dataDir);
  state.close();
  return movableClock(state);
}
