import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Backstage } from '../../e2e/support/backstage';
import { SANDBOX_SECRETS } from '../../sandbox/src/standin/secrets';
import { packagePath } from '../../cli/src/packagePath';
import { assertAuditIsClean } from '../support/audit';
import { until } from '../support/until';
import { HttpLink } from './httpLink';
import { Load, type LoadPlan } from './load';
import { judge, networkPayments } from './verdict';

/** Gives a function that kills it. */
async function startSandboxProcess(dataDir: string, link: HttpLink): Promise<() => Promise<void>> {
  const child = fork(packagePath('server/src/testing/sandboxProcess.ts'), [dataDir], {
    execArgv: ['--import', 'tsx'],
    env: { PATH: process.env.PATH },
  });
  const ended = once(child, 'exit');
  const urls: string[] = [];
  child.on('message', (url: string) => urls.push(url));
  await until('the sandbox listens', () => urls.length === 2 || child.exitCode !== null);
  assert.equal(child.exitCode, null, 'The sandbox did not start');
  [link.origins, link.standInUrl] = [urls.slice(0, 1), String(urls[1])];
  return async () => {
    [link.origins, link.standInUrl] = [[], ''];
    child.kill('SIGKILL');
    await ended;
    assert.equal(child.exitCode, null, 'The sandbox had ended by itself');
  };
}

/** The same load on the embedded database, where a kill takes the server, its database and the stand-in at once. */
export async function runSandboxFaults(
  dataDir: string,
  kills: number,
  plan: LoadPlan,
): Promise<Record<string, number>> {
  const link = new HttpLink();
  let kill = await startSandboxProcess(dataDir, link);
  try {
    const samples = await networkPayments(link);
    const backstage = new Backstage(String(link.origins[0]), link.standInUrl);
    const load = await Load.start(backstage, link, SANDBOX_SECRETS.issuerSigningSecret, plan);
    for (let done = 0; done < kills; done += 1) {
      await load.progress(4 * plan.customers);
      await kill();
      kill = await startSandboxProcess(dataDir, link);
    }
    await load.finish();
    await judge(load.customers, link, samples);
  } finally {
    link.hangUp();
    await kill();
  }
  await assertAuditIsClean({ DATA_DIR: dataDir });
  return link.tally.sorted();
}
