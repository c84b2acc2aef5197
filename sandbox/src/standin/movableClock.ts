import { type Clock, DAY_MS } from '@wallet/server/basics';
import { conflict } from './refusal';
import type { Store } from './store';

const MAX_OFFSET_MS = 100 * 365 * DAY_MS;

export interface MovableClock extends Clock {
  advance(milliseconds: number): Promise<void>;
  /** Tells how far ahead it is: now, and before each move is answered. */
  follow(follower: (aheadMs: number) => Promise<void>): Promise<void>;
}

export function movableClock(store: Store): MovableClock {
  const offsetMs = store.setting('clockOffsetMs', 0);
  let follower: Parameters<MovableClock['follow']>[0] | undefined;
  return {
    now: () => new Date(Date.now() + offsetMs.get()),
    async advance(milliseconds) {
      const moved = offsetMs.get() + milliseconds;
      if (moved > MAX_OFFSET_MS) throw conflict('The clock moves at most 100 years ahead');
      offsetMs.set(moved);
      if (milliseconds > 0) await follower?.(moved);
    },
    follow(next) {
      follower = next;
      return next(offsetMs.get());
    },
  };
}
