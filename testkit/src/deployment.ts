import { type StandIn, startStandIn } from '@wallet/sandbox/standIn';
import { createLog } from '@wallet/server/basics';
import { type Database, migrate, openPostgres } from '@wallet/server/database';
import { Backstage } from './backstage';
import type { Environment } from './cli';
import { addFundedEmployer } from './employers';
import { startSmtp } from './localSmtp';
import { untilBillersAreListed } from './payer';
import { freshSecrets, type ServeOptions, type ServeProcess, startServe } from './serve';

export interface Deployment {
  db: Database;
  standIn: StandIn;
  options: ServeOptions;
  /** Starts one more server. Notices go to the newest first. */
  serve(env?: Environment): Promise<ServeProcess & { backstage: Backstage }>;
  close(): Promise<void>;
}

/** All that `serve` needs around an empty database: tables, providers, SMTP, and the employer that Backstage uses. */
export async function startDeployment(databaseUrl: string): Promise<Deployment> {
  const db = openPostgres(databaseUrl, createLog('silent'));
  await migrate(db);
  await addFundedEmployer(db, {
    name: 'Demo employer',
    code: 'DEMO',
  });

  const secrets = freshSecrets();
  const standIn = await startStandIn({ port: 0, secrets });
  const smtp = await startSmtp(standIn.mailer);
  const options = {
    databaseUrl,
    providers: standIn.providers,
    secret: secrets.serverSecret,
    smtpUrl: smtp.url,
  };
  const servers: ServeProcess[] = [];
  return {
    db,
    standIn,
    options,
    async serve(env) {
      const server = await startServe({ ...options, env });
      servers.unshift(server);
      standIn.notifyAt(servers.map(({ url }) => url));
      await untilBillersAreListed(db);
      return { ...server, backstage: new Backstage(server.url, standIn.url) };
    },
    async close() {
      await Promise.all(servers.map((server) => server.kill()));
      await Promise.all([smtp.close(), standIn.close(), db.close()]);
    },
  };
}
