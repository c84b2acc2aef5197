import path from 'node:path';
import { type Clock, createLog, DEFAULT_RULES, type ServerSettings } from '@wallet/server/basics';
import {
  claimForSandbox,
  type Database,
  migrate,
  openPostgres,
  saveSandboxClock,
} from '@wallet/server/database';
import { openEmbedded } from '@wallet/server/embedded';
import { createServer, type WalletServer } from '@wallet/server';
import { seedSamples } from './seeding';
import { SANDBOX_SECRETS } from './standin/secrets';
import { startStandIn } from './standin/standIn';

export interface SandboxOptions {
  port: number;
  standInPort: number;
  dataDir: string;
  databaseUrl?: string | undefined;
  webDir?: string;
  /** Opens the wallet server, and nothing else, to the local network. */
  lan?: boolean;
  /** Makes the server's clock from the stand-in's, which it otherwise shares. */
  serverClock?: (standInClock: Clock) => Clock;
  /** In place of the sandbox's own. */
  settings?: Partial<ServerSettings>;
}

export interface Sandbox {
  url: string;
  standInUrl: string;
  db: Database;
  server: WalletServer;
  close(): Promise<void>;
}

/** The real server against the stand-in, with sample data in a new database. */
export async function startSandbox(options: SandboxOptions): Promise<Sandbox> {
  const { dataDir, databaseUrl } = options;
  const log = createLog('error');
  const started: { close(): Promise<void> }[] = [];
  async function close(): Promise<void> {
    for (const part of started.splice(0).reverse()) await part.close();
  }

  try {
    const db = databaseUrl
      ? openPostgres(databaseUrl, log, { serving: true })
      : await openEmbedded(path.join(dataDir, 'database'));
    started.push(db);
    await claimForSandbox(db);
    await migrate(db);
    const standIn = await startStandIn({ port: options.standInPort, stateDir: dataDir });
    started.push(standIn);
    await standIn.clock.follow((aheadMs) => saveSandboxClock(db, aheadMs));

    const server = await createServer({
      db,
      log,
      clock: options.serverClock?.(standIn.clock) ?? standIn.clock,
      mailer: standIn.mailer,
      settings: {
        ...DEFAULT_RULES,
        // Rates are set by hand here, cost nothing to fetch, and are slow only when this very process is.
        rates: { ...DEFAULT_RULES.rates, maxMovePercent: 25, planPollSeconds: 1, totalWaitMs: 5000 },
        partnerName: 'Monedero Demo',
        host: options.lan ? '0.0.0.0' : '127.0.0.1',
        port: options.port,
        secret: SANDBOX_SECRETS.serverSecret,
        providers: standIn.providers,
        operator: { name: 'Payroll Wallet', contact: 'help@wallet.example' },
        proxyHops: 0,
        https: false,
        appUrl: options.port === 0 ? undefined : `http://127.0.0.1:${options.port}/app/`,
        webAppDir: options.webDir,
        ...options.settings,
      },
    });
    started.push(server);

    await seedSamples(server);
    const url = `http://127.0.0.1:${await server.listen()}`;
    standIn.notifyAt([url]);
    return { url, standInUrl: standIn.url, db, server, close };
  } catch (error) {
    await close();
    throw error;
  }
}
