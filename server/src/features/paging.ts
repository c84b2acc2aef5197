/** Cuts rows that were read with one to spare. The cursor is the last row's id, so new rows cannot shift a page. */
export function cursorPage<Item extends { id: string }>(
  items: Item[],
  limit: number,
): { items: Item[]; nextCursor?: string } {
  return {
    items: items.slice(0, limit),
    nextCursor: items.length > limit ? items[limit - 1]?.id : undefined,
  };
}

/** SQL for the position that a page starts below. An unknown cursor gives an empty page, not the first again. */
export function seqBefore(cursorParam: string, selectItsSeq: string): string {
  return `case when ${cursorParam}::uuid is null then 9223372036854775807 else (${selectItsSeq}) end`;
}
