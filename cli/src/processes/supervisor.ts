import cluster, { type Worker } from 'node:cluster';
import { once } from 'node:events';
import type { Log } from '@wallet/server/basics';
import { AggregatorRegistry, type Registry } from 'prom-client';
import type { ProcessPlan } from './plan';
import {
  type MetricsReport,
  type Serving,
  type Share,
  SHARE_VARIABLE,
  type ToSupervisor,
  type ToWorker,
} from './protocol';

const REPLACE_AFTER_MS = { served: 100, neverListened: 3000 };
const REPORT_WITHIN_MS = 5000;
const ONLY_RISING: unknown[] = ['counter', 'histogram'];

/** A worker that has just died is dealt with when its exit is seen. */
const tell = (worker: Worker, message: ToWorker): void => void worker.send(message, () => undefined);

/** Runs the servers of one port, each in a process of its own. Should it be killed, they end at once. */
class Supervisor {
  private readonly workers = new Set<Worker>();
  /** The workers that listen, each with its last report. */
  private readonly reports = new Map<Worker, MetricsReport>();
  /** What dead workers had counted, so that no total falls. */
  private inherited = Promise.resolve<MetricsReport>([]);
  private socketPort: number | undefined;
  private replacing = false;

  constructor(private readonly log: Log) {}

  async start({ processes, connectionsEach: connections }: ProcessPlan): Promise<number> {
    // JSON would turn a gauge's NaN into null.
    cluster.setupPrimary({ serialization: 'advanced' });
    const [port = 0] = await Promise.all(
      Array.from({ length: processes }, (_, index) => this.fork({ connections, holdsSockets: index === 0 })),
    );
    if (this.reports.size < processes) throw new Error('A process ended as the server started.');
    this.replacing = true;
    return port;
  }

  async metrics(): Promise<Registry> {
    const signal = AbortSignal.timeout(REPORT_WITHIN_MS);
    await Promise.allSettled(
      [...this.reports.keys()].map((worker) => {
        tell(worker, { type: 'report' });
        return once(worker, 'reported', { signal });
      }),
    );
    return AggregatorRegistry.aggregate([...this.reports.values(), await this.inherited]);
  }

  async stop(): Promise<void> {
    this.replacing = false;
    const codes = await Promise.all(
      [...this.workers].map(async (worker) => {
        worker.process.kill('SIGTERM');
        return ((await once(worker, 'exit')) as [number | null])[0];
      }),
    );
    // One that was still starting is ended by the signal, with no code and no work under way.
    if (codes.some(Boolean)) throw new Error('A process did not stop cleanly.');
  }

  /** Gives the port once the worker listens, or undefined if it ends first. */
  private fork(share: Share): Promise<number | undefined> {
    const worker = cluster.fork({ [SHARE_VARIABLE]: JSON.stringify(share) });
    this.workers.add(worker);
    worker.on('error', (err) => this.log.warn({ err }, 'process out of reach'));
    return new Promise((resolve) => {
      worker.on('message', (message: ToSupervisor) => {
        if (!this.workers.has(worker)) return;
        this.reports.set(worker, message.type === 'report' ? message.metrics : []);
        if (message.type === 'report') return void worker.emit('reported');
        this.sendSocketsTo(share.holdsSockets ? message.socketPort : this.socketPort);
        resolve(message.port);
      });
      worker.once('exit', (code, signal) => {
        if (this.replacing) this.log.error({ worker: worker.process.pid, code, signal }, 'process ended');
        this.replace(worker, share);
        resolve(undefined);
      });
    });
  }

  private replace(worker: Worker, share: Share): void {
    const report = this.reports.get(worker);
    this.workers.delete(worker);
    this.reports.delete(worker);
    const counted = report?.filter(({ type }) => ONLY_RISING.includes(type)) ?? [];
    this.inherited = this.inherited.then((earlier) =>
      AggregatorRegistry.aggregate([earlier, counted]).getMetricsAsJSON(),
    );
    worker.emit('reported');
    if (share.holdsSockets) this.sendSocketsTo(undefined);
    const pauseMs = REPLACE_AFTER_MS[report ? 'served' : 'neverListened'];
    if (this.replacing) setTimeout(() => void (this.replacing && this.fork(share)), pauseMs);
  }

  private sendSocketsTo(port: number | undefined): void {
    this.socketPort = port;
    for (const worker of this.reports.keys()) tell(worker, { type: 'socketsAt', port });
  }
}

export async function startProcesses(plan: ProcessPlan, log: Log): Promise<Serving> {
  const supervisor = new Supervisor(log);
  return {
    port: await supervisor.start(plan),
    metrics: () => supervisor.metrics(),
    stop: () => supervisor.stop(),
  };
}
