import { setImmediate } from 'node:timers/promises';

const SLICE_LENGTH = 2000;

/** Visits a long list in slices, so that the server answers other people in between. */
export async function visitInSlices<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE_LENGTH) {
    if (start > 0) await setImmediate();
    for (const item of items.slice(start, start + SLICE_LENGTH)) visit(item);
  }
}
