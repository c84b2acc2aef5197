import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { atOnce, send, signedCall, tally } from '@wallet/testkit';
import { eventually, onPostgres, Scene } from '@wallet/testkit/vitest';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE_MS } from '../clock';
import { Metrics } from '../metrics';
import { HOOK_PATHS } from '../providers/protocol';
import { limitForEach, OpenRequests } from './openRequests';

test("a caller's excess waits in turn, for a limited time, and one that has left takes no turn", () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const requests = new OpenRequests(1, 3);
  const seen = [];
  const enter = (name) =>
    requests.enter(
      name[0],
      () => seen.push(name),
      () => seen.push(`not ${name}`),
    );
  const [first, hungUp, third, late] = ['a1', 'a2', 'a3', 'a4', 'a5', 'b1'].map(enter);
  hungUp();
  first();
  vi.runAllTimers();
  late();
  third();
  enter('a6');
  expect(seen).toEqual(['a1', 'not a5', 'b1', 'a3', 'not a4', 'a6']);
});

test("work past a user's limit is refused until some of it ends", async () => {
  const withinShare = limitForEach(1);
  let finish;
  const first = withinShare('ana', () => new Promise((resolve) => (finish = resolve)));
  await expect(withinShare('ana', async () => 2)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  expect(await withinShare('luis', async () => 3)).toBe(3);
  finish();
  await first;
  expect(await withinShare('ana', async () => 4)).toBe(4);
});

test('metrics and the check on writes end though the database never answers, and ask it only once', async () => {
  const db = { query: vi.fn(() => new Promise(() => {})), checkWrites: vi.fn(() => new Promise(() => {})) };
  const metrics = new Metrics(db, { now: () => new Date() });
  const [text] = await Promise.all([
    metrics.registry.metrics(),
    expect(metrics.checkWrites()).rejects.toThrow(),
  ]);
  expect(text).toMatch(/wallet_database_up 0.*wallet_database_writable 0.*wallet_payouts_pending Nan/is);
  expect(db.checkWrites).toHaveBeenCalledOnce();
});

describe('a server with room for 40 requests', () => {
  const scene = new Scene({ settings: { maxRequestsInFlight: 40 } });
  const statusOf = async (path) => (await send(scene.sandbox.url, { route: `GET ${path}` })).status;

  test('serves others while one user opens 80 slow ones', async () => {
    const [ana, luis] = [await scene.backstage.newUser(), await scene.backstage.newUser()];
    const { sessions } = scene.services.auth;
    const identify = sessions.user.bind(sessions);
    let letGo;
    const slow = new Promise((resolve) => (letGo = resolve));
    const user = vi
      .spyOn(sessions, 'user')
      .mockImplementation((token) =>
        token === ana.token ? slow.then(() => identify(token)) : identify(token),
      );
    onTestFinished(() => user.mockRestore());
    const flood = atOnce(80, () => ana.attempt('GET /me'));
    await eventually(() => expect(user).toHaveBeenCalledTimes(32));
    expect((await luis.attempt('GET /me')).outcome).toBe('OK');
    expect(user).toHaveBeenCalledTimes(33);
    letGo();
    expect(tally(await flood)).toEqual({ OK: 80 });
  });

  test("approves a card while people and the issuer's notices have used up their shares", async () => {
    const { issuerRef } = await (await scene.backstage.newUser({ usdMinor: 5_00 })).call('GET /card');
    const headers = { 'content-type': 'application/json' };
    const stalled = ['/auth/verify', HOOK_PATHS.purchaseEvent].flatMap((url) =>
      Array.from({ length: 40 }, () => {
        const payload = new PassThrough();
        const answered = scene.sandbox.server.http
          .inject({ method: 'POST', url, headers, payload })
          .then(String);
        return () => (payload.end('{}'), answered);
      }),
    );
    await eventually(async () => expect(await statusOf('/config')).toBe(503));
    const question = { reference: randomUUID(), issuerRef, amountMinor: 1_00, merchant: 'Shop' };
    const { signingSecret } = scene.services.context.settings.providers.issuer;
    const answer = await send(
      scene.sandbox.url,
      signedCall(HOOK_PATHS.purchaseQuestion, signingSecret, question),
    );
    await Promise.all(stalled.map((finish) => finish()));
    expect(answer.body).toEqual({ approved: true });
  });
});

onPostgres('a database that takes no writes', () => {
  const scene = new Scene({ engine: 'postgres', fresh: true });
  const health = async () => (await send(scene.sandbox.url, { route: 'GET /health' })).status;

  test('makes /health 503, still answers reads, and is used again once it does', async () => {
    const ana = await scene.backstage.newUser({ usdMinor: 5_00 });
    await ana.confirm(await ana.quote(1_00));
    const admin = await scene.sandbox.storage.open();
    onTestFinished(() => admin.close());
    const setReadOnly = (value) =>
      admin.transaction((tx) =>
        tx.script(`set transaction read write;
          alter database ${scene.sandbox.storage.name} set default_transaction_read_only = ${value}`),
      );
    // So that the next call has to be counted, and the rates fetched, afresh.
    await scene.backstage.advance(2 * MINUTE_MS);
    await setReadOnly('on');
    await admin.query(`select pg_terminate_backend(pid, 30000) from pg_stat_activity
                       where datname = current_database() and pid <> pg_backend_pid()`);
    await eventually(async () => expect(await ana.balances()).toEqual({ USD: 4_00, MXN: 17_82 }));
    for (const route of [
      'GET /me',
      'GET /transactions',
      'GET /card',
      'GET /payees',
      'GET /messages',
      'GET /plans',
      'GET /bills/summary',
    ])
      expect((await ana.attempt(route)).outcome, route).toBe('OK');
    expect((await ana.attempt('PATCH /me', { body: { language: 'es' } })).outcome).toBe('UNAVAILABLE');
    expect(await health()).toBe(503);

    await setReadOnly('off');
    await eventually(async () => expect(await health()).toBe(200));
    await eventually(() => ana.call('PATCH /me', { body: { language: 'es' } }));
  });

  test('makes /health 503 when only a table that grows finds the disk full', async () => {
    const ana = await scene.backstage.newUser();
    await scene.db.transaction((tx) =>
      tx.script(`create function no_room() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
                 create trigger no_room before insert on accounts for each row execute function no_room()`),
    );
    const body = { name: 'Rent', currency: 'USD' };
    await eventually(async () =>
      expect([(await ana.attempt('POST /sub-accounts', { body })).status, await health()]).toEqual([
        503, 503,
      ]),
    );
  });
});
