import type { Queryable } from '../../db/database';

const PAGE_SIZE = 50;

export interface Paged<Item> {
  items: Item[];
  /** Counted from 1. */
  page: number;
  hasMore: boolean;
}

/** One page of an ordered query. */
export async function numberedPage<Item>(
  db: Queryable,
  sql: string,
  params: unknown[],
  page: number,
): Promise<Paged<Item>> {
  const rows = await db.query<Item>(`${sql} limit ${PAGE_SIZE + 1} offset $${params.length + 1}`, [
    ...params,
    (page - 1) * PAGE_SIZE,
  ]);
  return { items: rows.slice(0, PAGE_SIZE), page, hasMore: rows.length > PAGE_SIZE };
}
