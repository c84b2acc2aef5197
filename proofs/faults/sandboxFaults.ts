import { SANDBOX_SECRETS } from '@wallet/sandbox/secrets';
import { Backstage, newStorage, startSandboxProcess, type Storage } from '@wallet/testkit';
import { assertAuditIsClean } from '../support/audit';
import { HttpLink } from './httpLink';
import { Load, type LoadPlan } from './load';
import { judge, networkPayments } from './verdict';

/** Gives a function that kills it. */
async function start(storage: Storage, link: HttpLink): Promise<() => Promise<void>> {
  const backstage = new Backstage('', '');
  const { kill } = await startSandboxProcess(storage, backstage);
  [link.origins, link.standInUrl] = [[backstage.url], backstage.standInUrl];
  return () => {
    [link.origins, link.standInUrl] = [[], ''];
    return kill();
  };
}

/** The same load on the embedded database, where a kill takes the server, its database and the stand-in at once. */
export async function runSandboxFaults(kills: number, plan: LoadPlan): Promise<Record<string, number>> {
  const storage = await newStorage('employers', 'embedded');
  const link = new HttpLink();
  let kill = await start(storage, link);
  try {
    const samples = await networkPayments(link);
    const backstage = new Backstage(String(link.origins[0]), link.standInUrl);
    const load = await Load.start(backstage, link, SANDBOX_SECRETS.issuerSigningSecret, plan);
    for (let done = 0; done < kills; done += 1) {
      await load.progress(4 * plan.customers);
      await load.makePlansDue();
      await kill();
      kill = await start(storage, link);
    }
    await load.finish();
    await judge(load.customers, link, samples);
    await kill();
    await assertAuditIsClean({ DATA_DIR: storage.dataDir });
  } finally {
    link.hangUp();
    await kill().finally(() => storage.remove());
  }
  return link.tally.sorted();
}
