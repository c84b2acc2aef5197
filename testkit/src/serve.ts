import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { SANDBOX_SECRETS, type Secrets } from '@wallet/sandbox/secrets';
import type { ProviderSettings } from '@wallet/server/providers';
import { type Environment, spawnCli } from './cli';

export interface ServeOptions {
  databaseUrl: string;
  providers: ProviderSettings;
  /** The same for every server on one database. */
  secret: string;
  smtpUrl: string;
  /** Further settings, such as PORT. */
  env?: Environment;
  /** Runs what `npm run build` made, in place of the source. */
  built?: boolean;
}

export interface ServeProcess {
  url: string;
  metricsUrl: string;
  pid: number;
  /** Every line that it has written so far. */
  output: string[];
  /** Sends SIGTERM, and gives the exit code. */
  stop(): Promise<number | null>;
  kill(): Promise<number | null>;
}

/** For the stand-in and the servers, in place of the sandbox's, which `serve` refuses. */
export function freshSecrets(): Secrets {
  const names = Object.keys(SANDBOX_SECRETS);
  return Object.fromEntries(
    names.map((name) => [name, `whsec_${randomBytes(32).toString('base64')}`]),
  ) as Secrets;
}

export function serveEnvironment({
  databaseUrl,
  providers,
  secret,
  smtpUrl,
  env,
}: ServeOptions): Environment {
  const providerSettings = Object.entries(providers).flatMap(([name, { url, apiKey, signingSecret }]) =>
    Object.entries({ URL: url, API_KEY: apiKey, SIGNING_SECRET: signingSecret }).map(([setting, value]) => [
      `${name.toUpperCase()}_${setting}`,
      value,
    ]),
  );
  return {
    ...Object.fromEntries(providerSettings),
    DATABASE_URL: databaseUrl,
    SERVER_SECRET: secret,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Payroll Wallet <wallet@wallet.example>',
    OPERATOR_NAME: 'Payroll Wallet',
    OPERATOR_CONTACT: 'help@wallet.example',
    PORT: '0',
    METRICS_PORT: '0',
    HTTPS: 'false',
    DRAIN_SECONDS: '0',
    PROCESSES: '1',
    ...env,
  };
}

/** Runs `payroll-wallet serve` until it listens. If it ends first, the error holds its output. */
export function startServe(options: ServeOptions): Promise<ServeProcess> {
  const child = spawnCli(['serve'], serveEnvironment(options), options.built);
  const output: string[] = [];
  const ended = once(child, 'close').then(() => child.exitCode);
  const end = (signal: NodeJS.Signals) => (): Promise<number | null> => (child.kill(signal), ended);

  return new Promise((resolve, reject) => {
    void ended.then((code) => reject(new Error(`serve ended with ${code}:\n${output.join('\n')}`)));
    createInterface(child.stderr).on('line', (line) => output.push(line));
    createInterface(child.stdout).on('line', (line) => {
      output.push(line);
      if (!line.includes('"msg":"listening"')) return;
      const { port, pid, metricsUrl } = JSON.parse(line) as { port: number; pid: number; metricsUrl: string };
      resolve({
        url: `http://127.0.0.1:${port}`,
        metricsUrl,
        pid,
        output,
        stop: end('SIGTERM'),
        kill: end('SIGKILL'),
      });
    });
  });
}
