import { type Clock, DAY_MS } from '@wallet/server/basics';
import { conflict } from './refusal';
import type { Store } from './store';

const MAX_OFFSET_MS = 100 * 365 * DAY_MS;

export interface MovableClock extends Clock {
  advance(milliseconds: number): void;
}

export function movableClock(store: Store): MovableClock {
  const offsetMs = store.setting('clockOffsetMs', 0);
  return {
    now: () => new Date(Date.now() + offsetMs.get()),
    advance(milliseconds) {
      const moved = offsetMs.get() + milliseconds;
      if (moved > MAX_OFFSET_MS) throw conflict('The clock moves at most 100 years ahead');
      offsetMs.set(moved);
    },
  };
}
