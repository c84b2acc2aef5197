import { type Sandbox, type SandboxOptions, startSandbox } from '@wallet/sandbox';
import { createServer, type WalletServer } from '@wallet/server';
import type { Database } from '@wallet/server/database';
import { Backstage } from './backstage';
import { untilBillersAreListed } from './payer';
import { WEB_DIR } from './root';
import type { Engine, Storage } from './storage';
import { newStorage } from './templates';

export interface TestSandboxOptions extends Pick<SandboxOptions, 'settings'> {
  /** Serves the app's web build, which must have been made. */
  app?: boolean;
  engine?: Engine;
  /** With the sample wallets and the month of rates. Otherwise there are only the two employers. */
  samples?: boolean;
  /** Data to start on, in place of a template. It is removed on closing. */
  storage?: Storage;
  /** Holds the server's clock from the start. */
  stoppedAtMs?: number;
}

/** The real server and the stand-in in this process, on free ports and throw-away data. */
export class TestSandbox {
  readonly backstage = new Backstage('', '');
  /** While set, the server's clock, and not the stand-in's, stands at this time. */
  stoppedAtMs: number | undefined;
  private running: Sandbox | undefined;
  private readonly extras: { close(): Promise<void> }[] = [];

  private constructor(
    readonly storage: Storage,
    private readonly options: TestSandboxOptions,
  ) {
    this.stoppedAtMs = options.stoppedAtMs;
  }

  static async start(options: TestSandboxOptions = {}): Promise<TestSandbox> {
    const storage =
      options.storage ?? (await newStorage(options.samples ? 'samples' : 'employers', options.engine));
    const sandbox = new TestSandbox(storage, options);
    await sandbox.restart().catch(async (error: unknown) => {
      await storage.remove();
      throw error;
    });
    await untilBillersAreListed(sandbox.db);
    return sandbox;
  }

  get url(): string {
    return this.backstage.url;
  }

  get standInUrl(): string {
    return this.backstage.standInUrl;
  }

  get server(): WalletServer {
    if (!this.running) throw new Error('The sandbox is stopped');
    return this.running.server;
  }

  get db(): Database {
    return this.server.services.context.db;
  }

  /** Starts again on the same data and new ports. */
  async restart(): Promise<void> {
    await this.stop();
    const { settings, app } = this.options;
    this.running = await startSandbox({
      ...this.storage,
      port: 0,
      standInPort: 0,
      settings,
      webDir: app ? WEB_DIR : undefined,
      serverClock: (clock) => ({
        now: () => (this.stoppedAtMs === undefined ? clock.now() : new Date(this.stoppedAtMs)),
      }),
    });
    Object.assign(this.backstage, { url: this.running.url, standInUrl: this.running.standInUrl });
  }

  /** One more server with its own jobs, on the same database, clock and stand-in. It stops with the sandbox. */
  async anotherServer(): Promise<{ url: string; server: WalletServer; backstage: Backstage }> {
    const { clock, mailer, log, settings } = this.server.services.context;
    const db = this.storage.databaseUrl ? await this.storage.open() : this.db;
    if (db !== this.db) this.extras.push(db);
    const server = await createServer({ db, clock, mailer, log, settings });
    this.extras.push(server);
    const url = `http://127.0.0.1:${await server.listen()}`;
    return { url, server, backstage: new Backstage(url, this.standInUrl) };
  }

  /** Runs every job of the server once, the hourly ones too, and waits for them. */
  async runJobs(): Promise<void> {
    const { jobs } = this.server.services.context;
    await jobs.stop();
    jobs.start();
    await jobs.stop();
    jobs.start();
  }

  /** Keeps the data. */
  async stop(): Promise<void> {
    for (const part of this.extras.splice(0).reverse()) await part.close();
    await this.running?.close();
    this.running = undefined;
  }

  async close(): Promise<void> {
    await this.stop().finally(() => this.storage.remove());
  }
}
