import { useDeferredValue } from 'react';

/** More rows than a phone's screen holds. */
const SCREENFUL = 10;

/** The rows to draw now. Those past the first screenful come a frame later. */
export function useScreenfulFirst<Item>(items: Item[] = []): Item[] {
  const count = useDeferredValue(items.length, 0);
  return count === 0 ? items.slice(0, SCREENFUL) : items;
}
