// Installs the packed tarball, or the git URL in PACKAGE_SOURCE, outside the checkout and does the main job with it.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { Backstage, until } from '@wallet/testkit';
import { runNpm } from './run.js';

const folder = mkdtempSync(join(tmpdir(), 'payroll-wallet-package-'));
const command = join(folder, 'node_modules', '.bin', 'payroll-wallet');
let backstage: Backstage;
let stopSandbox: (() => Promise<unknown>) | undefined;

function pack() {
  runNpm(['pack', '--loglevel=warn', '--pack-destination', folder]);
  return join(folder, readdirSync(folder)[0]);
}

async function twoFreePorts() {
  const servers = [createServer(), createServer()];
  await Promise.all(servers.map((server) => once(server.listen(0, '127.0.0.1'), 'listening')));
  const ports = servers.map((server) => String((server.address() as AddressInfo).port));
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

async function startSandbox() {
  const [PORT, STANDIN_PORT] = await twoFreePorts();
  const sandbox = spawn(command, ['sandbox'], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT, STANDIN_PORT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(sandbox, 'exit');
  stopSandbox = () => (sandbox.kill(), exit);
  backstage = new Backstage(`http://127.0.0.1:${PORT}`, `http://127.0.0.1:${STANDIN_PORT}`);
  await until('the sandbox answers', async () => {
    assert.equal(sandbox.exitCode, null, 'The sandbox ended');
    return (await fetch(`${backstage.url}/health`).catch(() => undefined))?.ok === true;
  });
}

async function textAt(url: string, type: RegExp) {
  const response = await fetch(url);
  assert.equal(response.status, 200, url);
  assert.match(response.headers.get('content-type') ?? '', type, url);
  return response.text();
}

before(async () => {
  const source = process.env.PACKAGE_SOURCE ?? pack();
  writeFileSync(join(folder, 'package.json'), '{}');
  runNpm(['install', '--prefix', folder, '--engine-strict', '--no-audit', '--no-fund', source], {
    cwd: folder,
  });
  await startSandbox();
});

after(async () => {
  await stopSandbox?.();
  rmSync(folder, { recursive: true, force: true });
});

test("serves the web app, the employer's pages and the console", async () => {
  const script = /<script src="([^"]+)"/.exec(await textAt(`${backstage.url}/app/`, /html/))?.[1];
  const font = /"(\/app\/assets\/[^"]+\.ttf)"/.exec(await textAt(backstage.url + script, /javascript/))?.[1];
  await textAt(backstage.url + font, /font/);
  assert.match(await textAt(`${backstage.url}/admin`, /html/), /type="email"/);
  assert.match(await textAt(backstage.standInUrl, /html/), /Sandbox console/);
});

test('takes wages, converts them, pays a bill in Mexico, and keeps it all over a restart', async () => {
  const ana = await backstage.newUser({ usdMinor: 50_000 });
  const post = (path: string, body: object) => ana.call(`POST ${path}`, { body });

  const quote = await post('/fx/quote', {
    fromAccountId: ana.mainAccountId,
    toCurrency: 'MXN',
    amountMinor: 10_000,
  });
  const { creditAccountId } = await post('/fx/confirm', { quoteId: quote.id });
  assert.deepEqual(await ana.balances(), { USD: 40_000, MXN: 178_200 });

  const payee = await post('/payees', {
    country: 'MX',
    category: 'water',
    billerId: 'mx-sacmex',
    accountNumber: '2134567890124471',
  });
  const bill = await post('/bills/pay', {
    payeeId: payee.id,
    accountId: creditAccountId,
    amountMinor: 32_000,
  });
  assert.equal(bill.status, 'pending');
  await until('the bill completes', async () => (await ana.transactions('bill'))[0].status === 'completed');

  await stopSandbox?.();
  await startSandbox();
  const { items } = await backstage.call(ana.token, 'GET /accounts');
  assert.deepEqual(
    items.map(({ currency, balanceMinor }) => [currency, balanceMinor]),
    [
      ['USD', 40_000],
      ['MXN', 146_200],
    ],
  );
});

test('sets part of a wage aside by a plan', async () => {
  const ana = await backstage.newUser();
  const { id: toAccountId } = await ana.call('POST /sub-accounts', {
    body: { name: 'Rent', currency: 'USD' },
  });
  await ana.call('POST /plans', { body: { kind: 'payday', toAccountId, percent: 30 } });
  await backstage.payWages(ana, 50_000);
  await until('the plan has run', async () => (await ana.balances()).Rent > 0);
  assert.deepEqual(await ana.balances(), { USD: 35_000, Rent: 15_000 });
});

test("runs the operator's commands on the stopped sandbox, and loads the real server", async () => {
  await stopSandbox?.();
  const run = (...args: string[]) =>
    execFileSync(command, args, {
      cwd: folder,
      env: { PATH: process.env.PATH },
      encoding: 'utf8',
      stdio: 'pipe',
    });
  assert.match(run('employer', 'fund', 'OTHER', '1.50', '--reference', 'wire-1'), /USD 100,000,001\.50/);
  assert.match(run('audit'), /The books balance/);
  assert.throws(() => run('serve'), /DATABASE_URL is missing/);
});
