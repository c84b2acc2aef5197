import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Clock } from './clock';
import { Currencies } from './db/currencies';
import type { Database } from './db/database';
import { Throttles } from './db/throttles';
import type { Context } from './features/context';
import { createServices, type Services } from './features/services';
import { buildHttpServer } from './http/httpServer';
import { closeGently } from './http/traffic';
import { Jobs } from './jobs';
import { AccountReader } from './ledger/accountReader';
import { type Announcement, announcer } from './ledger/announcements';
import { MoneyPath } from './ledger/moneyPath';
import type { Log } from './log';
import { Metrics } from './metrics';
import { connectProviders } from './providers/connect';
import type { Mailer } from './providers/types';
import type { ServerSettings } from './settings';

/** Past Node's 511, one caller's burst makes everyone's new connections try again a second later. */
const CONNECTIONS_ARRIVING = 4096;

export interface ServerParts {
  /** Already migrated. Whoever opened it closes it. */
  db: Database;
  clock: Clock;
  mailer: Mailer;
  log: Log;
  settings: ServerSettings;
}

export interface WalletServer {
  services: Services;
  http: FastifyInstance;
  metrics: Metrics;
  /** Starts the jobs and takes requests. Gives the port. */
  listen(): Promise<number>;
  /** Goes on serving, but reports that it is not ready, so that a load balancer moves away. */
  drain(): void;
  /** Finishes the requests and jobs under way. */
  close(): Promise<void>;
}

export async function createServer(parts: ServerParts): Promise<WalletServer> {
  const { db, clock, log, settings } = parts;
  const metrics = new Metrics(db, clock);
  const leaving = new AbortController();
  const jobs = new Jobs(
    log,
    (job) => metrics.jobFailures.inc({ job }),
    () => Boolean(clock.fault?.()),
  );
  const notifyServers = announcer(db);
  const announce = (announcements: Announcement[]): void =>
    jobs.inBackground('announce', notifyServers(announcements));
  const context: Context = {
    ...parts,
    jobs,
    announce,
    providers: connectProviders(settings.providers),
    money: new MoneyPath(db, clock, announce),
    accounts: new AccountReader(db),
    currencies: new Currencies(db),
    throttles: new Throttles(db, clock),
  };
  const services = await createServices(context);
  const http = await buildHttpServer(services, metrics, leaving.signal);

  return {
    services,
    http,
    metrics,
    async listen() {
      await http.listen({ host: settings.host, port: settings.port, backlog: CONNECTIONS_ARRIVING });
      jobs.start();
      return (http.server.address() as AddressInfo).port;
    },
    drain: () => leaving.abort(),
    async close() {
      leaving.abort();
      await closeGently(http);
      await jobs.stop();
      await context.providers.close();
    },
  };
}
