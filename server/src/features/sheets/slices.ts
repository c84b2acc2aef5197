import { setImmediate } from 'node:timers/promises';

const SLICE_LENGTH = 2000;

/** A long list in slices, between which the server answers other people. */
export async function* inSlices<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += SLICE_LENGTH) {
    if (start > 0) await setImmediate();
    yield items.slice(start, start + SLICE_LENGTH);
  }
}

export async function visitInSlices<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): Promise<void> {
  for await (const slice of inSlices(items)) slice.forEach((item) => visit(item));
}
