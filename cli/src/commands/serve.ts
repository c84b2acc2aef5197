import cluster from 'node:cluster';
import { availableParallelism } from 'node:os';
import { createLog, type Log } from '@wallet/server/basics';
import { connectionsOnOffer } from '@wallet/server/database';
import { metricsServer } from '../processes/metricsServer';
import { planProcesses } from '../processes/plan';
import { type Serving, type Share, SHARE_VARIABLE } from '../processes/protocol';
import { startProcesses } from '../processes/supervisor';
import { readServeSettings, type ServeSettings } from '../serveSettings';
import { stopSignal } from '../stopSignal';

/** Longer than requests get to finish. Whatever is cut off after it is taken up again, as after a kill. */
const STOP_WITHIN_MS = 30_000;

// A server's code is loaded only where one runs, so that a supervisor stays small.
async function start(settings: ServeSettings, log: Log): Promise<Serving> {
  const plan = planProcesses(settings.asked, {
    // Another process manager's worker cannot have workers of its own.
    cores: cluster.isPrimary ? availableParallelism() : 1,
    connectionsOnOffer: await connectionsOnOffer(settings.databaseUrl),
  });
  log.info(plan, 'starting');
  if (plan.processes > 1) return startProcesses(plan, log);
  return (await import('../processes/server')).startServer(settings, log, plan.connectionsEach);
}

export async function serve(): Promise<void> {
  const settings = readServeSettings(process.env);
  const log = createLog(settings.logLevel);
  function giveUp(err: unknown): never {
    log.fatal({ err }, 'ending');
    process.exit(1);
  }
  // Node would print the error whole, with whatever a driver has hung on it.
  process.on('uncaughtException', giveUp);

  async function untilAskedToStop(): Promise<NodeJS.Signals> {
    const signal = await stopSignal();
    const withinMs = settings.drainSeconds * 1000 + STOP_WITHIN_MS;
    setTimeout(() => giveUp(new Error('The server did not stop in time')), withinMs).unref();
    return signal;
  }

  const share = process.env[SHARE_VARIABLE];
  if (share)
    return (await import('../processes/worker')).runWorker(
      settings,
      log,
      JSON.parse(share) as Share,
      untilAskedToStop,
    );

  const serving = await start(settings, log);
  const stopping = untilAskedToStop();
  const metrics = metricsServer(serving);
  const metricsUrl = await metrics.listen(settings.metrics);
  log.info({ host: settings.server.host, port: serving.port, metricsUrl }, 'listening');

  const signal = await stopping;
  const stopped = serving.stop();
  log.info({ signal }, 'draining');
  await stopped;
  await metrics.close();
  log.info('stopped');
}
