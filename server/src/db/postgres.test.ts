import { atOnce, findPgBouncer, startPgBouncer, startRelay } from '@wallet/testkit';
import { eventually, onPostgres, scratchStorage } from '@wallet/testkit/vitest';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createLog } from '../log';
import { ConnectionSilent } from './database';
import { deleteInBatches } from './oldRows';
import { openPostgres } from './postgres';

onPostgres("a server's connections", () => {
  const newDatabase = async () => (await scratchStorage('migrated', 'postgres')).databaseUrl;
  function open(url, options = { serving: true }) {
    const db = openPostgres(url, createLog('silent'), options);
    onTestFinished(() => db.close());
    return db;
  }
  async function relayed() {
    const url = await newDatabase();
    const relay = await startRelay(url);
    onTestFinished(() => relay.close());
    return { relay, db: open(relay.url), direct: open(url) };
  }
  const settingsOf = async (db, ...names) =>
    (await db.query('select current_setting(unnest($1::text[])) as value', [names])).map(
      ({ value }) => value,
    );

  test('a silent one is given up, a read on it is sent again, and a slow statement beside it goes on', async () => {
    const { relay, db, direct } = await relayed();
    let slow;
    await direct.transaction(async (tx) => {
      await tx.script('set local idle_in_transaction_session_timeout = 0; select pg_advisory_xact_lock(1)');
      slow = db.transaction(async (own) => {
        await own.script('set local lock_timeout = 0');
        return own.query('select 1 as done from pg_advisory_xact_lock(1)');
      });
      void relay.silenceOn('lost read');
      expect(await db.query(`select 'lost read' as text`)).toEqual([{ text: 'lost read' }]);
      void relay.silenceOn('lost write');
      await expect(db.query(`delete from throttles where key = 'lost write'`)).rejects.toThrow(
        ConnectionSilent,
      );
    });
    expect(await slow).toEqual([{ done: 1 }]);
  });

  test('a silent listener listens again, and says that it may have missed something', async () => {
    const { relay, db, direct } = await relayed();
    const listener = { onMessage: vi.fn(), onGap: vi.fn() };
    await db.listen('news', listener);
    relay.silence('listening');
    await direct.query(`notify news, 'missed'`);
    await eventually(() => expect(listener.onGap).toHaveBeenCalled());
    await direct.query(`notify news, 'heard'`);
    await eventually(() => expect(listener.onMessage.mock.calls).toEqual([['heard']]));
  });

  test('options in the address apply beside ours, but cannot undo what the books rely on', async () => {
    const options =
      '-c work_mem=7MB -c statement_timeout=45s -c timezone=Asia/Tokyo -c synchronous_commit=off';
    const db = open(`${await newDatabase()}?options=${encodeURIComponent(options)}`);
    expect(await settingsOf(db, 'work_mem', 'statement_timeout')).toEqual(['7MB', '45s']);
    expect(await settingsOf(db, 'timezone', 'synchronous_commit', 'jit')).toEqual(['UTC', 'on', 'off']);
  });

  test("have a limit on statements, which the operator's commands have not", async () => {
    const url = await newDatabase();
    expect(await settingsOf(open(url), 'statement_timeout')).toEqual(['2min']);
    expect(await settingsOf(open(url, {}), 'statement_timeout')).toEqual(['0']);
  });

  test('delete a backlog that is longer than one statement takes', async () => {
    const db = open(await newDatabase());
    await db.query(`insert into throttles select n::text, n, now() from generate_series(1, 10010) as n`);
    await deleteInBatches(db, 'throttles', 'hits > $1', [1]);
    expect(await db.query('select hits from throttles')).toEqual([{ hits: 1 }]);
  });

  describe.skipIf(!findPgBouncer() && !process.env.CI)('through PgBouncer', () => {
    async function pooled(...settings) {
      const pooler = await startPgBouncer(await newDatabase(), settings);
      onTestFinished(() => pooler.stop());
      return pooler.url;
    }

    test('work in session mode, with their settings, prepared statements and events', async () => {
      const db = open(await pooled('pool_mode = session'));
      const listener = { onMessage: vi.fn(), onGap: vi.fn() };
      await db.listen('news', listener);
      const limits = await atOnce(30, () =>
        db.transaction((tx) => settingsOf(tx, 'idle_in_transaction_session_timeout')),
      );
      expect(new Set(limits.flat())).toEqual(new Set(['4s']));
      await db.checkWrites();
      await db.query(`notify news, 'heard'`);
      await eventually(() => expect(listener.onMessage).toHaveBeenCalledWith('heard'));
    });

    test.each([0, 1])('are refused by name in transaction mode (round robin %i)', async (roundRobin) => {
      const url = await pooled('pool_mode = transaction', `server_round_robin = ${roundRobin}`);
      // Together, so that the pooler has several backends to hand out.
      await atOnce(3, () =>
        expect(open(url).query('select')).rejects.toThrow(/PgBouncer, in transaction mode/),
      );
    });
  });
});
