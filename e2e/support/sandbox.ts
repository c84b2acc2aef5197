import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { startSandbox } from '../../sandbox/src/sandbox';
import { Backstage } from './backstage';

/** A sandbox of its own, on free ports and a throw-away folder, serving the web build in `WEB_DIR`. */
export async function startPrivateSandbox() {
  const dataDir = await mkdtemp(join(tmpdir(), 'wallet-e2e-'));
  const webDir = resolve(process.env.WEB_DIR ?? join(import.meta.dirname, '../../dist/web'));
  const sandbox = await startSandbox({ port: 0, standInPort: 0, dataDir, webDir });
  return {
    backstage: new Backstage(sandbox.url, sandbox.standInUrl),
    async close() {
      await sandbox.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
