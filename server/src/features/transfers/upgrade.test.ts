import { readFile } from 'node:fs/promises';
import { scratchDatabase } from '@wallet/testkit/vitest';
import { expect, test } from 'vitest';
import { migrate } from '../../db/migrate';

const DUMP = new URL('../../../../proofs/release/dumps/1.0.0.sql', import.meta.url);

test('what was sent on the day of an upgrade from 1.0.0 still counts toward the cap', async () => {
  const db = await scratchDatabase('empty');
  const dump = await readFile(DUMP, 'utf8');
  await db.transaction((tx) => tx.script(`${dump}; reset search_path`));
  const before = await db.query('select user_id, day, used_minor from daily_usage order by 1');
  expect(before).not.toEqual([]);

  await migrate(db);
  expect(
    await db.query(
      `select user_id, sent_day as day, sent_minor as used_minor from accounts
       where sent_day is not null and kind = 'main' and currency = 'USD' order by 1`,
    ),
  ).toEqual(before);
});
