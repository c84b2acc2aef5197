import { awaitedLater } from '../../db/database';
import { inSlices } from '../sheets/slices';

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
