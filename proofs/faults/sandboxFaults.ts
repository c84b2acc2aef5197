import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Backstage } from '../../e2e/support/backstage';
import { SANDBOX_SECRETS } from '../../sandbox/src/standin/secrets';
import { packagePath } from '../../server/src/packagePath';
import { assertAuditIsClean } from '../support/audit';
import { until } from '../support/until';
import { Line } from './line';
import { Load, type LoadPlan } from './load';
import { judge, networkPayments } from './verdict';

/** Gives a function that kills it. */
async function startSandboxProcess(dataDir: string, line: Line): Promise<() => Promise<void>> {
  const child = fork(packagePath('server/src/testing/sandboxProcess.ts'), [dataDir], {
    execArgv: ['--import', 'tsx'],
    env: { PATH: process.env.PATH },
  });
  const ended = once(child, 'exit');
  const urls: string[] = [];
  child.on('message', (url: string) => urls.push(url));
  await until('the sandbox listens', () => urls.length === 2 || child.exitCode !== null);
  assert.equal(child.exitCode, null, 'The sandbox did not start');
  [line.origins, line.standInUrl] = [urls.slice(0, 1), String(urls[1])];
  return async () => {
    [line.origins, line.standInUrl] = [[], ''];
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
  const line = new Line();
  let kill = await startSandboxProcess(dataDir, line);
  try {
    const samples = await networkPayments(line);
    const backstage = new Backstage(String(line.origins[0]), line.standInUrl);
    const load = await Load.start(backstage, line, SANDBOX_SECRETS.issuerSigningSecret, plan);
    for (let done = 0; done < kills; done += 1) {
      await load.progress(4 * plan.customers);
      await kill();
      kill = await startSandboxProcess(dataDir, line);
    }
    await load.finish();
    await judge(load.customers, line, samples);
  } finally {
    line.hangUp();
    await kill();
  }
  await assertAuditIsClean({ DATA_DIR: dataDir });
  return line.tally.sorted();
}
