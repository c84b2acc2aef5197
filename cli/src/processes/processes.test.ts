import { readFileSync } from 'node:fs';
import { freePort, ledgerFaults, startServe } from '@wallet/testkit';
import { eventually, onPostgres, openSocket, sharedDeployment } from '@wallet/testkit/vitest';
import { io } from 'socket.io-client';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

const TWO = { PROCESSES: '2', DATABASE_CONNECTIONS: '24' };

const workersOf = ({ pid }) =>
  readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8')
    .split(' ')
    .filter((child) => child && readFileSync(`/proc/${child}/cmdline`, 'utf8').includes('\0serve\0'))
    .map(Number);

function isRunning(pid) {
  try {
    return readFileSync(`/proc/${pid}/cmdline`, 'utf8') !== '';
  } catch {
    return false;
  }
}

onPostgres('serve in several processes', () => {
  const site = sharedDeployment(TWO);
  const onLinux = test.runIf(process.platform === 'linux');
  let ana, luis;

  beforeAll(async () => {
    const { backstage } = site.server;
    [ana, luis] = [await backstage.newUser({ usdMinor: 100_00 }), await backstage.newUser()];
  });

  async function metric(name) {
    const text = await (await fetch(`${site.server.metricsUrl}/metrics`)).text();
    return Number(
      text
        .split('\n')
        .find((line) => line.startsWith(`wallet_${name} `))
        ?.split(' ')
        .at(-1),
    );
  }
  const payLuis = () =>
    ana.call('POST /transfers', { body: { to: luis.email, amountMinor: 1_00, currency: 'USD' } });
  const configReads = () => metric('http_request_duration_seconds_count{route="GET /config",status="200"}');

  async function listen(transports) {
    const socket = io(site.server.url, {
      auth: { token: luis.token },
      transports,
      forceNew: true,
      reconnection: false,
    });
    onTestFinished(() => void socket.close());
    await new Promise<void>((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
    return { socket, heard: new Promise((resolve) => socket.on('transaction.updated', resolve)) };
  }

  test('gives one set of metrics', async () => {
    await Promise.all(
      Array.from({ length: 6 }, () => fetch(`${site.server.url}/config`).then((reply) => reply.text())),
    );
    await eventually(async () => expect(await configReads()).toBe(6));
    expect(await metric('processes')).toBe(2);
    expect(await metric('database_up')).toBe(1);
  });

  test('tells clients of every transport, whichever process they reach', async () => {
    const kinds = [['websocket'], ['websocket'], ['polling'], ['polling'], ['polling', 'websocket']];
    const clients = await Promise.all(kinds.map(listen));
    await eventually(() => expect(clients.at(-1)?.socket.io.engine.transport.name).toBe('websocket'));
    await payLuis();
    for (const { heard } of clients) expect(await heard).toMatchObject({ type: 'p2p_in', amountMinor: 1_00 });
  });

  test("holds a user's cap on sockets across them", async () => {
    const opened = await Promise.allSettled(
      Array.from({ length: 24 }, () => openSocket(site.server.url, ana.token)),
    );
    expect(opened.filter(({ status }) => status === 'fulfilled')).toHaveLength(20);
  });

  test('does not start if its port is taken', async () => {
    const env = { ...TWO, PORT: new URL(site.server.url).port, METRICS_PORT: String(await freePort()) };
    await expect(startServe({ ...site.options, env })).rejects.toThrow(/ended with 1.*EADDRINUSE/s);
  });

  onLinux('replaces each dead worker, and keeps what it had counted', async () => {
    for (const pid of workersOf(site.server)) {
      process.kill(pid, 'SIGKILL');
      await eventually(() => expect(workersOf(site.server)).not.toContain(pid));
      await eventually(async () => expect(await metric('processes')).toBe(2));
    }
    expect(await configReads()).toBe(6);
    const clients = await Promise.all([['websocket'], ['websocket']].map(listen));
    await payLuis();
    await Promise.all(clients.map(({ heard }) => heard));
    expect(await ledgerFaults(site.db)).toEqual([]);
  });

  onLinux('leaves no worker behind when it is killed', async () => {
    const other = await startServe({ ...site.options, env: TWO });
    const workers = workersOf(other);
    expect(workers).toHaveLength(2);
    await other.kill();
    await eventually(() => expect(workers.filter(isRunning)).toEqual([]));
  });

  test('stops cleanly with sockets open', async () => {
    await Promise.all([['websocket'], ['websocket'], ['polling'], ['polling']].map(listen));
    expect(await site.server.stop()).toBe(0);
    expect(site.server.output.at(-1)).toContain('"msg":"stopped"');
  });
});
