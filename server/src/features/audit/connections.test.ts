import { onBothEngines, onPostgres, scratchDatabase } from '@wallet/testkit/vitest';
import { expect, test } from 'vitest';
import type { Database } from '../../db/database';
import { auditLedger, auditOnConnections } from './audit';

const SPOIL = `update accounts set balance_minor = balance_minor + 1 where not archived;
  update transactions set fee_minor = fee_minor + 1`;

onBothEngines('an audit that shares out its checks', (engine) => {
  test('finds what one statement finds', async () => {
    const db = await scratchDatabase('samples', engine);
    await db.transaction((tx) => tx.script(SPOIL));
    const [, differences] = await auditOnConnections(db, engine === 'embedded' ? 1 : 3);
    expect(differences).not.toEqual([]);
    expect(differences).toEqual(await auditLedger(db));
  });
});

onPostgres('an audit on several connections', () => {
  test('sees one moment on all of them', async () => {
    const db = await scratchDatabase('samples', 'postgres');
    let opened = 0;
    // The later connections open after a write, and the first holds back until they are done.
    const transaction: Database['transaction'] = async (work) => {
      if ((opened += 1) > 1) {
        await db.transaction((tx) => tx.script(SPOIL));
        return db.transaction(work).finally(finished);
      }
      return db.transaction((tx) => {
        const query = (sql) =>
          sql.includes('finding') ? othersDone.then(() => tx.query(sql)) : tx.query(sql);
        return work({ ...tx, query });
      });
    };
    let finished;
    const othersDone = new Promise((resolve) => (finished = resolve));
    expect((await auditOnConnections({ ...db, transaction }, 2))[1]).toEqual([]);
  });
});
