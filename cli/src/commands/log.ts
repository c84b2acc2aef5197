import { latestActions } from '@wallet/server/operator';
import { withDatabase } from '../database';
import { printRecords, typed } from '../desk';
import { wholeNumber } from '../environment';

export async function showLog({ last }: { last: string }): Promise<void> {
  const count = typed('--last', wholeNumber(1, 1_000_000), last);
  const actions = await withDatabase((db) => latestActions(db, count));
  const records = actions.reverse().map(({ createdAt, operator, description, reason }) => ({
    When: createdAt.toISOString(),
    By: operator,
    Change: description,
    Reason: reason ?? '',
  }));
  printRecords(records, 'No changes yet.');
}
