import type { Server } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { createServer } from '@wallet/server';
import type { Log } from '@wallet/server/basics';
import { checkedClock, openPostgres, refuseSandboxDatabase, requireMigrated } from '@wallet/server/database';
import { smtpMailer } from '@wallet/server/providers';
import { collectDefaultMetrics } from 'prom-client';
import type { ServeSettings } from '../serveSettings';
import type { Serving } from './protocol';

/** A server in this process. */
export async function startServer(
  settings: ServeSettings,
  log: Log,
  connections: number,
): Promise<Serving & { http: Server }> {
  const db = openPostgres(settings.databaseUrl, log, { serving: true, connections });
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
  const { metrics } = server;
  collectDefaultMetrics({ register: metrics.registry });
  metrics.gauge('processes', 'Processes that take requests', () => 1);
  metrics.gauge(
    'largest_process_bytes',
    'Resident memory of the largest process',
    () => process.memoryUsage.rss(),
    'max',
  );

  return {
    port: await server.listen(),
    http: server.http.server,
    metrics: () => Promise.resolve(metrics.registry),
    async stop() {
      server.drain();
      await sleep(settings.drainSeconds * 1000);
      await server.close();
      mailer.close();
      await db.close();
    },
  };
}
