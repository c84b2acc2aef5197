import { readFile } from 'node:fs/promises';
import { ledgerFaults } from '@wallet/testkit';
import { onBothEngines, scratchDatabase } from '@wallet/testkit/vitest';
import { expect, test } from 'vitest';
import { migrate } from '../../db/migrate';
import { latestCardConflicts } from './conflicts';
import { bookCardEvents } from './operator';

const DUMP = new URL('../../../../proofs/release/dumps/1.0.0.sql', import.meta.url);
/** It held 30.00, settled 25.00, and had 5.00 refunded. */
const PURCHASE = 'purchase-d8b8c3c9-110c-448d-bed6-7e985019e778';

const LISTED = `
  insert into public.card_purchases (reference, user_id, decline_reason)
    select 'frozen', user_id, 'FROZEN' from public.card_purchases limit 1;
  insert into public.card_conflicts
    select reference, user_id, event, minor, now() from public.card_purchases join (values
      ('${PURCHASE}', 'settle', 2800), ('${PURCHASE}', 'refund', 2300), ('${PURCHASE}', 'void', 0), ('frozen', 'settle', 900)
    ) as listed (reference, event, minor) using (reference)`;

onBothEngines('what release 1.0.0 listed', (engine) => {
  test('stays listed through the upgrade, and only its missing part is booked, once', async () => {
    const db = await scratchDatabase('empty', engine);
    const dump = await readFile(DUMP, 'utf8');
    await db.transaction((tx) => tx.script(`${dump}; ${LISTED}; reset search_path`));
    const inWallets = async () =>
      (await db.query('select sum(balance_minor)::bigint as minor from accounts'))[0].minor;
    const before = await inWallets();
    await migrate(db);
    expect([await inWallets(), (await latestCardConflicts(db, 10)).length]).toEqual([before, 4]);

    const desk = { db, clock: { now: () => new Date() }, operator: 'test', reason: 'A test' };
    expect(await bookCardEvents(desk, PURCHASE)).toMatch(
      /USD 3\.00 of the settlement.*USD 23\.00 of the refund/,
    );
    expect(await bookCardEvents(desk, 'frozen')).toContain("at the operator's cost");
    await expect(bookCardEvents(desk, PURCHASE)).rejects.toThrow('No card event is listed');
    expect([await inWallets(), await latestCardConflicts(db, 10)]).toEqual([before + 20_00n, []]);
    expect(await ledgerFaults(db)).toEqual([]);
  });
});
