import { ledgerFaults } from '@wallet/testkit';
import { scratchStorage } from '@wallet/testkit/vitest';
import { expect, test } from 'vitest';
import { startSandbox } from './sandbox';

/** Every step of seeding reads the clock, so one that breaks cuts the seeding short at that step. */
function clockThatBreaksAfter(readings) {
  return {
    now() {
      readings -= 1;
      if (readings < 0) throw new Error('Cut short');
      return new Date();
    },
  };
}

test(
  'seeding that is cut short again and again ends with each sample once',
  { timeout: 180_000 },
  async () => {
    const options = { ...(await scratchStorage('empty')), port: 0, standInPort: 0 };
    const cutShort = (error) => void expect(error.message).toMatch(/Cut short|INTERNAL/);
    let cuts = 0;
    for (let sandbox; !sandbox; cuts += 1) {
      sandbox = await startSandbox({
        ...options,
        serverClock: () => clockThatBreaksAfter(cuts * cuts),
      }).catch(cutShort);
      await sandbox?.close();
    }
    expect(cuts).toBeGreaterThan(5);

    const { db, close } = await startSandbox(options);
    try {
      expect(
        await db.query(`select type, status, count(*)::integer from transactions group by 1, 2 order by 1`),
      ).toEqual([
        { type: 'bill', status: 'failed', count: 3 },
        { type: 'fx', status: 'completed', count: 3 },
        { type: 'internal', status: 'completed', count: 3 },
        { type: 'payroll', status: 'completed', count: 3 },
      ]);
      expect(
        await db.query(
          `select balance_minor::integer as usd from accounts where currency = 'USD' order by 1`,
        ),
      ).toEqual([300_00, 300_00, 300_00, 568_00, 780_25, 1012_40].map((usd) => ({ usd })));
      expect(await db.query(`select sum(amount_minor)::text from postings where house = 'bank'`)).toEqual([
        { sum: '-20000000000' },
      ]);
      expect(await db.query('select status, count(*)::integer from plans group by 1')).toEqual([
        { status: 'active', count: 3 },
      ]);
      expect(await db.query('select kind, count(*)::integer from messages group by 1')).toContainEqual({
        kind: 'billDue',
        count: 3,
      });
      expect(await ledgerFaults(db)).toEqual([]);
    } finally {
      await close();
    }
  },
);
