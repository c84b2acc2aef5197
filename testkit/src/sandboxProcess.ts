import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Backstage } from './backstage';
import { spawnCli } from './cli';
import type { Storage } from './storage';

/** Runs `payroll-wallet sandbox` on the data, and points `backstage` at it. */
export async function startSandboxProcess(
  { dataDir, databaseUrl }: Storage,
  backstage: Backstage,
): Promise<{ kill(): Promise<void> }> {
  const child = spawnCli(['sandbox'], {
    PORT: '0',
    STANDIN_PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
  });
  const ended = once(child, 'close');
  child.stderr.pipe(process.stderr);
  for await (const line of createInterface(child.stdout)) {
    const [, name, address = ''] = /^ +(App|Console) +(http:\/\/[\d.:]+)/.exec(line) ?? [];
    if (name === 'App') backstage.url = address;
    if (name !== 'Console') continue;
    backstage.standInUrl = address;
    child.stdout.resume();
    return {
      async kill() {
        child.kill('SIGKILL');
        await ended;
        if (child.exitCode !== null) throw new Error('The sandbox had ended by itself');
      },
    };
  }
  throw new Error('The sandbox ended before it listened');
}
