import { beforeAll } from 'vitest';
import type { Environment } from '../cli';
import { type Deployment, startDeployment } from '../deployment';
import { newStorage } from '../templates';

export type SharedDeployment = Deployment & { server: Awaited<ReturnType<Deployment['serve']>> };

/** One deployment with one `serve` process, for the tests of an `onPostgres` suite. */
export function sharedDeployment(env?: Environment): SharedDeployment {
  const shared = {} as SharedDeployment;
  beforeAll(async () => {
    const storage = await newStorage('migrated', 'postgres');
    Object.assign(shared, await startDeployment(String(storage.databaseUrl)));
    shared.server = await shared.serve({ LOG_LEVEL: 'debug', ...env });
    return () => shared.close().finally(() => storage.remove());
  });
  return shared;
}
