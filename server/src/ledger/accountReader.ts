import { batched } from '../db/batcher';
import type { Queryable } from '../db/database';
import { groupBy } from '../db/table';
import { type AccountRow, openAccountsOf } from './accounts';
import { found } from '../refusal';

/** Reads accounts without locking them, for screens and quotes. */
export class AccountReader {
  readonly all = batched(async (userIds: string[]) => {
    const byUser = groupBy(await openAccountsOf(this.db, userIds), ({ userId }) => userId);
    return userIds.map((userId) => byUser.get(userId) ?? []);
  });

  constructor(private readonly db: Queryable) {}

  async one(userId: string, accountId: string): Promise<AccountRow> {
    return found((await this.all(userId)).find(({ id }) => id === accountId));
  }
}
