import type { RouteReply, Transaction } from '@wallet/core/contract';

type ReadPage = (query: { limit: number; cursor?: string }) => Promise<RouteReply<'GET /transactions'>>;

/** Oldest first. */
export async function wholeHistory(readPage: ReadPage): Promise<Transaction[]> {
  const history: Transaction[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage({ limit: 200, cursor });
    history.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return history.reverse();
}
