import { setTimeout as sleep } from 'node:timers/promises';
import { createLog } from '@wallet/server/basics';
import { checkedClock, openPostgres, refuseSandboxDatabase, requireMigrated } from '@wallet/server/database';
import { createServer, metricsServer } from '@wallet/server';
import { smtpMailer } from '@wallet/server/providers';
import { readServeSettings } from '../serveSettings';
import { stopSignal } from '../stopSignal';

/** Longer than requests get to finish. Whatever is cut off after it is taken up again, as after a kill. */
const STOP_WITHIN_MS = 30_000;

export async function serve(): Promise<void> {
  const settings = readServeSettings(process.env);
  const log = createLog(settings.logLevel);
  function giveUp(err: unknown): never {
    log.fatal({ err }, 'ending');
    process.exit(1);
  }
  // Node would print the error whole, with whatever a driver has hung on it.
  process.on('uncaughtException', giveUp);

  const db = openPostgres(settings.databaseUrl, log, { serving: true, poolSize: settings.databasePoolSize });
  await refuseSandboxDatabase(db);
  await requireMigrated(db);
  const mailer = smtpMailer(settings.mail);
  const server = await createServer({
    db,
    log,
    clock: await checkedClock(db, log),
    mailer,
    settings: settings.server,
  });
  const stopping = stopSignal();
  const metrics = metricsServer(server.metrics);
  const metricsUrl = await metrics.listen(settings.metrics);
  log.info({ host: settings.server.host, port: await server.listen(), metricsUrl }, 'listening');

  const signal = await stopping;
  server.drain();
  log.info({ signal }, 'draining');
  await sleep(settings.drainSeconds * 1000);
  setTimeout(() => giveUp(new Error('The server did not stop in time')), STOP_WITHIN_MS).unref();
  await server.close();
  mailer.close();
  await metrics.close();
  await db.close();
  log.info('stopped');
}
