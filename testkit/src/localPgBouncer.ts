import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { freePort, unprivilegedOwner } from './localPostgres';
import { until } from './until';

export function findPgBouncer(): string | undefined {
  return [...(process.env.PATH ?? '').split(path.delimiter), '/usr/sbin']
    .map((folder) => path.join(folder, 'pgbouncer'))
    .find((program) => fs.existsSync(program));
}

/** A throw-away PgBouncer on loopback in front of a test database, with its own defaults but for `settings`. */
export async function startPgBouncer(
  databaseUrl: string,
  settings: string[],
): Promise<{ url: string; stop(): Promise<void> }> {
  const program = findPgBouncer();
  if (!program) throw new Error('This needs pgbouncer on the PATH.');
  const { hostname, port: databasePort, username, password } = new URL(databaseUrl);
  const [owner, port] = [await unprivilegedOwner(), await freePort()];
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'wallet-pgbouncer-'));
  if (owner) fs.chownSync(folder, owner.uid, owner.gid);
  const lines = [
    '[databases]',
    `* = host=${hostname} port=${databasePort || 5432}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    `auth_type = ${password ? 'scram-sha-256' : 'trust'}`,
    'auth_file = users',
    ...settings,
  ];
  fs.writeFileSync(path.join(folder, 'pgbouncer.ini'), `${lines.join('\n')}\n`);
  fs.writeFileSync(path.join(folder, 'users'), `"${username}" "${decodeURIComponent(password)}"\n`);

  const child = spawn(program, ['pgbouncer.ini'], {
    ...owner,
    cwd: folder,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const ended = once(child, 'close').finally(() => fs.rmSync(folder, { recursive: true, force: true }));
  let output = '';
  child.stderr.on('data', (text: Buffer) => (output += text.toString()));
  await until('PgBouncer listens', () => {
    if (child.exitCode !== null) throw new Error(`PgBouncer ended:\n${output}`);
    return output.includes('process up');
  });
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    async stop() {
      child.kill('SIGKILL');
      await ended;
    },
  };
}
