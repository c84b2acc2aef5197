import { setImmediate } from 'node:timers/promises';
import { awaitedLater } from '../../../db/database';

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

/** Asks the database about each slice and hands over its answer, with the next slice's question already on its way. */
export async function queryInSlices<Item, Answer>(
  items: readonly Item[],
  query: (slice: Item[]) => Promise<Answer>,
  use?: (slice: Item[], answer: Answer) => void,
): Promise<void> {
  let previous: Promise<unknown> | undefined;
  for await (const slice of inSlices(items)) {
    const current = awaitedLater(
      Promise.all([query(slice), previous]).then(([answer]) => use?.(slice, answer)),
    );
    await previous;
    previous = current;
  }
  await previous;
}
