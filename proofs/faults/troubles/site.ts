import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createLog } from '@wallet/server/basics';
import { openPostgres } from '@wallet/server/database';
import { HOOK_PATHS } from '@wallet/server/providers';
import {
  bodyOf,
  type Deployment,
  type Environment,
  type LocalPostgres,
  type Relay,
  send,
  signedCall,
  startDeployment,
  startRelay,
  type User,
} from '@wallet/testkit';

export type Server = Awaited<ReturnType<Deployment['serve']>>;

export const WAGES = { usdMinor: 5000_00 };

/** A deployment on a database of its own, for one scenario. */
export class Site {
  private readonly closers: (() => Promise<unknown>)[] = [];

  private constructor(
    readonly postgres: LocalPostgres,
    readonly deployment: Deployment,
  ) {}

  static async open(postgres: LocalPostgres): Promise<Site> {
    const name = `site_${randomUUID().slice(0, 8)}`;
    const admin = openPostgres(postgres.url, createLog('silent'));
    await admin.query(`create database ${name}`).finally(() => admin.close());
    const deployment = await startDeployment(Object.assign(new URL(postgres.url), { pathname: name }).href);
    deployment.options.built = true;
    return new Site(postgres, deployment);
  }

  get db(): Deployment['db'] {
    return this.deployment.db;
  }

  get databaseUrl(): string {
    return this.deployment.options.databaseUrl;
  }

  serve(env?: Environment): Promise<Server> {
    return this.deployment.serve(env);
  }

  async serveThroughRelay(): Promise<[Server, Relay]> {
    const relay = await startRelay(this.databaseUrl);
    this.onClose(relay.close);
    return [await this.serve({ DATABASE_URL: relay.url }), relay];
  }

  /** Gives the function that asks about a purchase of USD 1.00, as the issuer does, and fails unless it is approved. */
  async tillFor(user: User, { url }: Server): Promise<() => Promise<void>> {
    const { issuerRef } = await user.call('GET /card');
    const { signingSecret } = this.deployment.options.providers.issuer;
    return async () => {
      const question = { reference: randomUUID(), issuerRef, amountMinor: 1_00, merchant: 'Shop' };
      const answer = await send(url, signedCall(HOOK_PATHS.purchaseQuestion, signingSecret, question));
      assert.deepEqual(bodyOf(answer, 'An approval'), { approved: true });
    };
  }

  async count(rows: string): Promise<number> {
    return (await this.db.query<{ count: number }>(`select count(*)::integer from ${rows}`))[0]?.count ?? 0;
  }

  onClose(close: () => Promise<unknown>): void {
    this.closers.push(close);
  }

  async close(): Promise<void> {
    await this.deployment.close();
    for (const close of this.closers.reverse()) await close();
  }
}

export function transfer(from: User, to: User): () => Promise<unknown> {
  return () => from.call('POST /transfers', { body: { to: to.email, amountMinor: 1_00, currency: 'USD' } });
}

export async function statusOf(origin: string, path: string): Promise<string> {
  return String((await send(origin, { route: `GET ${path}` })).status);
}
