import { randomUUID } from 'node:crypto';
import { startSandbox } from '@wallet/sandbox';
import { createLog } from '@wallet/server/basics';
import { openPostgres } from '@wallet/server/database';
import { ACCOUNT_NUMBER, ledgerFaults, payWaterBill, runCli, send, startServe } from '@wallet/testkit';
import {
  eventually,
  onPostgres,
  openSocket,
  scratchFolder,
  scratchSandbox,
  scratchStorage,
  sharedDeployment,
} from '@wallet/testkit/vitest';
import { expect, onTestFinished, test } from 'vitest';

const statusOf = async (url) => (await fetch(url)).status;

test('serve refuses to start without its settings', async () => {
  const { code, stderr } = await runCli(['serve'], {});
  expect(code).toBe(1);
  expect(stderr).toMatch(/DATABASE_URL is missing.*ISSUER_SIGNING_SECRET is missing/s);
});

onPostgres('serve', () => {
  const site = sharedDeployment();
  const newUser = (usdMinor = 0) => site.server.backstage.newUser({ usdMinor });
  const metricsOf = async ({ metricsUrl }) => (await fetch(`${metricsUrl}/metrics`)).text();

  async function conversionOf(user) {
    const call = { route: 'POST /fx/confirm', token: user.token, key: randomUUID() };
    const body = { quoteId: (await user.quote(100_00)).id };
    return ({ url }) => send(url, { ...call, body });
  }

  /** Holds a lock until the function that it gives is called. */
  function hold(sql, params = []) {
    return new Promise<() => void>((held, failed) => {
      site.db
        .transaction(async (tx) => {
          await tx.query(sql, params);
          await new Promise<void>((release) => {
            onTestFinished(() => release());
            held(release);
          });
        })
        .catch(failed);
    });
  }
  const holdWallet = ({ id }) => hold('select from users where id = $1 for no key update', [id]);
  const blockedBackend = () =>
    eventually(async () => {
      const [{ pid }] = await site.db.query(
        `select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      return pid;
    });

  test('shares no database with a sandbox, whichever had it first', async () => {
    const options = {
      port: 0,
      standInPort: 0,
      dataDir: scratchFolder(),
      databaseUrl: site.options.databaseUrl,
    };
    await expect(startSandbox(options)).rejects.toThrow('real deployment');
    expect(await site.db.query(`select from employers where code = 'OTHER'`)).toEqual([]);

    const sandbox = await scratchSandbox({ engine: 'postgres' });
    const { databaseUrl } = sandbox.storage;
    await expect(startServe({ ...site.options, databaseUrl })).rejects.toThrow(
      /ended with 1.*made-up money/s,
    );
  });

  test('a busy wallet holds up neither its own sign-in nor another wallet', async () => {
    const { backstage } = site.server;
    const [paid, other] = [await backstage.newUser(), await backstage.newUser()];
    const release = await holdWallet(paid);
    const rename = (user) => user.call('PATCH /me', { body: { language: 'es' } });
    const waiting = rename(paid);
    await blockedBackend();

    await backstage.call(undefined, 'POST /auth/request', { body: { email: paid.email } });
    const body = { email: paid.email, code: await backstage.codeFor(paid.email) };
    expect((await backstage.call(undefined, 'POST /auth/verify', { body })).userId).toBe(paid.id);
    expect((await rename(other)).language).toBe('es');
    await release();
    expect((await waiting).language).toBe('es');
  });

  test('refuses a database that is not migrated, or is ahead of it', async () => {
    const { databaseUrl } = await scratchStorage('empty', 'postgres');
    await expect(startServe({ ...site.options, databaseUrl })).rejects.toThrow(/ended with 1.*not migrated/s);

    expect(await runCli(['migrate'], { DATABASE_URL: databaseUrl })).toMatchObject({ code: 0 });
    const db = openPostgres(databaseUrl, createLog('silent'));
    await db.query('insert into schemaversion (version) values (9999)');
    await db.close();
    await expect(startServe({ ...site.options, databaseUrl })).rejects.toThrow(
      /ended with 1.*newer release/s,
    );
  });

  test('shows the public no sandbox route, sample data or metrics', async () => {
    for (const path of ['/control/mail', '/control/payments', '/app/', '/metrics'])
      expect(await statusOf(site.server.url + path)).toBe(404);
    expect(await site.db.query(`select email from users where email like '%@demo.example'`)).toEqual([]);
    expect(await metricsOf(site.server)).toContain('_count{route="unknown",status="404"} 4');
  });

  test('signs in over SMTP and pays a bill, and logs no token, code, date of birth or account number', async () => {
    const { backstage, output } = site.server;
    const user = await newUser(50_00);
    await payWaterBill(user);
    await eventually(async () => expect((await user.transactions('bill'))[0].status).toBe('completed'));
    expect(await metricsOf(site.server)).toContain('_count{route="POST /bills/pay",status="200"} 1');

    // The database's errors quote the row, or the value.
    await site.db.query(`alter table payees add constraint fault check (account_number::int > 0) not valid`);
    onTestFinished(() => site.db.query('alter table payees drop constraint fault'));
    const body = { country: 'MX', category: 'water', billerId: 'mx-sacmex', accountNumber: ACCOUNT_NUMBER };
    await expect((await newUser()).call('POST /payees', { body })).rejects.toThrow('500');
    await fetch(`${site.server.url}/operations/${ACCOUNT_NUMBER}?token=${user.token}`);
    await eventually(() => expect(output.join()).toMatch(/request failed.*GET \/operations/));

    const { items } = await backstage.control('GET /control/mail');
    const codes = items.flatMap(({ code }) => code ?? []);
    expect(codes.length).toBeGreaterThan(1);
    for (const secret of [user.token, user.dob, user.email, user.phone, ACCOUNT_NUMBER, ...codes])
      expect(output.join()).not.toContain(secret);
    for (const line of output) expect(JSON.parse(line)).toHaveProperty('level');
  });

  test('under overload answers 503 while the earlier request still waits, and stays healthy', async () => {
    const [server, user] = await Promise.all([site.serve({ MAX_REQUESTS_IN_FLIGHT: '1' }), newUser(100_00)]);
    onTestFinished(() => server.kill());
    const confirm = await conversionOf(user);
    const release = await holdWallet(user);
    const waiting = confirm(server);
    await blockedBackend();

    const refused = await confirm(server);
    expect([refused.status, refused.headers['retry-after']]).toEqual([503, '1']);
    expect(refused.body).toMatchObject({ code: 'UNAVAILABLE' });
    expect(await statusOf(`${server.url}/health`)).toBe(200);

    release();
    expect((await waiting).status).toBe(200);
    await eventually(async () => expect((await confirm(server)).status).toBe(200));
    expect(await user.balances()).toEqual({ USD: 0, MXN: 1782_00 });
  });

  test('after SIGTERM is not ready, but goes on serving while it drains', async () => {
    const server = await site.serve({ DRAIN_SECONDS: '300' });
    onTestFinished(() => server.kill());
    void server.stop();
    await eventually(async () => expect(await statusOf(`${server.url}/health`)).toBe(503));
    expect(await statusOf(`${server.url}/health/live`)).toBe(200);
    expect(await statusOf(`${server.url}/config`)).toBe(200);
  });

  test('finishes the payment under way, closes its sockets and exits with 0', async () => {
    const [server, user] = await Promise.all([site.serve(), newUser(100_00)]);
    const socket = await openSocket(server.url, user.token);
    const confirm = await conversionOf(user);
    const release = await holdWallet(user);
    const waiting = confirm(server);
    await blockedBackend();

    const exit = server.stop();
    await eventually(() => expect(socket.connected).toBe(false));
    release();
    expect((await waiting).status).toBe(200);
    expect(await exit).toBe(0);
    expect(server.output.at(-1)).toContain('"stopped"');
  });

  test('closes the sockets of a session that another server ends, and no others', async () => {
    const [server, user, bystander] = [await site.serve(), await newUser(), await newUser()];
    onTestFinished(() => server.kill());
    const [socket, other] = [
      await openSocket(server.url, user.token),
      await openSocket(server.url, bystander.token),
    ];
    await user.call('POST /auth/sign-out');
    await eventually(() => expect(socket.connected).toBe(false));
    expect(other.connected).toBe(true);
    await expect(openSocket(server.url, user.token)).rejects.toThrow('UNAUTHORIZED');
  });

  test('sends nothing to the socket of an expired session', async () => {
    const user = await newUser();
    const socket = await openSocket(site.server.url, user.token);
    const heard = [];
    socket.onAny((event) => heard.push(event));
    await site.db.query(`update sessions set expires_at = now() - interval '1 second' where user_id = $1`, [
      user.id,
    ]);
    await site.server.backstage.payWages(user, 1_00);
    await eventually(() => expect(socket.connected).toBe(false));
    expect(heard).toEqual([]);
  });

  test('answers 503 when its connection is cut during a commit, and the same key then pays once', async () => {
    const user = await newUser(100_00);
    const confirm = await conversionOf(user);
    await site.db.transaction((tx) =>
      tx.script(`
        create function stall() returns trigger language plpgsql as
          $$ begin perform pg_advisory_xact_lock(42); return null; end $$;
        create constraint trigger stall after insert on operations initially deferred
          for each row execute function stall()`),
    );
    onTestFinished(() => site.db.query('drop function stall cascade'));
    const release = await hold('select pg_advisory_xact_lock(42)');
    const cut = confirm(site.server);
    await site.db.query('select pg_terminate_backend($1)', [await blockedBackend()]);
    expect((await cut).body).toMatchObject({ code: 'UNAVAILABLE' });

    release();
    for (const repeat of [1, 2]) expect((await confirm(site.server)).status, `try ${repeat}`).toBe(200);
    expect(await user.balances()).toEqual({ USD: 0, MXN: 1782_00 });
  });

  test('is alive but not ready without its database, and recovers by itself', async () => {
    const { url, backstage } = site.server;
    const user = await newUser();
    const name = new URL(site.options.databaseUrl).pathname.slice(1);
    const admin = openPostgres(process.env.TEST_DATABASE_URL, createLog('silent'));
    const allowConnections = (allowed) => admin.query(`alter database ${name} allow_connections ${allowed}`);
    onTestFinished(() => allowConnections(true).then(() => admin.close()));

    await allowConnections(false);
    await admin.query('select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = $1', [
      name,
    ]);
    await eventually(async () => expect(await metricsOf(site.server)).toContain('wallet_database_up 0'));
    expect([await statusOf(`${url}/health`), await statusOf(`${url}/health/live`)]).toEqual([503, 200]);
    await expect(user.balances()).rejects.toThrow('gave 503');
    const page = await fetch(`${url}/admin/log`, { headers: { cookie: 'admin_session=any' } });
    expect(page.status).toBe(503);
    await eventually(() => expect(site.server.output.join()).toContain('"route":"/admin/log"'));

    await allowConnections(true);
    await eventually(async () => expect(await statusOf(`${url}/health`)).toBe(200));
    // A socket that opens before the server listens again is closed, so that its client refetches.
    await eventually(async () => {
      const socket = await openSocket(url, user.token);
      const event = new Promise((heard, closed) =>
        socket.on('transaction.updated', heard).on('disconnect', closed),
      );
      await Promise.all([event, backstage.payWages(user, 1_00)]);
    });
    expect(await ledgerFaults(site.db)).toEqual([]);
  });

  test('cleans up old codes, sessions, quotes, uploads and reviews, and keeps the rest', async () => {
    const { db } = site;
    await conversionOf(await newUser(100_00));
    await db.query(
      `insert into uploads select gen_random_uuid(), id, '', now() from employers, generate_series(1, 2)`,
    );
    const [review] = await db.query(`update imports set committed_at = null, committed_by = null where id = (
      select id from imports where kind = 'roster' limit 1) returning id`);
    await db.query('delete from employer_actions where import_id = $1', [review.id]);
    const aged = [
      ['sign_in_codes', 'expires_at', 'true'],
      ['sessions', 'expires_at', 'user_id is not null'],
      ['quotes', 'expires_at', 'true'],
      ['uploads', 'created_at', 'true'],
      ['imports', 'created_at', 'committed_at is null'],
    ];
    const countsOf = (condition) =>
      Promise.all(
        aged.map(
          async ([table, time]) => (await db.query(`select from ${table} where ${time} ${condition}`)).length,
        ),
      );
    const [old, recent] = [`< now() - interval '1 day'`, '> now()'];
    for (const [table, time, which] of aged) {
      await db.query(`update ${table} set ${time} = now() + interval '1 hour'`);
      await db.query(`update ${table} set ${time} = now() - interval '2 days'
                      where ctid = (select ctid from ${table} where ${which} limit 1)`);
    }
    expect(await countsOf(old)).toEqual([1, 1, 1, 1, 1]);
    const kept = await countsOf(recent);

    await site.serve();
    await eventually(async () => expect(await countsOf(old)).toEqual([0, 0, 0, 0, 0]));
    expect(await countsOf(recent)).toEqual(kept);
  });
});
