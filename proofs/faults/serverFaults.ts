import assert from 'node:assert/strict';
import type { Transaction } from '@wallet/core/contract';
import {
  Backstage,
  type Deployment,
  type ServeOptions,
  type ServeProcess,
  startDeployment,
  startServe,
  until,
} from '@wallet/testkit';
import { io } from 'socket.io-client';
import { assertAuditIsClean } from '../support/audit';
import { Random } from '../support/random';
import type { Cluster } from './cluster';
import type { Customer } from './customer';
import { HttpLink } from './httpLink';
import { Load, type LoadPlan } from './load';
import { judge } from './verdict';

export interface FaultPlan extends LoadPlan {
  serverKills: number;
  databaseKills: number;
  /** How the servers are started. */
  serving?: Pick<ServeOptions, 'built' | 'env'>;
  onFault?(name: string): void;
}

/** The running `serve` processes. */
class Servers {
  private running: ServeProcess[] = [];

  constructor(
    private readonly deployment: Deployment,
    private readonly link: HttpLink,
  ) {}

  async add(): Promise<void> {
    const server = await startServe(this.deployment.options);
    this.publish([...this.running, server]);
  }

  async killOldest(count: number): Promise<void> {
    const doomed = this.running.slice(0, count);
    this.publish(this.running.slice(count));
    for (const [server, exit] of doomed.map((server) => [server, server.kill()] as const))
      assert.equal(await exit, null, `A server had ended by itself:\n${server.output.slice(-30).join('\n')}`);
  }

  async noteDuePlans(): Promise<void> {
    const due = 'select from plans where wake_at <= now() union all select from arrivals limit 1';
    // The first question after a kill of the database can meet a dead connection.
    const rows = await this.deployment.db.query(due).catch(() => []);
    if (rows.length > 0) this.link.tally.add('kills while a plan was due');
  }

  private publish(running: ServeProcess[]): void {
    this.running = running;
    this.link.origins = running.map(({ url }) => url);
    this.deployment.standIn.notifyAt(this.link.origins);
  }
}

async function hearsOtherServer({ user, acknowledged }: Customer, origin: string): Promise<void> {
  const heard = new Set<string | undefined>();
  const socket = io(origin, { auth: { token: user.token }, transports: ['websocket'], forceNew: true });
  socket.on('transaction.updated', ({ id }: Transaction) => heard.add(id));
  // A payout does not count, since either server may have worked on it.
  const crossed = (): boolean =>
    acknowledged.some(
      (made) =>
        ['fx', 'p2p_out', 'internal'].includes(made.type) &&
        made.origin &&
        made.origin !== origin &&
        heard.has(made.id),
    );
  await until('an event reaches a socket on the other server', crossed).finally(() => socket.close());
}

async function inflictFaults(cluster: Cluster, servers: Servers, load: Load, plan: FaultPlan): Promise<void> {
  const random = new Random(`${plan.seed} faults`);
  const fault = async (name: string, inflict: () => Promise<unknown>): Promise<void> => {
    await load.progress(random.between(plan.customers, 3 * plan.customers));
    plan.onFault?.(name);
    await inflict();
  };
  let crashes = 0;
  for (let kills = 0; kills < plan.serverKills;) {
    const count = Math.min(random.percent(20) ? 2 : 1, plan.serverKills - kills);
    kills += count;
    await fault(`kill -9 of ${count === 1 ? 'a server' : 'both servers'}`, async () => {
      await load.makePlansDue();
      await servers.killOldest(count);
      await servers.noteDuePlans();
      await Promise.all(Array.from({ length: count }, () => servers.add()));
    });
    for (; (crashes + 1) * plan.serverKills <= kills * plan.databaseKills; crashes += 1)
      await fault('kill -9 of PostgreSQL', () => cluster.crash());
  }
  await fault('failover to the standby', () => cluster.failOver());
  await load.progress(plan.customers);
}

async function runOn(
  cluster: Cluster,
  deployment: Deployment,
  plan: FaultPlan,
): Promise<Record<string, number>> {
  const link = new HttpLink();
  link.standInUrl = deployment.standIn.url;
  const servers = new Servers(deployment, link);
  try {
    await Promise.all([servers.add(), servers.add()]);
    const backstage = new Backstage(String(link.origins[0]), link.standInUrl);
    const load = await Load.start(backstage, link, deployment.options.providers.issuer.signingSecret, plan);
    await inflictFaults(cluster, servers, load, plan);
    // Both servers have lived through the failover, so this also shows that they listen again.
    await Promise.all(
      link.origins.map((origin, index) => hearsOtherServer(load.customers[index] as Customer, origin)),
    );
    await load.finish();
    await judge(load.customers, link);
    await assertAuditIsClean({ DATABASE_URL: cluster.url });
    return link.tally.sorted();
  } finally {
    link.hangUp();
    await servers.killOldest(Infinity);
  }
}

/** Two servers on one PostgreSQL, under load and faults. Throws if money or an event went astray. */
export async function runServerFaults(cluster: Cluster, plan: FaultPlan): Promise<Record<string, number>> {
  const deployment = await startDeployment(cluster.url);
  Object.assign(deployment.options, plan.serving);
  return runOn(cluster, deployment, plan).finally(() => deployment.close());
}
